import { addFire } from '../../chance/rollThrough';
import type { Successors } from '../../chance/rollThrough';
import { add } from '../../chance/spread';
import type { Spread } from '../../chance/spread';
import { NO_VOLLEY } from '../../chance/volley';
import type { Volley } from '../../chance/volley';
import { hitOrderOf } from '../../rules/casualties';
import type { HitOrder } from '../../rules/casualties';
import { intersection, NOTHING, union } from '../../rules/targeting';
import type { Classes, HitKind } from '../../rules/targeting';
import { afterRestrictedHits, firstLostOf, nextOf } from '../../state/army';
import type { Node } from '../../state/army';
import { withEveryKind } from '../../state/census';
import type { Census } from '../../state/census';
import { noDice, prepend, prependAll } from '../../state/owedDice';
import type { OwedDice } from '../../state/owedDice';
import { extraDiceOf } from '../../state/volleys';
import type { Solver } from '../solver';

/**
 * The attacker's fire: which dice it owes, and what its restricted hits do to a defending force.
 */
export interface AttackerFire {
  solver: Solver;
  successors: Record<HitKind, Successors>;
  noDice: OwedDice;
  /** A cache: the dice of each attacking force's units of some classes, in loss order. */
  dice: (OwedDice | undefined)[][];
  /** By defending force. */
  hitOrders: HitOrder[];
}

export function createAttackerFire(solver: Solver, attackers: Census): AttackerFire {
  const { defender, defenders } = solver;
  return {
    solver,
    successors: withEveryKind(solver.successors),
    noDice: noDice(),
    dice: attackers.nodes.map(() => []),
    hitOrders: defenders.map(({ force }) => hitOrderOf(defender.line, force.counts)),
  };
}

/**
 * A force's classes by the kind of hit. Blind hits are plain where there is nothing to pass over.
 */
export function scoringOf(
  { successors }: AttackerFire,
  { force: { scoring } }: Node,
): Record<HitKind, Classes> {
  return successors.blind === successors.plain
    ? { submarine: scoring.submarine, blind: NOTHING, plain: union(scoring.plain, scoring.blind) }
    : scoring;
}

export function plainDiceOf(attack: AttackerFire, node: Node, classes: Classes): OwedDice {
  const held = intersection(classes, node.force.holds);
  if (held === NOTHING) {
    return attack.noDice;
  }
  const { attacker, successors } = attack.solver;
  const known = attack.dice[node.id];
  return (known[held] ??= (
    firstLostOf(attacker, node) & held ? extraDiceOf(attacker, node) : []
  ).reduce(
    (rest, hit) => prepend(hit, successors.plain, rest),
    plainDiceOf(attack, nextOf(attacker, node), held),
  ));
}

/** A force's dice of a restricted kind, ahead of `rest`. */
export function withDiceOf(
  attack: AttackerFire,
  node: Node,
  kind: HitKind,
  rest: OwedDice,
): OwedDice {
  const classes = scoringOf(attack, node)[kind];
  return classes === NOTHING
    ? rest
    : prependAll(plainDiceOf(attack, node, classes), attack.successors[kind], rest);
}

/**
 * Adds what submarine and blind hits leave of a defending force. Returns the chance that it
 * dropped.
 */
export function addRestrictedFire(
  { solver, successors, hitOrders }: AttackerFire,
  into: Spread,
  defender: Node,
  weight: number,
  submarine: Volley,
  blind: Volley,
): number {
  const { cutoff } = solver.accuracy;
  const { id } = defender;
  if (blind === NO_VOLLEY) {
    return addFire(into, id, weight, submarine, successors.submarine, cutoff);
  }
  let dropped = 0;
  let hits = 0;
  for (
    let at = id;
    weight * submarine.atLeast[hits] >= cutoff;
    at = successors.submarine[at], hits++
  ) {
    const chance = weight * submarine.p[hits];
    if (hits === 0 || hitOrders[id] === 'submarineFirst') {
      dropped += addFire(into, at, chance, blind, successors.blind, cutoff);
    } else {
      let blindHits = 0;
      for (; chance * blind.atLeast[blindHits] >= cutoff; blindHits++) {
        const left = afterRestrictedHits(solver.defender, defender, hits, blindHits);
        add(into, left.id, chance * blind.p[blindHits]);
      }
      dropped += chance * blind.atLeast[blindHits];
    }
  }
  return dropped + weight * submarine.atLeast[hits];
}
