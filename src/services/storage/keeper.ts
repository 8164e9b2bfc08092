import { decode, encode, FORMATS, STORAGE_KEYS } from './formats';
import type { Fault, KeyValueStorage, StorageKey, StoredValues } from './stored';

/** How long storage may take to answer before the player is told. */
const PATIENCE_MS = 2000;

/** What the keeper needs of the app. */
export interface KeptApp {
  values(): StoredValues;
  /** When it returns, `values` must give what was read together with the player's changes. */
  onRead(values: Partial<StoredValues>): void;
  onFault(fault: Fault): void;
  onMended(fault: Fault): void;
}

export interface Keeper {
  /** Reads what hasn't been read, and writes what has changed. Never rejects or hangs. */
  sync(): Promise<void>;
  /** The player has been shown that an edit may replace what a newer release stored. */
  noteWarning(): void;
}

/** Waits until the work ends, fails or is overdue. Overdue work carries on. */
function patiently(work: Promise<void>): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, PATIENCE_MS);
    const finish = (): void => {
      clearTimeout(timer);
      resolve();
    };
    work.then(finish, finish);
  });
}

/** Keeps one key in step with the app. It is never written before it has been read. */
function keepKey(storage: KeyValueStorage, key: StorageKey, app: KeptApp): Keeper {
  /** What a later release wrote is `newer`, and `replaceable` once the player has been warned. */
  let holds: 'unread' | 'newer' | 'replaceable' | 'ours' = 'unread';
  let wasReportedUnread = false;
  /** What storage holds, as this release would write it. Null if that is damaged or unknown. */
  let stored: string | null = null;
  /** One write at a time, so that an older value can't land after a newer one. */
  let writing: Promise<void> | null = null;
  const wanted = (): string => encode(key, app.values()[key]);
  const isRead = (): boolean => holds !== 'unread';
  const mayWrite = (): boolean =>
    holds === 'ours' || (holds === 'replaceable' && FORMATS[key].hasContent(app.values()[key]));

  async function read(): Promise<void> {
    const text = await storage.getItem(key);
    // An overdue read may answer after a later one, and after a write.
    if (isRead()) {
      return;
    }
    const { value, isRepaired, isNewer } = decode(key, text);
    holds = isNewer ? 'newer' : 'ours';
    stored = isRepaired ? null : encode(key, value);
    app.onRead({ [key]: value } as Partial<StoredValues>);
    app.onMended({ kind: 'unread', key });
    if (isRepaired) {
      app.onFault({ kind: 'repaired', key });
    }
    if (isNewer) {
      app.onFault({ kind: 'newer', key });
    }
    save();
  }

  async function writeUntilCurrent(): Promise<void> {
    for (let text = wanted(), tried; text !== tried && mayWrite(); text = wanted()) {
      tried = text;
      stored = null;
      await storage.setItem(key, text).then(
        () => {
          stored = text;
          holds = 'ours';
        },
        () => app.onFault({ kind: 'unsaved', key }),
      );
    }
    if (stored !== null) {
      app.onMended({ kind: 'unsaved', key });
      app.onMended({ kind: 'newer', key });
    }
  }

  async function save(): Promise<void> {
    if (stored !== wanted() && mayWrite()) {
      writing ??= writeUntilCurrent().finally(() => (writing = null));
      const awaited = writing;
      await patiently(awaited);
      if (writing === awaited) {
        app.onFault({ kind: 'unsaved', key });
      }
    } else {
      app.onMended({ kind: 'unsaved', key });
    }
  }

  async function sync(): Promise<void> {
    if (isRead()) {
      return save();
    }
    await patiently(read());
    if (isRead()) {
      return;
    }
    if (!wasReportedUnread) {
      wasReportedUnread = true;
      app.onFault({ kind: 'unread', key });
    }
    if (wanted() === encode(key, FORMATS[key].fresh)) {
      app.onMended({ kind: 'unsaved', key });
    } else {
      app.onFault({ kind: 'unsaved', key });
    }
  }

  function noteWarning(): void {
    if (holds === 'newer') {
      holds = 'replaceable';
      // Edits so far were made without the warning, so they count as written.
      stored = wanted();
    }
  }

  return { sync, noteWarning };
}

/** A fault affects only its own key. */
export function createKeeper(storage: KeyValueStorage, app: KeptApp): Keeper {
  const keepers = STORAGE_KEYS.map(key => keepKey(storage, key, app));
  return {
    async sync() {
      await Promise.all(keepers.map(({ sync }) => sync()));
    },
    noteWarning: () => keepers.forEach(({ noteWarning }) => noteWarning()),
  };
}
