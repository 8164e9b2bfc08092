import { startPhoneClock, work } from '../../test/phoneClock';
import { runInSlices } from './runInSlices';

let stepsRun;

/** Each step takes 3 ms of the clock, without letting any timer fire. */
function* steps(count) {
  for (stepsRun = 1; stepsRun < count; stepsRun++) {
    work(3);
    yield;
  }
  return 'finished';
}

beforeEach(() => {
  startPhoneClock();
  stepsRun = 0;
});

test('no work is done in the tap that asks for it', async () => {
  const run = runInSlices(steps(2), { aborted: false });
  await Promise.resolve();
  expect(stepsRun).toBe(0);
  await jest.runAllTimersAsync();
  expect(await run).toBe('finished');
});

test('long work lets a timer fire, stops there when told to, and can be carried on with', async () => {
  const signal = { aborted: false };
  const job = steps(1000);
  const run = runInSlices(job, signal);
  setTimeout(() => (signal.aborted = true), 0);
  await jest.runAllTimersAsync();
  expect(await run).toBeNull();
  expect(3 * stepsRun).toBeLessThan(100);

  const resumed = runInSlices(job, { aborted: false });
  await jest.runAllTimersAsync();
  expect(await resumed).toBe('finished');
});
