import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../helpers/theme';
import type { AllOutWords } from '../../helpers/wording/allOut';
import { selectIsBusy, waitingContinued, workCancelled } from '../../reducers/calc';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { AllOutFigures } from '../AllOutFigures';
import { Button } from '../Button';
import { Label } from '../Label';
import type { DefenderInView } from '../useDefenderFigures';
import { OverdueOffer } from './OverdueOffer';
import { ProgressBar } from './ProgressBar';

interface Props extends Pick<DefenderInView, 'status' | 'figures'> {
  allOut: AllOutWords;
}

/** The second battle. Its progress and its figures share one place, so nothing moves between them. */
export function AllOutLine({ allOut, status, figures }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const isBusy = useAppSelector(selectIsBusy) && status === 'running';
  return (
    <View testID="all-out">
      <Label variant="strong">
        {allOut.lead}: <Label variant="small">{allOut.meaning}</Label>
      </Label>
      <View style={styles.place}>
        {isBusy && (
          <>
            <View style={styles.fill}>
              <ProgressBar />
            </View>
            <Button tight label="Cancel" onPress={() => dispatch(workCancelled())} />
          </>
        )}
        {status === 'stopped' && (
          <Button tight label="Calculate" onPress={() => dispatch(waitingContinued())} />
        )}
        {!isBusy && status !== 'stopped' && (
          <Label tight testID="all-out-figures" variant="strong" style={styles.fill}>
            <AllOutFigures words="strong" percents="figure" {...{ status, figures }} />
          </Label>
        )}
      </View>
      {isBusy && <OverdueOffer />}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, minHeight: TOUCH_TARGET },
  fill: { flex: 1 },
});
