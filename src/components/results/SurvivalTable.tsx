import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { survivalByType } from '../../helpers/results/survivors';
import { SPACE } from '../../helpers/theme';
import type { Outcome } from '../../types';
import { Label } from '../Label';
import { themed } from '../themed';
import { UnitName } from '../UnitName';
import type { SideProps } from './side';

export function SurvivalTable({
  role,
  battle,
  format,
  outcomes,
}: SideProps & { outcomes: Outcome[] }): ReactElement | null {
  const styles = useStyles();
  const rows = survivalByType(battle.rosters[role].combatants, battle.setup[role].units, outcomes);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View>
      <View aria-hidden style={styles.row}>
        <Label variant="caption" muted style={styles.cell}>
          On average
        </Label>
        <Label variant="caption" muted style={styles.cell}>
          All survive
        </Label>
      </View>
      {rows.map(({ unit, count, expected, allSurvive }) => (
        <View
          key={unit.id}
          accessible
          role="group"
          aria-label={`${unit.name}: ${expected.toFixed(
            1,
          )} of ${count} left on average. All survive: ${format(allSurvive)}`}
          testID={`${role}-left-${unit.id}`}
          style={styles.row}
        >
          <UnitName role={role} unit={unit} />
          <Label variant="strong" style={styles.cell}>
            {expected.toFixed(1)} <Label variant="small">of {count}</Label>
          </Label>
          <Label variant="strong" style={styles.cell}>
            {format(allSurvive)}
          </Label>
        </View>
      ))}
    </View>
  );
}

const useStyles = themed(theme =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      columnGap: SPACE.s,
      paddingVertical: SPACE.xs,
      borderBottomWidth: 1,
      borderColor: theme.line,
    },
    cell: { minWidth: 88, textAlign: 'right' },
  }),
);
