// Battles without submarines, on land or at sea. Every hit takes the next unit, so the defending
// forces follow one another, and a whole row can be worked on at once.
import { drop } from '../../budget/accuracy';
import { convolve } from '../../chance/convolve';
import { checkChain } from '../../rules/assumptions';
import { EVERYTHING } from '../../rules/targeting';
import { nextOf } from '../../state/army';
import type { Node } from '../../state/army';
import { returnSpread, takeSpread } from '../../state/pool';
import { rowOf, spreadOf } from '../../state/table';
import { extraDiceOf, volleyOf } from '../../state/volleys';
import { isFinished } from '../pass';
import type { Pass, StartPass } from '../pass';
import type { Solver } from '../solver';
import { tabulateDefenderHits } from './defenderHits';
import type { DefenderHits } from './defenderHits';
import { FIRST_ROUND } from './firstRound';
import { addPlayedRow, sumDebts, collectInherited } from './playedRows';
import type { PlayedRows, PlayedRow } from './playedRows';
import { playPlainRow } from './row';

function startPass(
  solver: Solver,
  defense: DefenderHits,
  rounds: number,
  nextRounds: number,
): Pass {
  const { attacker, table, accuracy } = solver;
  const { pool } = table;
  const last = solver.defenders.length - 1;
  const played: PlayedRows = { solver, defense, terms: [] };
  /** The run's current force. It becomes a term once its row has been played. */
  let latest: (PlayedRow & { node: Node }) | null = null;
  /** Once the run has ended, the size of the next force whose debts are passed on. */
  let sizeToPassOn = -1;

  function fileLatest(): void {
    if (latest && (latest.fought || latest.inherited?.size || played.terms.length > 0)) {
      addPlayedRow(played, latest, extraDiceOf(attacker, latest.node));
    }
  }

  function collect(node: Node): void {
    const { size } = node.force;
    const inherited = table.forces.get(node)?.rows[rounds]?.inherited ?? null;
    fileLatest();
    latest = { node, size, fought: null, inherited };
    sizeToPassOn = size - 1;
    if (inherited || played.terms.length > 0) {
      const sum = takeSpread(pool);
      sumDebts(played, size, sum);
      if (inherited) {
        collectInherited(solver, inherited, size, sum);
      }
      if (sum.lo < sum.hi) {
        const ready = spreadOf(table, node, nextRounds, 'ready');
        const volley = volleyOf(attacker, node, EVERYTHING);
        drop(accuracy, convolve(sum, volley, ready, last, accuracy.cutoff));
      }
      returnSpread(pool, sum);
    }
  }

  /**
   * A run ends at a force that other runs lead to as well. Its debts to all smaller forces are left
   * with that force, so that the dice from there on are rolled once for all those runs.
   */
  function passOn(from: Node, size: number): void {
    const sum = takeSpread(pool);
    sumDebts(played, size, sum);
    if (sum.lo < sum.hi) {
      const inherited = (rowOf(table, nextOf(attacker, from), rounds).inherited ??= new Map());
      collectInherited(solver, inherited, size, sum);
      inherited.set(size, sum);
    } else {
      returnSpread(pool, sum);
    }
  }

  return {
    collect,
    playRow(row) {
      const fought = takeSpread(pool);
      playPlainRow(row, defense, fought);
      if (latest && fought.lo < fought.hi) {
        latest.fought = fought;
      } else {
        returnSpread(pool, fought);
      }
      return isFinished;
    },
    close() {
      if (latest && sizeToPassOn === latest.size - 1) {
        fileLatest();
      }
      if (latest && sizeToPassOn >= 0 && played.terms.length > 0) {
        passOn(latest.node, sizeToPassOn--);
        return false;
      }
      played.terms.forEach(({ fought }) => fought && returnSpread(pool, fought));
      return true;
    },
  };
}

export function plainPasses(solver: Solver): StartPass {
  checkChain(solver.successors.plain);
  const defense = tabulateDefenderHits(solver);
  return (rounds, nextRounds) =>
    rounds === 0 ? FIRST_ROUND : startPass(solver, defense, rounds, nextRounds);
}
