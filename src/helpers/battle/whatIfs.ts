import { ROLES } from '../../types';
import type { Battle, Edition, Entry, Role, UnitId } from '../../types';
import { rankingOf, withRanking } from '../entry/entry';
import { withOptionOn } from '../entry/options';
import type { GroundOption } from '../rules/options';
import { battleOf } from './battleOf';
import { canCapture, isUnderFire } from './forces';
import { mayAircraftLeave } from './landing';
import { transportsLast, weakestFirst } from './rankings';

/** A choice that one side could make: an option to switch on, or a loss order. */
export type Tactic = { role: Role } & (
  | { id: GroundOption }
  | { id: 'transportsLast' | 'weakestFirst'; ranking: UnitId[] }
);

export interface WhatIf {
  tactic: Tactic;
  battle: Battle;
}

export function withTactic(edition: Edition, entry: Entry, tactic: Tactic): Entry {
  return 'ranking' in tactic
    ? withRanking(edition, entry, tactic.role, tactic.ranking)
    : withOptionOn(entry, tactic.id);
}

/** The defender can't count on the attacker's choices, so its rows have the second attack too. */
export function attacksShownFor<T>({ role }: Tactic, attacks: T[]): T[] {
  return role === 'defender' ? attacks : attacks.slice(0, 1);
}

function optionTacticsOf(battle: Battle): Tactic[] {
  const options: GroundOption[] =
    canCapture(battle) && mayAircraftLeave(battle) ? ['mustTake', 'aircraftRetreat'] : ['mustTake'];
  return options.map(id => ({ id, role: 'attacker' }));
}

function orderTacticsOf(battle: Battle, entry: Entry): Tactic[] {
  return ROLES.flatMap((role): Tactic[] => [
    { id: 'transportsLast', role, ranking: transportsLast(battle, role, rankingOf(entry, role)) },
    { id: 'weakestFirst', role, ranking: weakestFirst(battle, role) },
  ]);
}

/** An option that can't act may still make another battle, by turning its rival off. */
function takesEffect({ tactic, battle }: WhatIf): boolean {
  return 'ranking' in tactic || battle.setup[tactic.id];
}

/** The tactics that the rules allow, and that would make this a different battle. */
export function whatIfsOf(battle: Battle, entry: Entry): WhatIf[] {
  const { edition, research, key } = battle;
  return [...optionTacticsOf(battle), ...orderTacticsOf(battle, entry)]
    .filter(({ role }) => isUnderFire(battle, role))
    .map(tactic => ({
      tactic,
      battle: battleOf(edition, withTactic(edition, entry, tactic), research),
    }))
    .filter(whatIf => whatIf.battle.key !== key && takesEffect(whatIf));
}
