// The measures of the footer's table. Its widths fit ">99.99%" in a font a fifth wider than Roboto.
// Its heights fit the labels that then wrap, so no unit, option or figure changes them.
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { TextStyle } from 'react-native';
import { SPACE } from '../helpers/theme';
import { useTightRoom } from './Label';

const HEIGHTS = { land: 71, sea: 126, brief: 57 };
/** Large text enlarges the table only while it still has this width to itself. */
const LEAST_WIDTH = 320;
const ROOMY_WIDTH = 360;

type Cell = 'title' | 'lead' | 'net' | 'chance';
export type TableStyles = Record<
  'label' | 'message' | 'excuse' | 'rule' | `${'first' | 'second'}-${Cell}`,
  TextStyle
>;

function stylesOf(width: number, scale: number, systemScale: number): TableStyles {
  // With room to spare, type is a step larger, and the second column is as wide as its title.
  const step = Number(width / scale >= ROOMY_WIDTH);
  const column = Math.min(100, Math.max(70, width / scale - 290));
  // The platform enlarges type by the system's scale, but not widths.
  const type = (size: number, line: number, room: number = 0): TextStyle => ({
    fontSize: (size * scale) / systemScale,
    lineHeight: (line * scale) / systemScale,
    ...(room > 0 && { minWidth: room * scale, flexShrink: 0, textAlign: 'right' }),
  });
  return StyleSheet.create({
    label: { ...type(11 + step, 12 + step), flex: 1 },
    message: type(14, 18),
    excuse: { ...type(10 + step, 10.5 + step, column), maxWidth: column * scale },
    rule: { position: 'absolute', top: 0, bottom: 0, right: column * scale - 2, width: 1 },
    'first-title': type(11 + step, 12 + step),
    'first-lead': type(20 + 2 * step, 21 + 3 * step, 94 + 10 * step),
    'first-net': type(16, 16 + step, 76),
    'first-chance': type(13, 13 + step, 60),
    'second-title': { ...type(11 + step, 12 + step, column), paddingLeft: SPACE.s },
    'second-lead': type(Math.min(15, column / 5), 16, column),
    'second-net': type(13 + step, 15, column),
    'second-chance': type(13, 13 + step, column),
  });
}

export function useLiveTable(size: keyof typeof HEIGHTS): { minHeight: number; type: TableStyles } {
  const { width } = useWindowDimensions();
  const systemScale = useTightRoom(1);
  const scale = Math.min(systemScale, width / LEAST_WIDTH);
  const type = useMemo(() => stylesOf(width, scale, systemScale), [width, scale, systemScale]);
  return { minHeight: HEIGHTS[size] * scale, type };
}
