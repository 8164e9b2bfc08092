// Battle Setup's footer: no notice hides the forces, or the marks on them.
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import fc from 'fast-check';
import { Provider } from 'react-redux';
import { atTheTable } from '../../test/atTheTable';
import { game } from '../../test/gameTurns';
import { button, count, enter, notice, openBattle, pass, press } from '../../test/openApp';
import { startPhoneClock } from '../../test/phoneClock';
import { SetupFooter } from '../components/setup/SetupFooter';
import { appBackgrounded } from '../reducers/appEvents';
import { selectForm } from '../reducers/setups';
import { ROLES } from '../types';

const row = role => screen.getByTestId(`${role}-force`);
const heard = role => row(role).props['aria-label'].replace(/\u00a0/g, ' ');
const pieces = role =>
  within(row(role))
    .queryAllByTestId(/^brief-/, { includeHiddenElements: true })
    .map(({ props, children }) => `${children[0].children[0]} ${props.testID.slice(6)}`);

async function reorder(side, move) {
  await press(new RegExp(`^${side} loss order`));
  await press(`Move ${move}`);
  await press('Save');
}

const switchTo = name => fireEvent.press(screen.getByRole('radio', { name }));

beforeEach(() => startPhoneClock());

test('infantry that die last are marked while the notice is about aircraft', async () => {
  await openBattle({ Tank: 2, Fighter: 2 }, { Infantry: 3 });
  await reorder('Attacker', 'Fighter up');
  await switchTo('Sea');
  await enter({ Submarine: 1 });
  await switchTo('Land');
  await enter({ Infantry: 6 }, { Infantry: 8 });
  expect(screen.getByTestId('live-lead')).toHaveTextContent('59.1%');
  expect(notice()).toHaveTextContent('2 attacking aircraft came along.');
  expect(pieces('attacker')).toEqual(['2* fighter', '2 tank', '6! infantry']);
  expect(heard('attacker')).toBe(
    'Attacker: 2 fighters (came along), 2 tanks, 6 infantry (new to the loss order)',
  );
  await press('Dismiss notice');
  expect(notice()).toHaveTextContent('New to the attacker’s order: infantry, lost after tanks.');
  await press('Dismiss notice');
  expect(screen.getByTestId('conditions')).toHaveTextContent('Attacker’s order is custom');
  expect(pieces('attacker')).toEqual(['2 fighter', '2 tank', '6! infantry']);
});

test('aircraft whose count was opened are the player’s own, although the count is the same', async () => {
  await openBattle({ Fighter: 2, Bomber: 1 }, {}, 'Sea');
  await switchTo('Land');
  // Typing 2 over 2 changes no text, so nothing else is reported.
  await fireEvent(count('Attacker Fighter'), 'focus');
  await fireEvent(count('Attacker Fighter'), 'blur');
  await press('Remove');
  expect(pieces('attacker')).toEqual(['2 fighter']);
});

test('aircraft still come along if their count had the focus during the switch', async () => {
  await openBattle({}, {}, 'Sea');
  await fireEvent(count('Attacker Fighter'), 'focus');
  await enter({ Fighter: 2 });
  await switchTo('Land');
  expect(pieces('attacker')).toEqual(['2* fighter']);
});

test('one line names the new types of both sides, and leads to each order in turn', async () => {
  await openBattle({ Infantry: 6, Tank: 3, Fighter: 1 }, { Tank: 2, Fighter: 2, Bomber: 1 });
  await reorder('Attacker', 'Fighter up');
  await reorder('Defender', 'Bomber up');
  await enter({ Bomber: 1 }, { Infantry: 6, Tank: 0, Bomber: 0 });
  expect(screen.getByTestId('live-lead')).toHaveTextContent('94.7%');
  expect(notice()).toHaveTextContent('New at the end of both orders: 2 types.');
  expect(ROLES.map(role => pieces(role).pop())).toEqual(['1! bomber', '6! infantry']);
  for (const name of ['Reorder', 'Save', 'Reorder', 'Reset', 'Save']) {
    await press(name);
  }
  await pass(100);
  expect(screen.getByTestId('live-lead')).toHaveTextContent('87.0%');
  expect(button(/Show the options/)).toBeOnTheScreen();
});

test('an empty side has no flag', async () => {
  await openBattle({ Tank: 1 }, {});
  expect(ROLES.map(role => row(role).children.length)).toEqual([2, 0]);
});

test('through any turns, both forces are shown, and what should be marked is', async () => {
  const seen = { '!': 0, '*': 0, behindANotice: 0 };

  function expectedPieces(player, role) {
    const { units, lossOrders } = player.entry()[role];
    const saved = lossOrders[player.entry().battleType];
    const order = player.order(role);
    const isDefault = String(order) === String(player.list(role, []));
    const { carried } = player.select(selectForm);
    return order.map(id => {
      const isNew = !isDefault && !saved.includes(id);
      return `${units[id]}${isNew ? '!' : ''}${carried[role].includes(id) ? '*' : ''} ${id}`;
    });
  }

  function check(player) {
    ROLES.forEach(role => {
      const expected = expectedPieces(player, role);
      const [isNew, cameAlong] = ['!', '*'].map(
        sign => expected.filter(it => it.includes(sign)).length,
      );
      expect(pieces(role)).toEqual(expected);
      expect(heard(role).split('new to the loss order')).toHaveLength(isNew + 1);
      expect(heard(role).split('came along')).toHaveLength(cameAlong + 1);
      seen['!'] += isNew;
      seen['*'] += cameAlong;
      seen.behindANotice += Number(isNew > 0 && !player.offer().reorder);
    });
    expect(['notice', 'conditions'].filter(id => screen.queryByTestId(id))).toHaveLength(1);
  }

  await fc.assert(
    fc.asyncProperty(game, async turns => {
      const player = await atTheTable();
      await render(
        <Provider store={player.store}>
          <NavigationContainer>
            <SetupFooter room="full" />
          </NavigationContainer>
        </Provider>,
      );
      for (const move of turns.flatMap(([moves]) => moves)) {
        await act(async () => move(player));
        check(player);
      }
      await screen.unmount();
      player.store.dispatch(appBackgrounded());
    }),
    { seed: 4, numRuns: 60 },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(5);
});
