// Rules of thumb for where a calculation's time goes. They move the progress bar and nothing else.
import type { Node } from '../state/army';

/** Round 1 has few pairs of forces. Round 2 has the most, and each later one thins them out. */
const FIRST_ROUND_EFFORT = 0.01;
const ROUND_DECAY = 0.5;

/** The likelier a start is, the more pairs of forces stay above the cutoff in its battle. */
export function effortOfStart(chance: number, cutoff: number): number {
  return Math.log(1 + chance / cutoff) ** 2;
}

/** A row's time grows with its force's dice, and with the losses that it can take. */
export function effortOfForce({ force: { size } }: Node): number {
  return 1 + size * size;
}

function effortOfRound(rounds: number): number {
  return rounds === 0 ? FIRST_ROUND_EFFORT : ROUND_DECAY ** (rounds - 1);
}

/** How much of a run is done, part of the way through the pass after `rounds` rounds. */
export function shareOfRun(rounds: number, maxRounds: number | null, shareOfPass: number): number {
  const efforts = Array.from({ length: maxRounds ?? 2 }, (_, round) => effortOfRound(round));
  const effortBefore = (end: number): number =>
    efforts.slice(0, end).reduce((sum, effort) => sum + effort, 0);
  return (
    (effortBefore(rounds) + (efforts[rounds] ?? 0) * shareOfPass) / effortBefore(efforts.length)
  );
}
