import { ROLES } from '../types';
import type { Battle, Edition, Entry, Result, Role, UnitId } from '../types';
import { movableTypesOf } from './battle';
import { battleOf, withRanking } from './entry';
import { ROLE_NAMES } from './format';
import { headlineChance } from './headline';
import { idsOf, weakestFirst } from './lossOrder';

/** A what-if is worth showing if it moves the headline this far. */
const LEAST_GAIN = 0.01;

/** A choice that one side could make: must-take, or else another ranking. */
export interface Tactic {
  label: string;
  role: Role;
  ranking: UnitId[] | null;
}

export interface WhatIf {
  tactic: Tactic;
  battle: Battle;
}

export interface SolvedWhatIf extends WhatIf {
  result: Result;
}

export function withTactic(edition: Edition, entry: Entry, { role, ranking }: Tactic): Entry {
  return ranking ? withRanking(edition, entry, role, ranking) : { ...entry, mustTake: true };
}

/** The tactics that would make this a different battle. */
export function whatIfsOf(battle: Battle, entry: Entry): WhatIf[] {
  const tactics: Tactic[] = ROLES.map(role => ({
    label: `${ROLE_NAMES[role]}’s weakest first`,
    role,
    ranking: idsOf(weakestFirst(movableTypesOf(battle, role), role)),
  }));
  const domains = new Set(movableTypesOf(battle, 'attacker').map(({ domain }) => domain));
  if (domains.has('land') && domains.size > 1) {
    tactics.unshift({ label: 'Must take', role: 'attacker', ranking: null });
  }
  return tactics
    .map(tactic => ({
      tactic,
      battle: battleOf(battle.edition, withTactic(battle.edition, entry, tactic), battle.research),
    }))
    .filter(whatIf => whatIf.battle.key !== battle.key);
}

/** Whether it helps the side whose choice it is. */
export function isWorthShowing(
  { tactic, battle, result }: SolvedWhatIf,
  asEntered: Result,
): boolean {
  const shift = headlineChance(battle, result) - headlineChance(battle, asEntered);
  return (tactic.role === 'attacker' ? shift : -shift) >= LEAST_GAIN;
}
