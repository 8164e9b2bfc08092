import { formatList } from '../../helpers/wording/format';
import { FORMATS } from './formats';
import type { NoticeKind, StorageKey } from './stored';

const SENTENCES: Record<NoticeKind, (data: string) => string> = {
  unsaved: data => `Couldn’t save the ${data}.`,
  unread: data => `Couldn’t read the saved ${data}.`,
  repaired: data => `Reset damaged data in the ${data}.`,
  newer: data => `A newer app saved the ${data}. An edit may replace that.`,
};

export const CHANGES_UNSAVED = ' Changes aren’t saved.';

/** Several keys are named by their kinds, such as "battles", which keeps the notice short. */
export function describeFaults(fault: NoticeKind, keys: StorageKey[]): string {
  const names = keys.map(key => FORMATS[key][keys.length > 1 ? 'kind' : 'name']);
  return SENTENCES[fault](formatList([...new Set(names)]));
}
