let spentMs = 0;

/** Lets time pass inside an idle callback, where nothing else can run. */
export function work(ms) {
  spentMs += ms;
}

/**
 * Jest's fake timers, on a JavaScript thread like an iPhone's: idle callbacks run back to back, and
 * no timer fires until there is none left to run.
 */
export function startPhoneClock(options) {
  jest.useFakeTimers(options);
  const { setTimeout: later, clearTimeout: cancel } = global;
  const { now } = Date;
  const idleCallbacks = [];
  const heldTimers = new Map();
  let isBusy = false;
  spentMs = 0;

  function runIdleCallbacks() {
    if (idleCallbacks.length > 0) {
      idleCallbacks.shift()();
      // The callback's work is in the promises that it resolves, so it is timed after those.
      later(() => {
        later(runIdleCallbacks, Math.max(0, spentMs - 1));
        spentMs = 0;
      }, 0);
    } else {
      isBusy = false;
      heldTimers.forEach((fire, id) => heldTimers.delete(id) && fire());
    }
  }

  global.requestIdleCallback = callback => {
    idleCallbacks.push(callback);
    if (!isBusy) {
      isBusy = true;
      later(runIdleCallbacks, 0);
    }
  };
  global.setTimeout = Object.assign((callback, ms, ...args) => {
    const fire = () => callback(...args);
    const id = later(() => (isBusy ? heldTimers.set(id, fire) : fire()), ms);
    return id;
  }, later);
  global.clearTimeout = id => {
    heldTimers.delete(id);
    cancel(id);
  };
  Date.now = () => now() + spentMs;
}
