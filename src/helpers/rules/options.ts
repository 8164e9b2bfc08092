import type { BattleType, OptionId, Options } from '../../types';

export const NO_OPTIONS: Required<Options> = {
  maxRounds: null,
  aircraftRetreat: false,
  mustTake: false,
};

export const OPTION_IDS = Object.keys(NO_OPTIONS) as OptionId[];

/** The options alone, each of them present. */
export function optionsIn(source: Partial<Options>): Required<Options> {
  const options = { ...NO_OPTIONS };
  const copy = <Id extends OptionId>(id: Id): void => {
    options[id] = source[id] ?? options[id];
  };
  OPTION_IDS.forEach(copy);
  return options;
}

export type GroundOption = 'mustTake' | 'aircraftRetreat';

/** Must-take and the retreat of aircraft are about ground units, and so count only on land. */
export function hasGroundOptions(battleType: BattleType): boolean {
  return battleType === 'land';
}
