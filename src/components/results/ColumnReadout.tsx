import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { likeliestFirst } from '../../helpers/results/survivors';
import type { Column } from '../../helpers/results/survivors';
import { SPACE } from '../../helpers/theme';
import { formatForce, formatQuantity } from '../../helpers/wording/format';
import { Announcement } from '../Announcement';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Label } from '../Label';
import { useTheme } from '../themed';
import { Figure } from './Figure';
import type { SideProps } from './side';

const FORCES_AT_FIRST = 4;
const FORCES_PER_TAP = 25;

function Forces({ column, battle, format }: SideProps & { column: Column }): ReactElement {
  const [shown, setShown] = useState(FORCES_AT_FIRST);
  const hidden = column.outcomes.length - shown;
  return (
    <View style={styles.forces}>
      {likeliestFirst(column.outcomes)
        .slice(0, shown)
        .map(({ units, p }, index) => (
          <View key={index} testID="force">
            <Figure size="minor" label={formatForce(battle.edition, units)} value={format(p)} />
          </View>
        ))}
      {hidden > 0 && (
        <Button
          label={`Show ${formatQuantity(Math.min(hidden, FORCES_PER_TAP), 'more force')}`}
          onPress={() => setShown(shown + FORCES_PER_TAP)}
        />
      )}
    </View>
  );
}

interface Props extends SideProps {
  columns: Column[];
  size: number;
  onSelect: (size: number) => void;
}

/** The selected column, between the buttons that step to its neighbours. */
export function ColumnReadout({ columns, size, onSelect, ...side }: Props): ReactElement {
  const { role, format } = side;
  const { ink, tint } = useTheme()[role];
  const [isStepped, setStepped] = useState(false);
  const column = columns[size];
  const total = columns.length - 1;
  const exactly = `${formatQuantity(size, 'unit')} left: ${format(column.chance)}`;

  function step(by: number): void {
    setStepped(true);
    onSelect(size + by);
  }

  return (
    <View testID={`${role}-selected`} style={{ backgroundColor: tint }}>
      {isStepped && <Announcement text={exactly} />}
      <View style={styles.steps}>
        <IconButton
          icon="left"
          label={`Previous ${role} outcome`}
          color={ink}
          disabled={size === 0}
          onPress={() => step(-1)}
        />
        <View accessible style={styles.selection}>
          <Label variant="title" color={ink} style={styles.centred}>
            {exactly}
          </Label>
          {size > 0 && size < total && (
            <Label variant="small" style={styles.centred}>
              {size} or more: {format(column.atLeast)}
            </Label>
          )}
        </View>
        <IconButton
          icon="right"
          label={`Next ${role} outcome`}
          color={ink}
          disabled={size === total}
          onPress={() => step(1)}
        />
      </View>
      {size > 0 && <Forces key={size} {...side} column={column} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The arrows keep to the top, so they stay still whatever stands between them.
  steps: { flexDirection: 'row', alignItems: 'flex-start' },
  selection: { flex: 1, paddingVertical: SPACE.s },
  centred: { textAlign: 'center' },
  forces: { gap: SPACE.xs, paddingHorizontal: SPACE.s, paddingBottom: SPACE.s },
});
