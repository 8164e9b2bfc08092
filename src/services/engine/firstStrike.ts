import { MAX_COUNT } from '../../helpers/limits';
import type { Battle } from './battle';
import { drop } from './budget';
import { volleyOf } from './dice';
import { submarinesCanHit } from './fire';
import { afterRestrictedHits, keepingSubmarineDice } from './force';
import type { Army, Force } from './force';
import { HAS_DESTROYER, HAS_FIRST_STRIKE, SUBMARINES } from './line';
import { rowOf, struckOf } from './table';
import { NO_VOLLEY } from './volley';
import type { Volley } from './volley';

/** The defending force that each number of hits leaves. Scratch space for one call. */
const defenderIds = new Int32Array(MAX_COUNT + 1);

export function strikesFirst(shooter: Force, target: Force): boolean {
  return (shooter.traits & HAS_FIRST_STRIKE) !== 0 && (target.traits & HAS_DESTROYER) === 0;
}

/** The hits of a first strike. None if the target has nothing that they could take. */
export function strikeVolley(army: Army, shooter: Force, target: Force): Volley {
  return submarinesCanHit(target) ? volleyOf(army, shooter, SUBMARINES) : NO_VOLLEY;
}

function afterStrike(army: Army, target: Force, hits: number, keepsDice: boolean): Force {
  const left = afterRestrictedHits(army, target, hits, 0);
  return keepsDice ? keepingSubmarineDice(army, target, left) : left;
}

/** One side's part in a first strike. */
export interface Striker {
  force: Force;
  volley: Volley;
  /** Its submarines roll later in the round even if they are sunk now. */
  keepsDice: boolean;
}

/** Enters the pairs that a first strike leaves in the table, to play the rest of the round from. */
export function playFirstStrike(
  battle: Battle,
  attacker: Striker,
  defender: Striker,
  rounds: number,
  weight: number,
): void {
  const { table, budget } = battle;
  const { p, atLeast } = attacker.volley;
  const least = budget.cutoff / weight;
  defenderIds[0] = defender.force.id;
  let end = 1;
  for (; atLeast[end] >= least; end++) {
    defenderIds[end] = afterStrike(battle.defender, defender.force, end, defender.keepsDice).id;
  }
  const defense = defender.volley;
  let taken = 0;
  do {
    const left =
      taken === 0
        ? attacker.force
        : afterStrike(battle.attacker, attacker.force, taken, attacker.keepsDice);
    const chances = struckOf(table, rowOf(table, left, rounds));
    const chance = weight * defense.p[taken];
    for (let hits = 0; hits < end; hits++) {
      chances[defenderIds[hits]] += chance * p[hits];
    }
  } while (defense.atLeast[++taken] >= least);
  budget.work += (end + 10) * (taken + 10);
  drop(budget, weight * (atLeast[end] + defense.atLeast[taken]));
}
