import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { selectIsOverdue, selectProgress, waitingContinued } from '../../reducers/calc';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { Announcement } from '../Announcement';
import { Button } from '../Button';
import { Heading, Label } from '../Label';
import { useTheme } from '../themed';
import { ProgressBar } from './ProgressBar';

const BUSY = 'Calculating…';
const OVERDUE = 'This is taking a long time. Keep waiting, or cancel and try fewer units.';

export function Busy({ onCancel }: { onCancel: () => void }): ReactElement {
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const isLate = useAppSelector(selectIsOverdue);
  const percent = useAppSelector(state => Math.round(100 * selectProgress(state)));
  return (
    <>
      <Announcement text={isLate ? OVERDUE : BUSY} />
      <Heading variant="title">{BUSY}</Heading>
      <ActivityIndicator aria-label="Calculating" size="large" color={theme.ink} />
      <ProgressBar percent={percent} />
      <Button label="Cancel" onPress={onCancel} />
      {/* Below Cancel, so that it doesn't move that from under a finger. */}
      {isLate && (
        <>
          <Label role="alert">{OVERDUE}</Label>
          <Button
            label="Keep waiting"
            variant="primary"
            onPress={() => dispatch(waitingContinued())}
          />
        </>
      )}
    </>
  );
}
