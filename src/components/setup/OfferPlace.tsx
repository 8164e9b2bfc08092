import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../helpers/theme';
import { useAppSelector } from '../../reducers/hooks';
import { selectOffer } from '../../reducers/offers';
import type { Role } from '../../types';
import { OfferBar } from '../OfferBar';

interface Props {
  onReorder: (role: Role) => void;
  /** What the place shows while there is no offer. */
  children: ReactNode;
}

/** The footer's one place for offers, refusals and notices. */
export function OfferPlace({ onReorder, children }: Props): ReactNode {
  const offer = useAppSelector(selectOffer);
  return offer ? (
    <View style={styles.edgeToEdge}>
      <OfferBar offer={offer} onReorder={onReorder} />
    </View>
  ) : (
    children
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -SPACE.m } });
