import type { Edition } from '../../types';
import { FIVE_POWERS, heavyBombers, SUPER_SUBS, unitType } from './shared';

export const revised: Edition = {
  id: 'revised',
  name: 'Revised',
  year: 2004,
  summary: 'Five powers. Adds artillery, destroyers and two-hit battleships.',
  countries: FIVE_POWERS,
  unitTypes: [
    unitType('infantry', [3, 1, 2]),
    unitType('artillery', [4, 2, 2]),
    unitType('tank', [5, 3, 3]),
    unitType('transport', [8, 0, 1]),
    unitType('submarine', [8, 2, 2]),
    unitType('destroyer', [12, 3, 3]),
    unitType('carrier', [16, 1, 3]),
    unitType('battleship', [24, 4, 4], { hitsToKill: 2 }),
    unitType('fighter', [10, 3, 4]),
    unitType('bomber', [15, 4, 1]),
    unitType('aaGun', [5, 0, 0]),
  ],
  techs: [
    {
      id: 'jetFighters',
      name: 'Jet Fighters',
      summary: 'Fighters defend at 5 and escape AA fire',
      effect: 'defenseBonus',
      targets: ['fighter'],
      value: 1,
      also: [{ effect: 'aaImmune', targets: ['fighter'], value: 1 }],
    },
    SUPER_SUBS,
    {
      id: 'combinedBombardment',
      name: 'Combined Bombardment',
      summary: 'Destroyers bombard at 3',
      effect: 'bombard',
      targets: ['destroyer'],
      value: 1,
    },
    heavyBombers(2),
  ],
  rules: {
    aaVictims: 'perAircraft',
    bombardmentVictimsFireBack: false,
    bombardmentLimitedByLanding: false,
    aircraftMayLeaveLanding: true,
    defenderStrikesFirst: true,
    struckSubmarinesFire: true,
  },
};
