import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../helpers/theme';
import { useAppDispatch } from '../reducers/hooks';
import type { Offer } from '../reducers/offers';
import { Announcement } from './Announcement';
import { IconButton } from './IconButton';
import { Label, useTightRoom } from './Label';
import { useTheme } from './themed';
import { Touchable } from './Touchable';

const GIVE_WAY_MS = 4000;

export function OfferBar({ offer }: { offer: Offer }): ReactElement {
  const { text, tone, accept, dismiss, givesWay } = offer;
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const minHeight = useTightRoom(TOUCH_TARGET);
  const [backgroundColor, color] = {
    fault: [theme.signal, theme.onSignal],
    offer: [theme.ink, theme.ground],
    remark: [theme.panel, theme.ink],
  }[tone];

  useEffect(() => {
    if (givesWay && dismiss) {
      const timer = setTimeout(() => dispatch(dismiss), GIVE_WAY_MS);
      return () => clearTimeout(timer);
    }
  }, [givesWay, dismiss, dispatch]);

  return (
    // A new text makes new controls, which the rest of a double tap can't reach.
    <View key={text} testID="notice" style={[styles.bar, { backgroundColor, minHeight }]}>
      <Announcement text={text} />
      <Label tight role="alert" variant="caption" color={color} style={styles.text}>
        {text}
      </Label>
      {accept && (
        <Touchable
          label={accept.label}
          onPress={() => dispatch(accept.action())}
          style={styles.action}
        >
          <Label tight variant="label" color={color} style={styles.actionText}>
            {accept.label}
          </Label>
        </Touchable>
      )}
      {dismiss && (
        <IconButton
          icon="close"
          label="Dismiss notice"
          color={color}
          onPress={() => dispatch(dismiss)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.m },
  text: { flex: 1, lineHeight: 14 },
  action: { paddingHorizontal: SPACE.s },
  actionText: { textDecorationLine: 'underline' },
});
