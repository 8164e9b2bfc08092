import type { Node } from '../state/army';
import type { RowInPlay } from './rowInPlay';

/** Does a little more of a job, and returns whether that was all. */
export type Advance = () => boolean;

export const isFinished: Advance = () => true;

/**
 * One round for a run of attacking forces, largest first. The defender's hits are booked at once
 * against the forces that they leave, but the attacker's dice are only owed. By Horner's rule, a
 * die that several forces have in common is then rolled once for them all.
 */
export interface Pass {
  /** Moves what has been booked against a force to its row. Comes before that row is played. */
  collect(node: Node): void;
  playRow(row: RowInPlay): Advance;
  /** Passes on what is booked against forces beyond the run. */
  close: Advance;
}

export type StartPass = (rounds: number, nextRounds: number) => Pass;
