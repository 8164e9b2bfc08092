import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { selectMissingForces } from '../../reducers/battleSelectors';
import { useAppSelector } from '../../reducers/hooks';
import { selectIsTypingRefusedText } from '../../reducers/offers';
import { Button } from '../Button';
import { ButtonRow } from '../Screen';
import { SetupStatus } from './SetupStatus';

interface Props {
  onClear: () => void;
  onCalculate: () => void;
}

export function CalculateBar({ onClear, onCalculate }: Props): ReactElement {
  const isReady = useAppSelector(state => selectMissingForces(state) === null);
  const isTypingRefusedText = useAppSelector(selectIsTypingRefusedText);
  return (
    <>
      <SetupStatus />
      <ButtonRow>
        <Button label="Clear" onPress={onClear} />
        <Button
          label="Calculate"
          variant="primary"
          disabled={!isReady}
          // Odds for a count that the player didn't mean would hide the message about it.
          onPress={isTypingRefusedText ? () => Keyboard.dismiss() : onCalculate}
        />
      </ButtonRow>
    </>
  );
}
