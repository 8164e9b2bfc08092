/** Any id in `services/editions`, which is the one list of editions. */
export type EditionId = string;

export type CountryId = 'ussr' | 'germany' | 'uk' | 'japan' | 'usa' | 'italy' | 'china';

export type UnitId =
  | 'infantry'
  | 'artillery'
  | 'tank'
  | 'aaGun'
  | 'fighter'
  | 'bomber'
  | 'transport'
  | 'submarine'
  | 'destroyer'
  | 'cruiser'
  | 'carrier'
  | 'battleship';

export type TechId =
  | 'jetPower'
  | 'jetFighters'
  | 'superSubs'
  | 'heavyBombers'
  | 'industrialTechnology'
  | 'combinedBombardment'
  | 'advancedArtillery'
  | 'radar'
  | 'improvedShipyards';

export interface Country {
  id: CountryId;
  name: string;
  side: 'axis' | 'allies';
  canResearch: boolean;
}

export type Special =
  | 'aaImmune'
  /** Cancels the enemy's first strike, and lets friendly aircraft hit submarines. */
  | 'antiSubmarine'
  | 'artillerySupport'
  | 'bombard'
  | 'cannotDefendAtSea'
  | 'cannotHitAir'
  /** Always lost last, and sunk without a roll when nothing protects it. */
  | 'defenseless'
  | 'firstStrike'
  /** Can't hit submarines unless its side has an `antiSubmarine` unit. */
  | 'needsDestroyer'
  /** Attacks one higher when paired with an `artillerySupport` unit. */
  | 'supportable';

export interface UnitType {
  id: UnitId;
  name: string;
  pluralName: string;
  domain: 'land' | 'air' | 'sea';
  attack: number;
  defense: number;
  /** What it hits on when it fires at aircraft before round 1. Above 0, the type is an AA gun. */
  antiAircraft: number;
  cost: number;
  hitsToKill: 1 | 2;
  canAttack: boolean;
  special: Special[];
}

export interface TechEffect {
  effect:
    | 'attackBonus'
    | 'defenseBonus'
    | 'aaBonus'
    | 'diceRoll'
    | 'costReduction'
    | 'artillerySupport'
    | 'aaImmune'
    | 'bombard';
  targets: UnitId[];
  value: number;
}

export interface Tech extends TechEffect {
  id: TechId;
  name: string;
  summary: string;
  /** Further effects of the same technology. */
  also?: TechEffect[];
}

export interface EditionRules {
  /** Whether AA hits follow the loss order, or each die is tied to its aircraft. */
  aaVictims: 'lossOrder' | 'perAircraft';
  bombardmentVictimsFireBack: boolean;
  bombardmentLimitedByLanding: boolean;
  /** Whether aircraft may retreat from a landing. The units that landed never may. */
  aircraftMayLeaveLanding: boolean;
  defenderStrikesFirst: boolean;
  /** Submarines sunk by a first strike still roll that round. */
  struckSubmarinesFire: boolean;
}

export interface Edition {
  id: EditionId;
  name: string;
  /** When it came out. Editions are listed in this order. */
  year: number;
  summary: string;
  countries: Country[];
  /** In display order, which also breaks ties of cost in the default loss order. */
  unitTypes: UnitType[];
  techs: Tech[];
  rules: EditionRules;
}

/** A unit type as one country fields it, with its technologies applied. */
export interface Unit extends UnitType {
  printedCost: number;
  attackDice: number;
  /** How many `supportable` units each one raises. */
  supports: number;
}
