import { battleOf } from '../src/helpers/entry';
import { byRole } from '../src/helpers/roster';
import { EDITIONS } from '../src/services/editions';
import type {
  Battle,
  BattleSetup,
  BattleType,
  CountryId,
  CountryTech,
  EditionId,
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
export interface BattleCase {
  name: string;
  edition: EditionId;
  type: BattleType;
  attacker: CaseSide;
  defender: CaseSide;
  maxRounds?: number;
  aircraftRetreat?: boolean;
  mustTake?: boolean;
  expected?: Partial<Result>;
}

/** The engine's arguments for a case, with Germany attacking the USSR. */
export function inputOf(battle: BattleCase): [BattleSetup, CountryTech[]] {
  const side = ({ units, lossOrder = [] }: CaseSide, countryId: CountryId): Side => ({
    countryId,
    units,
    lossOrder,
  });
  return [
    {
      editionId: battle.edition,
      battleType: battle.type,
      attacker: side(battle.attacker, 'germany'),
      defender: side(battle.defender, 'ussr'),
      maxRounds: battle.maxRounds ?? null,
      aircraftRetreat: battle.aircraftRetreat,
      mustTake: battle.mustTake ?? false,
      updatedAt: new Date(0).toISOString(),
    },
    [
      { editionId: battle.edition, countryId: 'germany', techIds: battle.attacker.techs ?? [] },
      { editionId: battle.edition, countryId: 'ussr', techIds: battle.defender.techs ?? [] },
    ],
  ];
}

/** The case as the screens see it. */
export function battleFrom(battle: BattleCase): Battle {
  const [setup, research] = inputOf(battle);
  const { aircraftRetreat = false } = setup;
  const sides = byRole(role => {
    const { countryId, units, lossOrder } = setup[role];
    return { countryId, units, bombarding: units, lossOrders: { land: lossOrder, sea: lossOrder } };
  });
  return battleOf(EDITIONS[battle.edition], { ...setup, ...sides, aircraftRetreat }, research);
}
