import type { Battle } from './battle';
import { drop, stepIsOver } from './budget';
import { fullForce, without } from './force';
import type { Force } from './force';
import { AIRCRAFT } from './line';
import type { Segment } from './line';
import { hitMainLine } from './mainLine';
import { diceAt, SIDES } from './spread';
import { rowOf } from './table';
import { NO_VOLLEY, withDice } from './volley';

interface Start {
  force: Force;
  chance: number;
}

/** The groups of aircraft that AA dice are rolled for together. */
function aaTargets({ attacker, aaValue, rules }: Battle): Segment[][] {
  const aircraft = attacker.line.filter(
    ({ unitClass, unit }) =>
      aaValue > 0 && unitClass === AIRCRAFT && !unit.special.includes('aaImmune'),
  );
  return rules.aaVictims === 'lossOrder' ? [aircraft] : aircraft.map(segment => [segment]);
}

/** Plays the fire that comes before round 1, and enters the results in the table. */
export function* playOpening(battle: Battle): Generator<void, void> {
  const { attacker, budget, aaValue } = battle;
  let starts: Start[] = [{ force: fullForce(attacker), chance: 1 }];
  for (const targets of aaTargets(battle)) {
    const shots = targets.reduce((total, { count }) => total + count, 0);
    battle.expectedAaLosses += (shots * aaValue) / SIDES;
    const { p, lo, hi } = withDice(NO_VOLLEY, diceAt(aaValue, shots));
    const isTarget = (segment: Segment): boolean => targets.includes(segment);
    const afterFire: Start[] = [];
    // Most hits first, so that keys rise and the table needs no sorting.
    for (let hits = hi - 1; hits >= lo; hits--) {
      for (const start of starts) {
        const chance = start.chance * p[hits];
        if (chance < budget.cutoff) {
          drop(budget, chance);
        } else {
          afterFire.push({ force: without(attacker, start.force, isTarget, hits), chance });
        }
      }
      if (stepIsOver(budget)) {
        yield;
      }
    }
    starts = afterFire;
  }

  const bombardment = battle.rules.bombardmentVictimsFireBack
    ? NO_VOLLEY
    : withDice(NO_VOLLEY, battle.bombardment);
  for (const { force, chance } of starts) {
    hitMainLine(
      rowOf(battle.table, force, 0).ready,
      0,
      chance,
      bombardment,
      battle.mainLine.last,
      budget,
    );
    if (stepIsOver(budget)) {
      yield;
    }
  }
}
