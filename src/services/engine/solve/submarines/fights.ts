import type { Spread } from '../../chance/spread';
import { ALL_BUT_SUBMARINES, EVERYTHING } from '../../rules/targeting';
import type { Classes } from '../../rules/targeting';
import { takeVector } from '../../state/vectors';
import type { Vectors } from '../../state/vectors';

/** How the attacker's submarines take part in a round's main fire. */
export type Submarines =
  | 'alreadyStruck'
  | 'inTurn'
  /** With blind aircraft, at a force that doesn't take their hits in turn. */
  | 'jointly';

/** The main fires of one row that differ only by the defending force. */
export interface Fights {
  /** How often each defending force is fought. */
  weights: Spread;
  /**
   * The hits that the attacker took in an answered strike, after which the row's dice still count.
   */
  sunk: number;
  submarines: Submarines;
  defenderClasses: Classes;
}

/** Finds or starts the weights of such fights. */
export function weightsOf(
  all: Fights[],
  vectors: Vectors,
  sunk: number,
  submarines: Submarines,
  hasDefenderStruck: boolean,
): Spread {
  const defenderClasses = hasDefenderStruck ? ALL_BUT_SUBMARINES : EVERYTHING;
  // There are at least `sunk - 1` with fewer.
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
  const weights = takeVector(vectors);
  all.push({ weights, sunk, submarines, defenderClasses });
  return weights;
}
