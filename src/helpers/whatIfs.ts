import { ROLES } from '../types';
import type { Battle, Edition, Entry, Role, UnitId } from '../types';
import { canCapture, lossOrderOf, movableTypesOf } from './battle';
import { battleOf, withRanking } from './entry';
import { ROLE_NAMES } from './format';
import { idsOf, weakestFirst } from './lossOrder';

/** A choice that one side could make: an option to switch on, or a loss order. */
export type Tactic = { label: string; detail: string; role: Role } & (
  | { option: 'mustTake' | 'aircraftRetreat' }
  | { ranking: UnitId[] }
);

export interface WhatIf {
  tactic: Tactic;
  battle: Battle;
}

export const MUST_TAKE: Tactic = {
  label: 'Must take',
  detail: 'One ground unit is kept until last',
  role: 'attacker',
  option: 'mustTake',
};

export const AIRCRAFT_LEAVE: Tactic = {
  label: 'Aircraft leave',
  detail: 'Retreat when only aircraft are left',
  role: 'attacker',
  option: 'aircraftRetreat',
};

export function withTactic(edition: Edition, entry: Entry, tactic: Tactic): Entry {
  return 'option' in tactic
    ? { ...entry, [tactic.option]: true }
    : withRanking(edition, entry, tactic.role, tactic.ranking);
}

/** Both options matter only where aircraft may outlive the ground units. */
function optionsOf(battle: Battle): Tactic[] {
  const { mustTake, maxRounds } = battle.setup;
  if (lossOrderOf(battle, 'attacker').pop()?.domain !== 'air' || (mustTake && canCapture(battle))) {
    return [];
  }
  // A round limit is the same choice in the Max rounds list, and the player has made it.
  return [...(canCapture(battle) ? [MUST_TAKE] : []), ...(maxRounds ? [] : [AIRCRAFT_LEAVE])];
}

function ordersOf(battle: Battle): Tactic[] {
  const attackers = movableTypesOf(battle, 'attacker');
  return [
    {
      label: 'Transports last',
      detail: 'The attacker loses its escort first',
      role: 'attacker',
      ranking: idsOf([...attackers].sort((a, b) => Number(b.canAttack) - Number(a.canAttack))),
    },
    ...ROLES.map(role => ({
      label: `${ROLE_NAMES[role]}’s weakest first`,
      detail: `The lowest ${role === 'attacker' ? 'attack' : 'defense'} is lost first`,
      role,
      ranking: idsOf(weakestFirst(movableTypesOf(battle, role), role)),
    })),
  ];
}

/** The tactics that would make this a different battle. */
export function whatIfsOf(battle: Battle, entry: Entry): WhatIf[] {
  const { edition, research, key } = battle;
  return [...optionsOf(battle), ...ordersOf(battle)]
    .map(tactic => ({
      tactic,
      battle: battleOf(edition, withTactic(edition, entry, tactic), research),
    }))
    .filter(whatIf => whatIf.battle.key !== key);
}
