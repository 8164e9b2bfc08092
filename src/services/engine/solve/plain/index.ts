// Battles without submarines, as all are on land. Every hit takes the next unit, so the defending
// forces follow one another, and a whole row can be worked on at once.
import { drop } from '../../budget/accuracy';
import { convolve } from '../../chance/convolve';
import type { Spread } from '../../chance/spread';
import { NO_VOLLEY, withDice } from '../../chance/volley';
import { EVERYTHING } from '../../rules/targeting';
import { nextOf } from '../../state/army';
import type { Node } from '../../state/army';
import { rowOf } from '../../state/table';
import { returnVector, takeVector } from '../../state/vectors';
import { diceOf, extraDiceOf, volleyOf } from '../../state/volleys';
import type { Pass, StartPass } from '../pass';
import type { Solver } from '../solver';
import { addLink, aimAt, clearChain, sumLinks } from './chain';
import type { Chain } from './chain';
import { tabulateDefense } from './defense';
import type { Defense } from './defense';
import { playPlainRow } from './row';

const isFinished = (): boolean => true;

function startPass(solver: Solver, defense: Defense, rounds: number, nextRounds: number): Pass {
  const { attacker, table, accuracy } = solver;
  const { vectors } = table;
  const last = solver.defenders.length - 1;
  const ships = rounds === 0 ? diceOf(solver.engagement.bombardment.inRound1) : [];
  const bombardment = withDice(NO_VOLLEY, ships);
  const chain: Chain = { solver, defense, links: [] };
  /** The force before this one, and its fights if it had a row. */
  let previous: Node | null = null;
  let fought: Spread | null = null;

  function collect(node: Node): void {
    if (previous && (fought || chain.links.length > 0)) {
      addLink(chain, previous.force.size, extraDiceOf(attacker, previous), fought);
      aimAt(chain, node.force.size);
      const sum = takeVector(vectors);
      sumLinks(chain, sum);
      if (sum.lo < sum.hi) {
        const ready = (rowOf(table, node, nextRounds).ready ??= takeVector(vectors));
        const volley = withDice(volleyOf(attacker, node, EVERYTHING), ships);
        drop(accuracy, convolve(sum, volley, ready, last, accuracy.cutoff));
      }
      returnVector(vectors, sum);
    }
    previous = node;
    fought = null;
  }

  return {
    collect,
    playRow(scan) {
      fought = takeVector(vectors);
      playPlainRow(scan, defense, bombardment, fought);
      return isFinished;
    },
    close() {
      if (previous && previous.force.size > 0 && (fought || chain.links.length > 0)) {
        collect(nextOf(attacker, previous));
        return false;
      }
      clearChain(chain, fought);
      return true;
    },
  };
}

export function plainPasses(solver: Solver): StartPass {
  const defense = tabulateDefense(solver);
  return (rounds, nextRounds) => startPass(solver, defense, rounds, nextRounds);
}
