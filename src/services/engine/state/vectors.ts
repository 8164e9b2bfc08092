import { arrayBytes, reserve } from '../budget/memory';
import type { Memory } from '../budget/memory';
import { emptySpread, PADDING } from '../chance/spread';
import type { Spread } from '../chance/spread';

/** Spreads with a position for each defending force. They are reused, since making one is slow. */
export interface Vectors {
  length: number;
  /** The first `spares` of these are free. */
  pool: Spread[];
  spares: number;
  memory: Memory;
}

export function createVectors(positions: number, memory: Memory): Vectors {
  return { length: positions + PADDING, pool: [], spares: 0, memory };
}

export function takeVector(vectors: Vectors): Spread {
  if (vectors.spares > 0) {
    return vectors.pool[--vectors.spares];
  }
  reserve(vectors.memory, arrayBytes(vectors.length));
  return emptySpread(new Float64Array(vectors.length));
}

export function returnVector(vectors: Vectors, spread: Spread): void {
  spread.p.fill(0);
  spread.lo = vectors.length;
  spread.hi = 0;
  vectors.pool[vectors.spares++] = spread;
}
