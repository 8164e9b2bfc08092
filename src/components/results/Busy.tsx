import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Announcement } from '../Announcement';
import { Button } from '../Button';
import { Heading } from '../Label';
import { useTheme } from '../themed';
import { OverdueOffer } from './OverdueOffer';
import { ProgressBar } from './ProgressBar';

const BUSY = 'Calculating…';

export function Busy({ onCancel }: { onCancel: () => void }): ReactElement {
  const theme = useTheme();
  return (
    <>
      <Announcement text={BUSY} />
      <Heading variant="title">{BUSY}</Heading>
      {/* Unlike a view, it passes no `aria-` prop on to a phone. */}
      <ActivityIndicator
        accessible
        accessibilityLabel="Calculating"
        size="large"
        color={theme.ink}
      />
      <ProgressBar />
      <Button label="Cancel" onPress={onCancel} />
      <OverdueOffer />
    </>
  );
}
