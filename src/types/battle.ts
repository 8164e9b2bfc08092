import type { CountryId, EditionId, TechId, Unit, UnitId } from './edition';

export const ROLES = ['attacker', 'defender'] as const;
export type Role = (typeof ROLES)[number];

export const BATTLE_TYPES = ['land', 'sea'] as const;
export type BattleType = (typeof BATTLE_TYPES)[number];

export type UnitCounts = Partial<Record<UnitId, number>>;

export interface Side {
  countryId: CountryId;
  units: UnitCounts;
  /** First lost first. Types that it leaves out follow in default order. */
  lossOrder: UnitId[];
}

export interface BattleSetup {
  editionId: EditionId;
  battleType: BattleType;
  attacker: Side;
  defender: Side;
  /** `null` fights to the end. */
  maxRounds: number | null;
  mustTake: boolean;
  updatedAt: string;
}

export interface CountryTech {
  editionId: EditionId;
  countryId: CountryId;
  techIds: TechId[];
}

/** The unit types that one side may bring to a battle. */
export interface Roster {
  combatants: Unit[];
  /** AA guns or bombarding ships: they fire once and can't be hit. */
  support: Unit[];
}
