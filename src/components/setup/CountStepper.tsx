import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_COUNT } from '../../helpers/rules/limits';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { selectEditionId } from '../../reducers/settings';
import { selectCount, unitCountChanged } from '../../reducers/setups';
import type { CountField } from '../../types';
import { useTheme } from '../themed';
import { CountInput } from './CountInput';
import { StepButton } from './StepButton';

interface Props {
  field: CountField;
  /** Names what is counted, such as "Attacker Tank". */
  label: string;
}

export function CountStepper({ field, label }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const editionId = useAppSelector(selectEditionId);
  const count = useAppSelector(state => selectCount(state, field));
  const { ink, tint } = useTheme()[field.role];
  const look = { color: ink, style: [styles.step, { backgroundColor: tint }] };

  function step(by: number): void {
    dispatch(unitCountChanged({ editionId, field, count: count + by }));
  }

  return (
    <View style={styles.stepper}>
      <StepButton
        {...look}
        icon="minus"
        label={`Fewer: ${label}`}
        disabled={count === 0}
        onPress={() => step(-1)}
      />
      <CountInput field={field} label={label} count={count} />
      <StepButton
        {...look}
        icon="plus"
        label={`More: ${label}`}
        disabled={count === MAX_COUNT}
        onPress={() => step(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', gap: 1 },
  step: { flexGrow: 1 },
});
