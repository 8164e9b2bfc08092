import { useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Label } from '../components/Label';
import { LiveOdds } from '../components/LiveOdds';
import { LossOrderList } from '../components/LossOrderList';
import type { Move } from '../components/LossOrderList';
import { LossOrderRow } from '../components/LossOrderRow';
import { Note } from '../components/Note';
import { ButtonRow, Screen } from '../components/Screen';
import { SideBand } from '../components/SideBand';
import { countryNameOf, holdsBackGroundUnit, lossOrderOf, movableTypesOf } from '../helpers/battle';
import { battleOf, withRanking } from '../helpers/entry';
import { idsOf, isAlwaysLast, isDefaultOrder, rearranged } from '../helpers/lossOrder';
import { moveItem } from '../helpers/moveItem';
import { SPACE } from '../helpers/theme';
import { weakestFirstRanking } from '../helpers/whatIfs';
import { selectBattle } from '../reducers/battleSelectors';
import { battlePreviewed } from '../reducers/calc';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import { lossOrderSaved, selectEntry, selectRanking } from '../reducers/setups';
import type { UnitId } from '../types';
import type { ScreenProps } from './routes';

export function LossOrderScreen({ navigation, route }: ScreenProps<'LossOrder'>): ReactElement {
  const { role } = route.params;
  const dispatch = useAppDispatch();
  const { edition, research } = useAppSelector(selectBattle);
  const entry = useAppSelector(selectEntry);
  const [ranking, setRanking] = useState(useAppSelector(state => selectRanking(state, role)));
  const drag = useRef<Move | null>(null);
  const battle = useMemo(
    () => battleOf(edition, withRanking(entry, role, ranking), research),
    [edition, entry, role, ranking, research],
  );
  const { editionId, battleType } = battle.setup;
  const inForce = lossOrderOf(battle, role);
  const movable = movableTypesOf(battle, role);

  useEffect(() => {
    dispatch(battlePreviewed(battle));
  }, [battle, dispatch]);
  useEffect(
    () => () => {
      dispatch(battlePreviewed(null));
    },
    [dispatch],
  );

  function rankingAfter({ from, to }: Move): UnitId[] {
    return rearranged(ranking, idsOf(moveItem(movable, from, to)));
  }

  function save(): void {
    const saved = rankingAfter(drag.current ?? { from: 0, to: 0 });
    dispatch(lossOrderSaved({ editionId, role, battleType, ranking: saved }));
    navigation.goBack();
  }

  return (
    <Screen
      footer={
        <>
          <LiveOdds battle={battle} whenSlow="This battle takes longer. Save, and tap Calculate." />
          <ButtonRow>
            <Button label="Reset" onPress={() => setRanking([])} />
            <Button
              label="Weakest first"
              onPress={() => setRanking(weakestFirstRanking(battle, role, ranking))}
            />
            <Button label="Save" variant="primary" onPress={save} />
          </ButtonRow>
        </>
      }
    >
      <LossOrderList
        role={role}
        units={movable}
        drag={drag}
        onMove={move => setRanking(rankingAfter(move))}
        header={
          <View style={styles.text}>
            <SideBand
              role={role}
              detail={`${countryNameOf(battle, role)}, ${
                battleType === 'land' ? 'on land' : 'at sea'
              }`}
            />
            <Label variant="small" muted>
              {inForce.length > 0
                ? 'The top type is lost first. Drag a row or use its arrows.'
                : 'This side has no units to order. Add some in the battle setup.'}
            </Label>
            {holdsBackGroundUnit(battle, role) && (
              <Note>Must take is on: one ground unit is held back until last.</Note>
            )}
          </View>
        }
        footer={
          <View>
            {inForce.filter(isAlwaysLast).map(unit => (
              <LossOrderRow key={unit.id} role={role} unit={unit} />
            ))}
            <Label variant="small" muted style={styles.text}>
              {isDefaultOrder(edition, ranking)
                ? 'By default, the cheapest type is lost first.'
                : 'A type keeps its place while it is absent, and new types are lost last. Reset brings back the default order.'}
            </Label>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { padding: SPACE.m, gap: SPACE.s } });
