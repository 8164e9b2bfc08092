import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { useTheme } from './themed';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  color?: string;
}

export function IconButton({ icon, color, style, ...props }: Props): ReactElement {
  const theme = useTheme();
  return (
    <Touchable style={[styles.centred, style]} {...props}>
      <Icon name={icon} color={color ?? theme.ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center' } });
