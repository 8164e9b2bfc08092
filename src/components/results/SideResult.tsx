import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAmount, formatForce } from '../../helpers/format';
import { likeliestSurvivorsIndex } from '../../helpers/outcomes';
import { formatPercent } from '../../helpers/percent';
import { SPACE } from '../../helpers/theme';
import { selectCountryName } from '../../reducers/battleSelectors';
import { useAppSelector } from '../../reducers/hooks';
import { selectDecimals, selectEdition } from '../../reducers/settings';
import type { Outcome, Result, Role } from '../../types';
import { Label } from '../Label';
import { SideBand } from '../SideBand';
import { Figure } from './Figure';
import { OutcomePlot } from './OutcomePlot';

function Survivors({ title, outcome }: { title: string; outcome: Outcome }): ReactElement {
  const edition = useAppSelector(selectEdition);
  const decimals = useAppSelector(selectDecimals);
  return (
    <View>
      <Label variant="small" muted>
        {title}
      </Label>
      <Figure
        label={formatForce(edition, outcome.units)}
        value={formatPercent(outcome.p, decimals)}
      />
    </View>
  );
}

export function SideResult({ role, result }: { role: Role; result: Result }): ReactElement {
  const country = useAppSelector(state => selectCountryName(state, role));
  const outcomes = result[`${role}Outcomes`];
  const mostLikely = result.mostLikely[role];
  const survivorsIndex = likeliestSurvivorsIndex(outcomes);
  return (
    <View testID={`${role}-result`} style={styles.side}>
      <SideBand role={role} detail={country} />
      <Survivors title="Most likely survivors" outcome={mostLikely} />
      {outcomes[survivorsIndex] !== mostLikely && (
        <Survivors title="Most likely if any survive" outcome={outcomes[survivorsIndex]} />
      )}
      <Figure
        label="Expected IPC lost"
        value={formatAmount(role === 'attacker' ? result.ipcLossAttacker : result.ipcLossDefender)}
      />
      <OutcomePlot role={role} outcomes={outcomes} highest={mostLikely.p} openOn={survivorsIndex} />
    </View>
  );
}

const styles = StyleSheet.create({ side: { gap: SPACE.s, marginTop: SPACE.xs } });
