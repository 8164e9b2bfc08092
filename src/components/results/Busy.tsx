import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../Button';
import { Heading, Label } from '../Label';
import { useTheme } from '../themed';

interface Props {
  isOverdue: boolean;
  onKeepWaiting: () => void;
  onCancel: () => void;
}

export function Busy({ isOverdue, onKeepWaiting, onCancel }: Props): ReactElement {
  const theme = useTheme();
  return (
    <>
      <Heading variant="title">Calculating…</Heading>
      <ActivityIndicator aria-label="Calculating" size="large" color={theme.ink} />
      {isOverdue && (
        <>
          <Label role="alert">
            This is taking a long time. Keep waiting, or cancel and try fewer units.
          </Label>
          <Button label="Keep waiting" variant="primary" onPress={onKeepWaiting} />
        </>
      )}
      <Button label="Cancel" onPress={onCancel} />
    </>
  );
}
