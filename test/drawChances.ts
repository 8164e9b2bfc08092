import type { Ending, Result } from '../src/types';

/** Parts of `pDraw` that the fixtures give, and that no screen reads. */
export interface DrawChances {
  /** The attacker has only transports. */
  pOnlyTransports: number;
  /** The part of `pOnlyTransports` in which the defender has no unit left. */
  pTransportsAlone: number;
  /** The part of `pOnlyTransports` in which the defender can still fire. */
  pEscortLost: number;
  /** What the defender has left is out of the attacker's reach. */
  pStalemate: number;
}

export function withDrawChances(result: Result): Result & DrawChances {
  const sum = (test: (ending: Ending) => boolean): number =>
    result.endings.filter(test).reduce((total, { p }) => total + p, 0);
  const hasOnlyTransports = ({ reason }: Ending): boolean => reason === 'onlyTransports';
  return {
    ...result,
    pOnlyTransports: sum(hasOnlyTransports),
    pTransportsAlone: sum(ending => hasOnlyTransports(ending) && ending.defender.length === 0),
    pEscortLost: sum(ending => hasOnlyTransports(ending) && ending.canDefenderFire),
    pStalemate: sum(({ reason }) => reason === 'outOfReach' || reason === 'submarinesSlipAway'),
  };
}
