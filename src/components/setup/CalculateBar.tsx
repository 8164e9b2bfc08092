import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { selectBattle, selectMissingForces } from '../../reducers/battleSelectors';
import { useAppSelector } from '../../reducers/hooks';
import { selectIsTypingRefusedText } from '../../reducers/offers';
import { Button } from '../Button';
import { LiveOdds } from '../LiveOdds';
import { ButtonRow } from '../Screen';

interface Props {
  onClear: () => void;
  onCalculate: () => void;
}

function SetupOdds(): ReactElement {
  const battle = useAppSelector(selectBattle);
  return <LiveOdds battle={battle} whenSlow="This battle takes longer. Tap Calculate." />;
}

export function CalculateBar({ onClear, onCalculate }: Props): ReactElement {
  const isReady = useAppSelector(state => selectMissingForces(state) === null);
  const isTypingRefusedText = useAppSelector(selectIsTypingRefusedText);
  return (
    <>
      <SetupOdds />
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
