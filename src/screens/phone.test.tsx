// What only a phone does, driven by the events that React Native's own modules listen for.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform, TextInput } from 'react-native';
import stored from '../../test/fixtures/stored-format-2.json';
import { memoryStorage } from '../../test/memoryStorage';
import { button, count, openApp, pass, press } from '../../test/openApp';
import { slowEngine } from '../../test/slowEngine';
import { selectEntry } from '../reducers/setups';

const emit = (event, payload) => act(async () => DeviceEventEmitter.emit(event, payload));
const moveApp = state => emit('appStateDidChange', { app_state: state });
const hostWith = prop => screen.container.queryAll(({ props }) => prop in props)[0];
const announced = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();
const tapAt = (name, pageX, pageY) =>
  fireEvent.press(button(name), { timeStamp: Date.now(), nativeEvent: { pageX, pageY } });

beforeEach(() => {
  jest.useFakeTimers();
  AccessibilityInfo.announceForAccessibility.mockClear();
});

test('these tests run as the platform that they are meant for', () => {
  expect(Platform.OS).toBe(global.TESTED_PLATFORM);
});

async function slowResults() {
  const engine = slowEngine(60_000);
  await openApp();
  await press('Calculate');
  await pass(500);
  return engine.runs[0];
}

async function expectStopped(run) {
  const { workedMs } = run;
  await pass(1000);
  expect(workedMs).toBeGreaterThan(0);
  expect(run.workedMs).toBe(workedMs);
}

if (Platform.OS === 'android') {
  describe('the hardware Back button', () => {
    test('closes a dialog', async () => {
      await openApp();
      await press(/^Max rounds/);
      // Android sends Back to an open modal, and not to BackHandler.
      await fireEvent(hostWith('onRequestClose'), 'requestClose');
      expect(screen.queryByRole('radio', { name: 'All' })).toBeNull();
      expect(button('Calculate')).toBeOnTheScreen();
    });

    test('leaves Loss Order without saving', async () => {
      const store = await openApp();
      const before = selectEntry(store.getState());
      await press(/^Attacker loss order/);
      await press('Move Bomber up');
      await emit('hardwareBackPress');
      expect(screen.queryByText('Weakest first')).toBeNull();
      expect(selectEntry(store.getState())).toBe(before);
      expect(store.getState().calc.preview).toBeNull();
    });

    test('cancels a running calculation', async () => {
      const run = await slowResults();
      await emit('hardwareBackPress');
      expect(screen.queryByText('Calculating…')).toBeNull();
      await expectStopped(run);
    });
  });
}

test('a calculation stops when the views are destroyed', async () => {
  const run = await slowResults();
  await screen.unmount();
  await expectStopped(run);
});

describe('going to the background', () => {
  test('saves a change at once', async () => {
    const storage = memoryStorage(stored);
    await openApp(storage);
    await press('More: Attacker Cruiser');
    await moveApp('background');
    expect(storage.json('setup:anniv50').attacker.units.cruiser).toBe(1);
  });

  test('holds a calculation, and its time counts toward no offer', async () => {
    const run = await slowResults();
    await moveApp('background');
    await expectStopped(run);
    await pass(40_000);
    await moveApp('active');
    await pass(1000);
    expect(run.workedMs).toBeGreaterThan(1000);
    expect(screen.queryByText('Keep waiting')).toBeNull();
  });
});

describe('a count with the focus', () => {
  test('is selected whole, on a plain ground', async () => {
    await openApp();
    await fireEvent(count('Defender Destroyer'), 'focus');
    expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(0, 1);
    expect(count('Defender Destroyer')).toHaveStyle({ backgroundColor: '#FFFFFF' });
  });

  test('has the footer lifted clear of the keyboard', async () => {
    await openApp();
    const frame = screen.getByTestId('keyboard-frame');
    const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 700 } };
    await fireEvent(frame, 'layout', { persist() {}, nativeEvent });
    await emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 300 },
    });
    const { paddingBottom } = Object.assign({}, ...frame.props.style.flat());
    expect(paddingBottom).toBeGreaterThan(200);
    expect(paddingBottom).toBeLessThan(300);
  });

  test('doesn’t make a dialog swallow its first tap', async () => {
    await openApp();
    await press(/^Max rounds/);
    const [sheet] = hostWith('onRequestClose').queryAll(({ type }) => type === 'RCTScrollView');
    expect(sheet).toHaveProp('keyboardShouldPersistTaps', 'handled');
  });
});

describe('a screen reader', () => {
  test('hears the odds, a refusal and an offer', async () => {
    await openApp();
    await pass(10);
    await fireEvent.changeText(count('Attacker Bomber'), '122');
    await press('Clear');
    expect(announced()).toEqual([
      expect.stringMatching(/^Clears the sea zone \d+\.\d\d%$/),
      '122 is over 99. Kept 1.',
      'Add a unit to each side.',
      'Battle cleared, and custom loss orders reset.',
    ]);
  });

  test('hears a storage fault once, however many screens are open', async () => {
    const storage = memoryStorage(stored);
    storage.failingWrites.add('settings');
    await openApp(storage);
    await press('Settings');
    await fireEvent.press(screen.getByRole('radio', { name: '0' }));
    await pass(10);
    expect(announced().filter(text => text.startsWith('Couldn’t'))).toEqual([
      'Couldn’t save the settings.',
    ]);
  });

  test('leaves a dialog with the escape gesture', async () => {
    await openApp();
    await press(/^Max rounds/);
    await fireEvent(hostWith('onAccessibilityEscape'), 'accessibilityEscape');
    expect(screen.queryByRole('radio', { name: 'All' })).toBeNull();
  });

  test('steps through a plot', async () => {
    await openApp();
    await press('Calculate');
    await pass(10);
    const plot = screen.getByLabelText('Attacker outcomes');
    await fireEvent(plot, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    expect(plot).toHaveAccessibilityValue({ now: 1 });
  });
});

test('the second half of a double tap is dropped, and other quick taps count', async () => {
  await openApp();
  await press(/^Max rounds/);
  await tapAt('Cancel', 50, 800);
  await pass(170);
  await tapAt('Clear', 54, 803);
  await tapAt('More: Attacker Bomber', 160, 600);
  await tapAt('More: Attacker Bomber', 160, 600);
  expect(count('Attacker Bomber')).toHaveDisplayValue('3');
});
