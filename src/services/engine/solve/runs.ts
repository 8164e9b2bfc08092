import { nextOf } from '../state/army';
import type { Node } from '../state/army';
import type { Solver } from './solver';

/** Puts the table's new forces among those that wait, which are in rising order of key. */
function queueNewcomers({ table }: Solver, waiting: Node[]): void {
  const newcomers = table.newcomers.splice(0).filter(node => table.forces.has(node));
  newcomers
    .sort((a, b) => a.key - b.key)
    .forEach(node => {
      let index = waiting.length;
      for (; index > 0 && waiting[index - 1].key > node.key; index--) {
        waiting[index] = waiting[index - 1];
      }
      waiting[index] = node;
    });
}

/**
 * The attacking forces to play out next, largest first. With submarines that is all of them.
 * Without, it is the largest waiting force and the forces that hits reduce it to, stopping where
 * another waiting force could be reduced to the same one. So the many battles that AA fire may
 * leave are held in memory one at a time.
 */
export function takeRun(solver: Solver, waiting: Node[]): Node[] {
  if (solver.attackers) {
    return solver.attackers.nodes;
  }
  queueNewcomers(solver, waiting);
  const run = waiting.splice(-1);
  for (let node = run[0]; node.force.size > 0; run.push(node)) {
    node = nextOf(solver.attacker, node);
    const rival: Node | undefined = waiting[waiting.length - 1];
    if (rival === node) {
      waiting.pop();
    } else if (rival && rival.key > node.key) {
      break;
    }
  }
  return run;
}
