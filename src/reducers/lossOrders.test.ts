import { atTheTable } from '../../test/atTheTable';
import { startPhoneClock } from '../../test/phoneClock';
import { hasCustomOrder } from '../helpers/battle';
import { setupCleared, sidesSwapped } from './setups';

let player;
const ranking = (role = 'attacker') => player.entry()[role].lossOrders.land;

beforeEach(async () => {
  startPhoneClock();
  player = await atTheTable();
});

test('a new type that is in its usual place at the end gets no offer', () => {
  player.enter({}, { infantry: 1, bomber: 1 });
  player.save('defender', ['bomber', 'infantry']);
  player.enter({ infantry: 7, tank: 4 }, { infantry: 6, fighter: 2, bomber: 1 });
  expect([player.headline(), player.offer()]).toEqual(['64.5', null]);
});

test('a Save with a change stores the list on screen and nothing else', () => {
  player.choose('classic');
  player.enter({ infantry: 1, tank: 1, fighter: 1, bomber: 1 });
  player.save('attacker', ['infantry', 'tank', 'bomber', 'fighter']);
  player.enter({ infantry: 1, fighter: 1 });
  player.save('attacker', ['fighter', 'infantry']);
  expect(ranking()).toEqual(['fighter', 'infantry']);
  player.enter({ infantry: 6, tank: 3 }, { infantry: 7 });
  expect(player.headline()).toBe('86.7');
});

describe('with fighters saved before tanks, and neither present', () => {
  beforeEach(() => {
    player.enter({ tank: 1, fighter: 1 });
    player.save('attacker', ['fighter', 'tank']);
    player.enter({ infantry: 1, artillery: 1 });
  });

  test('a Save without a change stores nothing', () => {
    const before = player.entry();
    player.save('attacker', ['infantry', 'artillery']);
    expect(player.entry()).toBe(before);
    player.enter({ infantry: 6, tank: 2, fighter: 2 }, { infantry: 9 });
    expect(player.headline()).toBe('37.8');
    expect(player.offer().text).toBe('Attacker loses infantry after tanks.');
    player.accept();
    expect([player.headline(), player.offer()]).toEqual(['75.2', null]);
  });

  test('Reset and Save stores the default, though the list looks the same', () => {
    player.reset('attacker');
    expect(ranking()).toEqual([]);
  });

  test('one tap puts every new type in its usual place', () => {
    player.enter({ infantry: 1, artillery: 1, tank: 1, bomber: 1 });
    expect(player.offer().text).toBe('Attacker loses infantry and artillery after tanks.');
    player.accept();
    expect(ranking()).toEqual(['infantry', 'artillery', 'fighter', 'tank', 'bomber']);
  });

  test('dismissing the offer changes nothing, and the next battle gets it again', () => {
    player.enter({ infantry: 6, tank: 2 });
    const before = player.entry();
    player.dismiss();
    expect(player.entry()).toBe(before);
    player.set('attacker', { infantry: 7 });
    expect(player.offer()).toBeNull();
    player.set('attacker', { tank: 0 });
    player.set('attacker', { tank: 3 });
    expect(player.offer().accept.label).toBe('Usual place');
  });

  test('a what-if stores its list and nothing else', () => {
    player.enter({ infantry: 1, tank: 1 }, { infantry: 1 });
    player.apply('Weakest first');
    expect(ranking()).toEqual([]);
  });

  test('Clear says that it has reset the order, and only then', () => {
    player.edit(setupCleared);
    expect(player.offer().text).toBe('Battle cleared, and custom loss orders reset.');
    player.enter({ tank: 1 });
    player.edit(setupCleared);
    expect(player.offer().text).toBe('Battle cleared.');
  });
});

test('an order stays with its role when sides are swapped', () => {
  player.enter({ infantry: 6, tank: 2 }, { infantry: 5, bomber: 2 });
  player.apply('Weakest first', 'defender');
  player.edit(sidesSwapped);
  expect(player.headline()).toBe('7.1');
  expect([ranking(), ranking('defender')]).toEqual([[], ['bomber', 'infantry']]);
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
  player.save('attacker', ['fighter', 'tank']);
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
