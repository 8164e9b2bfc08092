import { useState } from 'react';
import type { ReactElement } from 'react';
import { MAX_ROUNDS } from '../../helpers/limits';
import { hasGroundOptions } from '../../helpers/roster';
import { selectBattle } from '../../reducers/battleSelectors';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { selectEditionId } from '../../reducers/settings';
import { maxRoundsChosen, selectBattleType } from '../../reducers/setups';
import { Choices } from '../Choices';
import type { Choice } from '../Choices';
import { Dialog } from '../Dialog';
import { LinkRow } from '../Row';

const ALL = 'All';
const UNTIL_AIRCRAFT = 'Until only aircraft are left';
const COLUMNS = 5;

type Rounds = number | typeof ALL | typeof UNTIL_AIRCRAFT;

function choiceOf(value: Rounds, span?: number): Choice<Rounds> {
  return { value, label: String(value), span };
}

const LIMITS = Array.from({ length: MAX_ROUNDS }, (_, index) => choiceOf(index + 1));
const ON_LAND = [choiceOf(ALL), choiceOf(UNTIL_AIRCRAFT, COLUMNS - 1), ...LIMITS];
const AT_SEA = [choiceOf(ALL, COLUMNS), ...LIMITS];

export function MaxRounds(): ReactElement {
  const dispatch = useAppDispatch();
  const editionId = useAppSelector(selectEditionId);
  const battleType = useAppSelector(selectBattleType);
  const chosen = useAppSelector((state): Rounds => {
    const { maxRounds, aircraftRetreat } = selectBattle(state).setup;
    return maxRounds ?? (aircraftRetreat ? UNTIL_AIRCRAFT : ALL);
  });
  const [isPicking, setPicking] = useState(false);

  function choose(rounds: Rounds): void {
    // At sea, All stands for the land's choice too, and a tap on it must not end that.
    if (rounds !== chosen) {
      const maxRounds = typeof rounds === 'number' ? rounds : null;
      dispatch(
        maxRoundsChosen({ editionId, maxRounds, aircraftRetreat: rounds === UNTIL_AIRCRAFT }),
      );
    }
    setPicking(false);
  }

  return (
    <>
      <LinkRow
        title="Max rounds"
        detail={chosen === ALL ? undefined : 'Then the attacker retreats'}
        value={String(chosen)}
        icon="down"
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <Dialog title="Max rounds" onCancel={() => setPicking(false)}>
          <Choices
            label="Max rounds"
            columns={COLUMNS}
            choices={hasGroundOptions(battleType) ? ON_LAND : AT_SEA}
            value={chosen}
            onChoose={choose}
          />
        </Dialog>
      )}
    </>
  );
}
