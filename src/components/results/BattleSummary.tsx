import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../helpers/theme';
import { countryNameOf } from '../../helpers/wording/format';
import { describeSide, TECHS_UNREAD } from '../../helpers/wording/summary';
import { relevantTechsOf } from '../../reducers/battleSelectors';
import { useAppSelector } from '../../reducers/hooks';
import { selectAreTechsUnread } from '../../reducers/techs';
import { ROLES } from '../../types';
import type { Battle } from '../../types';
import { Label } from '../Label';
import { Note } from '../Note';
import { useTheme } from '../themed';

/** The forces and options that the odds are for, so that the other players can check them. */
export function BattleSummary({ battle }: { battle: Battle }): ReactElement {
  const theme = useTheme();
  const areTechsUnread = useAppSelector(selectAreTechsUnread);
  return (
    <View testID="summary" style={styles.summary}>
      {ROLES.map(role => {
        const { force, conditions } = describeSide(battle, role, relevantTechsOf(battle)[role]);
        return (
          <View key={role} accessible style={[styles.side, { borderColor: theme[role].band }]}>
            <Label variant="small">
              <Label variant="label" color={theme[role].ink}>
                {countryNameOf(battle, role)}:
              </Label>{' '}
              {force}
            </Label>
            {conditions ? <Label variant="caption">{conditions}</Label> : null}
          </View>
        );
      })}
      {areTechsUnread && <Note>{TECHS_UNREAD}</Note>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs },
  side: { borderLeftWidth: 4, paddingLeft: SPACE.s },
});
