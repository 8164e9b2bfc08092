// What tells a battle's two attacks apart.
import type { Battle } from '../../types';
import { differencesOf } from '../battle/attacks';
import type { Difference } from '../battle/attacks';
import { roundLimitOf } from '../battle/forces';
import { formatLimit, formatList } from './format';
import { formatMaxRounds, OPTION_NAMES } from './options';

const SECOND_ATTACK: Record<Difference, { title: string; deed: string }> = {
  order: { title: 'If default order', deed: 'loses units in the default order' },
  maxRounds: { title: 'If no retreat', deed: 'fights to the end' },
  aircraftRetreat: { title: 'If no retreat', deed: 'fights to the end' },
  mustTake: { title: 'If must take', deed: 'keeps one ground unit until last' },
};

function firstTitleOf(battle: Battle, hasOrder: boolean): string {
  const limit = roundLimitOf(battle);
  // "Aircraft leave after 1 round" and an order are too long for one line.
  const retreat =
    battle.setup.aircraftRetreat && !(hasOrder && limit)
      ? OPTION_NAMES.aircraftRetreat + formatLimit(battle)
      : limit && formatMaxRounds(limit);
  if (hasOrder) {
    return retreat ? `${retreat}, custom order` : 'Attacker’s custom order';
  }
  return retreat || 'Must take is off';
}

/** One for each of two attacks. An attack that stands alone needs none. */
export function titlesOf([entered, second]: Battle[]): string[] {
  const differences = second ? differencesOf(entered, second) : [];
  const title = differences.length > 1 ? 'If all out' : SECOND_ATTACK[differences[0]]?.title;
  return title ? [firstTitleOf(entered, differences.includes('order')), title] : [];
}

export function explainSecond([entered, second]: Battle[]): string {
  const differences = differencesOf(entered, second);
  const why = differences.includes('mustTake') ? ', since aircraft can never take a territory' : '';
  return `the attacker ${formatList(differences.map(id => SECOND_ATTACK[id].deed))}${why}`;
}
