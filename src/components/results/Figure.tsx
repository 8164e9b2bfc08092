import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../helpers/theme';
import { Label, useWordRoom } from '../Label';

/** Fits "10 battleships,", which has no break in it. */
const WORD_WIDTH = 124;

interface Props {
  label: string;
  value: string;
  isMinor?: boolean;
}

/** A name and its number on one line, or on two under large text. */
export function Figure({ label, value, isMinor = false }: Props): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Label variant={isMinor ? 'small' : 'body'} style={useWordRoom(WORD_WIDTH)}>
        {label}
      </Label>
      <Label variant={isMinor ? 'label' : 'strong'}>{value}</Label>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.s,
  },
});
