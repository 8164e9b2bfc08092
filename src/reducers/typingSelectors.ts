import { isSameField } from '../helpers/entry/entry';
import type { CountField } from '../types';
import { selectForm } from './setups';
import type { RootState } from './store';
import { isRefused } from './typing';

/** The text that a field shows in place of its count while it is typed in. */
export function selectTypedText(state: RootState, field: CountField): string | null {
  const { typing } = selectForm(state);
  return typing && !typing.isFinished && isSameField(typing.field, field) ? typing.text : null;
}

export function selectIsRefused(state: RootState, field: CountField): boolean {
  const { typing } = selectForm(state);
  return isRefused(typing) && isSameField(typing.field, field);
}

export function selectIsTypingRefusedText(state: RootState): boolean {
  const { typing } = selectForm(state);
  return isRefused(typing) && !typing.isFinished;
}
