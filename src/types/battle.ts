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

/** The attacker's choices. Add a new one here, and the compiler asks for it wherever it counts. */
export interface Options {
  /** `null` fights to the end. */
  maxRounds: number | null;
  /** On land, the attacker retreats once it has only aircraft. */
  aircraftRetreat: boolean;
  mustTake: boolean;
}

export type OptionId = keyof Options;

/**
 * One battle as it is fought. Bombarding ships are among the attacker's `units`. An option that is
 * missing is off.
 */
export interface BattleSetup extends Partial<Options> {
  editionId: EditionId;
  battleType: BattleType;
  attacker: Side;
  defender: Side;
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
  setup: BattleSetup & Options;
  /** The options as entered, whether or not they can act. */
  chosen: Options;
  research: CountryTech[];
  rosters: Record<Role, Roster>;
}

/** A battle that has no key yet, which is enough to ask about its forces. */
export type Sides = Pick<Battle, 'edition' | 'rosters'> & { setup: BattleSetup };
