import { UNIT_KINDS } from '../../../types';
import type { UnitKind } from '../../../types';

/** A set of the kinds of unit that an ending tells apart. */
export type Kinds = number;

export const KINDS = Object.fromEntries(
  UNIT_KINDS.map((kind, index) => [kind, 1 << index]),
) as Record<UnitKind, Kinds>;

export const KIND_SETS = 1 << UNIT_KINDS.length;

const LISTS = Array.from({ length: KIND_SETS }, (_, kinds) =>
  UNIT_KINDS.filter(kind => kinds & KINDS[kind]),
);

export function listKinds(kinds: Kinds): UnitKind[] {
  return LISTS[kinds].slice();
}
