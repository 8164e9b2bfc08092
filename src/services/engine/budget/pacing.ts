/** Work that pauses every few ms. Each pause gives how far it has come, from 0 to 1. */
export type Steps<T> = Generator<number, T>;

/** Whether it is time to pause. Starts the next step if so. */
export type IsDue = () => boolean;

const STEP_MS = 2;

export function createPacer(): IsDue {
  let deadline = Date.now() + STEP_MS;
  return () => {
    const now = Date.now();
    if (now < deadline) {
      return false;
    }
    deadline = now + STEP_MS;
    return true;
  };
}
