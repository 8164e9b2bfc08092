import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../helpers/theme';
import { EDITION_IDS } from '../services/editions';
import type { Edition } from '../types';
import { Icon } from './Icon';
import { Label } from './Label';
import { themed, useTheme } from './themed';
import { Touchable } from './Touchable';

interface Props {
  edition: Edition;
  isActive: boolean;
  onPress: () => void;
}

export function EditionCard({ edition, isActive, onPress }: Props): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  // The flag gains a stripe with each edition.
  const stripes = [theme.attacker.band, theme.signal, theme.defender.band].slice(
    0,
    EDITION_IDS.indexOf(edition.id) + 1,
  );
  return (
    <Touchable
      label={`${edition.name}${isActive ? ', in use' : ''}. ${edition.summary}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.flag}>
        {stripes.map(backgroundColor => (
          <View key={backgroundColor} style={[styles.stripe, { backgroundColor }]} />
        ))}
      </View>
      <View style={styles.text}>
        <Label variant="title">{edition.name}</Label>
        <Label variant="small" muted>
          {edition.summary}
        </Label>
        {isActive && <Label variant="label">In use</Label>}
      </View>
      <Icon name={isActive ? 'check' : 'right'} color={theme.ink} />
    </Touchable>
  );
}

const useStyles = themed(theme =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.m,
      paddingRight: SPACE.m,
      backgroundColor: theme.panel,
    },
    flag: { alignSelf: 'stretch', width: 32 },
    stripe: { flex: 1 },
    text: { flex: 1, gap: 2, paddingVertical: SPACE.l },
  }),
);
