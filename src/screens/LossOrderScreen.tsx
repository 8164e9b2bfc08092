import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { shallowEqual } from 'react-redux';
import { Button } from '../components/Button';
import { Label } from '../components/Label';
import { LossOrderRow } from '../components/LossOrderRow';
import { ButtonRow, Screen } from '../components/Screen';
import { SideBand } from '../components/SideBand';
import { isAlwaysLast } from '../helpers/lossOrder';
import { moveItem } from '../helpers/moveItem';
import { SPACE } from '../helpers/theme';
import {
  selectCountryName,
  selectDefaultLossOrder,
  selectLossOrder,
} from '../reducers/battleSelectors';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import { lossOrderSaved, selectSetup } from '../reducers/setups';
import type { UnitType } from '../types';
import type { ScreenProps } from './routes';

/** Settles a dropped row several times faster than the list's own spring. */
const DROP_SPRING = { stiffness: 900, damping: 30, overshootClamping: true };

export function LossOrderScreen({ navigation, route }: ScreenProps<'LossOrder'>): ReactElement {
  const { role } = route.params;
  const dispatch = useAppDispatch();
  const { editionId, [role]: side } = useAppSelector(selectSetup);
  const country = useAppSelector(state => selectCountryName(state, role));
  const inForce = useAppSelector(state => selectLossOrder(state, role), shallowEqual);
  const byDefault = useAppSelector(state => selectDefaultLossOrder(state, role), shallowEqual);
  /** Null is the default order, which also places types that are added later. */
  const [custom, setCustom] = useState<UnitType[] | null>(
    side.lossOrder.length > 0 ? inForce : null,
  );
  /** The list reports a drop only once the row has settled, and Save may come sooner. */
  const drag = useRef<{ from: number; to: number } | null>(null);
  const movable = (custom ?? byDefault).filter(unit => !isAlwaysLast(unit));

  function move(from: number, to: number): void {
    drag.current = null;
    if (from !== to) {
      setCustom(moveItem(movable, from, to));
    }
  }

  function save(): void {
    const { from, to } = drag.current ?? { from: 0, to: 0 };
    const order = custom || from !== to ? moveItem(movable, from, to).map(({ id }) => id) : null;
    dispatch(lossOrderSaved({ editionId, role, order }));
    navigation.goBack();
  }

  return (
    <Screen
      footer={
        <ButtonRow>
          <Button label="Reset" onPress={() => setCustom(null)} />
          <Button label="Save" variant="primary" onPress={save} />
        </ButtonRow>
      }
    >
      <DraggableFlatList
        data={movable}
        keyExtractor={({ id }) => id}
        containerStyle={styles.list}
        animationConfig={DROP_SPRING}
        onDragBegin={from => (drag.current = { from, to: from })}
        onPlaceholderIndexChange={to => (drag.current &&= { ...drag.current, to })}
        onDragEnd={({ from, to }) => move(from, to)}
        ListHeaderComponent={
          <View style={styles.header}>
            <SideBand role={role} detail={country} />
            <Label variant="small" muted>
              {inForce.length > 0
                ? 'The top type is lost first. Drag a row or use its arrows.'
                : 'This side has no units to order. Add some in the battle setup.'}
            </Label>
          </View>
        }
        ListFooterComponent={
          <View>
            {inForce.filter(isAlwaysLast).map(unit => (
              <LossOrderRow
                key={unit.id}
                role={role}
                unit={unit}
                count={side.units[unit.id] ?? 0}
              />
            ))}
            <Label variant="small" muted style={styles.header}>
              {custom
                ? 'Types that you add later are lost last. Reset brings back the default order.'
                : 'By default, the cheapest type is lost first.'}
            </Label>
          </View>
        }
        extraData={movable.map(({ id }) => id).join()}
        renderItem={({ item, drag: onDrag, isActive }) => {
          const index = movable.indexOf(item);
          return (
            <LossOrderRow
              role={role}
              unit={item}
              count={side.units[item.id] ?? 0}
              moves={{
                isDragged: isActive,
                onDrag,
                onUp: index > 0 ? () => move(index, index - 1) : undefined,
                onDown: index < movable.length - 1 ? () => move(index, index + 1) : undefined,
              }}
            />
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { padding: SPACE.m, gap: SPACE.s },
});
