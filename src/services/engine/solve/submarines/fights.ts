import type { Spread } from '../../chance/spread';
import type { HitOrder } from '../../rules/casualties';
import { ALL_BUT_SUBMARINES, EVERYTHING } from '../../rules/targeting';
import type { Classes } from '../../rules/targeting';
import { takeSpread } from '../../state/pool';
import type { Pool } from '../../state/pool';

/** How the attacker's submarines take part in a round's main fire. */
export type Submarines = 'alreadyStruck' | HitOrder;

/** A row's main fire (all that follows a first strike) against defenders that it fights alike. */
export interface Fights {
  /** How often each defending force is fought. */
  weights: Spread;
  /**
   * The attacker's losses in a first strike that both sides' submarines rolled in (Revised). Its
   * sunk submarines still have their dice, so these fights stay with the row that began the round.
   */
  sunk: number;
  submarines: Submarines;
  defenderClasses: Classes;
}

/** Finds or starts the weights of such fights. */
export function weightsOf(
  all: Fights[],
  pool: Pool,
  sunk: number,
  submarines: Submarines,
  hasDefenderStruck: boolean,
): Spread {
  const defenderClasses = hasDefenderStruck ? ALL_BUT_SUBMARINES : EVERYTHING;
  // Fights are added in rising order of `sunk`, so the search can skip the first `sunk - 1`.
  for (let index = sunk > 0 ? sunk - 1 : 0, end = all.length; index < end; index += 1) {
    const fights = all[index];
    if (
      fights.sunk === sunk &&
      fights.submarines === submarines &&
      fights.defenderClasses === defenderClasses
    ) {
      return fights.weights;
    }
  }
  const weights = takeSpread(pool);
  all.push({ weights, sunk, submarines, defenderClasses });
  return weights;
}
