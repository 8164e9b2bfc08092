import type { UnitCounts } from './battle';

export interface Outcome {
  units: UnitCounts;
  p: number;
}

/** The three results of a battle. */
export const VERDICTS = ['attacker', 'defender', 'draw'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** Each reason for a battle to end, and the result that it counts as. */
export const END_REASONS = {
  defenderDestroyed: 'attacker',
  attackerDestroyed: 'defender',
  roundLimit: 'defender',
  aircraftLeave: 'defender',
  bothDestroyed: 'draw',
  onlyTransports: 'draw',
  outOfReach: 'draw',
  submarinesSlipAway: 'draw',
} as const satisfies Record<string, Verdict>;
export type EndReason = keyof typeof END_REASONS;

/** `warships` are the surface ships other than transports. */
export const UNIT_KINDS = ['ground', 'aircraft', 'submarines', 'warships', 'transports'] as const;
export type UnitKind = (typeof UNIT_KINDS)[number];

/** One way for a battle to end. */
export interface Ending {
  reason: EndReason;
  /** The kinds of unit that each side has left. */
  attacker: UnitKind[];
  defender: UnitKind[];
  /** At sea, the attacker has a unit left, and the defender none. */
  isCleared: boolean;
  /** The attacker brought transports, and has lost none. */
  hasEveryTransport: boolean;
  canDefenderFire: boolean;
  p: number;
}

/** Sums over the endings. */
export interface Chances {
  pAttacker: number;
  pDefender: number;
  pDraw: number;
  /** The part of `pDefender` that ends at the round limit, or with the aircraft leaving. */
  pRetreat: number;
  /** The part of `pAttacker` with a ground unit left. */
  pCapture: number;
  /** The endings that clear the sea zone, whichever result they count as. 0 on land. */
  pCleared: number;
  /** The part of `pCleared` with every transport. 0 if the attacker brought none. */
  pClearedWithTransports: number;
}

export interface Result extends Chances {
  /** In no particular order. Their chances add up to 1. */
  endings: Ending[];
  /** Ordered by number of units, then by printed cost. */
  attackerOutcomes: Outcome[];
  defenderOutcomes: Outcome[];
  mostLikely: { attacker: Outcome; defender: Outcome };
  expectedRounds: number;
  expectedAaLosses: number;
  ipcLossAttacker: number;
  ipcLossDefender: number;
}
