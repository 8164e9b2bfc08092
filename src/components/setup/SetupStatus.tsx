import type { ReactElement } from 'react';
import { unitTotalOf } from '../../helpers/battle';
import { LARGE_FORCE } from '../../helpers/limits';
import { selectBattle, selectMissingForces } from '../../reducers/battleSelectors';
import { useAppSelector } from '../../reducers/hooks';
import { ROLES } from '../../types';
import { Label } from '../Label';

export function SetupStatus(): ReactElement {
  const missing = useAppSelector(selectMissingForces);
  const battle = useAppSelector(selectBattle);
  const [attackers, defenders] = ROLES.map(role => unitTotalOf(battle, role));
  const size =
    Math.max(attackers, defenders) > LARGE_FORCE
      ? `Over ${LARGE_FORCE} units on a side: this may be slow.`
      : `${attackers} attacking, ${defenders} defending`;
  return (
    <Label variant="small" muted>
      {missing ?? size}
    </Label>
  );
}
