import type { BattleSetup, CountryTech, Result } from '../../types';
import type { Steps } from './budget/pacing';
import { engagementOf } from './rules/engagement';
import { createSolver, solve } from './solve';

export { BattleTooLargeError, InvalidSetupError } from './errors';
export { hitValuesOf } from './rules/hitValues';
export { rollsAlike } from './rules/rollsAlike';

/**
 * Works a battle out in short steps, each of which yields the progress from 0 to 1. Stop calling
 * `next` to cancel.
 */
export function* battleSteps(setup: BattleSetup, techs: CountryTech[]): Steps<Result> {
  return yield* solve(yield* createSolver(engagementOf(setup, techs)));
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
