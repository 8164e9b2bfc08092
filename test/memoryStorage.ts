/**
 * AsyncStorage's stand-in. Add a key to `failingReads` or `failingWrites` to make it reject. While
 * a key is in `held`, its calls wait for `release`. A read that waits answers with the value that was
 * stored when it was made, as a slow disk's would.
 */
export function memoryStorage(initial = {}) {
  const items = new Map(Object.entries(initial));
  const failingReads = new Set();
  const failingWrites = new Set();
  const held = new Set();
  const waiting = [];
  const call = async (failing, key, work) => {
    if (held.has(key)) {
      await new Promise(resolve => waiting.push(resolve));
    }
    if (failing.has(key)) {
      throw new Error(`Storage failed for ${key}`);
    }
    return work();
  };
  return {
    items,
    failingReads,
    failingWrites,
    held,
    /** Answers the newest call first, which is the worst order. */
    release() {
      held.clear();
      waiting
        .splice(0)
        .reverse()
        .forEach(resolve => resolve());
    },
    json: key => JSON.parse(items.get(key)),
    getItem: jest.fn(key => {
      const value = items.get(key) ?? null;
      return call(failingReads, key, () => value);
    }),
    setItem: jest.fn((key, value) => call(failingWrites, key, () => items.set(key, value))),
    removeItem: jest.fn(key => call(failingWrites, key, () => items.delete(key))),
  };
}
