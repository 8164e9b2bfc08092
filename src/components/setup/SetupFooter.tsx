import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SPACE } from '../../helpers/theme';
import { selectBattle, selectMissingForces } from '../../reducers/battleSelectors';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { selectOffer } from '../../reducers/offers';
import { selectEditionId } from '../../reducers/settings';
import { editUndone, selectCanUndo } from '../../reducers/setups';
import { selectIsTypingRefusedText } from '../../reducers/typingSelectors';
import type { Role } from '../../types';
import { Button } from '../Button';
import { Conditions } from '../Conditions';
import { LiveOdds } from '../LiveOdds';
import { OfferBar } from '../OfferBar';
import { ButtonRow } from '../Screen';
import { ForcesInBrief } from './ForcesInBrief';

/** Above a keypad the taller table drops rows. A small phone also drops the options and forces. */
export type Room = 'full' | 'aboveKeypad' | 'cramped';

interface BriefProps {
  room: Room;
  onShowOptions: () => void;
  onReorder: (role: Role) => void;
}

interface Props extends BriefProps {
  onClear: () => void;
  onCalculate: () => void;
}

/** All that follows the battle. A notice takes the place of the options line, and of nothing else. */
function BattleInBrief({ room, onShowOptions, onReorder }: BriefProps): ReactElement {
  const battle = useAppSelector(selectBattle);
  const offer = useAppSelector(selectOffer);
  const isCramped = room === 'cramped';
  const isBrief = isCramped || (room === 'aboveKeypad' && battle.setup.battleType === 'sea');
  return (
    <>
      <LiveOdds battle={battle} howToAsk="Tap Calculate" isBrief={isBrief} />
      {offer && (
        <View style={styles.edgeToEdge}>
          <OfferBar offer={offer} onReorder={onReorder} />
        </View>
      )}
      {!offer && !isCramped && <Conditions battle={battle} onShowOptions={onShowOptions} />}
      {!isCramped && <ForcesInBrief battle={battle} />}
    </>
  );
}

export function SetupFooter({ onClear, onCalculate, ...props }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const editionId = useAppSelector(selectEditionId);
  const canUndo = useAppSelector(selectCanUndo);
  const isReady = useAppSelector(state => selectMissingForces(state) === null);
  const isTypingRefusedText = useAppSelector(selectIsTypingRefusedText);
  return (
    <>
      <BattleInBrief {...props} />
      <ButtonRow>
        <Button tight label="Clear" onPress={onClear} />
        <Button
          tight
          label="Undo"
          disabled={!canUndo}
          onPress={() => dispatch(editUndone({ editionId }))}
        />
        <Button
          tight
          label="Calculate"
          variant="primary"
          disabled={!isReady}
          // While typed text is refused, Calculate only closes the keypad, so that the refusal is
          // seen.
          onPress={isTypingRefusedText ? () => Keyboard.dismiss() : onCalculate}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -SPACE.m } });
