import type { Decimals } from '../types';
import { ACCURACY } from './limits';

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

export function formatPercent(chance: number, decimals: Decimals): string {
  return formatSteps(Math.round(chance * stepsInWhole(decimals)), chance, decimals);
}

/** Formats chances that make up a whole, by largest remainder, so that the texts add up to 100. */
export function formatShares(chances: number[], decimals: Decimals): string[] {
  const whole = stepsInWhole(decimals);
  const shares = chances.map((chance, index) => ({
    chance,
    index,
    steps: Math.floor(chance * whole),
    remainder: (chance * whole) % 1,
  }));
  const missing = whole - shares.reduce((total, { steps }) => total + steps, 0);
  [...shares]
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index)
    .slice(0, missing)
    .forEach(share => share.steps++);
  return shares.map(({ steps, chance }) => formatSteps(steps, chance, decimals));
}
