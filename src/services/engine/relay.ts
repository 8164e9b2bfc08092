import { arrayBytes, drop, release, reserve } from './budget';
import type { Budget } from './budget';
import type { MainLine } from './mainLine';
import { addAndRoll, addSpread, emptySpread, roll, trim, widen } from './spread';
import type { Dice, Spread } from './spread';

/**
 * Horner's rule for rounds in which every hit is plain. The defender's hits are placed at once,
 * but the attacker's dice are only owed. The relay is handed down the attacker's line, and each
 * force rolls just the dice that the next one lacks, so one roll serves all the forces before it.
 * Chances may be negative on the way where artillery is lost before infantry.
 */
export interface Relay {
  /** By the size of the attacking force that they are bound for: chances along the main line. */
  bound: (Spread | null)[];
  /** No smaller size is in use. */
  smallest: number;
}

export function createRelay(size: number): Relay {
  return { bound: new Array<Spread | null>(size + 1).fill(null), smallest: size };
}

function discard(relay: Relay, size: number, { last }: Spread, budget: Budget): void {
  relay.bound[size] = null;
  release(budget, arrayBytes(last + 1));
}

function boundFor(relay: Relay, size: number, { last, army }: MainLine): Spread {
  let spread = relay.bound[size];
  if (!spread) {
    reserve(army.budget, arrayBytes(last + 1));
    spread = relay.bound[size] = emptySpread(last);
    relay.smallest = size < relay.smallest ? size : relay.smallest;
  }
  return spread;
}

/**
 * Takes out the chances that have reached their force. All of that force's dice are still owed on
 * them.
 */
export function takeArrivals(relay: Relay, size: number, budget: Budget): Spread | null {
  const spread = relay.bound[size];
  if (spread) {
    discard(relay, size, spread, budget);
  }
  return spread;
}

/**
 * Takes in the plain rounds that a force of `size` fought and was hit in, and rolls the dice that
 * the next force lacks. Returns whether anything is left to hand on.
 */
export function advanceRelay(
  relay: Relay,
  size: number,
  rounds: Spread,
  dice: Dice,
  line: MainLine,
): boolean {
  const { budget } = line.army;
  const weight = rounds.p;
  const mostHits = line.exactly.length - 1;
  let { lo, hi } = rounds;
  let smallest = size;
  for (let hits = 1; hits <= size && (lo < hi || size - hits >= relay.smallest); hits++) {
    const target = size - hits;
    const { cutoff } = budget;
    const atLeast = line.atLeast[hits];
    let dropped = 0;
    hi = hits > mostHits ? lo : hi;
    // Defenders at either end are done with once this many hits or more no longer matter.
    for (let tail; lo < hi && (tail = weight[lo] * atLeast[lo]) < cutoff; lo++) {
      dropped += tail;
    }
    for (let tail; lo < hi && (tail = weight[hi - 1] * atLeast[hi - 1]) < cutoff; hi--) {
      dropped += tail;
    }
    const spread = lo < hi ? boundFor(relay, target, line) : relay.bound[target];
    if (spread) {
      if (lo < hi) {
        widen(spread, lo, hi);
        addAndRoll(spread, weight, target === 0 ? atLeast : line.exactly[hits], dice);
      } else {
        roll(spread, dice);
      }
      dropped += trim(spread, cutoff);
      const width = spread.hi - spread.lo;
      budget.work += 25 + 2 * width;
      if (width > 0) {
        smallest = target;
      } else {
        discard(relay, target, spread, budget);
      }
    }
    drop(budget, dropped);
  }
  relay.smallest = smallest;
  return smallest < size;
}

/** Joins two relays that have reached the same force. */
export function mergeRelay(target: Relay, source: Relay, size: number, line: MainLine): void {
  const { budget } = line.army;
  for (let bound = source.smallest; bound <= size; bound++) {
    const spread = source.bound[bound];
    if (spread) {
      addSpread(boundFor(target, bound, line), spread);
      budget.work += spread.hi - spread.lo;
      discard(source, bound, spread, budget);
    }
  }
}
