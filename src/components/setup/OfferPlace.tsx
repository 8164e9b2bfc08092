import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatForce } from '../../helpers/format';
import { countsOf } from '../../helpers/roster';
import { SPACE, TOUCH_TARGET } from '../../helpers/theme';
import { selectBattle } from '../../reducers/battleSelectors';
import { useAppSelector } from '../../reducers/hooks';
import { selectOffer } from '../../reducers/offers';
import { ROLES } from '../../types';
import { Label, useTightRoom } from '../Label';
import { OfferBar } from '../OfferBar';
import { useTheme } from '../themed';

/** Both forces under their columns, since most of their rows are out of view. */
function ForcesInBrief(): ReactElement {
  const theme = useTheme();
  const { edition, rosters, setup } = useAppSelector(selectBattle);
  const minHeight = useTightRoom(TOUCH_TARGET);
  return (
    <View testID="forces" style={[styles.forces, { minHeight }]}>
      {ROLES.map(role => (
        <Label
          key={role}
          tight
          variant="caption"
          color={theme[role].ink}
          numberOfLines={3}
          style={styles.force}
        >
          {setup[role].lossOrder.length > 0 &&
            formatForce(edition, countsOf(rosters[role].combatants, setup[role].units))}
        </Label>
      ))}
    </View>
  );
}

/** The footer's one place for offers, refusals and notices. It keeps its room without them. */
export function OfferPlace(): ReactElement {
  const offer = useAppSelector(selectOffer);
  return offer ? (
    <View style={styles.edgeToEdge}>
      <OfferBar offer={offer} />
    </View>
  ) : (
    <ForcesInBrief />
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -SPACE.m },
  forces: { flexDirection: 'row', gap: SPACE.l },
  force: { flex: 1, lineHeight: 14 },
});
