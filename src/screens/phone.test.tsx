// What only a phone does, driven by the events that React Native's own modules listen for.
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Platform, ScrollView, TextInput, View } from 'react-native';
import stored from '../../test/fixtures/stored-format-2.json';
import { memoryStorage } from '../../test/memoryStorage';
import { button, count, emit, moveApp, openApp, openBattle, pass, press } from '../../test/openApp';
import { startPhoneClock } from '../../test/phoneClock';
import { slowEngine } from '../../test/slowEngine';
import { selectEntry } from '../reducers/setups';

const hostWith = prop => screen.container.queryAll(({ props }) => prop in props)[0];
const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
const announced = () =>
  announce.mock.calls.map(([text, { queue }]) => (queue ? `then: ${text}` : text));
/** `timestamp` is when the finger lifted, and `timeStamp` when the app came to handle that. */
const tapAt = (name, pageX, pageY, timestamp = Date.now()) =>
  fireEvent.press(button(name), {
    timeStamp: Date.now(),
    nativeEvent: { pageX, pageY, timestamp },
  });

beforeEach(() => {
  startPhoneClock();
  announce.mockClear();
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

    test('ends the focus when it hides the keypad, so that the next tap selects the count', async () => {
      await openBattle({ Tank: 12 }, {});
      const field = count('Attacker Tank');
      TextInput.prototype.blur.mockImplementationOnce(() => field.props.onBlur());
      await fireEvent(field, 'focus');
      await fireEvent.changeText(field, '12');
      await emit('keyboardDidHide', { endCoordinates: { screenY: 800, height: 0 } });
      TextInput.prototype.setSelection.mockClear();
      await fireEvent(field, 'focus');
      expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(0, 2);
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

  test('is selected again after a step or an Undo, so that the next key replaces it', async () => {
    await openBattle({}, {});
    await fireEvent(count('Attacker Tank'), 'focus');
    await fireEvent.changeText(count('Attacker Tank'), '9');
    TextInput.prototype.setSelection.mockClear();
    await press('More: Attacker Tank');
    await press('Undo');
    expect(TextInput.prototype.setSelection.mock.calls).toEqual([
      [0, 2],
      [0, 1],
    ]);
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

  test('is scrolled clear of the footer once the keypad is up', async () => {
    await openApp();
    const field = { measureInWindow: done => done(0, 400, 50, 44) };
    const focused = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
    View.prototype.measureInWindow.mockImplementationOnce(done => done(0, 64, 390, 200));
    await emit('keyboardDidShow', {
      endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 300 },
    });
    focused.mockRestore();
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 188, animated: false });
  });

  test('in a short window has a footer without forces or options, but with refusals', async () => {
    await openBattle({ Tank: 1 }, { Infantry: 1 });
    const shownAt = async height => {
      await fireEvent(screen.getByTestId('screen'), 'layout', {
        nativeEvent: { layout: { height } },
      });
      return ['live-odds', 'conditions', 'forces', 'notice'].filter(id => screen.queryByTestId(id));
    };
    expect(await shownAt(244)).toEqual(['live-odds']);
    expect(await shownAt(504)).toEqual(['live-odds', 'conditions', 'forces']);
    // Hidden behind another screen, which is not a short window.
    expect(await shownAt(0)).toEqual(['live-odds', 'conditions', 'forces']);
    await fireEvent.changeText(count('Attacker Tank'), '150');
    expect(await shownAt(244)).toEqual(['live-odds', 'notice']);
  });

  test.each([
    ['Land', { Tank: 1, Fighter: 1 }, [3, 3, 2]],
    ['Sea', { Transport: 1, Fighter: 1 }, [6, 2, 2]],
  ])('%s: above any keypad, the table is no higher than on land', async (type, attackers, rows) => {
    await openBattle(attackers, { Fighter: 1, [Object.keys(attackers)[0]]: 1 }, type);
    const window = Dimensions.get('window').height;
    const shown = [];
    for (const height of [window - 100, window - 100 - 216, 244]) {
      await fireEvent(screen.getByTestId('screen'), 'layout', {
        nativeEvent: { layout: { height } },
      });
      shown.push(screen.getAllByTestId('live-row').length);
      expect(screen.getByTestId('live-odds')).toHaveTextContent(/%.*net IPC[+−]?\d/);
    }
    expect(shown).toEqual(rows);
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
    await pass(100);
    await pass(500);
    await fireEvent.changeText(count('Attacker Bomber'), '122');
    await press('Clear');
    await pass(500);
    expect(announced()).toEqual([
      expect.stringMatching(/^then: Max 20 rounds, custom order: .*Clears the sea zone \d+\.\d\d%/),
      expect.stringMatching(/^then: If all out: .*Clears the sea zone \d+\.\d\d%/),
      '122 is over 99. Kept 1.',
      'Both land and sea cleared, and custom loss orders reset.',
      'then: Add a unit to each side.',
    ]);
  });

  test('hears only the last odds of a run of taps', async () => {
    await openBattle({ Tank: 1 }, { Infantry: 1 });
    await press('More: Attacker Tank');
    await pass(100);
    await press('More: Attacker Tank');
    await pass(100);
    await pass(500);
    expect(announced()).toEqual([
      'then: Takes the territory 99.8%, Attacker’s net IPC +1.1, Defender keeps it 0.2%.',
    ]);
  });

  test('hears each attack under its title, and can read both again', async () => {
    await openBattle({ Infantry: 1, Fighter: 2 }, { Infantry: 2 });
    await pass(500);
    const attacks = [
      'Must take is off: Takes the territory 30.1%, Attacker’s net IPC −0.3.',
      'If must take: Takes the territory 83.7%, Attacker’s net IPC −5.2, Defender keeps it 16.3%.',
    ];
    expect(announced()).toEqual(attacks.map(text => `then: ${text}`));
    expect(screen.getByLabelText(attacks.join(' '))).toBeOnTheScreen();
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
    // Fabric puts a flattened view's children beside it, where their escape can't reach it.
    expect(hostWith('onAccessibilityEscape')).toHaveProp('collapsable', false);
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

  test('activates a plot without moving its selection', async () => {
    await openBattle({ Infantry: 9 }, { Infantry: 1 });
    await press('Calculate');
    await pass(10);
    const plot = screen.getByLabelText('Attacker outcomes');
    // As iOS does: the handler if there is one, and otherwise a tap in the middle.
    await ('onAccessibilityTap' in plot.props
      ? fireEvent(plot, 'accessibilityTap')
      : fireEvent.press(plot, { nativeEvent: { pageX: 375, pageY: 300 } }));
    expect(plot).toHaveAccessibilityValue({ now: 9 });
  });
});

test('the second half of a double tap is dropped, and other quick taps count', async () => {
  await openApp();
  await press(/^Max rounds/);
  await tapAt('Cancel', 50, 800);
  const lifted = Date.now() + 170;
  // What the first half revealed is slow to draw.
  await pass(600);
  await tapAt('Clear', 54, 803, lifted);
  await tapAt('More: Attacker Bomber', 160, 600);
  await tapAt('More: Attacker Bomber', 160, 600);
  expect(count('Attacker Bomber')).toHaveDisplayValue('3');
});

test('the navigation bar is dark in the light theme, which keeps its back button light', async () => {
  await openApp();
  await press('Settings');
  const bars = screen.container.queryAll(({ props }) => 'userInterfaceStyle' in props);
  expect(new Set(bars.map(({ props }) => props.userInterfaceStyle))).toEqual(new Set(['dark']));
  expect(screen.getByText('About')).toHaveStyle({ color: '#0B1F3F' });
});
