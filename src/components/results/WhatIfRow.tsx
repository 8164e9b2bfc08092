import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { attacksShownFor } from '../../helpers/battle/whatIfs';
import type { WhatIf } from '../../helpers/battle/whatIfs';
import { SPACE } from '../../helpers/theme';
import { inSentence, ROLE_NAMES } from '../../helpers/wording/format';
import { sayAttack } from '../../helpers/wording/odds';
import { TACTIC_WORDS } from '../../helpers/wording/whatIfs';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { selectEntry, tacticApplied } from '../../reducers/setups';
import { Label } from '../Label';
import { useTheme } from '../themed';
import { Touchable } from '../Touchable';
import { useOdds } from '../useOdds';
import { WhatIfLine } from './WhatIfLine';

export const WhatIfRow = memo(function WhatIfRowView({ tactic, battle }: WhatIf): ReactElement {
  const { role } = tactic;
  const words = TACTIC_WORDS[tactic.id];
  const { ink, tint } = useTheme()[role];
  const dispatch = useAppDispatch();
  const attacks = attacksShownFor(tactic, useOdds(battle)).map((attack, index) => ({
    ...attack,
    title: index > 0 ? attack.title : undefined,
    lines: attack.lines.filter(it =>
      it.kind === 'transports' ? it.role === role : it.kind !== 'defense',
    ),
  }));
  const caveat = words.caveat(useAppSelector(selectEntry), role);
  const choice = `${ROLE_NAMES[role]}’s choice`;
  const outcome = [...attacks.map(sayAttack), caveat].filter(Boolean).join(' ');
  return (
    <Touchable
      testID="what-if"
      label={`Apply ${words.label}, ${inSentence(choice)}: ${outcome}`}
      disabled={![null, 'stopped'].includes(attacks[0].excuse)}
      onPress={() => dispatch(tacticApplied({ editionId: battle.edition.id, tactic }))}
      style={{ backgroundColor: tint }}
    >
      {attacks.map((attack, index) => (
        <WhatIfLine
          key={index}
          name={attack.title ?? words.label}
          detail={index > 0 ? undefined : choice}
          color={ink}
          attack={attack}
        />
      ))}
      {caveat !== null && (
        <Label tight variant="caption" style={styles.caveat}>
          {caveat}
        </Label>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({ caveat: { padding: SPACE.xs, paddingTop: 0 } });
