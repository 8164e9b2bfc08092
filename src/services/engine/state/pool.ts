import { arrayBytes, reserve } from '../budget/memory';
import type { Memory } from '../budget/memory';
import { emptySpread, PADDING } from '../chance/spread';
import type { Spread } from '../chance/spread';

/** Spreads with a position for each defending force. They are reused, since making one is slow. */
export interface Pool {
  length: number;
  /** The first `spares` of these are free. */
  spreads: Spread[];
  spares: number;
  memory: Memory;
}

export function createPool(positions: number, memory: Memory): Pool {
  return { length: positions + PADDING, spreads: [], spares: 0, memory };
}

export function takeSpread(pool: Pool): Spread {
  if (pool.spares > 0) {
    return pool.spreads[--pool.spares];
  }
  reserve(pool.memory, arrayBytes(pool.length));
  return emptySpread(new Float64Array(pool.length));
}

export function returnSpread(pool: Pool, spread: Spread): void {
  spread.p.fill(0);
  spread.lo = pool.length;
  spread.hi = 0;
  pool.spreads[pool.spares++] = spread;
}
