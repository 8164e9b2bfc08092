import type { Country, Tech, UnitId, UnitType } from '../../types';

export const FIVE_POWERS: Country[] = [
  { id: 'ussr', name: 'USSR', side: 'allies', canResearch: true },
  { id: 'germany', name: 'Germany', side: 'axis', canResearch: true },
  { id: 'uk', name: 'UK', side: 'allies', canResearch: true },
  { id: 'japan', name: 'Japan', side: 'axis', canResearch: true },
  { id: 'usa', name: 'USA', side: 'allies', canResearch: true },
];

type Traits = Pick<UnitType, 'name' | 'domain'> & Partial<UnitType>;

/** What holds for a unit type in every edition that has it. */
const TRAITS: Record<UnitId, Traits> = {
  infantry: { name: 'Infantry', pluralName: 'Infantry', domain: 'land', special: ['supportable'] },
  artillery: {
    name: 'Artillery',
    pluralName: 'Artillery',
    domain: 'land',
    special: ['artillerySupport'],
  },
  tank: { name: 'Tank', domain: 'land' },
  aaGun: { name: 'AA gun', domain: 'land', canAttack: false, antiAircraft: 1 },
  fighter: { name: 'Fighter', domain: 'air' },
  bomber: { name: 'Bomber', domain: 'air', special: ['cannotDefendAtSea'] },
  transport: { name: 'Transport', domain: 'sea', canAttack: false },
  submarine: { name: 'Submarine', domain: 'sea', special: ['firstStrike', 'cannotHitAir'] },
  destroyer: { name: 'Destroyer', domain: 'sea', special: ['antiSubmarine'] },
  cruiser: { name: 'Cruiser', domain: 'sea', special: ['bombard'] },
  carrier: { name: 'Carrier', domain: 'sea' },
  battleship: { name: 'Battleship', domain: 'sea', special: ['bombard'] },
};

export function unitType(
  id: UnitId,
  [cost, attack, defense]: [cost: number, attack: number, defense: number],
  { hitsToKill = 1, special = [] }: Partial<Pick<UnitType, 'hitsToKill' | 'special'>> = {},
): UnitType {
  const traits = TRAITS[id];
  return {
    id,
    pluralName: `${traits.name}s`,
    canAttack: true,
    antiAircraft: 0,
    ...traits,
    cost,
    attack,
    defense,
    hitsToKill,
    special: [...(traits.special ?? []), ...special],
  };
}

export const SUPER_SUBS: Tech = {
  id: 'superSubs',
  name: 'Super Submarines',
  summary: 'Submarines attack at 3',
  effect: 'attackBonus',
  targets: ['submarine'],
  value: 1,
};

export function heavyBombers(dice: number): Tech {
  return {
    id: 'heavyBombers',
    name: 'Heavy Bombers',
    summary: `Attacking bombers roll ${dice} dice each`,
    effect: 'diceRoll',
    targets: ['bomber'],
    value: dice,
  };
}
