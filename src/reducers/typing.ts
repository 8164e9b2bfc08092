import { isSameField } from '../helpers/entry';
import { describeRefusal, parseCount } from '../helpers/parseCount';
import type { CountField } from '../types';
import type { Typing } from './setupEdit';
import type { RootState } from './store';

function isRefused(typing: Typing | null): typing is Typing {
  return typing !== null && parseCount(typing.text) === null;
}

/** The text that a field shows in place of its count while it is typed in. */
export function selectTypedText(
  { setups: { typing } }: RootState,
  field: CountField,
): string | null {
  return typing && !typing.isFinished && isSameField(typing.field, field) ? typing.text : null;
}

export function selectIsRefused({ setups: { typing } }: RootState, field: CountField): boolean {
  return isRefused(typing) && isSameField(typing.field, field);
}

export function selectIsTypingRefusedText({ setups: { typing } }: RootState): boolean {
  return isRefused(typing) && !typing.isFinished;
}

export function selectRefusal({ setups: { typing } }: RootState): string | null {
  return isRefused(typing) ? describeRefusal(typing.text, typing.countBefore) : null;
}
