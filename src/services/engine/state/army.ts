import { FORCE_BYTES, release, reserve } from '../budget/memory';
import type { Memory } from '../budget/memory';
import type { Dice } from '../chance/spread';
import { NO_VOLLEY } from '../chance/volley';
import type { Volley } from '../chance/volley';
import { assume, LOSSES_ONLY } from '../rules/assumptions';
import { afterHits } from '../rules/casualties';
import { diceTableOf } from '../rules/diceTable';
import type { DiceTable } from '../rules/diceTable';
import { forceOf } from '../rules/force';
import type { Force } from '../rules/force';
import { fullCounts } from '../rules/line';
import type { Counts, Line } from '../rules/line';
import { NOTHING } from '../rules/targeting';
import type { Classes } from '../rules/targeting';
import { keyWeightsOf } from './keys';

/** The graph of the forces that one side is reduced to. Each exists once. */
export interface Army {
  line: Line;
  chances: DiceTable;
  keyWeights: number[];
  nodes: Map<number, Node>;
  /** A census has found every force, so there can be no new one. */
  isCounted: boolean;
  memory: Memory;
}

/** A force, with what has been worked out about it so far. */
export interface Node {
  force: Force;
  key: number;
  /** Its place in the census. Any loss leads to a higher one. */
  id: number;
  /** What one plain hit leaves. */
  next: Node | null;
  /** What other hits leave, by the number of blind ones and then of submarine ones. */
  afterRestricted: (Node | undefined)[][] | null;
  /** Its number of dice for each chance to hit, and the dice that it has and `next` lacks. */
  dice: number[] | null;
  extraDice: Dice | null;
  /** By set of classes. */
  volleys: (Volley | undefined)[];
  bytes: number;
}

const ONE_PLAIN_HIT = { submarine: 0, blind: 0, plain: 1 };

export function createArmy(line: Line, memory: Memory): Army {
  return {
    line,
    chances: diceTableOf(line, 'chance'),
    keyWeights: keyWeightsOf(line),
    nodes: new Map(),
    isCounted: false,
    memory,
  };
}

/** Counts memory as a node's, to be given back when it is forgotten. */
export function charge(army: Army, node: Node, bytes: number): void {
  node.bytes += bytes;
  reserve(army.memory, bytes);
}

export function nodeOf(army: Army, counts: Counts): Node {
  const { keyWeights, nodes } = army;
  let key = 0;
  for (let index = 0, end = counts.length; index < end; index += 1) {
    key += counts[index] * keyWeights[index];
  }
  let node = nodes.get(key);
  if (node === undefined) {
    assume(!army.isCounted, LOSSES_ONLY);
    node = {
      force: forceOf(army.line, counts),
      key,
      id: -1,
      next: null,
      afterRestricted: null,
      dice: null,
      extraDice: null,
      volleys: [NO_VOLLEY],
      bytes: 0,
    };
    nodes.set(key, node);
    charge(army, node, FORCE_BYTES);
  }
  return node;
}

export function fullNode(army: Army): Node {
  return nodeOf(army, fullCounts(army.line));
}

/** The class of the unit that the next plain hit takes. */
export function firstLostOf({ line }: Army, { force: { counts } }: Node): Classes {
  let index = 0;
  while (counts[index] === 0) {
    index++;
  }
  return index < line.length ? line[index].unitClass : NOTHING;
}

export function nextOf(army: Army, node: Node): Node {
  return (node.next ??= nodeOf(army, afterHits(army.line, node.force.counts, ONE_PLAIN_HIT)));
}

export function afterRestrictedHits(
  army: Army,
  node: Node,
  submarine: number,
  blind: number,
): Node {
  const known = ((node.afterRestricted ??= [])[blind] ??= []);
  return (known[submarine] ??= nodeOf(
    army,
    afterHits(army.line, node.force.counts, { submarine, blind, plain: 0 }),
  ));
}

/** Frees a node that the battle can't reach again. */
export function forget(army: Army, node: Node): void {
  army.nodes.delete(node.key);
  release(army.memory, node.bytes);
  // Cuts its links, or anything that still points at it would keep all the smaller forces alive.
  node.next = node.afterRestricted = null;
  node.volleys = [];
}
