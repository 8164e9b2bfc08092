import { decode, encode, FORMATS, STORAGE_KEYS } from './formats';
import type { Fault, FaultKind, KeyValueStorage, StorageKey, StoredValues } from './stored';

/** How long storage may take to answer before the player is told. */
const PATIENCE_MS = 2000;

/** What the keeper needs of the app. */
export interface KeptApp {
  values(): StoredValues;
  /** When it returns, `values` must give what was read together with the player's changes. */
  onRead(values: Partial<StoredValues>): void;
  /** Whether what was read waits beside a value of the player's, who may yet choose it. */
  isSetAside(key: StorageKey): boolean;
  onFault(fault: Fault): void;
}

export interface Keeper {
  /** Reads what hasn't been read, and writes what has changed. Never rejects or hangs. */
  sync(): Promise<void>;
  /** The player has been shown that an edit may replace what these keys hold. */
  noteWarning(keys: StorageKey[]): void;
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

/**
 * Keeps one key in step with the app. It is never written before it has been read. A value that
 * the player hasn't seen is replaced only by an edit after the warning, and never by an empty one.
 */
function keepKey(storage: KeyValueStorage, key: StorageKey, app: KeptApp): Keeper {
  let holds: 'unread' | 'newer' | 'earlier' | 'ours' = 'unread';
  let wasReportedUnread = false;
  /** What storage holds, as this release would write it. Null if that is damaged or unknown. */
  let stored: string | null = null;
  let wantedAtWarning: string | null = null;
  /** One write at a time, so that an older value can't land after a newer one. */
  let writing: Promise<void> | null = null;
  const unedited = app.values()[key];
  const wanted = (): string => encode(key, app.values()[key]);
  const hasContent = (): boolean => FORMATS[key].hasContent(app.values()[key]);
  const isRead = (): boolean => holds !== 'unread';
  const isUnseen = (): boolean => holds === 'newer' || (holds === 'earlier' && app.isSetAside(key));
  const mayWrite = (): boolean =>
    !isUnseen() || (hasContent() && ![null, wanted()].includes(wantedAtWarning));
  const report = (kind: FaultKind, isPresent: boolean = true): void =>
    app.onFault({ kind, key, isPresent });

  async function read(): Promise<void> {
    const text = await storage.getItem(key);
    // An overdue read may answer after a later one, and after a write.
    if (isRead()) {
      return;
    }
    const { value, isRepaired, isNewer } = decode(key, text);
    holds = isNewer ? 'newer' : 'earlier';
    stored = isRepaired ? null : encode(key, value);
    app.onRead({ [key]: value } as Partial<StoredValues>);
    report('unread', false);
    report('repaired', isRepaired);
    report('newer', isNewer);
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
        () => report('unsaved'),
      );
    }
    // At once, or a change could join a write that has ended.
    writing = null;
    if (stored !== null) {
      report('unsaved', false);
      report('newer', false);
    }
  }

  async function save(): Promise<void> {
    const isChanged = stored !== wanted();
    report('withheld', isChanged && hasContent() && !mayWrite());
    if (isChanged && mayWrite()) {
      writing ??= writeUntilCurrent();
      const awaited = writing;
      await patiently(awaited);
      if (writing === awaited) {
        report('unsaved');
      }
    } else {
      report('unsaved', false);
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
      report('unread');
    }
    // An edit that leads back to the default may still change what is stored.
    report('unsaved', app.values()[key] !== unedited);
  }

  function noteWarning(keys: StorageKey[]): void {
    wantedAtWarning ??= keys.includes(key) ? wanted() : null;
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
    noteWarning: keys => keepers.forEach(({ noteWarning }) => noteWarning(keys)),
  };
}
