import { arrayBytes, FORCE_BYTES, MAX_BYTES } from '../budget/memory';
import { BattleTooLargeError } from '../errors';
import type { Engagement } from '../rules/engagement';
import { sizeOf } from '../rules/line';

/** Putting more forces than this in order would hold up the interface. */
const MOST_FORCES = 20_000;
/** A force in a census also holds links, volleys and at worst an outcome. */
const CENSUS_BYTES = 4 * FORCE_BYTES;
/**
 * About the most spreads that are held at once, for each attacking force. One round reaches few of
 * the forces, and a longer limit holds little more than none, so no limit raises the forecast.
 * `npm run bench:search` tries to beat these.
 */
const SPREADS_PER_FORCE = { oneRound: 0.75, otherwise: 2 };

/** About the most memory that a battle with this many forces on each side comes to need. */
export function forecastBytes(
  attackers: number,
  defenders: number,
  maxRounds: number | null,
): number {
  const spreads = attackers * SPREADS_PER_FORCE[maxRounds === 1 ? 'oneRound' : 'otherwise'];
  return (attackers + defenders) * CENSUS_BYTES + spreads * arrayBytes(defenders);
}

/** Refuses a battle by its numbers of forces, while they are still being counted. */
export function checkForces(attackers: number, defenders: number, maxRounds: number | null): void {
  if (
    Math.max(attackers, defenders) > MOST_FORCES ||
    forecastBytes(attackers, defenders, maxRounds) > MAX_BYTES
  ) {
    throw new BattleTooLargeError();
  }
}

/**
 * Cutoffs dropped for each pair of forces in a close battle, and the rounds of a limit that add to
 * it.
 */
const DROPS_PER_PAIR = { plain: 0.2, submarines: 0.6 };
const BUSY_ROUNDS = 5;

/**
 * A guess at how many cutoffs a battle drops. `attackers` is the number of attacking forces, if
 * they were counted. On land they aren't, and each result of AA fire brings a line of its own.
 */
export function forecastDrops(
  { attacker, aaFire, maxRounds }: Engagement,
  attackers: number | undefined,
  defenders: number,
): number {
  const size = sizeOf(attacker);
  // Hits more than about six standard deviations from the mean are too rare to start a battle.
  const starts = aaFire.reduce(
    (total, { dice }) => total * Math.min(dice + 1, 6 * Math.sqrt(dice + 1)),
    1,
  );
  const dropsPerDefender = attackers
    ? attackers * DROPS_PER_PAIR.submarines
    : starts * size * DROPS_PER_PAIR.plain;
  return dropsPerDefender * defenders * Math.min(maxRounds ?? 1, BUSY_ROUNDS);
}
