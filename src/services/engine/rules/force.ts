import type { Kinds } from './kinds';
import type { Counts, Line } from './line';
import { CAN_TAKE, NOTHING } from './targeting';
import type { Classes, HitKind } from './targeting';

/** What is left of a side, with all that the rules ask about it. Never changed once made. */
export interface Force {
  counts: Counts;
  /** The hits that it can still take, spare ones included. */
  size: number;
  /** The classes that it has, and those that its dice can take. */
  holds: Classes;
  canHit: Classes;
  /** Its own classes that roll dice: by the kind of hit that they score, and all together. */
  scoring: Record<HitKind, Classes>;
  armed: Classes;
  kinds: Kinds;
  hasDestroyer: boolean;
  hasDefenseless: boolean;
  hasFirstStrike: boolean;
}

export function forceOf(line: Line, counts: Counts): Force {
  const end = line.length;
  let hasDestroyer = false;
  for (let index = 0; index < end; index++) {
    hasDestroyer ||= line[index].isDestroyer && counts[index] > 0;
  }
  const scoring = { submarine: NOTHING, blind: NOTHING, plain: NOTHING };
  let size = 0;
  let holds = NOTHING;
  let kinds = 0;
  let hasDefenseless = false;
  let hasFirstStrike = false;
  for (let index = 0; index < end; index++) {
    const count = counts[index];
    if (count > 0) {
      const segment = line[index];
      size += count;
      holds |= segment.unitClass;
      kinds |= segment.kind;
      hasDefenseless ||= segment.isDefenseless;
      hasFirstStrike ||= segment.hasFirstStrike;
      const armed = segment.roll.chance > 0 ? segment.unitClass : NOTHING;
      const kind = hasDestroyer ? segment.hitKindWithDestroyer : segment.hitKindAlone;
      if (kind === 'plain') {
        scoring.plain |= armed;
      } else {
        scoring[kind] |= armed;
      }
    }
  }
  const canHit =
    (scoring.submarine && CAN_TAKE.submarine) |
    (scoring.blind && CAN_TAKE.blind) |
    (scoring.plain && CAN_TAKE.plain);
  return {
    counts,
    size,
    holds,
    canHit,
    scoring,
    armed: scoring.submarine | scoring.blind | scoring.plain,
    kinds,
    hasDestroyer,
    hasDefenseless,
    hasFirstStrike,
  };
}

const { submarine: SUBMARINE_TARGETS, blind: BLIND_TARGETS, plain: PLAIN_TARGETS } = CAN_TAKE;
const COMMON_TARGETS = SUBMARINE_TARGETS & BLIND_TARGETS & PLAIN_TARGETS;

/** The shooter's classes whose hits can take something of the target. */
export function classesThatCanHit(shooter: Force, { holds }: Force): Classes {
  if (holds & COMMON_TARGETS) {
    return shooter.armed;
  }
  const { scoring } = shooter;
  return (
    (holds & SUBMARINE_TARGETS && scoring.submarine) |
    (holds & BLIND_TARGETS && scoring.blind) |
    (holds & PLAIN_TARGETS && scoring.plain)
  );
}
