import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../helpers/theme';
import { EXCUSES, sayAttack } from '../helpers/wording/odds';
import type { Line } from '../helpers/wording/odds';
import type { Battle } from '../types';
import { Announcement } from './Announcement';
import { Label } from './Label';
import type { TableStyles } from './liveTable';
import { OddsBar } from './OddsBar';
import { useTheme } from './themed';
import { useOdds } from './useOdds';

interface Props {
  battle: Battle;
  isBrief: boolean;
  type: TableStyles;
}

/** One table for every battle: the labels, the attack as entered, and the second attack. */
export function LiveFigures({ battle, isBrief, type }: Props): ReactElement {
  const theme = useTheme();
  const attacks = useOdds(battle);
  const [entered, second] = attacks;

  function row({ id, kind, role, label, text }: Line): ReactElement | null {
    const size = kind === 'lead' || kind === 'net' ? kind : 'chance';
    const first = entered.lines.find(line => line.id === id);
    const excuse = kind === 'lead' && second?.excuse;
    const words = { tight: true, color: role && theme[role].ink };
    const figure = { ...words, variant: size === 'chance' ? 'strong' : 'figure' } as const;
    return isBrief && size === 'chance' ? null : (
      <View key={id} testID="live-row" style={styles.row}>
        <Label {...words} variant={kind === 'lead' ? 'caption' : 'fine'} style={type.label}>
          {first ? label : `${label}, at worst`}
        </Label>
        {first && (
          <Label {...figure} testID={`live-${kind}`} style={type[`first-${size}`]}>
            {first.text}
          </Label>
        )}
        <Label
          {...figure}
          testID={`second-${kind}`}
          style={excuse ? type.excuse : type[`second-${size}`]}
        >
          {second && (excuse ? EXCUSES[excuse] : text)}
        </Label>
      </View>
    );
  }

  return (
    <View
      accessible
      role="group"
      aria-label={attacks.map(sayAttack).join(' ')}
      style={styles.table}
    >
      {attacks.map((it, index) => (
        <Announcement key={index} isQueued text={sayAttack(it)} />
      ))}
      <OddsBar figures={entered.lines} height={3} />
      <View testID="live-titles" style={styles.titles}>
        <Label tight variant="caption" style={type['first-title']}>
          {entered.title ?? '\u00a0'}
        </Label>
        <Label tight variant="fine" style={type['second-title']}>
          {second?.title}
        </Label>
      </View>
      <View>
        {(second ?? entered).lines.map(row)}
        {second && <View style={[type.rule, { backgroundColor: theme.line }]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The bar lies over the footer's border.
  table: { marginTop: -1 },
  titles: { marginTop: 1, flexDirection: 'row', justifyContent: 'flex-end', columnGap: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.xs },
});
