import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import type { Offer } from '../reducers/offers';
import type { RootState } from '../reducers/store';
import { NoticeBar } from './NoticeBar';

export function OfferBar({
  select,
}: {
  select: (state: RootState) => Offer | null;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const offer = useAppSelector(select);
  if (!offer) {
    return null;
  }
  const { text, accept, dismiss } = offer;
  return (
    <NoticeBar
      text={text}
      action={accept && { label: accept.label, onPress: () => dispatch(accept.action()) }}
      onDismiss={() => dispatch(dismiss())}
    />
  );
}
