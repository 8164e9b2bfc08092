import { release, reserve } from './budget';
import type { Budget } from './budget';
import { AIRCRAFT, EVERYTHING, HAS_DESTROYER, NEEDS_DESTROYER, SUBMARINES, SURFACE } from './line';
import type { Segment } from './line';
import type { Dice } from './spread';
import type { Row } from './table';
import type { Volley } from './volley';

/** One side of a battle, and the forces that it has been reduced to so far. */
export interface Army {
  line: Segment[];
  forces: Map<number, Force>;
  /** How many forces have been numbered. */
  count: number;
  /** Lists linked by `nextOfRank`. Any loss leads to a lower rank. Only the defender keeps them. */
  byRank: (Force | null)[] | null;
  budget: Budget;
}

/** What is left of an army. Each one exists once, and is made when a battle first reaches it. */
export interface Force {
  id: number;
  /** The chance of being left by the hits that are being placed, and the next such force. */
  share: number;
  nextShare: Force | null;
  /**
   * The next smaller force, once known: this one without its sunk submarines, or else after one hit
   * of any kind.
   */
  next: Force | null;
  /** The class of what the next smaller force lacks. */
  firstLost: number;
  /** The hits that it can still take. */
  size: number;
  key: number;
  /** Units left in each segment of the line. */
  counts: Uint8Array;
  /** Submarines that a first strike sank but that still roll this round. */
  sunkSubmarines: number;
  /** The classes that it has, and those that it can hit. */
  holds: number;
  reach: number;
  traits: number;
  /** Those three in one number. */
  makeup: number;
  /** The dice of its submarines and of its blind aircraft. */
  submarineDice: number;
  blindDice: number;
  /** The hits that it takes before its first aircraft, and before its first submarine. */
  hitsBeforeAircraft: number;
  hitsBeforeSubmarines: number;
  nextOfRank: Force | null;
  /** An attacking force's rows in the table, by rounds fought. */
  rows: (Row | undefined)[];
  isQueued: boolean;
  /**
   * Caches: volleys by set of classes, the dice that it has over `next`, and what restricted hits
   * leave.
   */
  volleys: (Volley | undefined)[] | null;
  extraDice: Dice | null;
  afterRestricted: (Force | undefined)[][] | null;
  bytes: number;
  /** The chance that the battle ends with this force. */
  finalChance: number;
}

const FORCE_BYTES = 600;
const CACHE_ENTRY_BYTES = 48;
/** Rough cost of making a force, in inner-loop steps. */
const FORCE_WORK = 120;

export function createArmy(line: Segment[], ranked: boolean, budget: Budget): Army {
  const hits = line.reduce((total, { count }) => total + count, 0);
  const byRank = ranked ? new Array<Force | null>(2 * hits + 1).fill(null) : null;
  return { line, forces: new Map(), count: 0, byRank, budget };
}

/** Charges memory to a force, to be given back when it is retired. */
export function charge(army: Army, force: Force, bytes: number): void {
  force.bytes += bytes;
  reserve(army.budget, bytes);
}

/** Frees a force that the battle can't reach again. */
export function retire(army: Army, force: Force): void {
  army.forces.delete(force.key);
  release(army.budget, force.bytes);
  force.volleys = force.afterRestricted = force.next = force.nextShare = null;
}

function createForce(army: Army, key: number, counts: Uint8Array, sunkSubmarines: number): Force {
  const { line, byRank } = army;
  let size = 0;
  let firstLost = sunkSubmarines > 0 ? SUBMARINES : 0;
  let holds = 0;
  let armed = 0;
  let traits = 0;
  let submarineDice = sunkSubmarines;
  let aircraftDice = 0;
  let hitsBeforeAircraft = Infinity;
  let hitsBeforeSubmarines = Infinity;
  for (let index = 0, end = line.length; index < end; index++) {
    if (counts[index] > 0) {
      const segment = line[index];
      if (segment.unitClass === SUBMARINES) {
        submarineDice += counts[index];
        hitsBeforeSubmarines = size;
      } else if (segment.unitClass === AIRCRAFT) {
        aircraftDice += counts[index] * segment.dice;
        hitsBeforeAircraft = holds & AIRCRAFT ? hitsBeforeAircraft : size;
      }
      size += counts[index];
      firstLost ||= segment.unitClass;
      holds |= segment.unitClass;
      armed |= segment.value > 0 ? segment.unitClass : 0;
      traits |= segment.traits;
    }
  }
  const isBlind = (traits & (NEEDS_DESTROYER | HAS_DESTROYER)) === NEEDS_DESTROYER;
  const reach =
    (armed & SURFACE ? EVERYTHING : 0) |
    (armed & SUBMARINES ? SUBMARINES | SURFACE : 0) |
    (armed & AIRCRAFT ? (isBlind ? AIRCRAFT | SURFACE : EVERYTHING) : 0);
  const force: Force = {
    id: army.count++,
    share: 0,
    nextShare: null,
    next: null,
    firstLost,
    size,
    key,
    counts,
    sunkSubmarines,
    holds,
    reach,
    traits,
    makeup: (traits << 6) | (reach << 3) | holds,
    submarineDice,
    blindDice: isBlind ? aircraftDice : 0,
    hitsBeforeAircraft,
    hitsBeforeSubmarines,
    nextOfRank: null,
    rows: [],
    isQueued: false,
    volleys: null,
    extraDice: null,
    afterRestricted: null,
    bytes: 0,
    finalChance: 0,
  };
  if (byRank) {
    const rank = 2 * size + (sunkSubmarines > 0 ? 1 : 0);
    force.nextOfRank = byRank[rank];
    byRank[rank] = force;
  }
  army.forces.set(key, force);
  army.budget.work += FORCE_WORK;
  charge(army, force, FORCE_BYTES);
  return force;
}

function forceOf(army: Army, counts: Uint8Array, sunkSubmarines: number): Force {
  const { line } = army;
  let key = sunkSubmarines;
  for (let index = 0, end = line.length; index < end; index++) {
    key += counts[index] * line[index].keyWeight;
  }
  return army.forces.get(key) ?? createForce(army, key, counts, sunkSubmarines);
}

export function fullForce(army: Army): Force {
  return forceOf(
    army,
    Uint8Array.from(army.line, segment => segment.count),
    0,
  );
}

/** Removes up to `limit` units from the chosen segments, in line order. */
export function without(
  army: Army,
  force: Force,
  isChosen: (segment: Segment) => boolean,
  limit: number,
): Force {
  const { line } = army;
  const counts = new Uint8Array(line.length);
  let left = limit;
  for (let index = 0; index < line.length; index++) {
    const count = force.counts[index];
    const taken = isChosen(line[index]) ? Math.min(count, left) : 0;
    left -= taken;
    counts[index] = count - taken;
  }
  return forceOf(army, counts, 0);
}

/** Places as many hits as possible, and within that follows the line. */
function placeHits(army: Army, force: Force, submarine: number, blind: number, any: number): Force {
  const { line } = army;
  const end = line.length;
  const counts = new Uint8Array(end);
  let hitsLeft = submarine + blind + any;
  let aircraftHitsLeft = blind + any;
  for (let index = 0; index < end; index++) {
    const { unitClass } = line[index];
    const count = force.counts[index];
    let taken = count < hitsLeft ? count : hitsLeft;
    if (unitClass === SUBMARINES && taken > submarine + any) {
      taken = submarine + any;
    } else if (unitClass === AIRCRAFT) {
      taken = taken < aircraftHitsLeft ? taken : aircraftHitsLeft;
      aircraftHitsLeft -= taken;
    }
    hitsLeft -= taken;
    counts[index] = count - taken;
  }
  army.budget.work += 4 * end;
  return forceOf(army, counts, 0);
}

export function nextOf(army: Army, force: Force): Force {
  return (force.next ??= placeHits(army, force, 0, 0, force.sunkSubmarines > 0 ? 0 : 1));
}

/** Placing these first, and then hits of any kind one by one, equals placing all at once. */
export function afterRestrictedHits(
  army: Army,
  force: Force,
  submarine: number,
  blind: number,
): Force {
  const cache = ((force.afterRestricted ??= [])[blind] ??= []);
  let left = cache[submarine];
  if (left === undefined) {
    left = cache[submarine] = placeHits(army, force, submarine, blind, 0);
    charge(army, force, CACHE_ENTRY_BYTES);
  }
  return left;
}

/** `after`, but with the dice of the submarines that `before` has lost. */
export function keepingSubmarineDice(army: Army, before: Force, after: Force): Force {
  return forceOf(army, after.counts, before.submarineDice - after.submarineDice);
}
