import { useState } from 'react';
import type { ReactElement } from 'react';
import { inSentence } from '../../helpers/format';
import { MAX_ROUNDS } from '../../helpers/limits';
import { AIRCRAFT_LEAVE } from '../../helpers/options';
import { hasGroundOptions } from '../../helpers/roster';
import { ALL_ROUNDS, roundsOf } from '../../helpers/rounds';
import type { Rounds } from '../../helpers/rounds';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { selectEditionId } from '../../reducers/settings';
import { maxRoundsChosen, selectBattleType, selectEntry } from '../../reducers/setups';
import { Choices } from '../Choices';
import type { Choice } from '../Choices';
import { Dialog } from '../Dialog';
import { Label } from '../Label';
import { LinkRow } from '../Row';

const COLUMNS = 5;
const WHEN_AIRCRAFT_LEAVE = 'The attacker retreats once it has only aircraft';

function choiceOf(value: Rounds, span?: number): Choice<Rounds> {
  return { value, label: String(value), span };
}

const LIMITS = Array.from({ length: MAX_ROUNDS }, (_, index) => choiceOf(index + 1));
const ON_LAND = [choiceOf(ALL_ROUNDS), choiceOf(AIRCRAFT_LEAVE, COLUMNS - 1), ...LIMITS];
const AT_SEA = [choiceOf(ALL_ROUNDS, COLUMNS), ...LIMITS];

export function MaxRounds(): ReactElement {
  const dispatch = useAppDispatch();
  const editionId = useAppSelector(selectEditionId);
  const battleType = useAppSelector(selectBattleType);
  const chosen = useAppSelector(state => roundsOf(selectEntry(state)));
  const [isPicking, setPicking] = useState(false);
  const isOnLand = hasGroundOptions(battleType);
  const retreat = chosen === AIRCRAFT_LEAVE ? WHEN_AIRCRAFT_LEAVE : 'Then the attacker retreats';

  function choose(rounds: Rounds): void {
    dispatch(maxRoundsChosen({ editionId, rounds }));
    setPicking(false);
  }

  return (
    <>
      <LinkRow
        title="Max rounds"
        detail={chosen === ALL_ROUNDS ? undefined : retreat}
        value={String(chosen)}
        icon="down"
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <Dialog title="Max rounds" onCancel={() => setPicking(false)}>
          <Choices
            label="Max rounds"
            columns={COLUMNS}
            choices={isOnLand ? ON_LAND : AT_SEA}
            value={chosen}
            onChoose={choose}
          />
          {isOnLand && (
            <Label variant="small" muted>
              {AIRCRAFT_LEAVE}: {inSentence(WHEN_AIRCRAFT_LEAVE)}.
            </Label>
          )}
        </Dialog>
      )}
    </>
  );
}
