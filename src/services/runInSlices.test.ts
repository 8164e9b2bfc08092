import { runInSlices } from './runInSlices';

let stepsRun;

/** Each step takes 5 ms of the clock, without letting any timer fire. */
function* steps(count) {
  for (stepsRun = 1; stepsRun < count; stepsRun++) {
    jest.setSystemTime(Date.now() + 5);
    yield;
  }
  return 'finished';
}

beforeEach(() => jest.useFakeTimers());

test('short work finishes without waiting for a timer', async () => {
  expect(await runInSlices(steps(3), { aborted: false })).toBe('finished');
});

test('long work gives way to timers, and stops there once cancelled', async () => {
  const signal = { aborted: false };
  setTimeout(() => (signal.aborted = true), 0);
  const run = runInSlices(steps(1000), signal);
  await jest.runAllTimersAsync();
  expect(await run).toBeNull();
  expect(stepsRun).toBe(5);
});
