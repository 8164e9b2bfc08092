import type { Result } from '../../../types';
import { checkTotal } from '../budget/accuracy';
import type { Steps } from '../budget/pacing';
import { chancesOf } from '../rules/aftermath';
import type { Solver } from './solver';
import { createSurvivors, recordSurvivor, summarise } from './survivors';
import { sweep } from './sweep';

export { createSolver } from './solver';

export function* solve(solver: Solver): Steps<Result> {
  const { tally, defenders, isDue } = solver;
  const attackerSurvivors = createSurvivors(solver.attacker);
  const defenderSurvivors = createSurvivors(solver.defender);
  yield* sweep(solver, attackerSurvivors);
  defenders.forEach(node => recordSurvivor(defenderSurvivors, node, tally.defenders[node.id]));

  const endings = tally.endings.filter(({ p }) => p > 0);
  // Just under 1 by what was dropped. Dividing by it makes each list add up.
  const total = endings.reduce((sum, { p }) => sum + p, 0);
  checkTotal(total);
  endings.forEach(ending => (ending.p /= total));
  const attacker = yield* summarise(attackerSurvivors, total, isDue);
  const defender = yield* summarise(defenderSurvivors, total, isDue);
  return Object.assign(chancesOf(endings), {
    endings,
    attackerOutcomes: attacker.outcomes,
    defenderOutcomes: defender.outcomes,
    mostLikely: { attacker: attacker.mostLikely, defender: defender.mostLikely },
    expectedRounds: tally.expectedRounds,
    expectedAaLosses: solver.engagement.aaFire.reduce(
      (sum, { chance, dice }) => sum + dice * chance,
      0,
    ),
    ipcLossAttacker: attacker.ipcLoss,
    ipcLossDefender: defender.ipcLoss,
  });
}
