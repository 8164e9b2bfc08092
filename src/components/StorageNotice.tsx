import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../helpers/theme';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import { noticeDismissed, selectNotice } from '../reducers/settings';
import type { StorageNotice as Notice } from '../reducers/settings';
import { IconButton } from './IconButton';
import { Label } from './Label';
import { useTheme } from './themed';

const MESSAGES: Record<Notice, string> = {
  repaired: 'Damaged saved data was reset.',
  unread: 'Some saved data couldn’t be read.',
  unsaved: 'Couldn’t save. The next change retries.',
};

export function StorageNotice(): ReactElement | null {
  const notice = useAppSelector(selectNotice);
  const dispatch = useAppDispatch();
  const theme = useTheme();
  return (
    notice && (
      <View style={[styles.notice, { backgroundColor: theme.signal }]}>
        <Label role="alert" variant="label" color={theme.onSignal} style={styles.text}>
          {MESSAGES[notice]}
        </Label>
        <IconButton
          icon="close"
          label="Dismiss notice"
          color={theme.onSignal}
          onPress={() => dispatch(noticeDismissed())}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.m },
  text: { flex: 1 },
});
