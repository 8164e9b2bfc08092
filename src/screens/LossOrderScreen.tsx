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
import { canCapture, countryNameOf, lossOrderOf, movableTypesOf } from '../helpers/battle';
import { battleOf, rankingOf } from '../helpers/entry';
import { idsOf, isAlwaysLast, isDefaultOrder, weakestFirst } from '../helpers/lossOrder';
import { moveItem } from '../helpers/moveItem';
import { withDraft } from '../helpers/orderDraft';
import type { Draft } from '../helpers/orderDraft';
import { SPACE } from '../helpers/theme';
import { selectBattle } from '../reducers/battleSelectors';
import { battlePreviewed } from '../reducers/calc';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import { lossOrderSaved, selectEntry } from '../reducers/setups';
import type { Unit } from '../types';
import type { ScreenProps } from './routes';

export function LossOrderScreen({ navigation, route }: ScreenProps<'LossOrder'>): ReactElement {
  const { role } = route.params;
  const dispatch = useAppDispatch();
  const { edition, research } = useAppSelector(selectBattle);
  const entry = useAppSelector(selectEntry);
  const [draft, setDraft] = useState<Draft>({ isReset: false, list: null });
  const drag = useRef<Move | null>(null);
  const edited = useMemo(
    () => withDraft(edition, entry, role, draft),
    [edition, entry, role, draft],
  );
  const battle = useMemo(() => battleOf(edition, edited, research), [edition, edited, research]);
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

  function listing(units: Unit[]): Draft {
    return { ...draft, list: idsOf(units) };
  }

  function moving({ from, to }: Move): Draft {
    return listing(moveItem(movable, from, to));
  }

  function save(): void {
    const saved = drag.current ? withDraft(edition, entry, role, moving(drag.current)) : edited;
    if (saved !== entry) {
      dispatch(lossOrderSaved({ editionId, role, ranking: rankingOf(saved, role) }));
    }
    navigation.goBack();
  }

  return (
    <Screen
      footer={
        <>
          <LiveOdds battle={battle} howToAsk="Save, and tap Calculate" />
          <ButtonRow>
            <Button label="Reset" onPress={() => setDraft({ isReset: true, list: null })} />
            <Button
              label="Weakest first"
              onPress={() => setDraft(listing(weakestFirst(movable, role)))}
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
        onMove={move => setDraft(moving(move))}
        header={
          <>
            <SideBand
              role={role}
              detail={`${countryNameOf(battle, role)}, ${
                battleType === 'land' ? 'on land' : 'at sea'
              }`}
            />
            {inForce.length === 0 && (
              <Label variant="small" muted>
                This side has no units to order. Add some in the battle setup.
              </Label>
            )}
            {role === 'attacker' && entry.mustTake && canCapture(battle) && (
              <Note>Must take is on: one ground unit is held back until last.</Note>
            )}
          </>
        }
        footer={
          <View>
            {inForce.filter(isAlwaysLast).map(unit => (
              <LossOrderRow key={unit.id} role={role} unit={unit} />
            ))}
            <Label variant="small" muted style={styles.text}>
              {isDefaultOrder(edition, rankingOf(edited, role))
                ? 'By default, the cheapest type is lost first.'
                : 'A type keeps its place while it is absent, and new types are lost last. Reset brings back the default order.'}
            </Label>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { padding: SPACE.m } });
