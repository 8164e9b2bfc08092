/** Short enough that a tap which lands in a slice is still drawn at once. */
const SLICE_MS = 4;
/** If the thread is never idle, React Native starts the slice anyway after this time plus 10 s. */
const IDLE_OPTIONS = { timeout: 100 };
/**
 * iOS fires no timer while one idle callback queues the next. Waiting for one costs up to a frame,
 * so it is done only this often.
 */
const SLICES_BETWEEN_TIMERS = 16;

/** Runs steps until the slice's time is used or they are finished. */
export function runSlice<Step, T>(steps: Iterator<Step, T>): IteratorResult<Step, T> {
  const deadline = Date.now() + SLICE_MS;
  let step = steps.next();
  while (!step.done && Date.now() < deadline) {
    step = steps.next();
  }
  return step;
}

/**
 * Runs steps to their result, whenever touches and drawing leave time. Resolves to null if it is
 * stopped, and the same steps can then be carried on with.
 */
export async function runInSlices<Step, T>(
  steps: Iterator<Step, T>,
  signal: { aborted: boolean },
  onPause?: (step: Step) => void,
): Promise<T | null> {
  for (let slices = 1; ; slices++) {
    // A promise alone would starve touches, and a timer would idle until the next frame.
    await new Promise(resolve => requestIdleCallback(resolve, IDLE_OPTIONS));
    if (signal.aborted) {
      return null;
    }
    const step = runSlice(steps);
    if (step.done) {
      return step.value;
    }
    onPause?.(step.value);
    if (slices % SLICES_BETWEEN_TIMERS === 0) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
  }
}
