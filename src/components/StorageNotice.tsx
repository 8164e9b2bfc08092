import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import { faultsDismissed, selectStorageNotice, storageRetried } from '../reducers/storage';
import { NoticeBar } from './NoticeBar';

export function StorageNotice(): ReactElement | null {
  const notice = useAppSelector(selectStorageNotice);
  const dispatch = useAppDispatch();
  const retry = { label: 'Retry', onPress: () => dispatch(storageRetried()) };
  return (
    notice && (
      <NoticeBar
        isFault
        text={notice.text}
        action={notice.kind === 'repaired' ? undefined : retry}
        onDismiss={() => dispatch(faultsDismissed(notice.kind))}
      />
    )
  );
}
