import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countryNameOf } from '../../helpers/battle';
import { formatForce } from '../../helpers/format';
import { likeliestSurvivorsIndex, unitsLeft } from '../../helpers/outcomes';
import { SPACE } from '../../helpers/theme';
import type { Outcome, Result } from '../../types';
import { Label } from '../Label';
import { SideBand } from '../SideBand';
import { Figure } from './Figure';
import { OutcomePlot } from './OutcomePlot';
import type { SideProps } from './side';
import { SurvivalTable } from './SurvivalTable';

export function SideResult({ result, ...side }: SideProps & { result: Result }): ReactElement {
  const { role, battle, format } = side;
  const outcomes = result[`${role}Outcomes`];
  const mostLikely = result.mostLikely[role];
  const likeliestSurvivors = outcomes[likeliestSurvivorsIndex(outcomes)];

  function force(title: string, { units, p }: Outcome): ReactElement {
    return (
      <View>
        <Label variant="small" muted>
          {title}
        </Label>
        <Figure label={formatForce(battle.edition, units)} value={format(p)} />
      </View>
    );
  }

  return (
    <View testID={`${role}-result`} style={styles.side}>
      <SideBand role={role} detail={`What ${countryNameOf(battle, role)} has left`} />
      <SurvivalTable {...side} outcomes={outcomes} />
      {force('Most likely survivors', mostLikely)}
      {likeliestSurvivors !== mostLikely && force('Most likely if any survive', likeliestSurvivors)}
      <OutcomePlot {...side} outcomes={outcomes} openOn={unitsLeft(likeliestSurvivors)} />
    </View>
  );
}

const styles = StyleSheet.create({ side: { gap: SPACE.s, marginTop: SPACE.xs } });
