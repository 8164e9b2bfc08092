import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { selectEditionId } from '../../reducers/settings';
import { editUndone } from '../../reducers/setups';
import { Button } from '../Button';
import { ButtonRow } from '../Screen';

/** `step` names the what-if that the next tap takes back. */
export function WhatIfUndo({ step }: { step: string | null }): ReactElement {
  const dispatch = useAppDispatch();
  const editionId = useAppSelector(selectEditionId);
  return (
    <ButtonRow>
      <Button
        tight
        label={step === null ? 'No what-if to undo' : `Undo ${step}`}
        disabled={step === null}
        onPress={() => dispatch(editUndone({ editionId }))}
        style={styles.wide}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ wide: { flex: 1 } });
