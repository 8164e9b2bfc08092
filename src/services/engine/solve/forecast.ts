import { arrayBytes, FORCE_BYTES, MAX_BYTES } from '../budget/memory';
import { BattleTooLargeError } from '../errors';
import type { Engagement } from '../rules/engagement';
import { sizeOf } from '../rules/line';
import type { Line } from '../rules/line';
import { AIRCRAFT, SUBMARINES } from '../rules/targeting';

/** Putting more forces than this in order would hold up the interface. */
const MOST_FORCES = 20_000;
/** A force in a census also holds links, volleys and at worst an outcome. */
const CENSUS_BYTES = 4 * FORCE_BYTES;
/**
 * The most spreads that a battle was found to hold at once, for each attacking force. Where a side
 * loses aircraft before submarines, submarine hits pass over them, and one round reaches far more
 * forces. A single round may still leave every force with its two spreads for the next.
 * `npm run bench:search` tries to beat these figures.
 */
const SPREADS_PER_FORCE = { oneRound: 2.2, aircraftFirst: 5, otherwise: 2.7 };

function losesAircraftFirst(line: Line): boolean {
  const classes = line.map(({ unitClass }) => unitClass);
  return classes.includes(AIRCRAFT) && classes.indexOf(AIRCRAFT) < classes.lastIndexOf(SUBMARINES);
}

/** The most memory that a battle with this many forces on each side is expected to need. */
export function forecastBytes(
  engagement: Engagement,
  attackers: number,
  defenders: number,
): number {
  const { attacker, defender, maxRounds } = engagement;
  const order =
    losesAircraftFirst(attacker) || losesAircraftFirst(defender) ? 'aircraftFirst' : 'otherwise';
  const spreads = attackers * SPREADS_PER_FORCE[maxRounds === 1 ? 'oneRound' : order];
  return (attackers + defenders) * CENSUS_BYTES + spreads * arrayBytes(defenders);
}

/** Refuses a battle by its numbers of forces, while they are still being counted. */
export function checkForces(engagement: Engagement, attackers: number, defenders: number): void {
  if (
    Math.max(attackers, defenders) > MOST_FORCES ||
    forecastBytes(engagement, attackers, defenders) > MAX_BYTES
  ) {
    throw new BattleTooLargeError();
  }
}

/**
 * How many cutoffs a close battle drops for each pair of forces. With a round limit that happens
 * again in each of the first `BUSY_ROUNDS`.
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
