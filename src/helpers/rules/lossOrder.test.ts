import { battleFrom } from '../../../test/battleCase';
import { EDITIONS } from '../../services/editions';
import { weakestFirst } from '../battle/rankings';
import { lossOrderOf } from './lossOrder';
import { idsOf } from './unitTypes';

const { anniv50, revised } = EDITIONS;
const everything = Object.fromEntries(anniv50.unitTypes.map(({ id }) => [id, 1]));

function inForce({ id }, type, lossOrder, units = everything) {
  const side = { units, lossOrder };
  const battle = battleFrom({ edition: id, type, attacker: side, defender: side });
  return idsOf(lossOrderOf(battle, 'attacker')).join(' ');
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
  ['defender', 'land', [], 'bomber infantry artillery tank fighter'],
  ['attacker', 'sea', [], 'transport carrier submarine fighter destroyer bomber battleship'],
  [
    'attacker',
    'sea',
    ['heavyBombers'],
    'transport carrier submarine fighter destroyer battleship bomber',
  ],
])('weakest first for the %s in a %s battle (case %#)', (role, battleType, techs, order) => {
  const side = { units: { fighter: 1 }, techs };
  const battle = battleFrom({
    edition: 'revised',
    type: battleType,
    attacker: side,
    defender: side,
  });
  expect(weakestFirst(battle, role).join(' ')).toBe(order);
});
