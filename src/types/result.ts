import type { UnitCounts } from './battle';

export interface Outcome {
  units: UnitCounts;
  p: number;
}

export interface Result {
  pAttacker: number;
  pDefender: number;
  pDraw: number;
  /** The part of `pDefender` that ends at the round limit. */
  pRetreat: number;
  /** The part of `pAttacker` with a ground unit left. */
  pCapture: number;
  /** The part of `pDraw` in which the attacker has only transports. */
  pOnlyTransports: number;
  /** The part of `pDraw` in which the attacker has nothing left to hit. */
  pStalemate: number;
  /** Ordered by number of units, then by printed cost. */
  attackerOutcomes: Outcome[];
  defenderOutcomes: Outcome[];
  mostLikely: { attacker: Outcome; defender: Outcome };
  expectedRounds: number;
  expectedAaLosses: number;
  ipcLossAttacker: number;
  ipcLossDefender: number;
}
