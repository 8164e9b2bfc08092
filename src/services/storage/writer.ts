import type { KeyValueStorage, StorageKey } from './stored';

export interface Writer {
  /** Notes a key's newest value, for the next flush. */
  stage(key: StorageKey, value: unknown): void;
  /**
   * Writes all that is staged, and resolves to whether it all went through. What failed stays
   * staged.
   */
  flush(): Promise<boolean>;
}

export function createWriter(storage: KeyValueStorage): Writer {
  const staged = new Map<StorageKey, unknown>();
  let lastFlush = Promise.resolve(true);

  async function write([key, value]: [StorageKey, unknown]): Promise<void> {
    await storage.setItem(key, JSON.stringify(value));
    if (staged.get(key) === value) {
      staged.delete(key);
    }
  }

  async function writeStaged(): Promise<boolean> {
    const writes = await Promise.allSettled([...staged].map(write));
    return writes.every(({ status }) => status === 'fulfilled');
  }

  return {
    stage: (key, value) => staged.set(key, value),
    // One flush at a time, so that an older value can't land after a newer one.
    flush: () => (lastFlush = lastFlush.then(writeStaged)),
  };
}
