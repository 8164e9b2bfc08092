import type { IsDue, Steps } from '../budget/pacing';
import type { Successors } from '../chance/rollThrough';
import { assume } from '../rules/assumptions';
import { afterHits } from '../rules/casualties';
import type { HitKind } from '../rules/targeting';
import { CAN_TAKE } from '../rules/targeting';
import { firstLostOf, fullNode, nextOf, nodeOf } from './army';
import type { Army, Node } from './army';

/** Every force that an army can be reduced to, numbered so that any loss leads to a higher id. */
export interface Census {
  nodes: Node[];
  successors: SuccessorTables;
}

/**
 * A kind of hit that the enemy never scores has no table. One that always takes what a plain hit
 * would take shares the plain table.
 */
export type SuccessorTables = Partial<Record<HitKind, Successors>> & { plain: Successors };

export function successorsOf(tables: SuccessorTables, kind: HitKind): Successors {
  const table = tables[kind];
  assume(table !== undefined, 'the census is told of every kind of hit that is scored');
  return table as Successors;
}

/** For a pass that treats all kinds alike, and rolls no dice of those that have no table. */
export function withEveryKind({
  plain,
  submarine,
  blind,
}: SuccessorTables): Record<HitKind, Successors> {
  return { plain, submarine: submarine ?? plain, blind: blind ?? plain };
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
  const tableOf = (kind: HitKind): Successors | undefined => {
    if (!kinds[kind]) {
      return undefined;
    }
    const isPlain = links.every(link => link[kind] === link.plain);
    return isPlain ? plain : order.map(index => links[index][kind].id);
  };
  return { nodes, successors: { plain, submarine: tableOf('submarine'), blind: tableOf('blind') } };
}
