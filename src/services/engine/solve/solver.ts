import { createAccuracy } from '../budget/accuracy';
import type { Accuracy } from '../budget/accuracy';
import { createMemory } from '../budget/memory';
import type { Memory } from '../budget/memory';
import { createPacer } from '../budget/pacing';
import type { IsDue, Steps } from '../budget/pacing';
import type { Engagement } from '../rules/engagement';
import { sizeOf } from '../rules/line';
import { SUBMARINES } from '../rules/targeting';
import type { HitKind } from '../rules/targeting';
import { createArmy } from '../state/army';
import type { Army, Node } from '../state/army';
import { takeCensus } from '../state/census';
import type { Census, SuccessorTables } from '../state/census';
import { createPool } from '../state/pool';
import { createTable } from '../state/table';
import type { Table } from '../state/table';
import { checkForces, forecastDrops } from './forecast';
import { createTally } from './tally';
import type { Tally } from './tally';

/** One battle's calculation. */
export interface Solver {
  engagement: Engagement;
  attacker: Army;
  defender: Army;
  /** Every defending force, by id. The last is the empty one. */
  defenders: Node[];
  successors: SuccessorTables;
  /** What is left of each defending force without its transports, once that is known. */
  afterTransportsSunk: (Node | null)[];
  /**
   * Every attacking force, by id, in a battle with submarines. Without any, it takes only plain
   * hits, and attacking forces are made as they are reached.
   */
  attackers: Census | null;
  table: Table;
  tally: Tally;
  accuracy: Accuracy;
  memory: Memory;
  isDue: IsDue;
}

/**
 * Orders the defending forces by submarines and then by size. The forces that one round leaves then
 * lie close together in a spread, which keeps loops short.
 */
function defenderRank({ line }: Army): (node: Node) => number {
  const sizes = sizeOf(line) + 1;
  const submarines = line.flatMap(({ unitClass }, index) =>
    unitClass === SUBMARINES ? index : [],
  );
  return ({ force: { counts, size } }) =>
    submarines.reduce((rank, index) => rank + sizes * counts[index], size);
}

/** Counts the forces, and refuses a battle with too many. */
export function* createSolver(engagement: Engagement): Steps<Solver> {
  const memory = createMemory();
  const isDue = createPacer();
  const attacker = createArmy(engagement.attacker, memory);
  const defender = createArmy(engagement.defender, memory);
  const hasSubmarines = attacker.line
    .concat(defender.line)
    .some(({ unitClass }) => unitClass === SUBMARINES);
  const kindsFrom = ({ line }: Army): Record<HitKind, boolean> => ({
    plain: true,
    submarine: line.some(({ hitKindAlone }) => hitKindAlone === 'submarine'),
    blind: hasSubmarines && line.some(({ hitKindAlone }) => hitKindAlone === 'blind'),
  });

  const { nodes: defenders, successors } = yield* takeCensus(
    defender,
    {
      kinds: { ...kindsFrom(attacker), [engagement.bombardment.earlyHitKind]: true },
      rankOf: defenderRank(defender),
      check: count => checkForces(engagement, 0, count),
    },
    isDue,
  );
  const attackers = hasSubmarines
    ? yield* takeCensus(
        attacker,
        {
          kinds: kindsFrom(defender),
          rankOf: ({ key }) => key,
          check: count => checkForces(engagement, count, defenders.length),
        },
        isDue,
      )
    : null;

  return {
    engagement,
    attacker,
    defender,
    defenders,
    successors,
    afterTransportsSunk: new Array(defenders.length).fill(null),
    attackers,
    table: createTable(createPool(defenders.length, memory)),
    tally: createTally(defenders.length),
    accuracy: createAccuracy(forecastDrops(engagement, attackers?.nodes.length, defenders.length)),
    memory,
    isDue,
  };
}
