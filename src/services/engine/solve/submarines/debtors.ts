import type { Spread } from '../../chance/spread';
import type { Node } from '../../state/army';
import { withEveryKind } from '../../state/census';
import type { Census } from '../../state/census';
import type { OwedDice } from '../../state/owedDice';

/** Chances over the defending forces, with dice still to be rolled into them. */
export interface Debt {
  spread: Spread;
  dice: OwedDice;
  /** This force's next debt, which owes only the last few of these dice. */
  below: Debt | null;
}

/** An attacking force, with the debts that have been booked against it. */
export interface Debtor {
  /** The one with the most dice. */
  debts: Debt | null;
  node: Node;
  size: number;
  /** The debtor that one hit of each kind leads to. */
  afterPlain: Debtor;
  afterSubmarine: Debtor;
  afterBlind: Debtor;
  /** How many hits of each restricted kind it takes before one has to pass over a unit. */
  submarineHitsInLine: number;
  blindHitsInLine: number;
  /** A cache: the spread that the `DefenderFire` in `openFor` books to for this force. */
  open: Spread | null;
  openFor: object | null;
}

/** One debtor for each attacking force, by id. */
export function debtorsOf({ nodes, successors }: Census): Debtor[] {
  const { plain, submarine, blind } = withEveryKind(successors);
  // Hermes copies an array each time that it grows at the front.
  const debtors: Debtor[] = new Array(nodes.length).fill(undefined);
  for (let id = nodes.length - 1; id >= 0; id--) {
    const next: Debtor | undefined = debtors[plain[id]];
    const debtor: Debtor = (debtors[id] = {
      debts: null,
      node: nodes[id],
      size: nodes[id].force.size,
      afterPlain: next,
      afterSubmarine: next,
      afterBlind: next,
      submarineHitsInLine:
        submarine[id] === plain[id] ? 1 + (next?.submarineHitsInLine ?? Infinity) : 0,
      blindHitsInLine: blind[id] === plain[id] ? 1 + (next?.blindHitsInLine ?? Infinity) : 0,
      open: null,
      openFor: null,
    });
    // Only now, since a hit that takes nothing leads to the debtor itself.
    debtor.afterPlain = debtors[plain[id]];
    debtor.afterSubmarine = debtors[submarine[id]];
    debtor.afterBlind = debtors[blind[id]];
  }
  return debtors;
}

export function afterSubmarineHits(debtor: Debtor, hits: number): Debtor {
  return hits === 0 ? debtor : afterSubmarineHits(debtor.afterSubmarine, hits - 1);
}
