import { ROLES } from '../types';
import type { Battle, Edition, Entry, Role, UnitId } from '../types';
import { canCapture, isUnderFire } from './battle';
import { battleOf, rankingOf, withRanking } from './entry';
import { AIRCRAFT_LEAVE, mayAircraftLeave, MUST_TAKE } from './options';
import { transportsLast, weakestFirst } from './ranking';

export const WEAKEST_FIRST = 'Weakest first';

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

function ordersOf(battle: Battle, entry: Entry): Tactic[] {
  return [
    {
      label: 'Transports last',
      role: 'attacker',
      ranking: transportsLast(battle, 'attacker', rankingOf(entry, 'attacker')),
    },
    ...ROLES.map(role => ({ label: WEAKEST_FIRST, role, ranking: weakestFirst(battle, role) })),
  ];
}

/** The tactics that the rules allow, and that would make this a different battle. */
export function whatIfsOf(battle: Battle, entry: Entry): WhatIf[] {
  const { edition, research, key } = battle;
  return [...optionsOf(battle), ...ordersOf(battle, entry)]
    .filter(({ role }) => isUnderFire(battle, role))
    .map(tactic => ({
      tactic,
      battle: battleOf(edition, withTactic(edition, entry, tactic), research),
    }))
    .filter(whatIf => whatIf.battle.key !== key);
}
