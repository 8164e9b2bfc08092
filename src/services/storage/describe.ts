import { formatList } from '../../helpers/format';
import { FORMATS } from './formats';
import type { FaultKind, StorageKey } from './stored';

const SENTENCES: Record<FaultKind, (data: string) => string> = {
  unsaved: data => `Couldn’t save the ${data}.`,
  unread: data => `Couldn’t read the saved ${data}.`,
  repaired: data => `Reset damaged data in the ${data}.`,
};

export function describeFaults(kind: FaultKind, keys: StorageKey[]): string {
  return SENTENCES[kind](formatList(keys.map(key => FORMATS[key].name)));
}
