import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { missingForces } from '../helpers/roster';
import { describeBriefly } from '../helpers/summary';
import { SPACE, TOUCH_TARGET } from '../helpers/theme';
import { selectAnswer, selectStatus } from '../reducers/calc';
import { useAppSelector } from '../reducers/hooks';
import type { Battle } from '../types';
import { Announcement } from './Announcement';
import { Icon } from './Icon';
import { Label, useTightRoom } from './Label';
import { LiveFigures } from './LiveFigures';
import { useTheme } from './themed';
import { Touchable } from './Touchable';

/** Room for the figures or a message, and for two lines of conditions. */
const ODDS_HEIGHT = 50;
const CONDITIONS_HEIGHT = 30;

interface Props {
  battle: Battle;
  /** What the player does to get figures that take too long to follow the edits. */
  howToAsk: string;
  onShowOptions?: () => void;
}

function Conditions({ battle, onShowOptions }: Omit<Props, 'howToAsk'>): ReactElement {
  const { muted } = useTheme();
  const minHeight = useTightRoom(CONDITIONS_HEIGHT);
  const conditions = describeBriefly(battle);
  const text = conditions || (onShowOptions ? 'Options' : '');
  const line = (
    <View testID="conditions" style={[styles.conditions, { minHeight }]}>
      <Label tight variant="brief" style={styles.conditionsText}>
        {text}
      </Label>
      {onShowOptions && <Icon name="down" color={muted} />}
    </View>
  );
  return onShowOptions ? (
    <Touchable
      label={conditions ? `${conditions}. Show the options` : text}
      onPress={onShowOptions}
      style={styles.reach}
    >
      {line}
    </Touchable>
  ) : (
    line
  );
}

/** The odds of the battle being edited. Its height stays the same whatever it shows. */
export function LiveOdds({ battle, howToAsk, onShowOptions }: Props): ReactElement {
  const minHeight = useTightRoom(ODDS_HEIGHT);
  const status = useAppSelector(state => selectStatus(state, battle));
  const failure = useAppSelector(state => selectAnswer(state, battle)?.failure);
  const isStopped = status === 'paused' || status === 'cancelled';
  const message =
    missingForces(battle.setup, battle.rosters) ??
    failure ??
    (isStopped ? `This battle takes longer. ${howToAsk}.` : null);
  return (
    <View testID="live-odds">
      <View style={[styles.odds, { minHeight }]}>
        {message === null ? (
          <LiveFigures battle={battle} howToAsk={howToAsk} />
        ) : (
          <>
            <Announcement isQueued text={message} />
            <Label tight variant="label">
              {message}
            </Label>
          </>
        )}
      </View>
      <Conditions battle={battle} onShowOptions={onShowOptions} />
    </View>
  );
}

/** The line's target reaches up over the figures, which are no control, to be a thumb high. */
const REACH = TOUCH_TARGET - CONDITIONS_HEIGHT;

const styles = StyleSheet.create({
  odds: { justifyContent: 'center' },
  reach: { marginTop: -REACH, paddingTop: REACH },
  conditions: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  conditionsText: { flex: 1, lineHeight: 15 },
});
