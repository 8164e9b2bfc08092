import type { Result } from '../../../types';
import { checkTotal } from '../budget/accuracy';
import type { Steps } from '../budget/pacing';
import { chanceToHit } from '../rules/dice';
import { ENDINGS } from '../rules/endings';
import type { Ending } from '../rules/endings';
import type { Solver } from './solver';
import { createSurvivors, recordSurvivor, summarise } from './survivors';
import { sweep } from './sweep';

export { createSolver } from './solver';

type Chances = Record<(typeof ENDINGS)[Ending][number], number>;

function chancesOf({ tally: { endings } }: Solver, total: number): Chances {
  const chances: Partial<Chances> = {};
  (Object.keys(ENDINGS) as Ending[]).forEach(ending =>
    ENDINGS[ending].forEach(field => {
      chances[field] = (chances[field] ?? 0) + (endings[ending] ?? 0) / total;
    }),
  );
  return chances as Chances;
}

export function* solve(solver: Solver): Steps<Result> {
  const { tally, defenders, isDue } = solver;
  const attackerSurvivors = createSurvivors(solver.attacker);
  const defenderSurvivors = createSurvivors(solver.defender);
  yield* sweep(solver, attackerSurvivors);
  defenders.forEach(node => recordSurvivor(defenderSurvivors, node, tally.defenders[node.id]));

  // Just under 1 by what was dropped. Dividing by it makes each list add up.
  const total = Object.values(tally.endings).reduce((sum, chance) => sum + chance, 0);
  checkTotal(total);
  const attacker = yield* summarise(attackerSurvivors, total, isDue);
  const defender = yield* summarise(defenderSurvivors, total, isDue);
  return Object.assign(chancesOf(solver, total), {
    attackerOutcomes: attacker.outcomes,
    defenderOutcomes: defender.outcomes,
    mostLikely: { attacker: attacker.mostLikely, defender: defender.mostLikely },
    expectedRounds: tally.expectedRounds,
    expectedAaLosses: solver.engagement.aaFire.reduce(
      (sum, { value, dice }) => sum + dice * chanceToHit(value),
      0,
    ),
    ipcLossAttacker: attacker.ipcLoss,
    ipcLossDefender: defender.ipcLoss,
  });
}
