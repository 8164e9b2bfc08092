import type { Edition, Roster, UnitCounts } from '../../types';
import { countGroundUnits } from './counts';
import { strengthOf } from './dice';

/**
 * The ships that get to bombard. None do without a ground unit. Where the edition allows one for
 * each ground unit, the strongest ships go first.
 */
export function bombardingShips(
  edition: Edition,
  attacker: Roster,
  counts: UnitCounts,
): UnitCounts {
  const landing = countGroundUnits(attacker, counts);
  let places = landing === 0 || edition.rules.bombardmentLimitedByLanding ? landing : Infinity;
  const ships: UnitCounts = {};
  [...attacker.oneShot]
    .sort((a, b) => strengthOf(b, 'attacker') - strengthOf(a, 'attacker'))
    .forEach(({ id }) => {
      const firing = Math.min(counts[id] ?? 0, places);
      if (firing > 0) {
        ships[id] = firing;
        places -= firing;
      }
    });
  return ships;
}
