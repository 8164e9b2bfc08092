import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { unitTotalOf } from '../../helpers/battle/forces';
import { openingSizeOf } from '../../helpers/results/plotScale';
import { columnsOf, likeliestIndex, likeliestSizeOf } from '../../helpers/results/survivors';
import { SPACE } from '../../helpers/theme';
import {
  countryNameOf,
  formatForce,
  formatLimit,
  formatQuantity,
} from '../../helpers/wording/format';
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
  const total = unitTotalOf(battle, role);
  const columns = useMemo(() => columnsOf(outcomes, total), [outcomes, total]);
  const size = likeliestSizeOf(columns);
  const ofThatSize = columns[size].outcomes;
  const typical = ofThatSize[likeliestIndex(ofThatSize)];
  const heading = `What ${countryNameOf(battle, role)} has left${formatLimit(battle)}`;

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
      <SideBand role={role} detail={heading} />
      <OutcomePlot {...side} columns={columns} />
      {force('Most likely survivors', mostLikely)}
      {/* Where the plot opens on this size, its readout lists the same force. */}
      {size !== openingSizeOf(columns) &&
        force(`If any survive, most likely ${formatQuantity(size, 'unit')}, such as`, typical)}
      <SurvivalTable {...side} outcomes={outcomes} />
    </View>
  );
}

const styles = StyleSheet.create({ side: { gap: SPACE.s, marginTop: SPACE.xs } });
