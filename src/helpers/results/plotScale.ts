import { likeliestSizeOf } from './survivors';
import type { Column } from './survivors';

/** Survivors that are rarer than this are drawn to scale, and the plot opens on "none left". */
const LEAST_REST = 0.05;
/**
 * "None left" is cut short only if that makes the other columns at least this many times as tall.
 */
const LEAST_MAGNIFICATION = 2;
/**
 * The other columns then fill at most this much of the height, so the cut one stays the tallest.
 */
const HEIGHT_BESIDE_BROKEN = 0.8;
const TICK_STEPS = [1, 2, 5, 10, 20, 50, 100, 200];

export interface PlotScale {
  /** The chance that fills the plot's height. */
  highest: number;
  isBroken: boolean;
}

/**
 * Where "None left" dwarfs the rest, it is drawn cut short, with a break. To keep the picture
 * honest, no other column is then drawn taller, relative to it, than all the others together really
 * are.
 */
export function plotScaleOf([none, ...others]: Column[]): PlotScale {
  const tallest = Math.max(0, ...others.map(({ chance }) => chance));
  const rest = 1 - none.chance;
  const magnified = tallest / Math.min(HEIGHT_BESIDE_BROKEN, rest / none.chance);
  const isBroken = rest >= LEAST_REST && none.chance >= LEAST_MAGNIFICATION * magnified;
  return { highest: isBroken ? magnified : Math.max(tallest, none.chance), isBroken };
}

/** The number of units whose column is selected at first. */
export function openingSizeOf(columns: Column[]): number {
  return 1 - columns[0].chance < LEAST_REST ? 0 : likeliestSizeOf(columns);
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
