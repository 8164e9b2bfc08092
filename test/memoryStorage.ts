/** AsyncStorage's stand-in. Add a key to `failingReads` or `failingWrites` to make it reject. */
export function memoryStorage(initial = {}) {
  const items = new Map(Object.entries(initial));
  const failingReads = new Set();
  const failingWrites = new Set();
  const check = (failing, key) => {
    if (failing.has(key)) {
      throw new Error(`Storage failed for ${key}`);
    }
  };
  return {
    items,
    failingReads,
    failingWrites,
    json: key => JSON.parse(items.get(key)),
    getItem: jest.fn(async key => {
      check(failingReads, key);
      return items.get(key) ?? null;
    }),
    setItem: jest.fn(async (key, value) => {
      check(failingWrites, key);
      items.set(key, value);
    }),
    removeItem: jest.fn(async key => {
      check(failingWrites, key);
      items.delete(key);
    }),
  };
}
