import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { missingForces } from '../helpers/rules/validity';
import { selectAnswer, selectStatus } from '../reducers/calc';
import { useAppSelector } from '../reducers/hooks';
import type { Battle } from '../types';
import { Announcement } from './Announcement';
import { BRIEF_LINE_HEIGHT } from './BriefLine';
import { Label, useTightRoom } from './Label';
import { FIGURES_HEIGHT, LiveFigures } from './LiveFigures';

interface Props {
  battle: Battle;
  /** What to tell the player to do when the figures take too long to follow the edits. */
  howToAsk: string;
  /** Leaves out the line for transports. */
  isCramped?: boolean;
}

/** The odds of the battle being edited. Its height stays the same whatever it shows. */
export function LiveOdds({ battle, howToAsk, isCramped }: Props): ReactElement {
  const lines = isCramped ? 1 : 2;
  const minHeight = useTightRoom(FIGURES_HEIGHT + lines * BRIEF_LINE_HEIGHT);
  const status = useAppSelector(state => selectStatus(state, battle));
  const failure = useAppSelector(state => selectAnswer(state, battle)?.failure?.message);
  const message =
    missingForces(battle.setup, battle.rosters) ??
    failure ??
    (status === 'stopped' ? `This battle takes longer. ${howToAsk}.` : null);
  return (
    <View testID="live-odds" style={[message !== null && styles.message, { minHeight }]}>
      {message === null ? (
        <LiveFigures battle={battle} howToAsk={howToAsk} lines={lines} />
      ) : (
        <>
          <Announcement isQueued text={message} />
          <Label tight variant="label">
            {message}
          </Label>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ message: { justifyContent: 'center' } });
