import type { Edition, UnitType } from '../../types';
import { FIVE_POWERS, heavyBombers, SUPER_SUBS, unitType } from './shared';

const unitTypes: UnitType[] = [
  unitType('infantry', [3, 1, 2]),
  unitType('tank', [5, 3, 2]),
  unitType('transport', [8, 0, 1]),
  unitType('submarine', [8, 2, 2]),
  unitType('carrier', [18, 1, 3]),
  unitType('battleship', [24, 4, 4]),
  unitType('fighter', [12, 3, 4]),
  unitType('bomber', [15, 4, 1]),
  unitType('aaGun', [5, 0, 0]),
];

export const classic: Edition = {
  id: 'classic',
  name: 'Classic',
  year: 1984,
  summary: 'Five powers. No artillery or destroyers, and tanks defend at 2.',
  countries: FIVE_POWERS,
  unitTypes,
  techs: [
    {
      id: 'jetPower',
      name: 'Jet Power',
      summary: 'Fighters defend at 5',
      effect: 'defenseBonus',
      targets: ['fighter'],
      value: 1,
    },
    SUPER_SUBS,
    heavyBombers(3),
    {
      id: 'industrialTechnology',
      name: 'Industrial Technology',
      summary: 'Every unit costs 1 less',
      effect: 'costReduction',
      targets: unitTypes.map(unit => unit.id),
      value: 1,
    },
  ],
  rules: {
    aaVictims: 'lossOrder',
    bombardmentVictimsFireBack: true,
    bombardmentLimitedByLanding: false,
    aircraftMayLeaveLanding: false,
    defenderStrikesFirst: false,
    struckSubmarinesFire: false,
  },
};
