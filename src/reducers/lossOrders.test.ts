import { atTheTable } from '../../test/atTheTable';
import { startPhoneClock } from '../../test/phoneClock';
import { hasCustomOrder } from '../helpers/battle/forces';
import { afterMove } from '../helpers/battle/rankings';
import { rankingOf } from '../helpers/entry/entry';
import { selectMarked } from './battleSelectors';
import { setupCleared, sidesSwapped } from './setups';

let player;
const ranking = (role = 'attacker') => rankingOf(player.entry(), role);

beforeEach(async () => {
  startPhoneClock();
  player = await atTheTable();
});

test('a new type behind a ranked one is named until the order is saved', () => {
  player.switchTo('sea');
  player.enter({ transport: 1, destroyer: 1, battleship: 1 });
  player.save('attacker', ['destroyer', 'battleship', 'transport']);
  player.enter({ submarine: 3, destroyer: 1, battleship: 1 }, { destroyer: 4 });
  expect(player.headline()).toBe('81.6');
  expect(player.offer()).toEqual({
    text: 'New to the attacker’s order: submarines, lost after battleships.',
    tone: 'offer',
    mark: 'newToOrder',
    reorder: 'attacker',
    dismiss: expect.anything(),
  });
  expect(player.list('attacker')).toEqual(['destroyer', 'battleship', 'transport', 'submarine']);
  player.save('attacker', ['submarine', 'destroyer', 'battleship', 'transport']);
  expect([player.headline(), player.offer()]).toEqual(['88.7', null]);
});

test('"Transports last" from the default order ranks every type', () => {
  player.choose('classic');
  player.switchTo('sea');
  player.enter({ transport: 2, battleship: 1 }, { battleship: 1 });
  player.apply('Transports last');
  player.enter({ battleship: 1, submarine: 2, fighter: 1 }, { transport: 1, battleship: 2 });
  expect([player.headline(), player.offer()]).toEqual(['78.7', null]);
  expect(ranking().join(' ')).toBe('submarine fighter bomber carrier battleship transport');
});

test('"Transports last" in a saved order moves only the transports', () => {
  player.switchTo('sea');
  player.enter({ transport: 1, submarine: 1, battleship: 1 }, { destroyer: 1 });
  player.save('attacker', ['battleship', 'transport', 'bomber', 'submarine']);
  player.apply('Transports last');
  expect(ranking()).toEqual(['battleship', 'bomber', 'submarine', 'transport']);
});

test('"Weakest first" ranks every type, so none is ever new to it', () => {
  player.enter({ tank: 1 }, { infantry: 1, bomber: 1 });
  player.apply('Weakest first', 'defender');
  player.enter({ tank: 1 }, { artillery: 1, fighter: 1, bomber: 1, tank: 1 });
  expect([player.order('defender'), player.offer()]).toEqual([
    ['bomber', 'artillery', 'tank', 'fighter'],
    null,
  ]);
});

test('a move among the present types keeps the places of the absent ones', () => {
  player.enter({ infantry: 1, tank: 1, fighter: 1, bomber: 1 });
  player.save('attacker', ['infantry', 'fighter', 'bomber', 'tank']);
  player.enter({ infantry: 1, artillery: 1, tank: 1 });
  player.save('attacker', afterMove(player.list('attacker'), 4, 3, []));
  player.enter({ infantry: 2, tank: 1, fighter: 2, bomber: 1 }, { infantry: 5 });
  expect([player.headline(), player.offer()]).toEqual(['91.4', null]);
});

test('Anniversary transports are never new, or on the list to move', () => {
  player.choose('anniv50');
  player.switchTo('sea');
  player.enter({ submarine: 1, cruiser: 1 });
  player.save('attacker', ['cruiser', 'submarine']);
  player.set('attacker', { transport: 1 });
  expect([player.list('attacker'), player.offer()]).toEqual([['cruiser', 'submarine'], null]);
});

describe('with fighters saved before tanks, and neither present', () => {
  beforeEach(() => {
    player.enter({ tank: 1, fighter: 1 });
    player.save('attacker', ['fighter', 'tank']);
    player.enter({ infantry: 1, artillery: 1 });
  });

  test('the footer says nothing, and a Save without a change stores the list as shown', () => {
    expect(player.offer()).toBeNull();
    player.save('attacker');
    expect(ranking()).toEqual(['fighter', 'tank', 'infantry', 'artillery']);
  });

  test('Reset and Save stores the default', () => {
    player.reset('attacker');
    expect(ranking()).toEqual([]);
  });

  test('the line names the new types, and goes with them', () => {
    const after = units => {
      player.set('attacker', units);
      return player.offer()?.text.replace('New to the attacker’s order: ', '');
    };
    expect(after({ tank: 1 })).toBe('2 types, lost after tanks.');
    expect(after({ bomber: 1, fighter: 1 })).toBe('3 types, lost after tanks.');
    expect(after({ infantry: 0, artillery: 0 })).toBe('bombers, lost after tanks.');
    // Fighters and then bombers is the default order.
    expect(after({ tank: 0 })).toBeUndefined();
  });

  test('the line can be dismissed until another type is new, and the marks stay', () => {
    player.set('attacker', { tank: 1 });
    player.dismiss();
    player.set('attacker', { infantry: 9, artillery: 0 });
    expect([player.offer(), player.select(selectMarked).attacker.newToOrder]).toEqual([
      null,
      ['infantry'],
    ]);
    player.set('attacker', { bomber: 1 });
    expect(player.offer().text).toBe('New to the attacker’s order: 2 types, lost after tanks.');
  });

  test('a type that was dismissed is new again in another order', () => {
    player.set('attacker', { tank: 1 });
    player.dismiss();
    player.save('attacker', ['bomber', 'tank']);
    expect(player.offer().reorder).toBe('attacker');
  });

  test('and in the same order, after Clear', () => {
    const saved = ranking();
    player.set('attacker', { tank: 1 });
    const { units } = player.entry().attacker;
    player.dismiss();
    player.edit(setupCleared);
    player.save('attacker', saved);
    player.set('attacker', units);
    expect(player.offer()?.reorder).toBe('attacker');
  });

  test('the line yields to the aircraft that came along', () => {
    player.switchTo('sea');
    player.set('attacker', { fighter: 1 });
    player.switchTo('land');
    expect(player.offer().text).toBe('1 attacking aircraft came along.');
    player.dismiss();
    expect(player.offer().reorder).toBe('attacker');
  });

  test('Clear says that it has reset the order, and only then', () => {
    player.edit(setupCleared);
    expect(player.offer().text).toBe('Battle cleared, and custom loss orders reset.');
    player.enter({ tank: 1 });
    player.edit(setupCleared);
    expect(player.offer().text).toBe('Battle cleared.');
  });
});

test.each([
  ['land', 'Battle', () => player.set('attacker', { battleship: 1 }, 'bombarding')],
  ['land', 'Battle', () => player.set('attacker', { aaGun: 1 })],
  ['land', 'Both land and sea', () => player.set('defender', { submarine: 1 })],
  ['sea', 'Battle', () => player.set('defender', { submarine: 1 })],
  ['sea', 'Both land and sea', () => player.set('defender', { bomber: 1 })],
  ['sea', 'Both land and sea', () => player.set('attacker', { battleship: 1 }, 'bombarding')],
])('on %s, Clear says “%s cleared” (case %#)', (battleType, subject, enterMore) => {
  player.switchTo(battleType);
  player.enter({ fighter: 1 });
  enterMore();
  player.edit(setupCleared);
  expect(player.offer().text).toBe(`${subject} cleared.`);
});

test('an order stays with its role when sides are swapped', () => {
  player.enter({ infantry: 6, tank: 2 }, { infantry: 5, bomber: 2 });
  player.apply('Weakest first', 'defender');
  player.edit(sidesSwapped);
  expect(player.headline()).toBe('7.1');
  expect([ranking(), ranking('defender')]).toEqual([
    [],
    ['bomber', 'infantry', 'artillery', 'tank', 'fighter'],
  ]);
});

test('an order belongs to land or to sea', () => {
  player.enter({ infantry: 1, tank: 1, fighter: 1, carrier: 1, battleship: 1 });
  player.save('attacker', ['fighter', 'infantry', 'tank']);
  player.switchTo('sea');
  expect(player.order('attacker')).toEqual(['fighter', 'carrier', 'battleship']);
  player.reset('attacker');
  player.switchTo('land');
  expect(player.order('attacker')).toEqual(['fighter', 'infantry', 'tank']);
});

test('a ranked type keeps its place while it is absent', () => {
  player.enter({ infantry: 6, tank: 3, fighter: 2 }, { infantry: 10 });
  player.save('attacker', ['infantry', 'fighter', 'tank']);
  player.set('attacker', { infantry: 0 });
  player.save('attacker');
  player.set('attacker', { infantry: 6 });
  expect([player.headline(), player.offer()]).toEqual(['79.1', null]);
});

test('an order saved back to the default is the default', () => {
  player.enter({ tank: 1, fighter: 1 });
  player.save('attacker', ['fighter', 'tank']);
  expect(hasCustomOrder(player.battle(), 'attacker')).toBe(true);
  player.save('attacker', ['tank', 'fighter']);
  player.set('attacker', { infantry: 1 });
  expect(player.order('attacker')).toEqual(['infantry', 'tank', 'fighter']);
});
