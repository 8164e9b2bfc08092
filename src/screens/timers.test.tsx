// What depends on a timer, on a thread that fires none while idle callbacks follow one another.
import { fireEvent, screen } from '@testing-library/react-native';
import stored from '../../test/fixtures/stored-format-3.json';
import { memoryStorage } from '../../test/memoryStorage';
import { button, count, moveApp, notice, openApp, pass, press } from '../../test/openApp';
import { startPhoneClock } from '../../test/phoneClock';
import { slowEngine } from '../../test/slowEngine';

let storage;
const savedCruisers = () => storage.json('setup:anniv50').attacker.units.cruiser;

beforeEach(() => {
  startPhoneClock();
  storage = memoryStorage(stored);
});

describe('during a slow calculation', () => {
  beforeEach(async () => {
    slowEngine(10_000);
    await openApp(storage);
  });

  test('Results shows its progress, and Cancel', async () => {
    await press('Calculate');
    await pass(5000);
    const { 'aria-valuenow': percent } = screen.getByLabelText('Progress').props;
    expect(percent).toBeCloseTo(50, -1);
    expect(button('Cancel')).toBeOnTheScreen();
    const [spinner] = screen.container.queryAll(({ type }) => type === 'ActivityIndicator');
    expect(spinner).toHaveProp('accessibilityLabel', 'Calculating');
  });

  test('the footer pauses after 3 s', async () => {
    await pass(3300);
    expect(screen.getByTestId('live-odds')).toHaveTextContent(/Tap Calculate/);
  });

  test('an edit is saved', async () => {
    await press('More: Attacker Cruiser');
    await pass(400);
    expect(savedCruisers()).toBe(1);
  });

  test('a held + repeats', async () => {
    await fireEvent(button('More: Attacker Cruiser'), 'longPress');
    for (let tick = 0; tick < 3; tick++) {
      await pass(160);
    }
    expect(count('Attacker Cruiser')).toHaveDisplayValue('4');
  });
});

describe('within 300 ms of an edit', () => {
  beforeEach(async () => {
    await openApp(storage);
    await press('More: Attacker Cruiser');
    await pass(100);
    expect(savedCruisers()).toBeUndefined();
  });

  test('a change of edition saves it, under its own edition', async () => {
    await press('Settings');
    await press(/^Edition/);
    await press(/^Classic/);
    expect(savedCruisers()).toBe(1);
    await pass(1000);
    expect(storage.items.get('setup:classic')).toBe(stored['setup:classic']);
  });

  test.each(['inactive', 'background'])('going %s saves it, with no timer', async state => {
    await moveApp(state);
    expect(savedCruisers()).toBe(1);
  });
});

test('a write that hangs is shown, and the last edit lands once it answers', async () => {
  await openApp(storage);
  storage.held.add('setup:anniv50');
  await press('More: Attacker Cruiser');
  await pass(2500);
  expect(notice()).toHaveTextContent('Couldn’t save the 50th Anniversary battle.');
  await press('More: Attacker Cruiser');
  await pass(400);
  storage.release();
  await pass(10);
  expect(savedCruisers()).toBe(2);
  expect(screen.queryByText(/^Couldn’t/)).toBeNull();
});

test('Retry writes what had failed', async () => {
  await openApp(storage);
  storage.failingWrites.add('setup:anniv50');
  await press('More: Attacker Cruiser');
  await pass(400);
  storage.failingWrites.clear();
  await press('Retry');
  expect(savedCruisers()).toBe(1);
  expect(screen.queryByText(/^Couldn’t/)).toBeNull();
});

test('Retry on Loss Order brings the stored order into the list, and Save keeps it', async () => {
  storage.failingReads.add('setup:anniv50');
  await openApp(storage);
  await press(/^Attacker loss order/);
  await press('Weakest first');
  storage.failingReads.clear();
  await press('Retry');
  await pass(10);
  expect(screen.getAllByTestId(/^order-/).map(({ props }) => props.testID)).toEqual([
    'order-battleship',
    'order-bomber',
  ]);
  await press('Save');
  await pass(400);
  expect(storage.items.get('setup:anniv50')).toBe(stored['setup:anniv50']);
});

test('technologies are said to be unread until they are read, also without the notice', async () => {
  storage.failingReads.add('techs:anniv50');
  await openApp(storage);
  await press('Dismiss notice');
  expect(screen.getByTestId('conditions')).toHaveTextContent(/Technologies not read/);
  await press('Calculate');
  expect(screen.getByTestId('summary')).toHaveTextContent(/so the odds leave them out/);
  const results = screen.container.queryAll(({ type }) => type === 'RNSScreen').pop();
  await fireEvent(results, 'dismissed', { nativeEvent: { dismissCount: 1 } });
  expect(button(/^Technologies applied: Not read/)).toBeOnTheScreen();
  storage.failingReads.clear();
  await press('More: Attacker Cruiser');
  await pass(400);
  expect(button('Technologies applied: 1')).toBeOnTheScreen();
});
