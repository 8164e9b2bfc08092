import { likeliestIndex } from '../../../helpers/results/survivors';
import type { Outcome, UnitCounts } from '../../../types';
import { OUTCOME_BYTES, reserve } from '../budget/memory';
import type { IsDue, Steps } from '../budget/pacing';
import type { Army, Node } from '../state/army';

/**
 * The forces that one side ends with. There may be hundreds of thousands, so little is kept of
 * each.
 */
export interface Survivors {
  army: Army;
  /** By number of units, so that no single sort is long. */
  bySize: ({ outcomes: Outcome[]; costs: number[] } | undefined)[];
  ipcLoss: number;
}

export interface SideResult {
  outcomes: Outcome[];
  mostLikely: Outcome;
  ipcLoss: number;
}

export function createSurvivors(army: Army): Survivors {
  return { army, bySize: [], ipcLoss: 0 };
}

export function recordSurvivor(
  survivors: Survivors,
  { force: { counts } }: Node,
  chance: number,
): void {
  if (chance === 0) {
    return;
  }
  const { line, memory } = survivors.army;
  const units: UnitCounts = {};
  let size = 0;
  let lost = 0;
  let cost = 0;
  let ipcLoss = 0;
  for (let index = 0, end = line.length; index < end; index += 1) {
    const { unit, count, isSpareHit } = line[index];
    const left = +counts[index];
    if (!isSpareHit) {
      lost += count - left;
      ipcLoss += (count - left) * unit.cost;
      if (left > 0) {
        size += left;
        cost += left * unit.printedCost;
        units[unit.id] = (units[unit.id] ?? 0) + left;
      }
    }
  }
  survivors.ipcLoss += chance * ipcLoss;
  const { outcomes, costs } = (survivors.bySize[size] ??= { outcomes: [], costs: [] });
  // A damaged battleship survives as a whole one, so forces that have lost no unit are one outcome.
  // No others differ by damage alone, since spare hits are taken first.
  if (lost === 0 && outcomes.length > 0) {
    outcomes[0].p += chance;
  } else {
    outcomes.push({ units, p: chance });
    costs.push(cost);
    reserve(memory, OUTCOME_BYTES);
  }
}

function cheapestFirst(outcomes: Outcome[], costs: number[]): Outcome[] {
  return outcomes.length === 1
    ? outcomes
    : outcomes
        .map((_, index) => index)
        .sort((a, b) => costs[a] - costs[b] || b - a)
        .map(index => outcomes[index]);
}

/** `total` is the chance that all survivors add up to. */
export function* summarise(
  { bySize, ipcLoss }: Survivors,
  total: number,
  isDue: IsDue,
): Steps<SideResult> {
  const all: Outcome[] = [];
  const likeliestOfEachSize: Outcome[] = [];
  const scale = (outcome: Outcome): void => {
    outcome.p /= total;
    all.push(outcome);
  };
  for (let size = 0; size < bySize.length; size++) {
    const sameSize = bySize[size];
    if (sameSize) {
      const sorted = cheapestFirst(sameSize.outcomes, sameSize.costs);
      sorted.forEach(scale);
      likeliestOfEachSize.push(sorted[likeliestIndex(sorted)]);
      if (isDue()) {
        yield 1;
      }
    }
  }
  return {
    outcomes: all,
    mostLikely: likeliestOfEachSize[likeliestIndex(likeliestOfEachSize)],
    ipcLoss: ipcLoss / total,
  };
}
