import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent, ScrollViewInstance, ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACE } from '../helpers/theme';
import { useAppSelector } from '../reducers/hooks';
import { selectStorageOffer } from '../reducers/offers';
import { OfferBar } from './OfferBar';
import { themed } from './themed';

interface Props {
  /** Stays in reach under the content. */
  footer?: ReactNode;
  /** The footer has a place for offers, and shows storage notices there. */
  hasOffers?: boolean;
  /** Called with the height that the content and the footer share. */
  onHeight?: (height: number) => void;
  children?: ReactNode;
}

function StorageNotice(): ReactElement | null {
  const offer = useAppSelector(selectStorageOffer);
  return offer && <OfferBar offer={offer} />;
}

/** The frame under the header, clear of the phone's edges. */
export function Screen({ footer, hasOffers = false, onHeight, children }: Props): ReactElement {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();

  function reportHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen measures 0 while another hides it, and comes back as tall as it was.
    if (layout.height > 0) {
      onHeight?.(layout.height - bottom);
    }
  }

  return (
    <View
      testID="screen"
      onLayout={reportHeight}
      style={[styles.screen, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}
    >
      <View style={styles.body}>{children}</View>
      {!hasOffers && <StorageNotice />}
      {footer ? (
        <View testID="footer" style={styles.footer}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}

export function ScrollBody({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollViewInstance> }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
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
      paddingBottom: SPACE.xs,
      borderTopWidth: 1,
      borderColor: theme.line,
    },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s, paddingTop: SPACE.xs },
  }),
);
