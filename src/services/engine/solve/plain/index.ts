// Battles without submarines, as all are on land. Every hit takes the next unit, so the defending
// forces follow one another, and a whole row can be worked on at once.
import { drop } from '../../budget/accuracy';
import { convolve } from '../../chance/convolve';
import { EVERYTHING } from '../../rules/targeting';
import { nextOf } from '../../state/army';
import type { Node } from '../../state/army';
import { rowOf, vectorOf } from '../../state/table';
import { returnVector, takeVector } from '../../state/vectors';
import { extraDiceOf, volleyOf } from '../../state/volleys';
import { isFinished } from '../pass';
import type { Pass, StartPass } from '../pass';
import type { Solver } from '../solver';
import { addLink, sumLinks, takeOver } from './chain';
import type { Chain, Legacy } from './chain';
import { tabulateDefense } from './defense';
import type { Defense } from './defense';
import { FIRST_ROUND } from './firstRound';
import { playPlainRow } from './row';

function startPass(solver: Solver, defense: Defense, rounds: number, nextRounds: number): Pass {
  const { attacker, table, accuracy } = solver;
  const { vectors } = table;
  const last = solver.defenders.length - 1;
  const chain: Chain = { solver, defense, links: [] };
  /** The force that was collected for last, and what it passes on. */
  let latest: (Legacy & { node: Node }) | null = null;
  /** The next size to hand over, once the run has ended. */
  let sizeToHand = -1;

  function linkLatest(): void {
    if (latest && (latest.fought || latest.handover?.size || chain.links.length > 0)) {
      addLink(chain, latest, extraDiceOf(attacker, latest.node));
    }
  }

  function collect(node: Node): void {
    const { size } = node.force;
    const handover = table.standings.get(node)?.rows[rounds]?.handover ?? null;
    linkLatest();
    latest = { node, size, fought: null, handover };
    sizeToHand = size - 1;
    if (handover || chain.links.length > 0) {
      const sum = takeVector(vectors);
      sumLinks(chain, size, sum);
      if (handover) {
        takeOver(solver, handover, size, sum);
      }
      if (sum.lo < sum.hi) {
        const ready = vectorOf(table, node, nextRounds, 'ready');
        const volley = volleyOf(attacker, node, EVERYTHING);
        drop(accuracy, convolve(sum, volley, ready, last, accuracy.cutoff));
      }
      returnVector(vectors, sum);
    }
  }

  /** Other runs lead to the next force too, and its dice are rolled once for them all. */
  function handOver(from: Node, size: number): void {
    const sum = takeVector(vectors);
    sumLinks(chain, size, sum);
    if (sum.lo < sum.hi) {
      const handover = (rowOf(table, nextOf(attacker, from), rounds).handover ??= new Map());
      takeOver(solver, handover, size, sum);
      handover.set(size, sum);
    } else {
      returnVector(vectors, sum);
    }
  }

  return {
    collect,
    playRow(scan) {
      const fought = takeVector(vectors);
      playPlainRow(scan, defense, fought);
      if (latest && fought.lo < fought.hi) {
        latest.fought = fought;
      } else {
        returnVector(vectors, fought);
      }
      return isFinished;
    },
    close() {
      if (latest && sizeToHand === latest.size - 1) {
        linkLatest();
      }
      if (latest && sizeToHand >= 0 && chain.links.length > 0) {
        handOver(latest.node, sizeToHand--);
        return false;
      }
      chain.links.forEach(({ fought }) => fought && returnVector(vectors, fought));
      return true;
    },
  };
}

export function plainPasses(solver: Solver): StartPass {
  const defense = tabulateDefense(solver);
  return (rounds, nextRounds) =>
    rounds === 0 ? FIRST_ROUND : startPass(solver, defense, rounds, nextRounds);
}
