import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_ROUNDS } from '../../helpers/limits';
import { relevantTechs } from '../../helpers/relevantTechs';
import { allowsMustTake } from '../../helpers/roster';
import { selectBattle } from '../../reducers/battleSelectors';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { selectEditionId } from '../../reducers/settings';
import {
  maxRoundsChosen,
  mustTakeSwitched,
  selectBattleType,
  selectEntry,
} from '../../reducers/setups';
import { ROLES } from '../../types';
import { Choices } from '../Choices';
import type { Choice } from '../Choices';
import { Dialog } from '../Dialog';
import { LinkRow, SwitchRow } from '../Row';

const ROUND_CHOICES: Choice<number | null>[] = [
  { value: null, label: 'All' },
  ...Array.from({ length: MAX_ROUNDS }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
  })),
];

export function BattleOptions({
  onOpenTechnology,
}: {
  onOpenTechnology: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const editionId = useAppSelector(selectEditionId);
  const battleType = useAppSelector(selectBattleType);
  const maxRounds = useAppSelector(state => selectEntry(state).maxRounds);
  const mustTake = useAppSelector(state => selectEntry(state).mustTake);
  const techCount = useAppSelector(
    state => ROLES.flatMap(role => relevantTechs(selectBattle(state), role)).length,
  );
  const [isPicking, setPicking] = useState(false);
  return (
    <View>
      <LinkRow
        title="Max rounds"
        detail={maxRounds === null ? undefined : 'Then the attacker retreats'}
        value={String(maxRounds ?? 'All')}
        icon="down"
        onPress={() => setPicking(true)}
      />
      {allowsMustTake(battleType) && (
        <SwitchRow
          title="Must take"
          detail="The attacker keeps one ground unit until last"
          isOn={mustTake}
          onPress={() => dispatch(mustTakeSwitched({ editionId, isOn: !mustTake }))}
        />
      )}
      <LinkRow
        title="Technologies applied"
        value={String(techCount || 'None')}
        onPress={onOpenTechnology}
      />
      {isPicking && (
        <Dialog title="Max rounds" onCancel={() => setPicking(false)}>
          <Choices
            label="Max rounds"
            columns={6}
            choices={ROUND_CHOICES}
            value={maxRounds}
            onChoose={rounds => {
              dispatch(maxRoundsChosen({ editionId, maxRounds: rounds }));
              setPicking(false);
            }}
          />
        </Dialog>
      )}
    </View>
  );
}
