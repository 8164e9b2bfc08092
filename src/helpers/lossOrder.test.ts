import { EDITIONS } from '../services/editions';
import { idsOf, inUsualPlaces, lossOrderInForce, weakestFirst } from './lossOrder';
import { rosterOf } from './roster';

const { anniv50, revised } = EDITIONS;
const everything = Object.fromEntries(anniv50.unitTypes.map(({ id }) => [id, 1]));

function inForce(edition, battleType, lossOrder, units = everything) {
  return idsOf(lossOrderInForce(edition, battleType, 'attacker', { units, lossOrder })).join(' ');
}

test('the default order is cheapest first, with the two ties settled', () => {
  expect(inForce(revised, 'sea', [])).toBe(
    'transport submarine fighter destroyer bomber carrier battleship',
  );
  expect(inForce(anniv50, 'sea', [])).toBe(
    'submarine destroyer fighter cruiser bomber carrier battleship transport',
  );
});

test('Anniversary transports stay last whatever was saved', () => {
  expect(
    inForce(anniv50, 'sea', ['transport', 'cruiser'], { transport: 1, cruiser: 1, submarine: 1 }),
  ).toBe('cruiser submarine transport');
});

test('types added after a save join at the end, in default order', () => {
  expect(inForce(revised, 'land', ['fighter', 'tank'])).toBe(
    'fighter tank infantry artillery bomber',
  );
});

test.each([
  ['bomber infantry', 'fighter', 'bomber infantry fighter'],
  ['fighter tank', 'artillery infantry', 'infantry artillery fighter tank'],
  ['artillery bomber infantry fighter', 'tank', 'artillery bomber infantry tank fighter'],
])('%s takes in %s as %s', (ranking, newTypes, expected) => {
  expect(inUsualPlaces(revised, ranking.split(' '), newTypes.split(' ')).join(' ')).toBe(expected);
});

test.each([
  ['defender', 'land', [], 'bomber infantry artillery tank fighter'],
  ['attacker', 'sea', [], 'transport carrier submarine fighter destroyer bomber battleship'],
  [
    'attacker',
    'sea',
    revised.techs,
    'transport carrier submarine fighter destroyer battleship bomber',
  ],
])('weakest first for the %s in a %s battle (case %#)', (role, battleType, techs, order) => {
  const { combatants } = rosterOf(revised, techs, battleType, role);
  expect(idsOf(weakestFirst(combatants, role)).join(' ')).toBe(order);
});
