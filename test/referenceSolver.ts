// The rules page, played out literally: every roll of every round, with nothing pruned or shared.
// It uses edition data, and nothing else of the app's.
import { EDITIONS } from '../src/services/editions';

const has = (unit, special) => unit.special.includes(special);
const isAircraft = unit => unit.domain === 'air';
const isGround = unit => unit.domain === 'land';
const isSubmarine = unit => has(unit, 'cannotHitAir');
const sum = numbers => numbers.reduce((total, number) => total + number, 0);
const times = (count, item) => Array.from({ length: count ?? 0 }, () => ({ ...item }));

// Units and technologies

function withTechs(type, techs) {
  const unit = { ...type, printedCost: type.cost, attackDice: 1 };
  unit.supports = has(type, 'artillerySupport') ? 1 : 0;
  for (const { effect, targets, value } of techs.flatMap(tech => [tech, ...(tech.also ?? [])])) {
    if (targets.includes(type.id)) {
      const changes = {
        attackBonus: { attack: unit.attack + value },
        defenseBonus: { defense: unit.defense + value },
        costReduction: { cost: unit.cost - value },
        diceRoll: { attackDice: value },
        artillerySupport: { supports: value },
      };
      Object.assign(unit, changes[effect] ?? { special: [...unit.special, effect] });
    }
  }
  return unit;
}

function fightsIn(type, attacks, unit) {
  if (isAircraft(unit)) {
    return type === 'land' || attacks || !has(unit, 'cannotDefendAtSea');
  }
  return unit.domain === type && !has(unit, 'aa');
}

/**
 * A force is a list with one entry for each hit that it can take, in the order that it takes them.
 */
function lineUp(types, battle, attacks) {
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
    line.push(...line.splice(line.findLastIndex(isGround), 1));
  }
  const spares = line.filter(unit => unit.hitsToKill === 2);
  return [...spares.map(unit => ({ ...unit, isSpare: true, value: 0 })), ...line];
}

const nameOf = force => force.map(unit => (unit.isSpare ? '+' : unit.id)).join();

// Dice and hits

const hasDestroyer = force => force.some(unit => has(unit, 'antiSubmarine'));

function kindOfHit(unit, force) {
  if (isSubmarine(unit)) {
    return 'submarine';
  }
  return has(unit, 'needsDestroyer') && !hasDestroyer(force) ? 'blind' : 'any';
}

function canHit(force, targets) {
  const mayTake = {
    submarine: unit => !isAircraft(unit),
    blind: unit => !isSubmarine(unit),
    any: () => true,
  };
  return force.some(unit => unit.value > 0 && targets.some(mayTake[kindOfHit(unit, force)]));
}

function diceOf(force, isRolling) {
  let support = sum(force.map(unit => unit.supports));
  return force.filter(isRolling).flatMap(unit => {
    const bonus = has(unit, 'supportable') && support-- > 0 ? 1 : 0;
    return times(unit.dice, { value: unit.value + bonus, kind: kindOfHit(unit, force) });
  });
}

/** Adds up the chances of the cases that have the same name. */
function merged(cases, name) {
  const byName = new Map();
  for (const [item, p] of cases.filter(([, chance]) => chance > 0)) {
    byName.set(name(item), [item, p + (byName.get(name(item))?.[1] ?? 0)]);
  }
  return [...byName.values()];
}

/** Every number of hits of each kind, with its chance. */
function roll(dice) {
  return dice.reduce(
    (cases, { value, kind }) =>
      merged(
        cases.flatMap(([hits, p]) => [
          [hits, p * (1 - Math.min(value, 6) / 6)],
          [{ ...hits, [kind]: hits[kind] + 1 }, (p * Math.min(value, 6)) / 6],
        ]),
        JSON.stringify,
      ),
    [[{ submarine: 0, blind: 0, any: 0 }, 1]],
  );
}

function takeHits(force, { submarine, blind, any }) {
  const taken = [];
  return force.filter(unit => {
    const tried = [...taken, unit];
    const fits =
      tried.filter(isSubmarine).length <= submarine + any &&
      tried.filter(isAircraft).length <= blind + any &&
      tried.length <= submarine + blind + any;
    return !(fits && taken.push(unit));
  });
}

const underFire = (force, dice) =>
  merged(
    roll(dice).map(([hits, p]) => [takeHits(force, hits), p]),
    nameOf,
  );

const pairs = (attackers, defenders) =>
  attackers.flatMap(([a, p]) => defenders.map(([d, q]) => [[a, d], p * q]));

const pairName = ([a, d]) => `${nameOf(a)}|${nameOf(d)}`;

// A battle

function afterAaFire(rules, attacker, gun) {
  const isTarget = unit => isAircraft(unit) && !has(unit, 'aaImmune');
  const targets = gun ? attacker.filter(isTarget) : [];
  const groups = rules.aaVictims === 'lossOrder' ? [targets] : targets.map(unit => [unit]);
  return groups.reduce(
    (cases, group) =>
      cases.flatMap(([force, p]) =>
        roll(group.map(() => ({ value: gun.defense, kind: 'any' }))).map(([hits, q]) => [
          force.filter(unit => !group.slice(0, hits.any).includes(unit)),
          p * q,
        ]),
      ),
    [[attacker, 1]],
  );
}

function bombardmentDice(rules, types, { type, attacker: { units } }, attacker) {
  const landing = attacker.filter(isGround).length;
  const ships = types
    .filter(unit => type === 'land' && landing > 0 && has(unit, 'bombard'))
    .flatMap(unit => times(units[unit.id], { value: unit.attack, kind: 'any' }))
    .sort((a, b) => b.value - a.value);
  return rules.bombardmentLimitedByLanding ? ships.slice(0, landing) : ships;
}

/** The pairs of forces that one round may leave. */
function playRound(rules, attacker, defender, bombardment) {
  const attackerStrikes = !hasDestroyer(defender);
  const defenderStrikes = rules.defenderStrikesFirst && !hasDestroyer(attacker);
  const strike = (force, strikes) => diceOf(force, unit => strikes && has(unit, 'firstStrike'));
  const rest = (before, force, struck) => [
    ...diceOf(force, unit => !has(unit, 'firstStrike')),
    ...strike(rules.struckSubmarinesFire ? before : force, !struck),
  ];
  const afterStrike = pairs(
    underFire(attacker, strike(defender, defenderStrikes)),
    underFire(defender, strike(attacker, attackerStrikes)),
  );
  return merged(
    afterStrike.flatMap(([[a, d], p]) =>
      pairs(
        underFire(a, rest(defender, d, defenderStrikes)),
        underFire(d, [...rest(attacker, a, attackerStrikes), ...bombardment]),
      ).map(([pair, q]) => [pair, p * q]),
    ),
    pairName,
  );
}

function withoutDoomedTransports(attacker, defender) {
  const transports = defender.filter(unit => has(unit, 'defenseless'));
  return canHit(attacker, transports) && !canHit(defender, attacker)
    ? defender.filter(unit => !transports.includes(unit))
    : defender;
}

/** The result's fields that the battle counts toward if it ends here, or null if it goes on. */
function endOf(attacker, defender, rounds, maxRounds) {
  if (attacker.length === 0) {
    return defender.length === 0 ? ['pDraw'] : ['pDefender'];
  }
  if (attacker.every(unit => !unit.canAttack)) {
    const isAlone = defender.length === 0 ? ['pTransportsAlone'] : [];
    const isLost = defender.some(unit => unit.defense > 0) ? ['pEscortLost'] : [];
    return ['pDraw', 'pOnlyTransports', ...isAlone, ...isLost];
  }
  if (defender.length === 0) {
    return attacker.some(isGround) ? ['pAttacker', 'pCapture'] : ['pAttacker'];
  }
  const slipAway = rounds > 0 && attacker.every(isAircraft) && defender.every(isSubmarine);
  if (!canHit(attacker, defender) || slipAway) {
    return ['pDraw', 'pStalemate'];
  }
  return rounds === maxRounds ? ['pDefender', 'pRetreat'] : null;
}

// The result

function outcomesOf(ends, start) {
  const real = force => force.filter(unit => !unit.isSpare);
  const total = (force, field) => sum(force.map(unit => unit[field]));
  const cases = merged(
    ends.map(([force, p]) => [real(force), p]),
    nameOf,
  ).sort(([a], [b]) => a.length - b.length || total(a, 'printedCost') - total(b, 'printedCost'));
  const count = force =>
    force.reduce((units, { id }) => ({ ...units, [id]: (units[id] ?? 0) + 1 }), {});
  return {
    outcomes: cases.map(([force, p]) => ({ units: count(force), p })),
    ipcLoss: sum(
      cases.map(([force, p]) => p * (total(real(start), 'cost') - total(force, 'cost'))),
    ),
  };
}

export const CHANCES = [
  'pAttacker',
  'pDefender',
  'pDraw',
  'pRetreat',
  'pCapture',
  'pOnlyTransports',
  'pStalemate',
  'pTransportsAlone',
  'pEscortLost',
];

/** Solves a fixture's battle. The result has every field but `mostLikely`. */
export function solveByTheBook(battle, edition = EDITIONS[battle.edition]) {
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
    unit => battle.type === 'land' && has(unit, 'aa') && battle.defender.units[unit.id],
  );
  const ships = bombardmentDice(rules, attackerTypes, battle, attacker);
  const afterAa = merged(afterAaFire(rules, attacker, gun), nameOf);
  const result = {
    ...Object.fromEntries(CHANCES.map(field => [field, 0])),
    expectedRounds: 0,
    expectedAaLosses: sum(afterAa.map(([force, p]) => p * (attacker.length - force.length))),
  };

  // States wait by rounds fought and then by size. Without a limit, all later rounds count as 1.
  const waiting = [];
  const fullSize = attacker.length + defender.length;
  const enter = (rounds, [a, d], p) => {
    const pair = [a, withoutDoomedTransports(a, d)];
    const turn = rounds * (fullSize + 1) + fullSize - a.length - pair[1].length;
    const states = (waiting[turn] ??= new Map());
    states.set(pairName(pair), { rounds, pair, p: p + (states.get(pairName(pair))?.p ?? 0) });
  };
  pairs(afterAa, underFire(defender, rules.bombardmentVictimsFireBack ? [] : ships)).forEach(
    ([pair, p]) => enter(0, pair, p),
  );

  const ends = [];
  for (let turn = 0; turn < waiting.length; turn++) {
    for (const { rounds, pair, p } of waiting[turn]?.values() ?? []) {
      const fields = endOf(...pair, rounds, maxRounds);
      if (fields) {
        fields.forEach(field => (result[field] += p));
        ends.push([pair, p]);
        continue;
      }
      const next = maxRounds === null ? 1 : rounds + 1;
      const cases = playRound(
        rules,
        ...pair,
        rounds === 0 && rules.bombardmentVictimsFireBack ? ships : [],
      );
      const repeats = ([left]) => next === rounds && pairName(left) === pairName(pair);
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
    ipcLossAttacker: attackers.ipcLoss,
    ipcLossDefender: defenders.ipcLoss,
    attackerOutcomes: attackers.outcomes,
    defenderOutcomes: defenders.outcomes,
  };
}
