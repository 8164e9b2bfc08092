import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ScrollViewInstance, ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, NOTICE_ROOM, SPACE } from '../helpers/theme';
import { StorageNotice } from './StorageNotice';
import { themed } from './themed';

interface Props {
  /** Stays in reach under the content. */
  footer?: ReactNode;
  /** Lies over the foot of the content, with any storage notice. */
  notice?: ReactNode;
  children?: ReactNode;
}

/** The frame under the header, clear of the phone's edges. */
export function Screen({ footer, notice, children }: Props): ReactElement {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <View
      style={[styles.screen, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}
    >
      <View style={styles.body}>
        {children}
        <View style={styles.notices}>
          <StorageNotice />
          {notice}
        </View>
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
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
    notices: { position: 'absolute', left: 0, right: 0, bottom: 0 },
    content: { padding: SPACE.m, paddingBottom: NOTICE_ROOM, gap: SPACE.m },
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
