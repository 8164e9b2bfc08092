import type { UnitKind } from '../../types';
import { isOnly, isSurfaceShip } from './unitTypes';

/**
 * Whether aircraft alone, or submarines alone, attack a side that has a surface ship. A raid has
 * only to sink the surface ships. Any other attack has to clear the zone of every unit.
 */
export function isRaid(attacker: UnitKind[], defender: UnitKind[]): boolean {
  return (
    (isOnly('aircraft', attacker) || isOnly('submarines', attacker)) && defender.some(isSurfaceShip)
  );
}
