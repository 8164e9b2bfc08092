import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../helpers/theme';
import { Label } from './Label';
import { themed } from './themed';

/** A line that needs a second look. */
export function Note({ children }: { children: string }): ReactElement {
  return (
    <View style={useStyles().note}>
      <Label variant="label">{children}</Label>
    </View>
  );
}

const useStyles = themed(theme =>
  StyleSheet.create({
    note: { borderLeftWidth: 4, borderColor: theme.signal, paddingLeft: SPACE.s },
  }),
);
