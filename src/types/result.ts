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
  /** The part of `pOnlyTransports` in which the defender has no unit left. */
  pTransportsAlone: number;
  /** The part of `pOnlyTransports` in which the defender can still fight, and keeps the zone. */
  pEscortLost: number;
  /** The part of `pDraw` in which what the defender has left is out of the attacker's reach. */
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
