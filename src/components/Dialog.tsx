import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACE } from '../helpers/theme';
import { Button } from './Button';
import { Heading } from './Label';
import { themed } from './themed';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  onCancel: () => void;
  children: ReactNode;
}

/** A sheet at the bottom, within the thumb's reach. Shown for as long as it is rendered. */
export function Dialog({ title, onCancel, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      {/* Flattened, this view wouldn't be the parent that VoiceOver's escape travels up to. */}
      <View collapsable={false} style={styles.scrim} onAccessibilityEscape={onCancel}>
        {/* Screen readers and keyboards have Cancel. */}
        <Touchable
          label="Close"
          aria-hidden
          tabIndex={-1}
          style={[styles.backdrop, { minHeight: insets.top + SPACE.xl }]}
          onPress={onCancel}
        />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.sheet}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.m }]}
        >
          <Heading variant="title">{title}</Heading>
          {children}
          <Button label="Cancel" onPress={onCancel} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themed(theme =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: theme.scrim },
    backdrop: { flexGrow: 1 },
    sheet: {
      flexGrow: 0,
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      alignSelf: 'center',
      backgroundColor: theme.ground,
      borderTopWidth: 4,
      borderColor: theme.signal,
    },
    content: { padding: SPACE.m, gap: SPACE.m },
  }),
);
