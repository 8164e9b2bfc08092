import type { Decimals } from '../../types';
import { ACCURACY } from '../rules/limits';

/** Sums that should be equal may differ by this much, which must not decide a rounding. */
const NOISE = 1e-9;

/** How many of the smallest shown steps make 100%. */
function stepsInWhole(decimals: Decimals): number {
  return 100 * 10 ** decimals;
}

/** Only what is impossible or certain reads as 0% or 100%. */
function formatSteps(steps: number, chance: number, decimals: Decimals): string {
  const whole = stepsInWhole(decimals);
  const text = (value: number): string => `${(value / 10 ** decimals).toFixed(decimals)}%`;
  if (steps === 0 && chance > ACCURACY) {
    return `<${text(1)}`;
  }
  return steps === whole && chance < 1 - ACCURACY ? `>${text(whole - 1)}` : text(steps);
}

function stepsOf(chance: number, decimals: Decimals): number {
  return Math.round((chance + NOISE) * stepsInWhole(decimals));
}

export function formatPercent(chance: number, decimals: Decimals): string {
  return formatSteps(stepsOf(chance, decimals), chance, decimals);
}

/** The text for a chance that is too small to show, but may not be 0. */
export function formatLeast(decimals: Decimals): string {
  return formatSteps(0, 1, decimals);
}

/** Rounding each by itself could miss 100 by a full point, so they go by largest remainder. */
function wholePercentsOf(chances: number[]): number[] {
  const shares = chances.map((chance, index) => {
    const percent = (chance + NOISE) * 100;
    return { index, steps: Math.floor(percent), remainder: percent % 1 };
  });
  const missing = 100 - shares.reduce((total, { steps }) => total + steps, 0);
  [...shares]
    .sort((a, b) => Math.round((b.remainder - a.remainder) / (100 * NOISE)) || a.index - b.index)
    .slice(0, missing)
    .forEach(share => share.steps++);
  return shares.map(({ steps }) => steps);
}

function roundShares(chances: number[], decimals: Decimals): number[] {
  return decimals > 0 ? chances.map(chance => stepsOf(chance, decimals)) : wholePercentsOf(chances);
}

/** Formats chances that make up a whole. */
export function formatShares(chances: number[], decimals: Decimals): string[] {
  return roundShares(chances, decimals).map((steps, index) =>
    formatSteps(steps, chances[index], decimals),
  );
}

/** 100% less the first chance as `formatShares` shows it, so that the two add up. */
export function formatRestOfFirst(chances: number[], decimals: Decimals): string {
  const steps = stepsInWhole(decimals) - roundShares(chances, decimals)[0];
  return formatSteps(steps, 1 - chances[0], decimals);
}
