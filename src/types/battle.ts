import type { CountryId, Edition, EditionId, TechId, Unit, UnitId } from './edition';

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

/** One battle as it is fought. Bombarding ships are among the attacker's `units`. */
export interface BattleSetup {
  editionId: EditionId;
  battleType: BattleType;
  attacker: Side;
  defender: Side;
  /** `null` fights to the end. */
  maxRounds: number | null;
  /** On land, the attacker retreats once it has only aircraft. Off where it is missing. */
  aircraftRetreat?: boolean;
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
  oneShot: Unit[];
}

/** A setup with all that is needed to calculate and describe it. */
export interface Battle {
  /** Holds all that the result depends on, so battles with the same key have the same result. */
  key: string;
  edition: Edition;
  /** An option that can't act in this battle is off here, whatever was entered. */
  setup: BattleSetup;
  research: CountryTech[];
  rosters: Record<Role, Roster>;
}
