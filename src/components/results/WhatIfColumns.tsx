import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { hasTransports } from '../../helpers/battle';
import { PENDING } from '../../helpers/format';
import { GOAL_LABELS, goalOf, BRIEF_TRANSPORTS_LABEL } from '../../helpers/headline';
import type { Odds } from '../../helpers/odds';
import { SPACE } from '../../helpers/theme';
import type { Battle } from '../../types';
import { Label, useTightRoom } from '../Label';

/** Fits ">99.99%". */
const COLUMN_WIDTH = 58;

export function headingsOf(battle: Battle): string[] {
  const transports = hasTransports(battle) ? [BRIEF_TRANSPORTS_LABEL] : [];
  return [GOAL_LABELS[goalOf(battle)], ...transports, 'Attacker’s net IPC'];
}

export function cellsOf(battle: Battle, odds: Odds | null): string[] {
  const transports = hasTransports(battle) ? [odds?.withTransports] : [];
  return [odds?.headline.percent, ...transports, odds?.netIpc].map(cell => cell ?? PENDING);
}

interface Props {
  cells: string[];
  isHeading?: boolean;
}

/** The columns have a fixed width, so that nothing moves when their figures arrive. */
export function Columns({ cells, isHeading = false }: Props): ReactElement[] {
  const width = useTightRoom(COLUMN_WIDTH);
  return cells.map((cell, index) => (
    <Label
      key={index}
      tight
      variant={isHeading ? 'caption' : 'label'}
      muted={isHeading}
      style={[rowStyles.cell, { width }]}
    >
      {cell}
    </Label>
  ));
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: 3,
    paddingHorizontal: 6,
    paddingVertical: SPACE.xs,
  },
  name: { flexGrow: 1, flexBasis: 98 },
  cell: { textAlign: 'right' },
});
