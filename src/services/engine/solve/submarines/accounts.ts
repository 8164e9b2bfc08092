import type { Spread } from '../../chance/spread';
import type { Node } from '../../state/army';
import type { Census } from '../../state/census';
import type { Debtor } from './ledger';

/** An attacking force as the defender's fire sees it. */
export interface Account extends Debtor {
  node: Node;
  size: number;
  /** The account that one hit of each kind leads to. */
  afterPlain: Account;
  afterSubmarine: Account;
  afterBlind: Account;
  /** How many hits of each restricted kind it takes before one has to pass over a unit. */
  submarineHitsInLine: number;
  blindHitsInLine: number;
  /** The spread that the booking `openFor` adds to. */
  open: Spread | null;
  openFor: object | null;
}

/** One account for each attacking force, by id. */
export function openAccounts({ nodes, successors }: Census): Account[] {
  const { plain, submarine, blind } = successors;
  // Hermes copies an array each time that it grows at the front.
  const accounts: Account[] = new Array(nodes.length).fill(undefined);
  for (let id = nodes.length - 1; id >= 0; id--) {
    const next: Account | undefined = accounts[plain[id]];
    const account: Account = (accounts[id] = {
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
    // Only now, since a hit that takes nothing leads to the account itself.
    account.afterPlain = accounts[plain[id]];
    account.afterSubmarine = accounts[submarine[id]];
    account.afterBlind = accounts[blind[id]];
  }
  return accounts;
}

export function afterSubmarineHits(account: Account, hits: number): Account {
  return hits === 0 ? account : afterSubmarineHits(account.afterSubmarine, hits - 1);
}
