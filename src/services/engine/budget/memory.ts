import { BattleTooLargeError } from '../errors';

/** A count of the bytes that a calculation holds. */
export interface Memory {
  bytes: number;
  peak: number;
}

/** Leaves room under 256 MB for garbage and for the app around the engine. */
export const MAX_BYTES = 160 * 2 ** 20;

export const FORCE_BYTES = 700;
export const OUTCOME_BYTES = 200;

/** The memory that a `Float64Array` of this length takes, with its objects. */
export function arrayBytes(length: number): number {
  return 8 * length + 200;
}

export function createMemory(): Memory {
  return { bytes: 0, peak: 0 };
}

/**
 * Counts memory. If the forecast were ever too low, this stops the battle before the app crashes.
 */
export function reserve(memory: Memory, bytes: number): void {
  memory.bytes += bytes;
  if (memory.bytes > memory.peak) {
    memory.peak = memory.bytes;
    if (memory.peak > MAX_BYTES) {
      throw new BattleTooLargeError();
    }
  }
}

export function release(memory: Memory, bytes: number): void {
  memory.bytes -= bytes;
}
