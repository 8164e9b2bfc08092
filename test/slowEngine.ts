import * as runner from '../src/services/runInSlices';

const { runInSlices } = runner;
const STEP_MS = 10;

/**
 * Makes each calculation take `ms` of work on Jest's fake clock, until the test ends. `runs` holds
 * the work that each has had so far.
 */
export function slowEngine(ms) {
  const runs = [];
  const bySteps = new Map();
  const spy = jest
    .spyOn(runner, 'runInSlices')
    .mockImplementation(async (steps, signal, ...rest) => {
      if (!bySteps.has(steps)) {
        bySteps.set(steps, { workedMs: 0 });
        runs.push(bySteps.get(steps));
      }
      for (const run = bySteps.get(steps); run.workedMs < ms; run.workedMs += STEP_MS) {
        await new Promise(resolve => setTimeout(resolve, STEP_MS));
        if (signal.aborted) {
          return null;
        }
      }
      return runInSlices(steps, signal, ...rest);
    });
  global.cleanups.push(() => spy.mockRestore());
  return { runs };
}
