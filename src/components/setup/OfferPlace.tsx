import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../helpers/theme';
import { useAppSelector } from '../../reducers/hooks';
import { selectOffer } from '../../reducers/offers';
import type { Role } from '../../types';
import { OfferBar } from '../OfferBar';
import { ForcesInBrief } from './ForcesInBrief';

/** The footer's one place for offers, refusals and notices. Without one, it lists the forces. */
export function OfferPlace({ onReorder }: { onReorder: (role: Role) => void }): ReactElement {
  const offer = useAppSelector(selectOffer);
  return offer ? (
    <View style={styles.edgeToEdge}>
      <OfferBar offer={offer} onReorder={onReorder} />
    </View>
  ) : (
    <ForcesInBrief />
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -SPACE.m } });
