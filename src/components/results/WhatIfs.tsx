import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Solved } from '../../helpers/advice';
import type { Odds } from '../../helpers/odds';
import { SPACE, TOUCH_TARGET } from '../../helpers/theme';
import { selectWhatIfs } from '../../reducers/battleSelectors';
import { useAppSelector } from '../../reducers/hooks';
import { selectWhatIfUndo } from '../../reducers/offers';
import { Heading, Label, useTightRoom } from '../Label';
import { OfferBar } from '../OfferBar';
import { themed } from '../themed';
import { TacticFigures, WhatIfRow } from './WhatIfRow';

export function WhatIfs({
  asEntered,
  odds,
}: {
  asEntered: Solved;
  odds: Odds;
}): ReactElement | null {
  const styles = useStyles();
  const minHeight = useTightRoom(TOUCH_TARGET);
  const whatIfs = useAppSelector(selectWhatIfs);
  const undo = useAppSelector(selectWhatIfUndo);
  if (whatIfs.length === 0 && !undo) {
    return null;
  }
  return (
    <View testID="what-ifs" style={styles.section}>
      <Heading>Other ways to fight this battle</Heading>
      <View style={[styles.undo, { minHeight }]}>
        {undo ? (
          <OfferBar offer={undo} />
        ) : (
          <Label tight variant="small" muted>
            Tap one to use it. A yellow edge marks those that help the side that chooses them.
          </Label>
        )}
      </View>
      <Label tight variant="caption" muted style={styles.columns}>
        {odds.headline.label} · Attacker’s net IPC
      </Label>
      <View accessible testID="as-entered" style={styles.asEntered}>
        <TacticFigures name="As it is now" battle={asEntered.battle} odds={odds} />
      </View>
      {whatIfs.map(whatIf => (
        <WhatIfRow
          key={whatIf.battle.key + whatIf.tactic.label}
          {...whatIf}
          asEntered={asEntered}
        />
      ))}
    </View>
  );
}

const useStyles = themed(theme =>
  StyleSheet.create({
    section: { gap: 2 },
    undo: { justifyContent: 'center' },
    columns: { textAlign: 'right', paddingRight: SPACE.s },
    asEntered: { padding: SPACE.s, paddingLeft: SPACE.m, backgroundColor: theme.panel },
  }),
);
