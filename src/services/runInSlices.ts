/**
 * Long enough not to waste the frame that each pause waits for, short enough for Cancel to answer.
 */
const SLICE_MS = 25;

/** Runs steps until the slice's time is used or they are finished. */
export function runSlice<T>(steps: Iterator<void, T>): IteratorResult<void, T> {
  const deadline = Date.now() + SLICE_MS;
  let step = steps.next();
  while (!step.done && Date.now() < deadline) {
    step = steps.next();
  }
  return step;
}

/**
 * Runs steps to their result, letting touches and timers in between. Resolves to null if cancelled.
 */
export async function runInSlices<T>(
  steps: Iterator<void, T>,
  signal: { aborted: boolean },
): Promise<T | null> {
  while (!signal.aborted) {
    const step = runSlice(steps);
    if (step.done) {
      return step.value;
    }
    // A promise alone would be a microtask, and starve both.
    await new Promise<void>(resolve => setTimeout(resolve, 0));
  }
  return null;
}
