import { rosterOf } from '../src/helpers/rules/roster';
import { EDITION_IDS, EDITIONS } from '../src/services/editions';
import type { BattleType, Edition, Role, UnitCounts } from '../src/types';
import type { BattleCase, CaseSide } from './battleCase';

export type Random = () => number;

/** Park and Miller's generator, which gives the same battles on Node and Hermes. */
export function seeded(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 7919 + 104729) % modulus;
  return () => (state = (state * 48271) % modulus) / modulus;
}

function randomSide(
  random: Random,
  edition: Edition,
  type: BattleType,
  role: Role,
  size: number,
): CaseSide {
  const techs = edition.techs.filter(() => random() < 0.3);
  const { combatants, oneShot } = rosterOf(edition, techs, type, role);
  const chosen = combatants.filter(({ id }) => random() < (id === 'destroyer' ? 0.6 : 0.85));
  const types = chosen.length > 0 ? chosen : combatants;
  const lots = types.flatMap(({ id }) => Array.from({ length: 1 + random() * 6 }, () => id));
  const units: UnitCounts = {};
  for (let unit = 0; unit < size; unit++) {
    const id = lots[Math.floor(random() * lots.length)];
    units[id] = (units[id] ?? 0) + 1;
  }
  if (random() < 0.5) {
    oneShot.forEach(({ id }) => (units[id] = 1 + Math.floor(random() * 3)));
  }
  const shuffled = types
    .map(({ id }) => ({ id, place: random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ id }) => id);
  return { units, lossOrder: random() < 0.7 ? shuffled : [], techs: techs.map(({ id }) => id) };
}

/** Battles across the editions in turn, with `minSize` to `maxSize` units a side. */
export function randomBattles(
  seed: number,
  count: number,
  type: BattleType,
  minSize: number,
  maxSize: number,
): BattleCase[] {
  const random = seeded(seed);
  const size = (): number => minSize + Math.floor(random() * (maxSize - minSize + 1));
  return Array.from({ length: count }, (_, index) => {
    const edition = EDITIONS[EDITION_IDS[index % EDITION_IDS.length]];
    return {
      name: `${type} ${seed}/${index}`,
      edition: edition.id,
      type,
      attacker: randomSide(random, edition, type, 'attacker', size()),
      defender: randomSide(random, edition, type, 'defender', size()),
      // Not drawn at random, so that a seed's other values stay what the benchmarks have timed.
      aircraftRetreat: index % 7 === 6,
      mustTake: random() < 0.3,
      maxRounds: random() < 0.25 ? 1 + Math.floor(random() ** 2 * 20) : undefined,
    };
  });
}
