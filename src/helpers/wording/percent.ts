import type { Chances, Decimals } from '../../types';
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

/** In whole percents a half goes to the even one, or 87.5% and 12.5% would add up to 101. */
function stepsOf(chance: number, decimals: Decimals): number {
  const [down, up] = [-NOISE, NOISE].map(by => Math.round((chance + by) * stepsInWhole(decimals)));
  return decimals === 0 && down % 2 === 0 ? down : up;
}

export function formatPercent(chance: number, decimals: Decimals): string {
  return formatSteps(stepsOf(chance, decimals), chance, decimals);
}

/** The text for a chance that is too small to show, but may not be 0. */
export function formatLeast(decimals: Decimals): string {
  return formatSteps(0, 1, decimals);
}

/**
 * The draw, or a part of it. Three whole percents could miss 100 by a point, so there the draw is
 * what the other two results leave, and no part of it reads higher.
 */
export function formatDraw(result: Chances, decimals: Decimals, part?: number): string {
  const { pAttacker, pDefender, pDraw } = result;
  if (decimals > 0) {
    return formatPercent(part ?? pDraw, decimals);
  }
  const rest = 100 - stepsOf(pAttacker, 0) - stepsOf(pDefender, 0);
  const steps = part === undefined ? rest : Math.min(rest, stepsOf(part, 0));
  return formatSteps(steps, part ?? pDraw, 0);
}
