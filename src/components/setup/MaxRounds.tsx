import { useState } from 'react';
import type { ReactElement } from 'react';
import { roundsOf } from '../../helpers/entry/options';
import type { Rounds } from '../../helpers/entry/options';
import { MAX_ROUNDS } from '../../helpers/rules/limits';
import { hasGroundOptions } from '../../helpers/rules/options';
import { inSentence } from '../../helpers/wording/format';
import { OPTION_NAMES, roundsNameOf } from '../../helpers/wording/options';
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
  return { value, label: roundsNameOf(value), span };
}

const LIMITS = Array.from({ length: MAX_ROUNDS }, (_, index) => choiceOf(index + 1));
const ON_LAND = [choiceOf('all'), choiceOf('aircraftRetreat', COLUMNS - 1), ...LIMITS];
const AT_SEA = [choiceOf('all', COLUMNS), ...LIMITS];

export function MaxRounds(): ReactElement {
  const dispatch = useAppDispatch();
  const editionId = useAppSelector(selectEditionId);
  const battleType = useAppSelector(selectBattleType);
  const chosen = useAppSelector(state => roundsOf(selectEntry(state)));
  const [isPicking, setPicking] = useState(false);
  const isOnLand = hasGroundOptions(battleType);
  const retreat = chosen === 'aircraftRetreat' ? WHEN_AIRCRAFT_LEAVE : 'Then the attacker retreats';

  function choose(rounds: Rounds): void {
    dispatch(maxRoundsChosen({ editionId, rounds }));
    setPicking(false);
  }

  return (
    <>
      <LinkRow
        title="Max rounds"
        detail={chosen === 'all' ? undefined : retreat}
        value={roundsNameOf(chosen)}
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
              {OPTION_NAMES.aircraftRetreat}: {inSentence(WHEN_AIRCRAFT_LEAVE)}.
            </Label>
          )}
        </Dialog>
      )}
    </>
  );
}
