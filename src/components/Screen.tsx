import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ScrollViewInstance, ScrollViewProps } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACE } from '../helpers/theme';
import { StorageNotice } from './StorageNotice';
import { themed } from './themed';

/**
 * The frame under the header: clear of the phone's edges, with an optional footer that stays in
 * reach.
 */
export function Screen({
  footer,
  children,
}: {
  footer?: ReactNode;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.screen}>
      <StorageNotice />
      <View style={styles.body}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </SafeAreaView>
  );
}

export function ScrollBody(
  props: ScrollViewProps & { ref?: Ref<ScrollViewInstance> },
): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

/** A footer's buttons. They wrap under large text. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().buttons}>{children}</View>;
}

const useStyles = themed(theme =>
  StyleSheet.create({
    screen: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
    body: { flex: 1 },
    content: { padding: SPACE.m, gap: SPACE.m },
    footer: {
      paddingHorizontal: SPACE.m,
      paddingVertical: SPACE.s,
      gap: SPACE.xs,
      borderTopWidth: 1,
      borderColor: theme.line,
    },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  }),
);
