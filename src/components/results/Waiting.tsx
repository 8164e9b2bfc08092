import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../helpers/theme';
import { EXCUSES } from '../../helpers/wording/odds';
import { selectExcuse, selectIsWaitedFor, workAskedFor, workCancelled } from '../../reducers/calc';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import type { Battle } from '../../types';
import { Button } from '../Button';
import { Label } from '../Label';
import { useTheme } from '../themed';
import { OverdueOffer } from './OverdueOffer';
import { ProgressBar } from './ProgressBar';

interface Props {
  /** In the order that they are worked out. */
  battles: Battle[];
  /** Their figures. The wait covers them, so that nothing moves when they arrive. */
  children?: ReactNode;
}

/** The progress of figures that come after the headline, or why they aren't coming. */
export function Waiting({ battles, children }: Props): ReactNode {
  const backgroundColor = useTheme().ground;
  const dispatch = useAppDispatch();
  const excuse = useAppSelector(state => selectExcuse(state, battles[0]));
  const isBusy = useAppSelector(state => selectIsWaitedFor(state, battles[0]));
  const ask = (): unknown => dispatch(workAskedFor(battles.map(({ key }) => key)));
  if (!excuse && !isBusy) {
    return children;
  }
  return (
    <>
      <View testID="waiting" style={styles.place}>
        <View aria-hidden>{children}</View>
        <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor }]}>
          <View style={styles.fill}>
            {excuse ? <Label tight>{EXCUSES[excuse]}</Label> : <ProgressBar />}
          </View>
          {isBusy && <Button tight label="Cancel" onPress={() => dispatch(workCancelled())} />}
          {excuse === 'stopped' && <Button tight label="Calculate" onPress={ask} />}
        </View>
      </View>
      {isBusy && <OverdueOffer />}
    </>
  );
}

const styles = StyleSheet.create({
  place: { minHeight: TOUCH_TARGET },
  cover: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  fill: { flex: 1 },
});
