import type { Edition } from '../../types';
import { FIVE_POWERS, heavyBombers, SUPER_SUBS, unitType } from './shared';

export const anniv50: Edition = {
  id: 'anniv50',
  name: '50th Anniversary',
  summary: 'Seven powers. Adds cruisers, and transports can’t defend.',
  countries: [
    ...FIVE_POWERS,
    { id: 'italy', name: 'Italy', side: 'axis', canResearch: true },
    { id: 'china', name: 'China', side: 'allies', canResearch: false },
  ],
  unitTypes: [
    unitType('infantry', [3, 1, 2]),
    unitType('artillery', [4, 2, 2]),
    unitType('tank', [5, 3, 3]),
    unitType('transport', [7, 0, 0], { special: ['defenseless'] }),
    unitType('submarine', [6, 2, 1]),
    unitType('destroyer', [8, 2, 2]),
    unitType('cruiser', [12, 3, 3]),
    unitType('carrier', [14, 1, 2]),
    unitType('battleship', [20, 4, 4], { hitsToKill: 2 }),
    unitType('fighter', [10, 3, 4], { special: ['needsDestroyer'] }),
    unitType('bomber', [12, 4, 1], { special: ['needsDestroyer'] }),
    unitType('aaGun', [6, 0, 1]),
  ],
  techs: [
    {
      id: 'advancedArtillery',
      name: 'Advanced Artillery',
      summary: 'Each artillery supports two infantry',
      effect: 'artillerySupport',
      targets: ['artillery'],
      value: 2,
    },
    SUPER_SUBS,
    {
      id: 'jetFighters',
      name: 'Jet Fighters',
      summary: 'Fighters attack at 4',
      effect: 'attackBonus',
      targets: ['fighter'],
      value: 1,
    },
    {
      id: 'radar',
      name: 'Radar',
      summary: 'AA guns hit on 1 or 2',
      effect: 'defenseBonus',
      targets: ['aaGun'],
      value: 1,
    },
    heavyBombers(2),
    {
      id: 'improvedShipyards',
      name: 'Improved Shipyards',
      summary: 'Ships cost 1 to 3 less',
      effect: 'costReduction',
      targets: ['battleship', 'carrier'],
      value: 3,
      also: [
        { effect: 'costReduction', targets: ['cruiser'], value: 2 },
        { effect: 'costReduction', targets: ['destroyer', 'transport', 'submarine'], value: 1 },
      ],
    },
  ],
  rules: {
    aaVictims: 'perAircraft',
    bombardmentVictimsFireBack: true,
    bombardmentLimitedByLanding: true,
    defenderStrikesFirst: true,
    struckSubmarinesFire: false,
  },
};
