import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeOdds } from '../../helpers/odds';
import { SPACE } from '../../helpers/theme';
import type { SolvedWhatIf } from '../../helpers/whatIfs';
import { selectWhatIfs } from '../../reducers/battleSelectors';
import { selectCalculation } from '../../reducers/calc';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { selectWhatIfUndo } from '../../reducers/offers';
import { selectDecimals } from '../../reducers/settings';
import { tacticApplied } from '../../reducers/setups';
import type { Battle } from '../../types';
import { Heading, Label, useTightRoom } from '../Label';
import { OfferBar } from '../OfferBar';
import { useTheme } from '../themed';
import { Touchable } from '../Touchable';

/** Fits three cards side by side, each with a name of two lines, on the narrowest phone. */
const HEIGHT = 80;

function Card({ tactic, battle, result }: SolvedWhatIf): ReactElement {
  const dispatch = useAppDispatch();
  const { ink, tint } = useTheme()[tactic.role];
  const { headline, netIpc } = describeOdds(battle, result, useAppSelector(selectDecimals));
  return (
    <Touchable
      label={`Apply ${tactic.label}: ${headline.label} ${headline.percent}, net ${netIpc} IPC`}
      onPress={() => dispatch(tacticApplied({ editionId: battle.edition.id, tactic }))}
      style={[styles.card, { backgroundColor: tint, borderColor: ink }]}
    >
      <Label tight variant="caption" color={ink}>
        {tactic.label}
      </Label>
      <Label tight variant="title">
        {headline.percent}
      </Label>
      <Label tight variant="caption">
        Net {netIpc}
      </Label>
    </Touchable>
  );
}

/** Their room is kept from the first frame, so that nothing moves when they arrive. */
export function WhatIfs({ battle, goal }: { battle: Battle; goal: string }): ReactElement | null {
  const { panel } = useTheme();
  const minHeight = useTightRoom(HEIGHT);
  const hasAny = useAppSelector(state => selectWhatIfs(state).length > 0);
  const whatIfs = useAppSelector(state => selectCalculation(state, battle).whatIfs);
  const undo = useAppSelector(selectWhatIfUndo);
  if (!hasAny && !undo) {
    return null;
  }
  return (
    <View testID="what-ifs" style={styles.section}>
      <Heading variant="label">
        What if?{' '}
        <Label variant="small" muted>
          {goal}. Tap to apply.
        </Label>
      </Heading>
      {undo && <OfferBar offer={undo} />}
      <View style={[styles.cards, { minHeight }]}>
        {whatIfs?.map(whatIf => (
          <Card key={whatIf.battle.key} {...whatIf} />
        ))}
        {!whatIfs?.length && (
          <View style={[styles.empty, { backgroundColor: panel }]}>
            <Label tight variant="small" muted>
              {whatIfs
                ? 'Neither side gains a point from must-take or from losing its weakest first.'
                : 'Trying other ways to take casualties…'}
            </Label>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.xs },
  cards: { flexDirection: 'row', gap: SPACE.xs },
  card: { flex: 1, paddingHorizontal: 6, borderWidth: 2 },
  empty: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACE.m },
});
