import type { Outcome, UnitCounts, UnitType } from '../../types';
import { typesPresent } from '../rules/counts';

export interface TypeSurvival {
  unit: UnitType;
  count: number;
  expected: number;
  allSurvive: number;
}

export function survivalByType(
  types: UnitType[],
  counts: UnitCounts,
  outcomes: Outcome[],
): TypeSurvival[] {
  return typesPresent(types, counts).map(unit => {
    const count = counts[unit.id] ?? 0;
    let expected = 0;
    let allSurvive = 0;
    outcomes.forEach(({ units, p }) => {
      const left = units[unit.id] ?? 0;
      expected += left * p;
      allSurvive += left === count ? p : 0;
    });
    return { unit, count, expected, allSurvive };
  });
}

/** All outcomes with one number of units left. */
export interface Column {
  chance: number;
  /** The chance of this many units or more. */
  atLeast: number;
  outcomes: Outcome[];
}

/** One column for each number of units, from none to `total`. */
export function columnsOf(outcomes: Outcome[], total: number): Column[] {
  const columns = Array.from(
    { length: total + 1 },
    (): Column => ({ chance: 0, atLeast: 0, outcomes: [] }),
  );
  outcomes.forEach(outcome => {
    const column = columns[unitsLeft(outcome)];
    column.chance += outcome.p;
    column.outcomes.push(outcome);
  });
  columns.reduceRight((more, column) => (column.atLeast = more + column.chance), 0);
  return columns;
}

/** The likeliest number of units above 0, or 0 if nothing can survive. */
export function likeliestSizeOf([, ...others]: Column[]): number {
  const index = likeliestIndex(others.map(({ chance }) => ({ p: chance })));
  return others[index]?.chance > 0 ? index + 1 : 0;
}

export function likeliestFirst(outcomes: Outcome[]): Outcome[] {
  return [...outcomes].sort((a, b) => b.p - a.p);
}

const TIE = 1e-9;

/** The index of the likeliest outcome (the later one on a tie), or -1 if there is none. */
export function likeliestIndex(outcomes: Pick<Outcome, 'p'>[]): number {
  let best = -1;
  let highest = 0;
  for (let index = 0; index < outcomes.length; index++) {
    const { p } = outcomes[index];
    if (p > highest) {
      highest = p;
    }
    if (p >= highest - TIE) {
      best = index;
    }
  }
  return best;
}

export function unitsLeft(outcome: Outcome): number {
  return Object.values(outcome.units).reduce((total, count) => total + count, 0);
}
