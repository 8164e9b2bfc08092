import type { ReactElement } from 'react';
import { selectIsOverdue, workAskedFor } from '../../reducers/calc';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { Announcement } from '../Announcement';
import { Button } from '../Button';
import { Label } from '../Label';

const OVERDUE = 'This is taking a long time. Keep waiting, or cancel and try fewer units.';

/** It goes below Cancel, so that it doesn't move that from under a finger. */
export function OverdueOffer(): ReactElement | null {
  const dispatch = useAppDispatch();
  return useAppSelector(selectIsOverdue) ? (
    <>
      <Announcement text={OVERDUE} />
      <Label role="alert">{OVERDUE}</Label>
      <Button label="Keep waiting" variant="primary" onPress={() => dispatch(workAskedFor([]))} />
    </>
  ) : null;
}
