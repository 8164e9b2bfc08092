import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../helpers/theme';
import { EXCUSES } from '../../helpers/wording/odds';
import type { WordedAttack } from '../../helpers/wording/odds';
import { Heading, Label, useTightRoom } from '../Label';
import { useTheme } from '../themed';

/** Fits ">99.99%" and "Attacker’s" in a font that is a fifth wider than Roboto. */
const COLUMN_WIDTH = 72;

interface Props {
  name: string;
  detail?: string;
  color?: string;
  attack: WordedAttack;
  /** Shows each column's label in place of its figure. */
  isHeading?: boolean;
}

/** One attack in the What if table: its goals and net in columns, and its transports under them. */
export function WhatIfLine({ name, detail, color, attack, isHeading }: Props): ReactElement {
  const { lines, excuse } = attack;
  const Name = isHeading ? Heading : Label;
  const theme = useTheme();
  const width = useTightRoom(COLUMN_WIDTH);
  const columns = lines.filter(({ kind }) => kind !== 'transports' && kind !== 'defense');
  const texts = columns.map(({ label, text }) => (isHeading ? label : text));
  const variant = isHeading ? 'caption' : 'label';
  const transports = isHeading ? [] : lines.filter(({ kind }) => kind === 'transports');
  return (
    <View testID="what-if-line" style={[styles.line, isHeading && styles.heading]}>
      <View style={styles.name}>
        <Name tight variant={isHeading ? 'strong' : 'label'} color={color}>
          {name}
        </Name>
        {detail && (
          <Label tight variant="caption" muted>
            {detail}
          </Label>
        )}
      </View>
      <View style={[styles.columns, { width: width * columns.length }]}>
        {(excuse ? [EXCUSES[excuse]] : texts).map((text, index) => (
          <Label key={index} tight variant={variant} muted={isHeading} style={styles.cell}>
            {text}
          </Label>
        ))}
      </View>
      {transports.map(({ id, role, label, limit, text }) => (
        <View key={id} style={styles.transports}>
          <Label tight variant="brief" color={role && theme[role].ink} style={styles.shrinks}>
            {label + limit}
          </Label>
          <Label tight variant="briefLabel" color={role && theme[role].ink} style={{ width }}>
            {text}
          </Label>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: SPACE.xs },
  heading: { paddingLeft: 0, paddingVertical: 0 },
  name: { flexGrow: 1, flexBasis: 98 },
  columns: { flexDirection: 'row', alignItems: 'flex-end', marginLeft: 'auto' },
  cell: { flex: 1, paddingLeft: SPACE.xs, textAlign: 'right' },
  transports: { width: '100%', flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xs },
  shrinks: { flexShrink: 1 },
});
