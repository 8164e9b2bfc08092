import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { barOf } from '../helpers/results/chances';
import { formatLimit, inSentence } from '../helpers/wording/format';
import { allOutWordsOf, NET_IPC_LABEL } from '../helpers/wording/odds';
import type { OddsLine } from '../helpers/wording/odds';
import { shortenToFit } from '../helpers/wording/shorten';
import { selectIsStopped } from '../reducers/calc';
import { useAppSelector } from '../reducers/hooks';
import type { Battle } from '../types';
import { Announcement } from './Announcement';
import { BriefLine } from './BriefLine';
import { Label, useLettersAcross } from './Label';
import { OddsBar } from './OddsBar';
import { useInk } from './themed';
import { useOdds } from './useOdds';

/** The letters that the widest figure under each label is as wide as. */
const FIGURE_LETTERS = [15, 11, 12];
const GAP = 6;
/** All that lies above the lines, from the top. */
const HEIGHTS = { top: 2, label: 13, figure: 22, bar: 3, air: 3 };
export const FIGURES_HEIGHT = Object.values(HEIGHTS).reduce((sum, height) => sum + height);

interface CellProps extends OddsLine {
  name: 'lead' | 'second' | 'net';
}

function Cell({ name, label, percent, role }: CellProps): ReactElement {
  const text = { tight: true, color: useInk(role) };
  const isLarge = name !== 'second';
  return (
    <View style={styles.cell}>
      <Label
        {...text}
        testID={`live-${name}-label`}
        variant={isLarge ? 'caption' : 'fine'}
        style={[styles.label, styles[name]]}
      >
        {label}
      </Label>
      <Label
        {...text}
        testID={`live-${name}`}
        variant={isLarge ? 'briefFigure' : 'strong'}
        style={[styles.figure, styles[name]]}
      >
        {percent}
      </Label>
    </View>
  );
}

interface Props {
  battle: Battle;
  howToAsk: string;
  /** How many lines there is room for under the bar. */
  lines: number;
}

export function LiveFigures({ battle, howToAsk, lines }: Props): ReactElement {
  const { goals, lead, second, defender, transports, netIpc, results, excuse } = useOdds(battle);
  const isStopped = useAppSelector(state => selectIsStopped(state, battle));
  // A second chance that is hidden keeps its room, so that no label changes as it comes and goes.
  const other = second ?? goals.find(goal => goal !== lead);
  const labels = shortenToFit(
    [lead.label, other?.label.replace(formatLimit(battle, 'in'), '') ?? '', NET_IPC_LABEL],
    useLettersAcross('caption', 2 * GAP),
    FIGURE_LETTERS,
  );
  const whyNot = results[0] && excuse && inSentence(isStopped ? howToAsk : excuse);
  const [held, kept] = whyNot
    ? [{ label: `${allOutWordsOf(battle).name}: ${whyNot}`, percent: '' }]
    : defender;
  const netRole = netIpc.startsWith('-') ? 'defender' : undefined;
  return (
    <View accessible>
      {results[0] && <Announcement isQueued text={`${lead.label} ${lead.percent}`} />}
      <View style={styles.cells}>
        <Cell name="lead" {...lead} label={labels[0]} />
        {second && <Cell name="second" {...second} label={labels[1]} />}
        <Cell name="net" label={labels[2]} percent={netIpc} role={netRole} />
      </View>
      <OddsBar bar={barOf(battle, results)} height={HEIGHTS.bar} />
      <View testID="live-lines" style={styles.lines}>
        {[held, transports.attacker ?? kept]
          .slice(0, lines)
          .map((line, index) => line && <BriefLine key={index} {...line} />)}
      </View>
    </View>
  );
}

// Line heights are set, so that the footer is as high with every platform's font.
const styles = StyleSheet.create({
  cells: { flexDirection: 'row', justifyContent: 'space-between', columnGap: GAP },
  cell: { flexShrink: 1, paddingTop: HEIGHTS.top, justifyContent: 'flex-end' },
  label: { lineHeight: HEIGHTS.label },
  figure: { lineHeight: HEIGHTS.figure },
  lead: { textAlign: 'left' },
  second: { textAlign: 'center' },
  net: { textAlign: 'right' },
  lines: { alignItems: 'flex-end', paddingTop: HEIGHTS.air },
});
