import type { ReactElement } from 'react';
import { View } from 'react-native';
import { hasGroundOptions } from '../../helpers/rules/options';
import { OPTION_NAMES } from '../../helpers/wording/options';
import { TECHS_UNREAD } from '../../helpers/wording/summary';
import { selectRelevantTechs } from '../../reducers/battleSelectors';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { selectEditionId } from '../../reducers/settings';
import { mustTakeSwitched, selectBattleType, selectEntry } from '../../reducers/setups';
import { selectAreTechsUnread } from '../../reducers/techs';
import { ROLES } from '../../types';
import { LinkRow, SwitchRow } from '../Row';
import { MaxRounds } from './MaxRounds';

export function BattleOptions({
  onOpenTechnology,
}: {
  onOpenTechnology: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const editionId = useAppSelector(selectEditionId);
  const battleType = useAppSelector(selectBattleType);
  const mustTake = useAppSelector(state => selectEntry(state).mustTake);
  const techCount = useAppSelector(
    state => ROLES.flatMap(role => selectRelevantTechs(state, role)).length,
  );
  const areTechsUnread = useAppSelector(selectAreTechsUnread);
  return (
    <View>
      <MaxRounds />
      {hasGroundOptions(battleType) && (
        <SwitchRow
          title={OPTION_NAMES.mustTake}
          detail="The attacker keeps one ground unit until last"
          isOn={mustTake}
          onPress={() => dispatch(mustTakeSwitched({ editionId, isOn: !mustTake }))}
        />
      )}
      <LinkRow
        title="Technologies applied"
        value={areTechsUnread ? 'Not read' : String(techCount || 'None')}
        detail={areTechsUnread ? TECHS_UNREAD : undefined}
        onPress={onOpenTechnology}
      />
    </View>
  );
}
