import { likeliestIndex } from '../../helpers/outcomes';
import type { Outcome, UnitCounts } from '../../types';
import { reserve, stepIsOver } from './budget';
import type { Army, Force } from './force';

/** The forces that one side ends with. There may be hundreds of thousands, so each is kept bare. */
export interface Survivors {
  army: Army;
  /** By number of units, so that no single sort is long. */
  bySize: (Outcome[] | undefined)[];
  ipcLoss: number;
}

export interface SideResult {
  outcomes: Outcome[];
  mostLikely: Outcome;
  ipcLoss: number;
}

const OUTCOME_BYTES = 200;
const OUTCOME_WORK = 100;

export function createSurvivors(army: Army): Survivors {
  return { army, bySize: [], ipcLoss: 0 };
}

export function recordSurvivor(survivors: Survivors, { counts, finalChance }: Force): void {
  if (finalChance === 0) {
    return;
  }
  const { line, budget } = survivors.army;
  const units: UnitCounts = {};
  let size = 0;
  let lost = 0;
  for (let index = 0; index < line.length; index++) {
    const { unit, count, isSpareHit } = line[index];
    const left = counts[index];
    if (!isSpareHit) {
      size += left;
      lost += count - left;
      survivors.ipcLoss += finalChance * (count - left) * unit.cost;
      if (left > 0) {
        units[unit.id] = (units[unit.id] ?? 0) + left;
      }
    }
  }
  const sameSize = (survivors.bySize[size] ??= []);
  // Spare hits go first, so only forces that have lost no unit can differ by damage alone.
  if (lost === 0 && sameSize.length > 0) {
    sameSize[0].p += finalChance;
  } else {
    sameSize.push({ units, p: finalChance });
    reserve(budget, OUTCOME_BYTES);
  }
  budget.work += OUTCOME_WORK;
}

function byPrintedCost({ line }: Army, sameSize: Outcome[]): Outcome[] {
  if (sameSize.length === 1) {
    return sameSize;
  }
  const types = [...new Set(line.map(({ unit }) => unit))];
  return sameSize
    .map((outcome, index) => ({
      outcome,
      index,
      cost: types.reduce(
        (sum, { id, printedCost }) => sum + (outcome.units[id] ?? 0) * printedCost,
        0,
      ),
    }))
    .sort((a, b) => a.cost - b.cost || b.index - a.index)
    .map(({ outcome }) => outcome);
}

/** `total` is the chance that all survivors add up to. */
export function* summarise(
  { army, bySize, ipcLoss }: Survivors,
  total: number,
): Generator<void, SideResult> {
  const outcomes: Outcome[] = [];
  const likeliestOfEachSize: Outcome[] = [];
  for (let size = 0; size < bySize.length; size++) {
    const sameSize = bySize[size];
    if (sameSize) {
      const sorted = byPrintedCost(army, sameSize);
      sorted.forEach(outcome => {
        outcome.p /= total;
        outcomes.push(outcome);
      });
      likeliestOfEachSize.push(sorted[likeliestIndex(sorted)]);
      army.budget.work += sorted.length * OUTCOME_WORK;
      if (stepIsOver(army.budget)) {
        yield;
      }
    }
  }
  return {
    outcomes,
    mostLikely: likeliestOfEachSize[likeliestIndex(likeliestOfEachSize)],
    ipcLoss: ipcLoss / total,
  };
}
