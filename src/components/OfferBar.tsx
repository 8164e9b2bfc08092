import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NOTICE, NOTICE_REACH, SPACE } from '../helpers/theme';
import { MARKS } from '../helpers/wording/marks';
import { useAppDispatch } from '../reducers/hooks';
import type { Offer } from '../reducers/offers';
import type { Role } from '../types';
import { Announcement } from './Announcement';
import { IconButton } from './IconButton';
import { Label, useTightRoom } from './Label';
import { useTheme } from './themed';
import { Touchable } from './Touchable';

const NOTE_MS = 4000;

interface Props {
  offer: Offer;
  onReorder?: (role: Role) => void;
}

export function OfferBar({ offer, onReorder }: Props): ReactElement {
  const { text, tone, mark, accept, reorder, dismiss, shown } = offer;
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const minHeight = useTightRoom(NOTICE.height);
  const [backgroundColor, color] = {
    fault: [theme.signal, theme.onSignal],
    offer: [theme.ink, theme.ground],
    note: [theme.panel, theme.ink],
  }[tone];

  const button = accept
    ? { label: accept.label, onPress: () => dispatch(accept.action()) }
    : reorder && { label: 'Reorder', onPress: () => onReorder?.(reorder) };

  useEffect(() => {
    if (tone === 'note' && dismiss) {
      const timer = setTimeout(() => dispatch(dismiss), NOTE_MS);
      return () => clearTimeout(timer);
    }
  }, [tone, dismiss, dispatch]);

  useEffect(() => {
    if (shown) {
      dispatch(shown);
    }
  }, [shown, dispatch]);

  return (
    // The key gives each offer new buttons, so the tap guard drops the second half of a double tap.
    <View key={text} testID="notice" style={[styles.bar, { backgroundColor, minHeight }]}>
      <Announcement text={text} />
      {mark && (
        <Label
          tight
          aria-hidden
          variant="briefLabel"
          color={theme.onSignal}
          style={[styles.sign, { backgroundColor: theme.signal }]}
        >
          {MARKS[mark].sign}
        </Label>
      )}
      <Label tight role="alert" variant="caption" color={color} style={styles.text}>
        {text}
      </Label>
      {button && (
        <Touchable {...button} style={styles.action}>
          <Label tight variant="label" color={color} style={styles.actionText}>
            {button.label}
          </Label>
        </Touchable>
      )}
      {dismiss && (
        <IconButton
          icon="close"
          label="Dismiss notice"
          color={color}
          onPress={() => dispatch(dismiss)}
          style={NOTICE_REACH}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.m },
  sign: { paddingHorizontal: SPACE.xs, marginRight: SPACE.xs },
  text: { flex: 1, lineHeight: NOTICE.lineHeight },
  action: { ...NOTICE_REACH, paddingHorizontal: SPACE.s },
  actionText: { textDecorationLine: 'underline' },
});
