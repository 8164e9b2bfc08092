import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../helpers/theme';
import { Label } from './Label';
import { useTheme } from './themed';
import { Touchable } from './Touchable';

export interface Choice<T> {
  value: T;
  label: string;
  /** The columns that it takes up, if more than one. */
  span?: number;
}

interface Props<T> {
  label: string;
  choices: Choice<T>[];
  value: T;
  onChoose: (value: T) => void;
  /** Lays the choices out as a grid of this many columns, in place of one row. */
  columns?: number;
}

export function Choices<T>({
  label,
  choices,
  value,
  onChoose,
  columns = choices.length,
}: Props<T>): ReactElement {
  const theme = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(choice => {
        const isChosen = choice.value === value;
        return (
          <View
            key={choice.label}
            style={[
              styles.cell,
              { minWidth: `${Math.floor((1000 * (choice.span ?? 1)) / columns) / 10}%` },
            ]}
          >
            <Touchable
              role="radio"
              label={choice.label}
              aria-checked={isChosen}
              onPress={() => onChoose(choice.value)}
              style={[styles.choice, { backgroundColor: isChosen ? theme.ink : theme.panel }]}
            >
              <Label variant="strong" color={isChosen ? theme.ground : theme.ink}>
                {choice.label}
              </Label>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -1 },
  cell: { maxWidth: '100%', padding: 1 },
  choice: { alignItems: 'center', paddingHorizontal: SPACE.xs },
});
