import { formatList } from '../../helpers/wording/format';
import { FORMATS } from './formats';
import type { FaultKind, StorageKey } from './stored';

const SENTENCES: Record<FaultKind, (data: string) => string> = {
  unsaved: data => `Couldn’t save the ${data}.`,
  unread: data => `Couldn’t read the saved ${data}.`,
  repaired: data => `Reset damaged data in the ${data}.`,
  newer: data => `A newer app saved the ${data}. An edit may replace that.`,
};

/** Several keys are named by their kinds, such as "battles", which keeps the notice short. */
export function describeFaults(fault: FaultKind, keys: StorageKey[]): string {
  const names = keys.map(key => FORMATS[key][keys.length > 1 ? 'kind' : 'name']);
  return SENTENCES[fault](formatList([...new Set(names)]));
}
