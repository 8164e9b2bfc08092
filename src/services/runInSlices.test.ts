import { runInSlices } from './runInSlices';

let stepsRun;

/** Each step takes 3 ms of the clock, without letting any timer fire. */
function* steps(count) {
  for (stepsRun = 1; stepsRun < count; stepsRun++) {
    jest.setSystemTime(Date.now() + 3);
    yield;
  }
  return 'finished';
}

beforeEach(() => {
  jest.useFakeTimers();
  stepsRun = 0;
});

test('no work is done in the tap that asks for it', async () => {
  const run = runInSlices(steps(2), { aborted: false });
  await Promise.resolve();
  expect(stepsRun).toBe(0);
  await jest.runAllTimersAsync();
  expect(await run).toBe('finished');
});

test('long work gives way, stops there when told to, and can be carried on with', async () => {
  const signal = { aborted: false };
  const work = steps(1000);
  const run = runInSlices(work, signal);
  setTimeout(() => (signal.aborted = true), 0);
  await jest.runAllTimersAsync();
  expect(await run).toBeNull();
  expect(stepsRun).toBe(3);

  const resumed = runInSlices(work, { aborted: false });
  await jest.runAllTimersAsync();
  expect(await resumed).toBe('finished');
});
