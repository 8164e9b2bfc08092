import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../helpers/theme';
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
    <View style={styles.offer}>
      <Announcement text={OVERDUE} />
      <Label role="alert">{OVERDUE}</Label>
      <Button label="Keep waiting" variant="primary" onPress={() => dispatch(workAskedFor([]))} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({ offer: { gap: SPACE.m } });
