import * as runner from '../src/services/runInSlices';

const { runInSlices } = runner;

/** Makes each calculation take `ms` on Jest's fake clock. Returns the spy on the runner. */
export function slowEngine(ms) {
  return jest.spyOn(runner, 'runInSlices').mockImplementation(async (steps, signal) => {
    await new Promise(resolve => setTimeout(resolve, ms));
    return runInSlices(steps, signal);
  });
}
