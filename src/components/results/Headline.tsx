import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { barOf } from '../../helpers/results/chances';
import { SPACE } from '../../helpers/theme';
import type { OddsLine } from '../../helpers/wording/odds';
import type { Battle } from '../../types';
import { Announcement } from '../Announcement';
import { Label, useWordRoom } from '../Label';
import { OddsBar } from '../OddsBar';
import { useInk } from '../themed';
import { useOdds } from '../useOdds';
import { AllOutLine } from './AllOutLine';

/** Fits "territory" in the title's type. */
const WORD_WIDTH = 100;
const SIZES = {
  lead: ['title', 'headline'],
  major: ['strong', 'figure'],
  minor: ['body', 'title'],
} as const;

interface LineProps extends OddsLine {
  testID: string;
  size: keyof typeof SIZES;
}

function Line({ testID, label, percent, role, size }: LineProps): ReactElement {
  const color = useInk(role);
  const [words, figure] = SIZES[size];
  return (
    <View accessible testID={testID} style={styles.line}>
      <Label variant={words} color={color} style={useWordRoom(WORD_WIDTH)}>
        {label}
      </Label>
      <Label variant={figure} color={color} maxFontSizeMultiplier={size === 'lead' ? 1.5 : 0}>
        {percent}
      </Label>
    </View>
  );
}

/** Each side's own chances, with the bar between them. */
export function Headline({ battle }: { battle: Battle }): ReactElement {
  const { lead, second, transports, defender, results, excuse } = useOdds(battle);
  // Figures that come late may take less room than the wait did, which mustn't move what is below.
  const [minHeight, setMinHeight] = useState(0);
  const keepRoom = ({ nativeEvent }: LayoutChangeEvent): void =>
    setMinHeight(nativeEvent.layout.height);
  return (
    <View style={styles.lines}>
      <Announcement isQueued text={`${lead.label} ${lead.percent}`} />
      <Line testID="headline" size="lead" {...lead} />
      {second && <Line testID="second-chance" size="minor" {...second} />}
      {transports.attacker && (
        <Line testID="with-transports" size="minor" {...transports.attacker} />
      )}
      <OddsBar bar={barOf(battle, results)} height={20} />
      <View
        style={[styles.lines, { minHeight }]}
        onLayout={results.includes(null) ? keepRoom : undefined}
      >
        {defender.map((line, index) => (
          <Line key={index} testID="defender-figure" size={index ? 'minor' : 'major'} {...line} />
        ))}
        {results.length > 1 && <AllOutLine battle={battle} excuse={excuse} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACE.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
});
