import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { missingForces } from '../helpers/rules/validity';
import { selectAnswer, selectStatus } from '../reducers/calc';
import { useAppSelector } from '../reducers/hooks';
import type { Battle } from '../types';
import { Announcement } from './Announcement';
import { Label } from './Label';
import { LiveFigures } from './LiveFigures';
import { useLiveTable } from './liveTable';

interface Props {
  battle: Battle;
  /** What to tell the player to do when the figures take too long to follow the edits. */
  howToAsk: string;
  /** Keeps only the leading chance and the net. */
  isBrief?: boolean;
}

/** The odds of the battle being edited. Its height stays the same whatever it shows. */
export function LiveOdds({ battle, howToAsk, isBrief = false }: Props): ReactElement {
  const { minHeight, type } = useLiveTable(isBrief ? 'brief' : battle.setup.battleType);
  const status = useAppSelector(state => selectStatus(state, battle));
  const failure = useAppSelector(state => selectAnswer(state, battle)?.failure?.message);
  const message =
    missingForces(battle.setup, battle.rosters) ??
    failure ??
    (status === 'stopped' ? `This battle takes longer. ${howToAsk}.` : null);
  return (
    <View testID="live-odds" style={[message !== null && styles.message, { minHeight }]}>
      {message === null ? (
        <LiveFigures battle={battle} isBrief={isBrief} type={type} />
      ) : (
        <>
          <Announcement isQueued text={message} />
          <Label tight variant="label" style={type.message}>
            {message}
          </Label>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ message: { justifyContent: 'center' } });
