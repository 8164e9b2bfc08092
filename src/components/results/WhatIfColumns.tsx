import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../helpers/theme';
import type { Odds } from '../../helpers/wording/odds';
import { Label, useTightRoom } from '../Label';

/** Fits ">99.99%" and "Attacker’s" in a font that is a fifth wider than Roboto. */
const COLUMN_WIDTH = 72;

interface Props {
  odds: Odds;
  /** In place of the figures: a heading for each, or one text across them all. */
  words?: string[];
  isHeading?: boolean;
}

export function Columns({ odds, words, isHeading = false }: Props): ReactElement {
  const figures = [...odds.goals.map(({ percent }) => percent), odds.netIpc];
  return (
    <View style={[styles.columns, { width: useTightRoom(COLUMN_WIDTH) * figures.length }]}>
      {(words ?? figures).map((text, index) => (
        <Label
          key={index}
          tight
          variant={isHeading ? 'caption' : 'label'}
          muted={isHeading}
          style={styles.cell}
        >
          {text}
        </Label>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  cell: { flex: 1, paddingLeft: SPACE.xs, textAlign: 'right' },
});

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 6,
    paddingVertical: SPACE.xs,
  },
  name: { flexGrow: 1, flexBasis: 98 },
});
