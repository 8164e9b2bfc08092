import type { Column } from './survivors';

/** "None left" is drawn broken once it is this many times as likely as any other column. */
const DWARFING_RATIO = 2.5;
/** The share of the height that the others then get, which leaves room for its label. */
const HEIGHT_BESIDE_BROKEN = 0.8;
const TICK_STEPS = [1, 2, 5, 10, 20, 50, 100, 200];

export interface PlotScale {
  /** The chance that fills the plot's height. */
  highest: number;
  isBroken: boolean;
}

export function plotScaleOf([none, ...others]: Column[]): PlotScale {
  const highest = Math.max(...others.map(({ chance }) => chance));
  const isBroken = highest > 0 && none.chance > DWARFING_RATIO * highest;
  return {
    highest: isBroken ? highest / HEIGHT_BESIDE_BROKEN : Math.max(highest, none.chance),
    isBroken,
  };
}

/** A column's layers from the bottom up, as chances. Outcomes under `least` share the top one. */
export function layersOf({ outcomes, chance }: Column, least: number): number[] {
  const layers = outcomes
    .map(({ p }) => p)
    .filter(p => p >= least)
    .sort((a, b) => b - a);
  const rest = layers.reduce((left, p) => left - p, chance);
  return layers.length < outcomes.length ? [...layers, rest] : layers;
}

/** Round numbers of units from 0 to `total`, at most `most` of them. */
export function ticksOf(total: number, most: number): number[] {
  const step = TICK_STEPS.find(size => total / size < most) ?? total;
  return Array.from({ length: Math.floor(total / step) + 1 }, (_, index) => index * step);
}
