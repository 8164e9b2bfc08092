import { fought } from '../../../test/examples';
import { EDITIONS } from '../../services/editions';
import { relevantTechs } from '../../services/relevantTechs';
import * as summary from './summary';

const describeSide = (of, role) => summary.describeSide(of, role, relevantTechs(of, role));
const describeBriefly = of =>
  summary.describeBriefly(
    of,
    ['attacker', 'defender'].flatMap(role => relevantTechs(of, role)),
  );

const techs = EDITIONS.anniv50.techs.map(({ id }) => id);
const { battle } = fought(
  'anniv50',
  'land',
  { units: { infantry: 1, bomber: 1, fighter: 1, cruiser: 3 }, lossOrder: ['bomber'], techs },
  { units: { infantry: 2, fighter: 1, aaGun: 1 }, techs },
  { maxRounds: 2, mustTake: true },
);

test('a side’s summary says what was calculated', () => {
  expect(describeSide(battle, 'attacker').conditions).toBe(
    'Shore bombardment: 1\u00a0cruiser · Max 2 rounds · Must take · Custom order: bombers, infantry, fighters · Jet Fighters · Heavy Bombers',
  );
  expect(describeSide(battle, 'defender')).toEqual({
    force: '2\u00a0infantry, 1\u00a0fighter, 1\u00a0AA\u00a0gun',
    conditions: 'Radar',
  });
});

test('the footer names what is in force', () => {
  expect(describeBriefly(battle)).toBe(
    '1 bombarding · AA gun · Max 2 rounds · Must take · Attacker’s order is custom · 3 techs',
  );
});

test.each([
  [{ cruiser: 1 }, 'Submarines don’t submerge'],
  [{ cruiser: 1, destroyer: 1 }, ''],
])('against %j, the defender’s summary says %j', (attackers, conditions) => {
  const atSea = fought('anniv50', 'sea', attackers, { submarine: 1 }).battle;
  expect(describeSide(atSea, 'defender').conditions).toBe(conditions);
});

const BOTH = { mustTake: true, aircraftRetreat: true };

test.each([
  ['land', { tank: 1, fighter: 1 }, { aircraftRetreat: true }, 'Aircraft leave'],
  ['land', { tank: 1, fighter: 1 }, BOTH, 'Must take'],
  ['land', { tank: 1, fighter: 1 }, { aircraftRetreat: true, maxRounds: 2 }, 'Max 2 rounds'],
  ['land', { fighter: 1 }, BOTH, 'Aircraft leave'],
  ['land', { tank: 1 }, BOTH, ''],
  ['sea', { fighter: 1 }, BOTH, ''],
])('on %s, %j with %j names only what can act: %j', (type, attackers, options, named) => {
  const chosen = fought('revised', type, attackers, { fighter: 1 }, options).battle;
  expect(describeSide(chosen, 'attacker').conditions).toBe(named);
  expect(describeBriefly(chosen)).toBe(named);
});

const CONVOY = { transport: 2, destroyer: 1 };
const ESCORT_FIRST = { units: CONVOY, lossOrder: ['destroyer'] };

test.each([
  ['revised', { fighter: 1 }, CONVOY, 'Defender loses transports first'],
  ['revised', CONVOY, { transport: 3 }, 'Attacker loses transports first'],
  ['revised', CONVOY, CONVOY, 'Both sides lose transports first'],
  ['revised', CONVOY, ESCORT_FIRST, 'Defender’s order is custom · Attacker loses transports first'],
  ['revised', ESCORT_FIRST, ESCORT_FIRST, 'Both orders are custom'],
  ['anniv50', CONVOY, CONVOY, ''],
])('in %s, the footer says of %j v %j: %j', (edition, attacker, defender, line) => {
  expect(describeBriefly(fought(edition, 'sea', attacker, defender).battle)).toBe(line);
});
