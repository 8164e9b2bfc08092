import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectProgress } from '../../reducers/calc';
import { useAppSelector } from '../../reducers/hooks';
import { themed } from '../themed';

export function ProgressBar(): ReactElement {
  const styles = useStyles();
  const percent = useAppSelector(state => Math.round(100 * selectProgress(state)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themed(theme =>
  StyleSheet.create({
    track: { backgroundColor: theme.line },
    done: { height: 12, backgroundColor: theme.ink },
  }),
);
