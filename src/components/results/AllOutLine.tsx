import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../helpers/theme';
import { inSentence } from '../../helpers/wording/format';
import { allOutWordsOf } from '../../helpers/wording/odds';
import { attacksIn } from '../../reducers/battleSelectors';
import { selectIsBusy, selectStatus, waitingContinued, workCancelled } from '../../reducers/calc';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import type { Battle } from '../../types';
import { Button } from '../Button';
import { Label } from '../Label';
import { OverdueOffer } from './OverdueOffer';
import { ProgressBar } from './ProgressBar';

/** Says what the attack all out is. Its progress has the same place, so that nothing moves. */
export function AllOutLine({
  battle,
  excuse,
}: {
  battle: Battle;
  excuse: string | null;
}): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectStatus(state, attacksIn(battle)[1]));
  const isBusy = useAppSelector(selectIsBusy) && status === 'running';
  const { name, meaning } = allOutWordsOf(battle);
  return (
    <View testID="all-out">
      <View style={[styles.place, status !== 'done' && styles.waiting]}>
        <View style={styles.fill}>
          {isBusy ? (
            <ProgressBar />
          ) : (
            <Label tight variant="small" muted>
              {name}: {excuse ? inSentence(excuse) : meaning}
            </Label>
          )}
        </View>
        {isBusy && <Button tight label="Cancel" onPress={() => dispatch(workCancelled())} />}
        {status === 'stopped' && (
          <Button tight label="Calculate" onPress={() => dispatch(waitingContinued())} />
        )}
      </View>
      {isBusy && <OverdueOffer />}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  waiting: { minHeight: TOUCH_TARGET },
  fill: { flex: 1 },
});
