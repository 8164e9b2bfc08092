import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import stored from '../../test/fixtures/stored-format-1.json';
import { memoryStorage } from '../../test/memoryStorage';
import { slowEngine } from '../../test/slowEngine';
import * as inputs from '../components/setup/CountInput';
import { selectEntry } from '../reducers/setups';
import { createStore } from '../reducers/store';
import { Root } from './Root';

const press = name => fireEvent.press(screen.getByRole('button', { name }));
const count = name => screen.getByLabelText(`${name} count`);

async function open(storage = memoryStorage(stored)) {
  const store = createStore(storage);
  await render(<Root store={store} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return store;
}

let spy;
beforeEach(() => jest.useFakeTimers());
afterEach(() => spy?.mockRestore());

test('a new player picks an edition, enters a battle and reads its odds', async () => {
  await open(memoryStorage());
  await press(/^Revised/);
  expect(screen.getByRole('button', { name: 'Calculate' })).toBeDisabled();
  await press('More: Attacker Tank');
  await fireEvent.changeText(count('Defender Infantry'), '1');
  await press('Calculate');
  expect(await screen.findByTestId('percent-attacker')).toHaveTextContent('50.0%');
  expect(screen.getByText('1.5 rounds')).toBeOnTheScreen();
});

test('Calculate stays put while the focused field holds a refused number', async () => {
  const store = await open();
  await fireEvent(count('Attacker Bomber'), 'focus');
  for (const text of ['1', '15', '150']) {
    await fireEvent.changeText(count('Attacker Bomber'), text);
  }
  await press('Calculate');
  expect(screen.getByText('150 is over 99. Kept 1.')).toBeOnTheScreen();
  expect(selectEntry(store.getState()).attacker.units.bomber).toBe(1);
  expect(store.getState().calc.status).toBe('idle');
});

test('a refused number in a field that has gone does not hold Calculate back', async () => {
  const store = await open();
  await fireEvent(count('Attacker Carrier'), 'focus');
  await fireEvent.changeText(count('Attacker Carrier'), 'x');
  await fireEvent.press(screen.getByRole('radio', { name: 'Land' }));
  await press('More: Defender Tank');
  await press('Calculate');
  expect(store.getState().calc.status).not.toBe('idle');
});

test('saving a side without ships keeps its order on land', async () => {
  const { attacker, ...setup } = JSON.parse(stored['setup:anniv50']);
  const army = { ...attacker, units: { infantry: 1, tank: 1 }, lossOrder: ['tank', 'infantry'] };
  await open(
    memoryStorage({ ...stored, 'setup:anniv50': JSON.stringify({ ...setup, attacker: army }) }),
  );
  await press(/^Attacker loss order/);
  await press('Save');
  await fireEvent.press(screen.getByRole('radio', { name: 'Land' }));
  expect(screen.getByText('Tank, Infantry')).toBeOnTheScreen();
});

test('a stepper tap redraws one stepper', async () => {
  await open();
  spy = jest.spyOn(inputs, 'CountInput');
  await press('More: Attacker Cruiser');
  expect(new Set(spy.mock.calls.map(([{ label }]) => label))).toEqual(
    new Set(['Attacker Cruiser']),
  );
});

test('a reorder counts only once it is saved', async () => {
  const store = await open();
  for (const [exit, order] of [
    ['Cancel', 'Battleship, Bomber'],
    ['Save', 'Bomber, Battleship'],
  ]) {
    await press(/^Attacker loss order/);
    await press('Move Bomber up');
    await press(exit);
    expect(screen.getByText(order)).toBeOnTheScreen();
  }
  expect(selectEntry(store.getState()).attacker.lossOrders.sea).toEqual([]);
});

test('a long calculation shows the busy indicator, then the offer, and Cancel leaves it', async () => {
  spy = slowEngine(60_000);
  const store = await open();
  await press('Calculate');
  expect(screen.queryByText('Calculating…')).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(200));
  expect(screen.getByText('Calculating…')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await press('Keep waiting');
  expect(screen.queryByText('Keep waiting')).toBeNull();
  await press('Cancel');
  expect(store.getState().calc.status).toBe('cancelled');
  expect(spy.mock.calls[0][1].aborted).toBe(true);
});

test('going to the background saves a change at once', async () => {
  const storage = memoryStorage(stored);
  await open(storage);
  await press('More: Attacker Cruiser');
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
  );
  expect(storage.json('setup:anniv50').attacker.units.cruiser).toBe(1);
});
