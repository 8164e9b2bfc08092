import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasTransports } from '../../helpers/battle/forces';
import type { Odds } from '../../helpers/results/odds';
import { SPACE } from '../../helpers/theme';
import { PENDING } from '../../helpers/wording/format';
import { BRIEF_TRANSPORTS_LABEL, headlineLabelOf } from '../../helpers/wording/headline';
import type { Battle } from '../../types';
import { Label, useTightRoom } from '../Label';

/** Fits ">99.99%" and "Attacker’s" in a font that is a fifth wider than Roboto. */
const COLUMN_WIDTH = 72;

export interface Cells {
  headline: string;
  transports: string;
  netIpc: string;
}

/** The transports' column has its heading only if some row has a figure in it. */
export function headingsOf(battle: Battle, showsTransports: boolean): Cells {
  return {
    headline: headlineLabelOf(battle),
    transports: showsTransports ? BRIEF_TRANSPORTS_LABEL : '',
    netIpc: 'Attacker’s net IPC',
  };
}

export function cellsOf(odds: Odds | null, showsTransports: boolean): Cells {
  const headline = odds?.headline.percent ?? PENDING;
  return {
    headline,
    transports: showsTransports ? odds?.withTransports ?? headline : '',
    netIpc: odds?.netIpc ?? PENDING,
  };
}

interface Props {
  battle: Battle;
  /** Text stands across all the columns. */
  cells: Cells | string;
  isHeading?: boolean;
}

/** Each column that may be needed has its room from the start, so that nothing moves later. */
export function Columns({ battle, cells, isHeading = false }: Props): ReactElement {
  const columns: (keyof Cells)[] = hasTransports(battle)
    ? ['headline', 'transports', 'netIpc']
    : ['headline', 'netIpc'];
  const texts = typeof cells === 'string' ? [cells] : columns.map(column => cells[column]);
  return (
    <View style={[styles.columns, { width: useTightRoom(COLUMN_WIDTH) * columns.length }]}>
      {texts.map((text, index) => (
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
  cell: { flex: 1, textAlign: 'right' },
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
