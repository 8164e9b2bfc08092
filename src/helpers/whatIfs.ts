import { ROLES } from '../types';
import type { Battle, Edition, Entry, Role, UnitId } from '../types';
import { canCapture, isUnderFire, movableTypesOf } from './battle';
import { battleOf, withRanking } from './entry';
import { idsOf, weakestFirst } from './lossOrder';
import { AIRCRAFT_LEAVE, mayAircraftLeave, MUST_TAKE } from './options';

/** A choice that one side could make: an option to switch on, or a loss order. */
export type Tactic = { label: string; role: Role } & (
  | { option: 'mustTake' | 'aircraftRetreat' }
  | { ranking: UnitId[] }
);

export interface WhatIf {
  tactic: Tactic;
  battle: Battle;
}

export function withTactic(edition: Edition, entry: Entry, tactic: Tactic): Entry {
  return 'option' in tactic
    ? { ...entry, [tactic.option]: true }
    : withRanking(edition, entry, tactic.role, tactic.ranking);
}

function optionsOf(battle: Battle): Tactic[] {
  const mustTake: Tactic = { label: MUST_TAKE, role: 'attacker', option: 'mustTake' };
  const leave: Tactic = { label: AIRCRAFT_LEAVE, role: 'attacker', option: 'aircraftRetreat' };
  return canCapture(battle) && mayAircraftLeave(battle) ? [mustTake, leave] : [mustTake];
}

function ordersOf(battle: Battle): Tactic[] {
  const attackers = movableTypesOf(battle, 'attacker');
  return [
    {
      label: 'Transports last',
      role: 'attacker',
      ranking: idsOf([...attackers].sort((a, b) => Number(b.canAttack) - Number(a.canAttack))),
    },
    ...ROLES.map(role => ({
      label: 'Weakest first',
      role,
      ranking: idsOf(weakestFirst(movableTypesOf(battle, role), role)),
    })),
  ];
}

/** The tactics that the rules allow, and that would make this a different battle. */
export function whatIfsOf(battle: Battle, entry: Entry): WhatIf[] {
  const { edition, research, key } = battle;
  return [...optionsOf(battle), ...ordersOf(battle)]
    .filter(({ role }) => isUnderFire(battle, role))
    .map(tactic => ({
      tactic,
      battle: battleOf(edition, withTactic(edition, entry, tactic), research),
    }))
    .filter(whatIf => whatIf.battle.key !== key);
}
