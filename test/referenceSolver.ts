// The rules page, played out literally: every roll of every round, with nothing pruned or shared.
// It uses edition data, and nothing else of the app's.
import { EDITIONS } from '../src/services/editions';
import type {
  BattleType,
  Chances as ResultChances,
  Edition,
  EditionRules,
  EndReason,
  Ending,
  Outcome,
  Result,
  Special,
  Tech,
  TechEffect,
  Unit,
  UnitCounts,
  UnitKind,
  UnitType,
} from '../src/types';
import type { BattleCase } from './battleCase';
import type { DrawChances } from './drawChances';

type Chances = ResultChances & DrawChances;
type Piece = Unit & { value: number; dice: number; isSpare?: boolean };
/** One entry for each hit that a side can take, in the order that it takes them. */
type Force = Piece[];
type Pair = [attacker: Force, defender: Force];
type HitKind = 'submarine' | 'blind' | 'any';
type Hits = Record<HitKind, number>;
type Die = { chance: number; kind: HitKind };
/** Things that may happen, each with its chance. */
type Cases<T> = [item: T, p: number][];

const has = (unit: UnitType, special: Special): boolean => unit.special.includes(special);
const isAircraft = (unit: UnitType): boolean => unit.domain === 'air';
const isGround = (unit: UnitType): boolean => unit.domain === 'land';
const isAaGun = (unit: UnitType): boolean => unit.antiAircraft > 0;
const isSubmarine = (unit: UnitType): boolean => has(unit, 'cannotHitAir');
const isSurfaceShip = (unit: UnitType): boolean => unit.domain === 'sea' && !isSubmarine(unit);
const isTransport = (unit: UnitType): boolean => unit.domain === 'sea' && !unit.canAttack;
const sum = (numbers: number[]): number => numbers.reduce((total, number) => total + number, 0);
const times = <T>(count: number | undefined, item: T): T[] =>
  Array.from({ length: count ?? 0 }, () => ({ ...item }));
const dieOf = (value: number, kind: HitKind): Die => ({ chance: Math.min(value, 6) / 6, kind });

// Units and technologies

function withTechs(type: UnitType, techs: Tech[]): Unit {
  const supports = has(type, 'artillerySupport') ? 1 : 0;
  const unit = { ...type, printedCost: type.cost, attackDice: 1, supports };
  for (const { effect, targets, value } of techs.flatMap(tech => [tech, ...(tech.also ?? [])])) {
    if (targets.includes(type.id)) {
      const changes: Record<TechEffect['effect'], Partial<Unit>> = {
        attackBonus: { attack: unit.attack + value },
        defenseBonus: { defense: unit.defense + value },
        aaBonus: { antiAircraft: unit.antiAircraft + value },
        costReduction: { cost: unit.cost - value },
        diceRoll: { attackDice: value },
        artillerySupport: { supports: value },
        aaImmune: { special: [...unit.special, 'aaImmune'] },
        bombard: { special: [...unit.special, 'bombard'] },
      };
      Object.assign(unit, changes[effect]);
    }
  }
  return unit;
}

function fightsIn(type: BattleType, attacks: boolean, unit: Unit): boolean {
  if (isAircraft(unit)) {
    return type === 'land' || attacks || !has(unit, 'cannotDefendAtSea');
  }
  return unit.domain === type && !isAaGun(unit);
}

function lineUp(types: Unit[], battle: BattleCase, attacks: boolean): Force {
  const { units, lossOrder = [] } = attacks ? battle.attacker : battle.defender;
  const byCost = types
    .filter(unit => fightsIn(battle.type, attacks, unit))
    .sort((a, b) => a.printedCost - b.printedCost);
  const ranked = [
    ...lossOrder.flatMap(id => byCost.filter(unit => unit.id === id)),
    ...byCost.filter(unit => !lossOrder.includes(unit.id)),
  ];
  const line = [
    ...ranked.filter(unit => !has(unit, 'defenseless')),
    ...ranked.filter(unit => has(unit, 'defenseless')),
  ].flatMap(unit =>
    times(units[unit.id], {
      ...unit,
      value: attacks ? unit.attack : unit.defense,
      dice: attacks ? unit.attackDice : 1,
      supports: attacks ? unit.supports : 0,
    }),
  );
  if (attacks && battle.mustTake && line.some(isGround)) {
    line.push(...line.splice(line.map(isGround).lastIndexOf(true), 1));
  }
  const spares = line.filter(unit => unit.hitsToKill === 2);
  return [...spares.map(unit => ({ ...unit, isSpare: true, value: 0 })), ...line];
}

const nameOf = (force: Force): string => force.map(unit => (unit.isSpare ? '+' : unit.id)).join();

// Dice and hits

const hasDestroyer = (force: Force): boolean => force.some(unit => has(unit, 'antiSubmarine'));

function kindOfHit(unit: Piece, force: Force): HitKind {
  if (isSubmarine(unit)) {
    return 'submarine';
  }
  return has(unit, 'needsDestroyer') && !hasDestroyer(force) ? 'blind' : 'any';
}

function canHit(force: Force, targets: Force): boolean {
  const mayTake: Record<HitKind, (unit: Piece) => boolean> = {
    submarine: unit => !isAircraft(unit),
    blind: unit => !isSubmarine(unit),
    any: () => true,
  };
  return force.some(unit => unit.value > 0 && targets.some(mayTake[kindOfHit(unit, force)]));
}

function diceOf(force: Force, isRolling: (unit: Piece) => boolean): Die[] {
  let support = sum(force.map(unit => unit.supports));
  return force.filter(isRolling).flatMap(unit => {
    const bonus = has(unit, 'supportable') && support-- > 0 ? 1 : 0;
    return times(unit.dice, dieOf(unit.value + bonus, kindOfHit(unit, force)));
  });
}

/** Adds up the chances of the cases that have the same name. */
function merged<T>(cases: Cases<T>, name: (item: T) => string): Cases<T> {
  const byName = new Map<string, Cases<T>[number]>();
  for (const [item, p] of cases.filter(([, chance]) => chance > 0)) {
    byName.set(name(item), [item, p + (byName.get(name(item))?.[1] ?? 0)]);
  }
  return [...byName.values()];
}

/** Every number of hits of each kind, with its chance. */
function roll(dice: Die[]): Cases<Hits> {
  return dice.reduce<Cases<Hits>>(
    (cases, { chance, kind }) =>
      merged(
        cases.flatMap(
          ([hits, p]): Cases<Hits> => [
            [hits, p * (1 - chance)],
            [{ ...hits, [kind]: hits[kind] + 1 }, p * chance],
          ],
        ),
        JSON.stringify,
      ),
    [[{ submarine: 0, blind: 0, any: 0 }, 1]],
  );
}

function takeHits(force: Force, { submarine, blind, any }: Hits): Force {
  const taken: Force = [];
  return force.filter(unit => {
    const tried = [...taken, unit];
    const fits =
      tried.filter(isSubmarine).length <= submarine + any &&
      tried.filter(isAircraft).length <= blind + any &&
      tried.length <= submarine + blind + any;
    return !(fits && taken.push(unit));
  });
}

const underFire = (force: Force, dice: Die[]): Cases<Force> =>
  merged(
    roll(dice).map(([hits, p]) => [takeHits(force, hits), p]),
    nameOf,
  );

const pairs = (attackers: Cases<Force>, defenders: Cases<Force>): Cases<Pair> =>
  attackers.flatMap(([a, p]): Cases<Pair> => defenders.map(([d, q]) => [[a, d], p * q]));

const pairName = ([a, d]: Pair): string => `${nameOf(a)}|${nameOf(d)}`;

// A battle

function afterAaFire(rules: EditionRules, attacker: Force, gun: Unit | undefined): Cases<Force> {
  if (!gun) {
    return [[attacker, 1]];
  }
  const isTarget = (unit: Piece): boolean => isAircraft(unit) && !has(unit, 'aaImmune');
  const targets = attacker.filter(isTarget);
  const groups = rules.aaVictims === 'lossOrder' ? [targets] : targets.map(unit => [unit]);
  return groups.reduce<Cases<Force>>(
    (cases, group) =>
      cases.flatMap(
        ([force, p]): Cases<Force> =>
          roll(group.map(() => dieOf(gun.antiAircraft, 'any'))).map(([hits, q]) => [
            force.filter(unit => !group.slice(0, hits.any).includes(unit)),
            p * q,
          ]),
      ),
    [[attacker, 1]],
  );
}

function bombardmentDice(
  rules: EditionRules,
  types: Unit[],
  { type, attacker: { units } }: BattleCase,
  attacker: Force,
): Die[] {
  const landing = attacker.filter(isGround).length;
  const ships = types
    .filter(unit => type === 'land' && landing > 0 && has(unit, 'bombard'))
    .flatMap(unit => times(units[unit.id], unit))
    .sort((a, b) => b.attack * b.attackDice - a.attack * a.attackDice);
  return (rules.bombardmentLimitedByLanding ? ships.slice(0, landing) : ships).flatMap(unit =>
    times(unit.attackDice, dieOf(unit.attack, 'any')),
  );
}

/** The pairs of forces that one round may leave. */
function playRound(
  rules: EditionRules,
  [attacker, defender]: Pair,
  bombardment: Die[],
): Cases<Pair> {
  const attackerStrikes = !hasDestroyer(defender);
  const defenderStrikes = rules.defenderStrikesFirst && !hasDestroyer(attacker);
  const strike = (force: Force, strikes: boolean): Die[] =>
    diceOf(force, unit => strikes && has(unit, 'firstStrike'));
  const rest = (before: Force, force: Force, struck: boolean): Die[] => [
    ...diceOf(force, unit => !has(unit, 'firstStrike')),
    ...strike(rules.struckSubmarinesFire ? before : force, !struck),
  ];
  const afterStrike = pairs(
    underFire(attacker, strike(defender, defenderStrikes)),
    underFire(defender, strike(attacker, attackerStrikes)),
  );
  return merged(
    afterStrike.flatMap(
      ([[a, d], p]): Cases<Pair> =>
        pairs(
          underFire(a, rest(defender, d, defenderStrikes)),
          underFire(d, [...rest(attacker, a, attackerStrikes), ...bombardment]),
        ).map(([pair, q]) => [pair, p * q]),
    ),
    pairName,
  );
}

function withoutDoomedTransports(attacker: Force, defender: Force): Force {
  const transports = defender.filter(unit => has(unit, 'defenseless'));
  return canHit(attacker, transports) && !canHit(defender, attacker)
    ? defender.filter(unit => !transports.includes(unit))
    : defender;
}

/** Why the battle ends here, or null if it goes on. */
function endOf(battle: BattleCase, [attacker, defender]: Pair, rounds: number): EndReason | null {
  if (attacker.length === 0) {
    return defender.length === 0 ? 'bothDestroyed' : 'attackerDestroyed';
  }
  if (attacker.every(isTransport)) {
    return 'onlyTransports';
  }
  if (defender.length === 0) {
    return 'defenderDestroyed';
  }
  if (!canHit(attacker, defender)) {
    return 'outOfReach';
  }
  const isDownToAircraft = rounds > 0 && attacker.every(isAircraft);
  if (isDownToAircraft && defender.every(isSubmarine)) {
    return 'submarinesSlipAway';
  }
  if (rounds === battle.maxRounds) {
    return 'roundLimit';
  }
  return isDownToAircraft && battle.type === 'land' && battle.aircraftRetreat
    ? 'aircraftLeave'
    : null;
}

// The result

/** The chances that an ending counts toward. */
function fieldsOf(reason: EndReason, [attacker, defender]: Pair): (keyof Chances | false)[] {
  switch (reason) {
    case 'defenderDestroyed':
      return ['pAttacker', attacker.some(isGround) && 'pCapture'];
    case 'attackerDestroyed':
      return ['pDefender'];
    case 'roundLimit':
    case 'aircraftLeave':
      return ['pDefender', 'pRetreat'];
    case 'bothDestroyed':
      return ['pDraw'];
    case 'onlyTransports':
      return [
        'pDraw',
        'pOnlyTransports',
        defender.length === 0 && 'pTransportsAlone',
        defender.some(unit => unit.defense > 0) && 'pEscortLost',
      ];
    case 'outOfReach':
    case 'submarinesSlipAway':
      return ['pDraw', 'pStalemate'];
  }
}

function clearingFieldsOf(start: Pair, [attacker, defender]: Pair): (keyof Chances | false)[] {
  const transports = start[0].filter(isTransport).length;
  const hasEveryTransport = transports > 0 && attacker.filter(isTransport).length === transports;
  return attacker.length > 0 && defender.length === 0
    ? ['pCleared', hasEveryTransport && 'pClearedWithTransports']
    : [];
}

function kindsIn(force: Force): UnitKind[] {
  const tests: [UnitKind, (unit: Piece) => boolean][] = [
    ['ground', isGround],
    ['aircraft', isAircraft],
    ['submarines', isSubmarine],
    ['warships', unit => isSurfaceShip(unit) && !isTransport(unit)],
    ['transports', isTransport],
  ];
  return tests.filter(([, test]) => force.some(test)).map(([kind]) => kind);
}

function outcomesOf(ends: Cases<Force>, start: Force): { outcomes: Outcome[]; ipcLoss: number } {
  const real = (force: Force): Force => force.filter(unit => !unit.isSpare);
  const total = (force: Force, field: 'cost' | 'printedCost'): number =>
    sum(force.map(unit => unit[field]));
  const cases = merged(
    ends.map(([force, p]) => [real(force), p]),
    nameOf,
  ).sort(([a], [b]) => a.length - b.length || total(a, 'printedCost') - total(b, 'printedCost'));
  const count = (force: Force): UnitCounts =>
    force.reduce<UnitCounts>((units, { id }) => ({ ...units, [id]: (units[id] ?? 0) + 1 }), {});
  return {
    outcomes: cases.map(([force, p]) => ({ units: count(force), p })),
    ipcLoss: sum(
      cases.map(([force, p]) => p * (total(real(start), 'cost') - total(force, 'cost'))),
    ),
  };
}

const NO_CHANCES: Chances = {
  pAttacker: 0,
  pDefender: 0,
  pDraw: 0,
  pRetreat: 0,
  pCapture: 0,
  pOnlyTransports: 0,
  pStalemate: 0,
  pTransportsAlone: 0,
  pEscortLost: 0,
  pCleared: 0,
  pClearedWithTransports: 0,
};

interface BookResult extends Omit<Result, 'mostLikely' | 'endings'>, DrawChances {
  /** One for each pair of forces that the battle may end with. */
  endings: Pick<Ending, 'reason' | 'attacker' | 'defender' | 'p'>[];
}

export function solveByTheBook(
  battle: BattleCase,
  edition: Edition = EDITIONS[battle.edition],
): BookResult {
  const { rules } = edition;
  const maxRounds = battle.maxRounds ?? null;
  const [attackerTypes, defenderTypes] = [battle.attacker, battle.defender].map(({ techs = [] }) =>
    edition.unitTypes.map(type =>
      withTechs(
        type,
        edition.techs.filter(({ id }) => techs.includes(id)),
      ),
    ),
  );
  const attacker = lineUp(attackerTypes, battle, true);
  const defender = lineUp(defenderTypes, battle, false);
  const gun = defenderTypes.find(
    unit => battle.type === 'land' && isAaGun(unit) && battle.defender.units[unit.id],
  );
  const ships = bombardmentDice(rules, attackerTypes, battle, attacker);
  const afterAa = merged(afterAaFire(rules, attacker, gun), nameOf);
  const result = {
    ...NO_CHANCES,
    expectedRounds: 0,
    expectedAaLosses: sum(afterAa.map(([force, p]) => p * (attacker.length - force.length))),
  };

  // States wait by rounds fought and then by size. Without a limit, all later rounds count as 1.
  const waiting: Map<string, { rounds: number; pair: Pair; p: number }>[] = [];
  const fullSize = attacker.length + defender.length;
  const enter = (rounds: number, [a, d]: Pair, p: number): void => {
    const pair: Pair = [a, withoutDoomedTransports(a, d)];
    const turn = rounds * (fullSize + 1) + fullSize - a.length - pair[1].length;
    const states = (waiting[turn] ??= new Map());
    states.set(pairName(pair), { rounds, pair, p: p + (states.get(pairName(pair))?.p ?? 0) });
  };
  pairs(afterAa, underFire(defender, rules.bombardmentVictimsFireBack ? [] : ships)).forEach(
    ([pair, p]) => enter(0, pair, p),
  );

  const ends: Cases<Pair> = [];
  const endings: BookResult['endings'] = [];
  for (let turn = 0; turn < waiting.length; turn++) {
    for (const { rounds, pair, p } of waiting[turn]?.values() ?? []) {
      const reason = endOf(battle, pair, rounds);
      if (reason) {
        const clearing = battle.type === 'sea' ? clearingFieldsOf([attacker, defender], pair) : [];
        [...fieldsOf(reason, pair), ...clearing].forEach(field => field && (result[field] += p));
        endings.push({ reason, attacker: kindsIn(pair[0]), defender: kindsIn(pair[1]), p });
        ends.push([pair, p]);
        continue;
      }
      const next = maxRounds === null ? 1 : rounds + 1;
      const cases = playRound(
        rules,
        pair,
        rounds === 0 && rules.bombardmentVictimsFireBack ? ships : [],
      );
      const repeats = ([left]: Cases<Pair>[number]): boolean =>
        next === rounds && pairName(left) === pairName(pair);
      const fought = p / (1 - sum(cases.filter(repeats).map(([, q]) => q)));
      result.expectedRounds += fought;
      cases.filter(item => !repeats(item)).forEach(([left, q]) => enter(next, left, fought * q));
    }
  }

  const [attackers, defenders] = [attacker, defender].map((start, side) =>
    outcomesOf(
      ends.map(([pair, p]) => [pair[side], p]),
      start,
    ),
  );
  return {
    ...result,
    endings,
    ipcLossAttacker: attackers.ipcLoss,
    ipcLossDefender: defenders.ipcLoss,
    attackerOutcomes: attackers.outcomes,
    defenderOutcomes: defenders.outcomes,
  };
}
