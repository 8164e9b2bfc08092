import type { IsDue, Steps } from '../budget/pacing';
import type { Successors } from '../chance/rollThrough';
import { afterHits } from '../rules/casualties';
import type { HitKind } from '../rules/targeting';
import { CAN_TAKE } from '../rules/targeting';
import { firstLostOf, fullNode, nextOf, nodeOf } from './army';
import type { Army, Node } from './army';

/** Every force that an army can be reduced to, numbered so that any loss leads to a higher id. */
export interface Census {
  nodes: Node[];
  /** A kind that always acts as a plain hit, or is never scored, shares the plain table. */
  successors: Record<HitKind, Successors>;
}

/** What one hit of each kind leaves of a force. */
type Links = Record<HitKind, Node>;

function linksOf(army: Army, node: Node, kinds: Record<HitKind, boolean>): Links {
  const plain = nextOf(army, node);
  const firstLost = firstLostOf(army, node);
  const after = (submarine: number, blind: number): Node =>
    nodeOf(army, afterHits(army.line, node.force.counts, { submarine, blind, plain: 0 }));
  return {
    plain,
    submarine: kinds.submarine && !(firstLost & CAN_TAKE.submarine) ? after(1, 0) : plain,
    blind: kinds.blind && !(firstLost & CAN_TAKE.blind) ? after(0, 1) : plain,
  };
}

/** The indices of the ranks, highest rank first. */
function orderBy(ranks: number[]): number[] {
  return ranks.map((_, index) => index).sort((a, b) => ranks[b] - ranks[a] || b - a);
}

export interface CensusOptions {
  /** The kinds of hit that the enemy may come to score. */
  kinds: Record<HitKind, boolean>;
  /** Must fall with any loss. */
  rankOf: (node: Node) => number;
  /** Called with the number of forces found so far. It may throw to stop the census. */
  check: (count: number) => void;
}

export function* takeCensus(
  army: Army,
  { kinds, rankOf, check }: CensusOptions,
  isDue: IsDue,
): Steps<Census> {
  const found: Node[] = [];
  const links: Links[] = [];
  const meet = (node: Node): void => {
    if (node.id < 0) {
      node.id = found.push(node) - 1;
    }
  };
  const visitSome = (): void => {
    for (let index = links.length, end = index + 32; index < end && index < found.length; index++) {
      const { plain, submarine, blind } = (links[index] = linksOf(army, found[index], kinds));
      meet(plain);
      meet(submarine);
      meet(blind);
    }
  };
  meet(fullNode(army));
  while (links.length < found.length) {
    visitSome();
    check(found.length);
    if (isDue()) {
      yield 0;
    }
  }

  army.isCounted = true;
  // Plain hits alone find the forces in order.
  const order =
    kinds.submarine || kinds.blind ? orderBy(found.map(rankOf)) : found.map(({ id }) => id);
  if (isDue()) {
    yield 0;
  }
  const nodes = order.map((index, id) => {
    found[index].id = id;
    return found[index];
  });
  const plain = order.map(index => links[index].plain.id);
  const tableOf = (kind: HitKind): Successors =>
    kinds[kind] && links.some(link => link[kind] !== link.plain)
      ? order.map(index => links[index][kind].id)
      : plain;
  return { nodes, successors: { plain, submarine: tableOf('submarine'), blind: tableOf('blind') } };
}
