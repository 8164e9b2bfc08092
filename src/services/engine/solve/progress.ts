// Rules of thumb for where a calculation's time goes. They move the progress bar and nothing else.

/** Rounds 3 to 5 have the most pairs of forces. Later ones thin out. */
const EARLY_ROUND_EFFORTS = [0.01, 0.25, 0.8, 1, 0.9];
const LATE_ROUND_DECAY = 0.7;

/** A start's battle widens with the number of orders of magnitude that it lies above the cutoff. */
export function effortOfStart(chance: number, cutoff: number): number {
  return Math.log(1 + chance / cutoff) ** 2;
}

function effortOfRound(rounds: number): number {
  const late = rounds - EARLY_ROUND_EFFORTS.length + 1;
  return late > 0
    ? EARLY_ROUND_EFFORTS[rounds - late] * LATE_ROUND_DECAY ** late
    : EARLY_ROUND_EFFORTS[rounds];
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
