import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../helpers/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Label } from './Label';
import { themed, useTheme } from './themed';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

interface RowProps extends Omit<TouchableProps, 'label' | 'children'> {
  title: string;
  detail?: string;
  value?: string;
}

function Row({
  title,
  detail,
  value,
  children,
  ...props
}: RowProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={[value ? `${title}: ${value}` : title, detail].filter(Boolean).join('. ')}
      style={styles.row}
      {...props}
    >
      <View style={styles.text}>
        <View style={styles.headline}>
          <Label variant="strong" style={styles.shrinks}>
            {title}
          </Label>
          {value ? <Label style={styles.shrinks}>{value}</Label> : null}
        </View>
        {detail ? (
          <Label variant="small" muted>
            {detail}
          </Label>
        ) : null}
      </View>
      {children}
    </Touchable>
  );
}

/** A row that opens something, with its current value. */
export function LinkRow({
  icon = 'right',
  ...props
}: RowProps & { icon?: IconName }): ReactElement {
  const theme = useTheme();
  return (
    <Row {...props}>
      <Icon name={icon} color={theme.muted} />
    </Row>
  );
}

export function SwitchRow({ isOn, ...props }: RowProps & { isOn: boolean }): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <Row role="switch" aria-checked={isOn} {...props}>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]}>
          {isOn && <Icon name="check" color={theme.signal} />}
        </View>
      </View>
    </Row>
  );
}

const useStyles = themed(theme =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.s,
      minHeight: 52,
      paddingVertical: SPACE.s,
      borderBottomWidth: 1,
      borderColor: theme.line,
    },
    text: { flex: 1 },
    headline: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: SPACE.s,
    },
    shrinks: { flexShrink: 1 },
    track: { width: 52, padding: 2, borderWidth: 2, borderColor: theme.muted },
    trackOn: { alignItems: 'flex-end', backgroundColor: theme.signal, borderColor: theme.signal },
    thumb: {
      width: 22,
      height: 22,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: theme.muted,
    },
    thumbOn: { backgroundColor: theme.onSignal },
  }),
);
