import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { themed } from '../themed';

export function ProgressBar({ percent }: { percent: number }): ReactElement {
  const styles = useStyles();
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
