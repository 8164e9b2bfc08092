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
  const borderColor = second ? theme.line : theme.ground;

  function row({ id, kind, role, label, text }: Line): ReactElement | null {
    const size = kind === 'lead' || kind === 'net' ? kind : 'chance';
    const first = entered.lines.find(line => line.id === id);
    const excuse = kind === 'lead' && second?.excuse;
    const words = { tight: true, color: role && theme[role].ink };
    const figure = { ...words, variant: size === 'chance' ? 'strong' : 'figure' } as const;
    return isBrief && size === 'chance' ? null : (
      <View key={id} testID="live-row" style={styles.row}>
        <Label
          {...words}
          variant={kind === 'lead' ? 'caption' : 'fine'}
          style={[styles.label, type.label]}
        >
          {first ? label : `${label}, at worst`}
        </Label>
        {first && (
          <Label {...figure} testID={`live-${kind}`} style={[styles.end, type[`first-${size}`]]}>
            {first.text}
          </Label>
        )}
        <View style={[styles.second, type.column, { borderColor }]}>
          {second && (
            <Label
              {...figure}
              testID={`second-${kind}`}
              style={[styles.end, excuse ? type.excuse : type[`second-${size}`]]}
            >
              {excuse ? EXCUSES[excuse] : text}
            </Label>
          )}
        </View>
      </View>
    );
  }

  return (
    <View accessible role="group" aria-label={attacks.map(sayAttack).join(' ')}>
      {attacks.map((it, index) => (
        <Announcement key={index} isQueued text={sayAttack(it)} />
      ))}
      <OddsBar figures={entered.lines} height={3} />
      <View testID="live-titles" style={styles.titles}>
        <Label tight variant="caption" style={type.label}>
          {entered.title ?? '\u00a0'}
        </Label>
        <Label
          tight
          variant="fine"
          style={[styles.end, type.label, type.column, styles.secondTitle]}
        >
          {second?.title}
        </Label>
      </View>
      {(second ?? entered).lines.map(row)}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flexDirection: 'row', justifyContent: 'flex-end', columnGap: SPACE.xs },
  secondTitle: { paddingLeft: SPACE.s },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.xs },
  label: { flex: 1 },
  second: { alignSelf: 'stretch', justifyContent: 'center', borderLeftWidth: 1 },
  end: { flexShrink: 0, textAlign: 'right' },
});
