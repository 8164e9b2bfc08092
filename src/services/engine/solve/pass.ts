import type { Node } from '../state/army';
import type { RowInPlay } from './rowInPlay';

/** Does the next short piece of a job, and returns whether the job is finished. */
export type Advance = () => boolean;

export const isFinished: Advance = () => true;

/**
 * One round for a run of attacking forces, largest first. The defender's hits are applied at once:
 * each chance is booked against the attacking force that they leave. The attacker's dice are only
 * noted as owed, and rolled later, so that a die which several forces share is rolled once.
 */
export interface Pass {
  /** Moves what has been booked against a force to its row. Comes before that row is played. */
  collect(node: Node): void;
  playRow(row: RowInPlay): Advance;
  /** Passes on what is booked against forces beyond the run. */
  close: Advance;
}

export type StartPass = (rounds: number, nextRounds: number) => Pass;
