import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../helpers/theme';
import { describeVerdicts } from '../../helpers/wording/endings';
import type { VerdictOdds } from '../../helpers/wording/endings';
import { inSentence } from '../../helpers/wording/format';
import { titlesOf } from '../../helpers/wording/titles';
import { attacksIn } from '../../reducers/battleSelectors';
import { useAppSelector } from '../../reducers/hooks';
import { selectDecimals } from '../../reducers/settings';
import type { Battle, Result } from '../../types';
import { Heading, Label, useWordRoom } from '../Label';
import { Flag } from '../SideBand';
import { useTheme } from '../themed';
import { Figure } from './Figure';

/** Fits the flag and "(attacker". */
const NAME_WIDTH = 112;

function VerdictRow({ verdict, label, percent, parts }: VerdictOdds): ReactElement {
  const theme = useTheme();
  const { ink, tint } = verdict === 'draw' ? { ink: theme.ink, tint: theme.panel } : theme[verdict];
  return (
    <View testID={`odds-${verdict}`} style={[styles.result, { backgroundColor: tint }]}>
      <View accessible style={styles.line}>
        <View style={[styles.name, useWordRoom(NAME_WIDTH)]}>
          {verdict !== 'draw' && <Flag role={verdict} color={ink} />}
          <Label variant="strong" color={ink} style={styles.shrinks}>
            {label}
          </Label>
        </View>
        <Label testID={`percent-${verdict}`} variant="title" color={ink}>
          {percent}
        </Label>
      </View>
      {parts.map(part => (
        <Figure key={part.label} size="minor" label={part.label} value={part.percent} />
      ))}
    </View>
  );
}

export function Verdicts({ battle, result }: { battle: Battle; result: Result }): ReactElement {
  const verdicts = describeVerdicts(battle, result, useAppSelector(selectDecimals));
  const [title] = titlesOf(attacksIn(battle));
  return (
    <View style={styles.panel}>
      <Heading>How the fighting ends{title && ` (${inSentence(title)})`}</Heading>
      {verdicts.map(verdict => (
        <VerdictRow key={verdict.verdict} {...verdict} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 2 },
  result: { gap: 2, paddingHorizontal: SPACE.s, paddingVertical: 6 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  shrinks: { flexShrink: 1 },
});
