import { ROLES } from '../../types';
import type { Battle, Edition, Entry, Role, UnitId } from '../../types';
import { rankingOf, withRanking } from '../entry/entry';
import { rivalIn, withOptionOn } from '../entry/options';
import type { GroundOption } from '../rules/options';
import { OPTION_NAMES } from '../wording/edits';
import { battleOf } from './battleOf';
import { canCapture, isUnderFire } from './forces';
import { mayAircraftLeave } from './landing';
import { transportsLast, weakestFirst } from './rankings';

export const WEAKEST_FIRST = 'Weakest first';

/** A choice that one side could make: an option to switch on, or a loss order. */
export type Tactic = { label: string; role: Role } & (
  | { option: GroundOption }
  | { ranking: UnitId[] }
);

export interface WhatIf {
  tactic: Tactic;
  battle: Battle;
  /** What applying it takes away, if anything. */
  caveat: string | null;
}

export function withTactic(edition: Edition, entry: Entry, tactic: Tactic): Entry {
  return 'option' in tactic
    ? withOptionOn(entry, tactic.option)
    : withRanking(edition, entry, tactic.role, tactic.ranking);
}

function optionTacticsOf(battle: Battle): Tactic[] {
  const options: GroundOption[] =
    canCapture(battle) && mayAircraftLeave(battle) ? ['mustTake', 'aircraftRetreat'] : ['mustTake'];
  return options.map(option => ({ label: OPTION_NAMES[option], role: 'attacker', option }));
}

function orderTacticsOf(battle: Battle, entry: Entry): Tactic[] {
  return [
    {
      label: 'Transports last',
      role: 'attacker',
      ranking: transportsLast(battle, 'attacker', rankingOf(entry, 'attacker')),
    },
    ...ROLES.map(role => ({ label: WEAKEST_FIRST, role, ranking: weakestFirst(battle, role) })),
  ];
}

function caveatOf(entry: Entry, tactic: Tactic): string | null {
  if ('option' in tactic) {
    const rival = rivalIn(entry, tactic.option);
    return rival && `Turns “${OPTION_NAMES[rival]}” off`;
  }
  return rankingOf(entry, tactic.role).length > 0 ? 'Replaces the saved loss order' : null;
}

/** An option that can't act may still make another battle, by turning its rival off. */
function takesEffect({ tactic, battle }: WhatIf): boolean {
  return !('option' in tactic) || battle.setup[tactic.option];
}

/** The tactics that the rules allow, and that would make this a different battle. */
export function whatIfsOf(battle: Battle, entry: Entry): WhatIf[] {
  const { edition, research, key } = battle;
  return [...optionTacticsOf(battle), ...orderTacticsOf(battle, entry)]
    .filter(({ role }) => isUnderFire(battle, role))
    .map(tactic => ({
      tactic,
      battle: battleOf(edition, withTactic(edition, entry, tactic), research),
      caveat: caveatOf(entry, tactic),
    }))
    .filter(whatIf => whatIf.battle.key !== key && takesEffect(whatIf));
}
