import type { Outcome, UnitCounts } from '../../types';
import { reserve, stepIsOver } from './budget';
import type { Army, Force } from './force';

interface Survivor {
  units: UnitCounts;
  chance: number;
  /** The same for forces that differ only in damage. */
  key: number;
  printedCost: number;
  ipcLoss: number;
}

/** The forces that a side ends with, by number of units, so that no single sort is long. */
export type Survivors = (Survivor[] | undefined)[];

export interface SideResult {
  outcomes: Outcome[];
  ipcLoss: number;
}

const SURVIVOR_BYTES = 400;
const SURVIVOR_WORK = 100;

export function recordSurvivor(survivors: Survivors, { line, budget }: Army, force: Force): void {
  if (force.finalChance === 0) {
    return;
  }
  const survivor: Survivor = {
    units: {},
    chance: force.finalChance,
    key: 0,
    printedCost: 0,
    ipcLoss: 0,
  };
  let size = 0;
  line.forEach(({ unit, count, isSpareHit, keyWeight }, index) => {
    const left = force.counts[index];
    if (!isSpareHit) {
      size += left;
      survivor.key += left * keyWeight;
      survivor.printedCost += left * unit.printedCost;
      survivor.ipcLoss += (count - left) * unit.cost;
      if (left > 0) {
        survivor.units[unit.id] = (survivor.units[unit.id] ?? 0) + left;
      }
    }
  });
  (survivors[size] ??= []).push(survivor);
  reserve(budget, SURVIVOR_BYTES);
  budget.work += SURVIVOR_WORK;
}

function addOutcomes(result: SideResult, sameSize: Survivor[], total: number): void {
  const { outcomes } = result;
  sameSize.sort((a, b) => a.printedCost - b.printedCost || a.key - b.key);
  sameSize.forEach(({ units, chance, key, ipcLoss }, index) => {
    const p = chance / total;
    result.ipcLoss += p * ipcLoss;
    if (index > 0 && sameSize[index - 1].key === key) {
      outcomes[outcomes.length - 1].p += p;
    } else {
      outcomes.push({ units, p });
    }
  });
}

/** `total` is the chance that all survivors add up to. */
export function* summarise(
  survivors: Survivors,
  { budget }: Army,
  total: number,
): Generator<void, SideResult> {
  const result: SideResult = { outcomes: [], ipcLoss: 0 };
  for (let size = 0; size < survivors.length; size++) {
    const sameSize = survivors[size];
    if (sameSize) {
      addOutcomes(result, sameSize, total);
      budget.work += sameSize.length * SURVIVOR_WORK;
      if (stepIsOver(budget)) {
        yield;
      }
    }
  }
  return result;
}
