import * as engine from '../src/services/engine';
import { work } from './phoneClock';

const { battleSteps } = engine;
const STEP_MS = 2;

/**
 * Makes each calculation take `ms` of work on the phone's clock, until the test ends. `runs` holds
 * the work that each has had so far.
 */
export function slowEngine(ms) {
  const runs = [];
  const spy = jest.spyOn(engine, 'battleSteps').mockImplementation(function* (...input) {
    const run = { workedMs: 0 };
    runs.push(run);
    for (; run.workedMs < ms; run.workedMs += STEP_MS) {
      work(STEP_MS);
      yield run.workedMs / ms;
    }
    return yield* battleSteps(...input);
  });
  global.cleanups.push(() => spy.mockRestore());
  return { runs };
}
