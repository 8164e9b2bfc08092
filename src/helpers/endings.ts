import type { Battle, Result, Role, UnitType } from '../types';
import { hasUnit } from './battle';
import { goalOf } from './headline';
import { ACCURACY } from './limits';
import { isSubmarine } from './roster';

/** The spec's three results. */
export const VERDICTS = ['attacker', 'defender', 'draw'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** Whom an ending favours, from the attacker's end of the odds bar to the defender's. */
export const LEANINGS = ['attacker', 'toAttacker', 'even', 'toDefender', 'defender'] as const;
export type Leaning = (typeof LEANINGS)[number];

/** One way for the battle to end, named by what happened. */
export interface Ending {
  verdict: Verdict;
  leaning: Leaning;
  /** Null where the verdict says it all. */
  label: string | null;
  chance: number;
}

type Part = [leaning: Leaning, label: string | null, chance: number];

function isAircraft(unit: UnitType): boolean {
  return unit.domain === 'air';
}

function stalemateLabel(battle: Battle): string {
  const has = (role: Role, test: (unit: UnitType) => boolean): boolean =>
    hasUnit(battle, role, test);
  const submarinesMayStay = has('attacker', isAircraft) && has('defender', isSubmarine);
  const aircraftMayStay = has('attacker', isSubmarine) && has('defender', isAircraft);
  if (submarinesMayStay && aircraftMayStay) {
    return 'Only submarines or aircraft left, out of reach';
  }
  if (aircraftMayStay) {
    return 'Only aircraft left, which submarines can’t hit';
  }
  return has('attacker', ({ special }) => special.includes('needsDestroyer'))
    ? 'Only submarines left, which aircraft can’t hit'
    : 'Only submarines left, and they slip away';
}

function attackerParts(battle: Battle, { pAttacker, pCapture }: Result): Part[] {
  return battle.setup.battleType === 'sea'
    ? [['attacker', null, pAttacker]]
    : [
        ['attacker', null, pCapture],
        [
          goalOf(battle) === 'win' ? 'attacker' : 'toAttacker',
          'Only aircraft left: territory not taken',
          pAttacker - pCapture,
        ],
      ];
}

function defenderParts({ setup: { maxRounds } }: Battle, { pDefender, pRetreat }: Result): Part[] {
  return [
    ['defender', maxRounds === null ? null : 'Attacker destroyed', pDefender - pRetreat],
    ['toDefender', `Attacker retreats after round ${maxRounds}`, pRetreat],
  ];
}

function drawParts(battle: Battle, result: Result): Part[] {
  const { pDraw, pOnlyTransports, pTransportsAlone, pEscortLost, pStalemate } = result;
  const zoneCleared = goalOf(battle) === 'clear' ? 'toAttacker' : 'even';
  const escort = hasUnit(battle, 'attacker', unit => unit.canAttack) ? 'Escort lost' : 'No escort';
  return [
    [zoneCleared, stalemateLabel(battle), pStalemate],
    [zoneCleared, 'Defender destroyed, attacker’s transports left', pTransportsAlone],
    ['even', 'Both sides destroyed', pDraw - pOnlyTransports - pStalemate],
    [
      'even',
      'Only transports left on both sides',
      pOnlyTransports - pTransportsAlone - pEscortLost,
    ],
    ['toDefender', `${escort}: defender keeps the zone`, pEscortLost],
  ];
}

const PARTS = { attacker: attackerParts, defender: defenderParts, draw: drawParts };

/** Every ending that can happen. Their chances add up to 1. */
export function endingsOf(battle: Battle, result: Result): Ending[] {
  return VERDICTS.flatMap(verdict =>
    PARTS[verdict](battle, result)
      .map(([leaning, label, chance]) => ({ verdict, leaning, label, chance }))
      .filter(({ chance }) => chance > ACCURACY),
  );
}
