import { describeOdds } from '../src/helpers/results/odds';
import { linesOf } from '../src/helpers/wording/odds';
import { solveBattle } from '../src/services/engine';
import { battleFrom } from './battleCase';

export const README_FORCES = [
  { infantry: 6, artillery: 2, tank: 3, fighter: 2 },
  { infantry: 8, tank: 1, fighter: 2 },
];

/** A battle and its result. A side is its counts, or a fixture's side. */
export function fought(edition, type, attacker, defender, options = {}) {
  const side = force => (force.units ? force : { units: force });
  const battle = battleFrom({
    edition,
    type,
    attacker: side(attacker),
    defender: side(defender),
    ...options,
  });
  return { battle, result: solveBattle(battle.setup, battle.research) };
}

/** One attack's figures in words, each under its id and under its kind. */
export function figuresOf(battle, result, decimals = 1) {
  const lines = linesOf(describeOdds([battle], [result])[0], decimals, null);
  return Object.fromEntries(lines.flatMap(line => [line.id, line.kind].map(key => [key, line])));
}
