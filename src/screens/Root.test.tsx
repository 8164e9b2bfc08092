import { fireEvent, screen, within } from '@testing-library/react-native';
import { memoryStorage } from '../../test/memoryStorage';
import { button, count, openApp, openBattle, pass, press } from '../../test/openApp';
import { startPhoneClock } from '../../test/phoneClock';
import { slowEngine } from '../../test/slowEngine';
import * as inputs from '../components/setup/CountInput';
import { selectEntry } from '../reducers/setups';

const livePercent = () => screen.getByTestId('live-lead');

beforeEach(() => startPhoneClock());

test('a new player picks an edition, enters a battle and reads its odds', async () => {
  await openApp(memoryStorage());
  await press(/^Revised/);
  expect(button('Calculate')).toBeDisabled();
  await press('More: Attacker Tank');
  await fireEvent.changeText(count('Defender Infantry'), '1');
  await press('Calculate');
  expect(await screen.findByTestId('percent-attacker')).toHaveTextContent('50.0%');
  expect(screen.getByText('1.5 rounds')).toBeOnTheScreen();
});

test('Results gives the trade the right way round, and what is left', async () => {
  await openBattle(
    { Infantry: 6, Artillery: 2, Tank: 3, Fighter: 2 },
    { Infantry: 8, Tank: 1, Fighter: 2 },
  );
  await press('Calculate');
  expect(screen.getByTestId('headline')).toHaveTextContent('Takes the territory59.5%');
  expect(screen.getByTestId('ipc')).toHaveTextContent(
    'IPC lost37.7IPC destroyed43.1Attacker’s net+5.5',
  );
  expect(screen.getByTestId('attacker-left-fighter')).toHaveTextContent('Fighter1.4 of 267.2%');
});

test('the footer drops its figure at an edit, and then shows the new one', async () => {
  await openBattle({ Tank: 1 }, { Infantry: 1 });
  expect(livePercent()).toHaveTextContent('50.0%');
  await press('More: Attacker Tank');
  expect(livePercent()).toHaveTextContent('…');
  await pass(10);
  expect(livePercent()).toHaveTextContent('95.0%');
});

test('a what-if is applied with a tap, and can be undone', async () => {
  await openBattle({ Infantry: 2, Fighter: 2 }, { Infantry: 3 });
  await press('Calculate');
  await pass(100);
  await press(
    'Apply Must take, attacker’s choice: Takes the territory 78.3%, Attacker’s net IPC −4.2.',
  );
  expect(screen.getByTestId('headline')).toHaveTextContent(/78\.3%/);
  expect(screen.getByTestId('summary')).toHaveTextContent(/Must take/);
  await press(/^Undo/);
  expect(screen.getByTestId('headline')).toHaveTextContent(/42\.4%/);
});

test('Loss Order shows the odds of the order being edited, which counts only once saved', async () => {
  await openBattle({ Infantry: 6, Tank: 4 }, { Infantry: 5, Fighter: 2, Bomber: 2 });
  for (const [exit, percent] of [
    ['Cancel', '68.7%'],
    ['Save', '50.5%'],
  ]) {
    await press(/^Defender loss order/);
    await press('Weakest first');
    await pass(100);
    expect(screen.getAllByTestId(/^order-/)[0]).toHaveTextContent('Bomber ×2Defense 1 · 15 IPC');
    expect(livePercent()).toHaveTextContent('50.5%');
    await press(exit);
    await pass(100);
    expect(livePercent()).toHaveTextContent(percent);
  }
});

test('Loss Order says that must-take holds a unit back', async () => {
  await openBattle({ Infantry: 1, Fighter: 1 }, { Infantry: 1 });
  await fireEvent.press(screen.getByRole('switch', { name: /^Must take/ }));
  await press(/^Attacker loss order/);
  expect(screen.getByText(/one ground unit is held back/)).toBeOnTheScreen();
});

test('Calculate stays put while the focused field holds a refused number', async () => {
  const store = await openApp();
  await fireEvent(count('Attacker Bomber'), 'focus');
  for (const text of ['1', '15', '150']) {
    await fireEvent.changeText(count('Attacker Bomber'), text);
  }
  await press('Calculate');
  expect(screen.getByText('150 is over 99. Kept 1.')).toBeOnTheScreen();
  expect(selectEntry(store.getState()).attacker.units.bomber).toBe(1);
  expect(store.getState().calc.isResultsOpen).toBe(false);

  await fireEvent(count('Attacker Bomber'), 'blur');
  expect(count('Attacker Bomber')).toHaveDisplayValue('1');
  await press('Calculate');
  expect(store.getState().calc.isResultsOpen).toBe(true);
});

test('a second Clear leaves Undo for the first', async () => {
  const store = await openApp();
  const { attacker, defender } = selectEntry(store.getState());
  await press('Clear');
  await press('Clear');
  expect(count('Attacker Bomber')).toHaveDisplayValue('0');
  await press('Undo');
  expect(selectEntry(store.getState())).toMatchObject({ attacker, defender, maxRounds: 20 });
});

test('a technology is switched on and off again', async () => {
  await openBattle({ Bomber: 1 }, { Infantry: 1 });
  await press(/^Technologies applied/);
  await press(/^Germany\./);
  for (const shown of ['Germany. Heavy Bombers', 'Germany. No technologies']) {
    await fireEvent.press(screen.getByRole('switch', { name: /^Heavy Bombers/ }));
    expect(button(shown)).toBeOnTheScreen();
  }
});

test('holding + repeats until it is let go, and stops at the limit', async () => {
  await openBattle({ Tank: 94 }, {});
  const hold = async ticks => {
    await fireEvent(button('More: Attacker Tank'), 'longPress');
    for (let tick = 0; tick < ticks; tick++) {
      await pass(90);
    }
  };
  await hold(2);
  await fireEvent(button('More: Attacker Tank'), 'pressOut');
  await pass(1000);
  expect(count('Attacker Tank')).toHaveDisplayValue('97');
  await hold(5);
  await press('Fewer: Attacker Tank');
  await pass(1000);
  expect(count('Attacker Tank')).toHaveDisplayValue('98');
});

test('a stepper tap redraws one stepper', async () => {
  await openApp();
  const spy = jest.spyOn(inputs, 'CountInput');
  await press('More: Attacker Cruiser');
  expect(new Set(spy.mock.calls.map(([{ label }]) => label))).toEqual(
    new Set(['Attacker Cruiser']),
  );
  spy.mockRestore();
});

test('a long calculation pauses, is busy on Results, makes the offer, and is cancelled', async () => {
  const engine = slowEngine(60_000);
  await openApp();
  await pass(3300);
  expect(within(screen.getByTestId('live-odds')).getByText(/Tap Calculate/)).toBeOnTheScreen();
  await press('Calculate');
  expect(screen.queryByText('Calculating…')).toBeNull();
  await pass(300);
  expect(screen.getByText('Calculating…')).toBeOnTheScreen();
  await pass(30_200);
  await press('Keep waiting');
  expect(screen.queryByText('Keep waiting')).toBeNull();
  await press('Cancel');
  const { workedMs } = engine.runs[0];
  await pass(1000);
  expect(engine.runs).toEqual([{ workedMs }]);
});
