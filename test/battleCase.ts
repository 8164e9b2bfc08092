import { battleOf } from '../src/helpers/battle/battleOf';
import { optionsIn } from '../src/helpers/rules/options';
import { byRole, firstCountriesOf } from '../src/helpers/rules/roles';
import { EDITIONS } from '../src/services/editions';
import type {
  Battle,
  BattleSetup,
  BattleType,
  CountryId,
  CountryTech,
  EditionId,
  Entry,
  Options,
  Result,
  Side,
  TechId,
  UnitCounts,
  UnitId,
} from '../src/types';

export interface CaseSide {
  units: UnitCounts;
  lossOrder?: UnitId[];
  techs?: TechId[];
}

/** A battle as the fixtures write it. */
export interface BattleCase extends Partial<Options> {
  name: string;
  edition: EditionId;
  type: BattleType;
  attacker: CaseSide;
  defender: CaseSide;
  expected?: Partial<Result>;
}

/** The engine's arguments for a case, between the edition's first countries. */
export function inputOf(battle: BattleCase): [BattleSetup, CountryTech[]] {
  const countries = firstCountriesOf(EDITIONS[battle.edition]);
  const side = ({ units, lossOrder = [] }: CaseSide, countryId: CountryId): Side => ({
    countryId,
    units,
    lossOrder,
  });
  return [
    {
      editionId: battle.edition,
      battleType: battle.type,
      attacker: side(battle.attacker, countries.attacker),
      defender: side(battle.defender, countries.defender),
      ...optionsIn(battle),
      updatedAt: new Date(0).toISOString(),
    },
    [
      {
        editionId: battle.edition,
        countryId: countries.attacker,
        techIds: battle.attacker.techs ?? [],
      },
      {
        editionId: battle.edition,
        countryId: countries.defender,
        techIds: battle.defender.techs ?? [],
      },
    ],
  ];
}

/** The case as a player would have entered it. */
export function entryFrom(battle: BattleCase): Entry {
  const [setup] = inputOf(battle);
  const sides = byRole(role => {
    const { countryId, units, lossOrder } = setup[role];
    return { countryId, units, bombarding: units, lossOrders: { land: lossOrder, sea: lossOrder } };
  });
  return { ...setup, ...sides, ...optionsIn(setup) };
}

/** The case as the screens see it. */
export function battleFrom(battle: BattleCase): Battle {
  return battleOf(EDITIONS[battle.edition], entryFrom(battle), inputOf(battle)[1]);
}
