import type { BattleSetup, CountryTech, Result } from '../../types';
import { compileBattle } from './battle';
import { stepIsOver } from './budget';
import { playOpening } from './opening';
import { createSurvivors, recordSurvivor, summarise } from './survivors';
import { sweep } from './sweep';

export { BattleTooLargeError, InvalidSetupError } from './errors';

/** Works a battle out in short steps. Stop calling `next` to cancel. */
export function* battleSteps(setup: BattleSetup, techs: CountryTech[]): Generator<void, Result> {
  const battle = compileBattle(setup, techs);
  const attackerSurvivors = createSurvivors(battle.attacker);
  const defenderSurvivors = createSurvivors(battle.defender);
  yield* playOpening(battle);
  yield* sweep(battle, attackerSurvivors);
  for (const force of battle.defender.forces.values()) {
    recordSurvivor(defenderSurvivors, force);
    if (stepIsOver(battle.budget)) {
      yield;
    }
  }

  const { endings } = battle;
  // Just under 1 by what was dropped. Dividing by it makes each list add up.
  const total = Object.values(endings).reduce((sum, chance) => sum + chance);
  const attacker = yield* summarise(attackerSurvivors, total);
  const defender = yield* summarise(defenderSurvivors, total);
  const onlyTransports =
    endings.transportsAlone + endings.escortLost + endings.transportsOnBothSides;
  return {
    pAttacker: (endings.capture + endings.winWithoutCapture) / total,
    pDefender: (endings.defenderWins + endings.retreat) / total,
    pDraw: (endings.bothDestroyed + onlyTransports + endings.stalemate) / total,
    pRetreat: endings.retreat / total,
    pCapture: endings.capture / total,
    pOnlyTransports: onlyTransports / total,
    pTransportsAlone: endings.transportsAlone / total,
    pEscortLost: endings.escortLost / total,
    pStalemate: endings.stalemate / total,
    attackerOutcomes: attacker.outcomes,
    defenderOutcomes: defender.outcomes,
    mostLikely: { attacker: attacker.mostLikely, defender: defender.mostLikely },
    expectedRounds: battle.expectedRounds,
    expectedAaLosses: battle.expectedAaLosses,
    ipcLossAttacker: attacker.ipcLoss,
    ipcLossDefender: defender.ipcLoss,
  };
}

/** The exact odds of a battle. Throws `InvalidSetupError` or `BattleTooLargeError`. */
export function solveBattle(setup: BattleSetup, techs: CountryTech[]): Result {
  const steps = battleSteps(setup, techs);
  for (;;) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
  }
}
