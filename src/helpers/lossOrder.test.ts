import fc from 'fast-check';
import { EDITIONS } from '../services/editions';
import { lossOrderInForce, mergeLossOrder } from './lossOrder';

const { anniv50, revised } = EDITIONS;
const everything = Object.fromEntries(anniv50.unitTypes.map(({ id }) => [id, 1]));

function inForce(edition, battleType, lossOrder, units = everything) {
  return lossOrderInForce(edition, battleType, 'attacker', { units, lossOrder }).map(
    ({ id }) => id,
  );
}

test('the default order is cheapest first, with the two ties settled', () => {
  expect(inForce(revised, 'sea', []).join(' ')).toBe(
    'transport submarine fighter destroyer bomber carrier battleship',
  );
  expect(inForce(anniv50, 'sea', []).join(' ')).toBe(
    'submarine destroyer fighter cruiser bomber carrier battleship transport',
  );
});

test('Anniversary transports stay last whatever was saved', () => {
  expect(
    inForce(anniv50, 'sea', ['transport', 'cruiser'], { transport: 1, cruiser: 1, submarine: 1 }),
  ).toEqual(['cruiser', 'submarine', 'transport']);
});

test('types added after a save join at the end, in default order', () => {
  const saved = mergeLossOrder(revised, 'land', 'attacker', [], ['fighter', 'tank']);
  expect(inForce(revised, 'land', saved)).toEqual([
    'fighter',
    'tank',
    'infantry',
    'artillery',
    'bomber',
  ]);
});

test('a sea order never puts infantry behind aircraft', () => {
  const saved = mergeLossOrder(revised, 'sea', 'attacker', [], ['bomber', 'battleship', 'fighter']);
  expect(inForce(revised, 'land', saved)).toEqual([
    'infantry',
    'artillery',
    'tank',
    'bomber',
    'fighter',
  ]);
});

test('a save holds for its battle type, and moves only aircraft in the other', () => {
  const shuffled = type =>
    fc.shuffledSubarray(inForce(revised, type, []), {
      minLength: inForce(revised, type, []).length,
    });
  const masked = order => order.map(id => (['fighter', 'bomber'].includes(id) ? 'aircraft' : id));
  fc.assert(
    fc.property(shuffled('land'), shuffled('sea'), (land, sea) => {
      const saved = mergeLossOrder(
        revised,
        'sea',
        'attacker',
        mergeLossOrder(revised, 'land', 'attacker', [], land),
        sea,
      );
      expect(inForce(revised, 'sea', saved)).toEqual(sea);
      expect(masked(inForce(revised, 'land', saved))).toEqual(masked(land));
    }),
    { seed: 1 },
  );
});
