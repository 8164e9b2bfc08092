import { drop } from '../../budget/accuracy';
import { addFire } from '../../chance/rollThrough';
import { withDice } from '../../chance/volley';
import { endingOf } from '../../rules/endings';
import { EVERYTHING } from '../../rules/targeting';
import { nextOf } from '../../state/army';
import { spreadOf } from '../../state/table';
import { diceOf, volleyOf } from '../../state/volleys';
import { isFinished } from '../pass';
import type { Advance, Pass } from '../pass';
import { settle } from '../rowInPlay';
import type { RowInPlay } from '../rowInPlay';

function playRow(row: RowInPlay): Advance {
  const { solver, forceRows, ready, stage, nextRounds } = row;
  const { engagement, attacker, defenders, table, accuracy, tally, successors } = solver;
  const ships = diceOf(engagement.bombardment.inRound1);
  const offense = withDice(volleyOf(attacker, forceRows.node, EVERYTHING), ships);
  for (let id = ready.lo; id < defenders.length; id++) {
    const chance = ready.p[id];
    if (chance === 0) {
      continue;
    }
    const reason = endingOf(engagement, forceRows.node.force, defenders[id].force, stage);
    if (reason !== null) {
      settle(row, defenders[id], reason, chance);
      continue;
    }
    tally.expectedRounds += chance;
    const { p, atLeast } = volleyOf(solver.defender, defenders[id], EVERYTHING);
    for (let hits = 0, left = forceRows.node; ; hits++, left = nextOf(attacker, left)) {
      if (chance * atLeast[hits] < accuracy.cutoff) {
        drop(accuracy, chance * atLeast[hits]);
        break;
      }
      const isWipedOut = left.force.size === 0;
      const weight = chance * (isWipedOut ? atLeast : p)[hits];
      if (weight < accuracy.cutoff) {
        drop(accuracy, weight);
      } else {
        const into = spreadOf(table, left, nextRounds, 'ready');
        drop(accuracy, addFire(into, id, weight, offense, successors.plain, accuracy.cutoff));
      }
      if (isWipedOut) {
        break;
      }
    }
  }
  return isFinished;
}

/**
 * Round 1 has so few pairs of forces that it is quicker to roll their dice at once than to owe
 * them.
 */
export const FIRST_ROUND: Pass = { collect() {}, playRow, close: isFinished };
