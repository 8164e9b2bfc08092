import { useEffect, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Conditions } from '../components/Conditions';
import { Label } from '../components/Label';
import { LiveOdds } from '../components/LiveOdds';
import { LossOrderList } from '../components/LossOrderList';
import { LossOrderRow } from '../components/LossOrderRow';
import { Note } from '../components/Note';
import { ButtonRow, Screen } from '../components/Screen';
import { SideBand } from '../components/SideBand';
import { battleOf } from '../helpers/battle/battleOf';
import { canCapture } from '../helpers/battle/forces';
import { afterMove, listedTypesOf, typesNewTo, weakestFirst } from '../helpers/battle/rankings';
import { isSameEntry, rankingOf, withRanking } from '../helpers/entry/entry';
import { isAlwaysLast, isDefaultOrder, lossOrderOf } from '../helpers/rules/lossOrder';
import { idsOf } from '../helpers/rules/unitTypes';
import { SPACE } from '../helpers/theme';
import { countryNameOf } from '../helpers/wording/format';
import { TACTIC_WORDS } from '../helpers/wording/whatIfs';
import { selectBattle } from '../reducers/battleSelectors';
import { battlePreviewed } from '../reducers/calc';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import { lossOrderSaved, selectEntry } from '../reducers/setups';
import type { UnitId } from '../types';
import type { ScreenProps } from './routes';

const PLACES = { land: 'on land', sea: 'at sea' };

export function LossOrderScreen({ navigation, route }: ScreenProps<'LossOrder'>): ReactElement {
  const { role } = route.params;
  const dispatch = useAppDispatch();
  const saved = useAppSelector(selectBattle);
  const entry = useAppSelector(selectEntry);
  const { edition, research } = saved;
  const { editionId, battleType } = entry;
  // A draft belongs to its battle. One that is read late brings its own order.
  const [draft, setDraft] = useState({ entry, ranking: rankingOf(entry, role) });
  const ranking = isSameEntry(draft.entry, entry) ? draft.ranking : rankingOf(entry, role);
  const list = useMemo(() => listedTypesOf(saved, role, ranking), [saved, role, ranking]);
  const battle = useMemo(
    () => battleOf(edition, withRanking(edition, entry, role, idsOf(list)), research),
    [edition, entry, role, list, research],
  );
  const inForce = lossOrderOf(battle, role);
  const newIds = idsOf(typesNewTo(ranking, battle, role));

  useEffect(() => {
    dispatch(battlePreviewed(battle));
  }, [battle, dispatch]);
  useEffect(
    () => () => {
      dispatch(battlePreviewed(null));
    },
    [dispatch],
  );

  function setRanking(ids: UnitId[]): void {
    setDraft({ entry, ranking: ids });
  }

  function save(): void {
    dispatch(lossOrderSaved({ editionId, role, ranking: idsOf(list) }));
    navigation.goBack();
  }

  return (
    <Screen
      footer={
        <>
          <LiveOdds battle={battle} howToAsk="Save, and tap Calculate" />
          <Conditions battle={battle} />
          <ButtonRow>
            <Button tight label="Reset" onPress={() => setRanking([])} />
            <Button
              tight
              label={TACTIC_WORDS.weakestFirst.label}
              onPress={() => setRanking(weakestFirst(saved, role))}
            />
            <Button tight label="Save" variant="primary" onPress={save} />
          </ButtonRow>
        </>
      }
    >
      <LossOrderList
        role={role}
        units={list}
        newIds={newIds}
        onMove={(from, to) => setRanking(afterMove(idsOf(list), from, to, newIds))}
        header={
          <>
            <SideBand
              role={role}
              detail={`${countryNameOf(battle, role)}, ${PLACES[battleType]}`}
            />
            {inForce.length + list.length === 0 && (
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
          <>
            {inForce.filter(isAlwaysLast).map(unit => (
              <LossOrderRow key={unit.id} role={role} unit={unit} />
            ))}
            <Label variant="small" muted style={styles.text}>
              {isDefaultOrder(edition, idsOf(list))
                ? 'By default, the type with the lowest printed cost is lost first.'
                : 'A type that isn’t listed joins at the end. Reset brings back the default order.'}
            </Label>
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { padding: SPACE.m } });
