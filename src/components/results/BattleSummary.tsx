import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatForce } from '../../helpers/format';
import { countsOf } from '../../helpers/roster';
import {
  selectBattle,
  selectCountryName,
  selectRoster,
  selectTechs,
} from '../../reducers/battleSelectors';
import { useAppSelector } from '../../reducers/hooks';
import { selectEdition } from '../../reducers/settings';
import { ROLES } from '../../types';
import type { Role } from '../../types';
import { Label } from '../Label';
import { useTheme } from '../themed';

function SideSummary({ role }: { role: Role }): ReactElement {
  const theme = useTheme();
  const edition = useAppSelector(selectEdition);
  const { setup } = useAppSelector(selectBattle);
  const country = useAppSelector(state => selectCountryName(state, role));
  const { combatants, support } = useAppSelector(state => selectRoster(state, role));
  const techs = useAppSelector(state => selectTechs(state, role));
  const isAttacker = role === 'attacker';
  const force = formatForce(edition, countsOf([...combatants, ...support], setup[role].units));
  const options = [
    ...techs.map(({ name }) => name),
    ...(isAttacker && setup.mustTake && setup.battleType === 'land' ? ['must take'] : []),
  ];
  return (
    <Label variant="small">
      <Label variant="label" color={theme[role].ink}>
        {country}:
      </Label>{' '}
      {options.length > 0 ? `${force} (${options.join(', ')})` : force}
    </Label>
  );
}

/** What the odds are for, so that the table can check the entry. */
export function BattleSummary(): ReactElement {
  return (
    <View>
      {ROLES.map(role => (
        <SideSummary key={role} role={role} />
      ))}
    </View>
  );
}
