import type { BattleType, Options, Role, UnitCounts } from './battle';
import type { CountryId, EditionId, UnitId } from './edition';

export interface SideEntry {
  countryId: CountryId;
  /** Army, fleet and aircraft. Those that can't fight this battle are hidden and ignored. */
  units: UnitCounts;
  /** Ships that bombard when this side attacks on land. They are counted apart from its fleet. */
  bombarding: UnitCounts;
  /** The types that the player has ranked, present or not. Empty for the default order. */
  lossOrders: Record<BattleType, UnitId[]>;
}

/** All that the player has entered for one edition, on land and at sea. */
export interface Entry extends Required<Options>, Record<Role, SideEntry> {
  editionId: EditionId;
  battleType: BattleType;
  updatedAt: string;
}

/** One count on the form. */
export interface CountField {
  role: Role;
  group: 'units' | 'bombarding';
  unitId: UnitId;
}
