import type { Battle, Result } from '../types';
import { lossOrderOf } from './battle';
import { headlineChance, netIpcOf } from './headline';
import { holdsChance } from './leanings';
import { AIRCRAFT_LEAVE, MUST_TAKE } from './whatIfs';
import type { WhatIf } from './whatIfs';

const POINT = 0.01;
const IPC = 1;
const MUST_TAKE_GAIN = 5 * POINT;
/** Less than the finest figure that the app shows. */
const UNSEEN = POINT / 200;

export interface Solved {
  battle: Battle;
  result: Result;
}

export type SolvedWhatIf = WhatIf & Solved;

function gainsOf(
  whatIf: SolvedWhatIf,
  asEntered: Solved,
): Record<'chance' | 'transports' | 'ipc', number> {
  const rise = (figure: (battle: Battle, result: Result) => number): number =>
    figure(whatIf.battle, whatIf.result) - figure(asEntered.battle, asEntered.result);
  const headline = rise(headlineChance);
  const ipc = rise((_, result) => netIpcOf(result));
  return whatIf.tactic.role === 'attacker'
    ? { chance: headline, transports: rise((_, result) => result.pClearedWithTransports), ipc }
    : { chance: Math.max(-headline, rise(holdsChance)), transports: 0, ipc: -ipc };
}

/** The attacker's types that are lost only after its transports. */
function shieldedByTransports(battle: Battle): string[] {
  const order = lossOrderOf(battle, 'attacker');
  const transports = order.findIndex(unit => !unit.canAttack);
  return transports < 0 ? [] : order.slice(transports + 1).map(({ id }) => id);
}

export interface Assessment {
  helps: boolean;
  text: string;
}

/** Whether a what-if helps the side whose choice it is. No figure counts a transport's cargo. */
export function assess(whatIf: SolvedWhatIf, asEntered: Solved): Assessment {
  const { role } = whatIf.tactic;
  const { chance, transports, ipc } = gainsOf(whatIf, asEntered);
  const shielded = shieldedByTransports(asEntered.battle);
  if (
    transports < -UNSEEN ||
    shieldedByTransports(whatIf.battle).some(id => !shielded.includes(id))
  ) {
    return { helps: false, text: 'Puts transports at more risk' };
  }
  const gains = [
    chance >= POINT && 'odds',
    transports >= POINT && 'transports',
    ipc >= IPC && 'IPC',
  ].filter(Boolean);
  return gains.length > 0
    ? { helps: true, text: `Helps the ${role}: ${gains.join(', ')}` }
    : { helps: false, text: `Little or no gain for the ${role}` };
}

/** Whether the footer may offer it, and so works it out unasked. */
export function mayBeAdvised({ tactic }: WhatIf): boolean {
  return tactic === MUST_TAKE || tactic === AIRCRAFT_LEAVE;
}

export function isWorthAdvising(whatIf: SolvedWhatIf, asEntered: Solved): boolean {
  const { chance, ipc } = gainsOf(whatIf, asEntered);
  return whatIf.tactic === MUST_TAKE ? chance >= MUST_TAKE_GAIN : ipc >= IPC;
}
