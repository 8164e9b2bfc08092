import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WhatIf } from '../../helpers/battle/whatIfs';
import { inSentence, ROLE_NAMES } from '../../helpers/wording/format';
import type { OddsLine } from '../../helpers/wording/odds';
import { TACTIC_WORDS } from '../../helpers/wording/whatIfs';
import { selectAnswer } from '../../reducers/calc';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { selectEntry, tacticApplied } from '../../reducers/setups';
import { BriefLine } from '../BriefLine';
import { Label } from '../Label';
import { useTheme } from '../themed';
import { Touchable } from '../Touchable';
import { useOdds } from '../useOdds';
import { Columns, rowStyles } from './WhatIfColumns';

export function WhatIfRow({ tactic, battle }: WhatIf): ReactElement {
  const { id, role } = tactic;
  const { ink, tint } = useTheme()[role];
  const dispatch = useAppDispatch();
  const odds = useOdds(battle);
  const hasFailed = useAppSelector(state => Boolean(selectAnswer(state, battle)?.failure));
  const excuse = odds.results[0] ? null : odds.excuse;
  const caveat = TACTIC_WORDS[id].caveat(useAppSelector(selectEntry), role);
  const transports = odds.transports[role];
  const inWords = ({ label, percent }: OddsLine): string => `${label} ${percent}`;
  const figures = [...odds.goals, transports ?? []].flat().map(inWords).join(', ');
  const outcome = odds.results[0] ? `${figures}, net ${odds.netIpc} IPC` : excuse ?? 'Calculating';
  const choice = `${ROLE_NAMES[role]}’s choice`;
  const title = `Apply ${TACTIC_WORDS[id].label}, ${inSentence(choice)}`;
  return (
    <Touchable
      testID="what-if"
      label={`${title}: ${outcome}${caveat ? `. ${caveat}` : ''}`}
      disabled={hasFailed}
      onPress={() => dispatch(tacticApplied({ editionId: battle.edition.id, tactic }))}
      style={[rowStyles.row, { backgroundColor: tint }]}
    >
      <View style={rowStyles.name}>
        <Label tight variant="label" color={ink}>
          {TACTIC_WORDS[id].label}
        </Label>
        <Label tight variant="caption" muted>
          {choice}
        </Label>
      </View>
      <Columns odds={odds} words={excuse ? [excuse] : undefined} />
      <View style={styles.below}>
        {transports && <BriefLine {...transports} />}
        {caveat !== null && (
          <Label tight variant="caption">
            {caveat}
          </Label>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ below: { width: '100%' } });
