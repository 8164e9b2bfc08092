import { drop, WORK_PER_STEP } from './budget';
import type { Fire } from './fire';
import { nextOf, afterRestrictedHits, fullForce } from './force';
import type { Army, Force } from './force';
import { NO_VOLLEY } from './volley';

/** The forces that a fire may leave of its target, worked out in resumable steps. */
export interface Losses extends Fire {
  army: Army;
  /** The next number of submarine hits to place. */
  submarineHits: number;
  /** The forces left, linked by `nextShare`, each with its chance in `share`. */
  first: Force | null;
  length: number;
  isGathered: boolean;
}

export function createLosses(army: Army): Losses {
  return {
    army,
    target: fullForce(army),
    submarine: NO_VOLLEY,
    blind: NO_VOLLEY,
    any: NO_VOLLEY,
    submarineHits: 0,
    first: null,
    length: 0,
    isGathered: false,
  };
}

/** Returns false if it paused first. `weight` is the chance that this fire happens at all. */
export function gatherLosses(losses: Losses, weight: number): boolean {
  const { army, target } = losses;
  const { p: submarineChances, hi: submarineEnd } = losses.submarine;
  const { p: blindChances, hi: blindEnd } = losses.blind;
  const { p, atLeast } = losses.any;
  const { budget } = army;
  const least = budget.cutoff / weight;
  let { submarineHits, first, length } = losses;
  let skipped = 0;
  do {
    const submarineChance = submarineChances[submarineHits];
    let work = 4 * blindEnd;
    for (let blindHits = 0; blindHits < blindEnd; blindHits++) {
      const chance = submarineChance * blindChances[blindHits];
      if (chance < least) {
        skipped += chance;
        continue;
      }
      let force =
        submarineHits + blindHits + target.sunkSubmarines > 0
          ? afterRestrictedHits(army, target, submarineHits, blindHits)
          : target;
      const { size } = force;
      const leastTail = least / chance;
      let hits = 0;
      // Hits of any kind walk down the line from there, while the chance of more still matters.
      for (; ; force = force.next || nextOf(army, force)) {
        const share = chance * (hits === size ? atLeast : p)[hits];
        if (share > 0) {
          const before = force.share;
          force.share = before + share;
          if (before === 0) {
            force.nextShare = first;
            first = force;
            length++;
          }
        }
        if (hits === size) {
          break;
        }
        const tail = atLeast[++hits];
        if (tail < leastTail) {
          skipped += chance * tail;
          break;
        }
      }
      work += 3 * hits;
    }
    budget.work += work;
  } while (++submarineHits < submarineEnd && budget.work < WORK_PER_STEP);
  if (skipped > 0) {
    drop(budget, skipped * weight);
  }
  losses.first = first;
  losses.length = length;
  losses.submarineHits = submarineHits;
  return (losses.isGathered = submarineHits === submarineEnd);
}

/** Makes ready for the next fire. */
export function clearLosses(losses: Losses): void {
  for (let force = losses.first; force !== null; force = force.nextShare) {
    force.share = 0;
  }
  losses.first = null;
  losses.length = losses.submarineHits = 0;
  losses.isGathered = false;
}
