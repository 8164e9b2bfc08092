// Loss Order's drags, on the events that Gesture Handler's native side sends.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import { Gesture, State } from 'react-native-gesture-handler';
import { getAnimatedStyle, ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';
import { button, emit, openBattle, pass, press } from '../../test/openApp';
import { startPhoneClock } from '../../test/phoneClock';

const TOUCHES = { down: 1, up: 3, cancelled: 4 };
const IDS = ['infantry', 'tank', 'fighter'];
const ROW = 54;
const TOUCH_Y = 300;
/** On both platforms, a pan's translation starts only where it activates. */
const TO_ACTIVATION = 16;

let pans;
const pan = () => pans.mock.results.findLast(({ value }) => value.handlerTag > 0).value;
const list = () => screen.getByTestId('loss-order');
const touch = type =>
  emit('onGestureHandlerEvent', {
    handlerTag: pan().handlerTag,
    eventType: TOUCHES[type],
    allTouches: [{ absoluteY: TOUCH_Y }],
  });
const fingerAt = offset => ({ absoluteY: TOUCH_Y + offset, translationY: offset - TO_ACTIVATION });
const changeState = (oldState, state, offset = TO_ACTIVATION) =>
  emit('onGestureHandlerStateChange', {
    handlerTag: pan().handlerTag,
    oldState,
    state,
    ...fingerAt(offset),
  });

function above(element, test) {
  return test(element.props) ? element : above(element.parent, test);
}

const cellOf = id => above(screen.getByTestId(`order-${id}`), props => 'pointerEvents' in props);
const order = () => screen.getAllByTestId(/^order-/).map(({ props }) => props.testID.slice(6));
const isLifted = id => StyleSheet.flatten(cellOf(id).props.style).zIndex > 0;
const offsetOf = id => getAnimatedStyle(cellOf(id)).transform[0].translateY;
const layout = (element, y, height) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y, width: 390, height } } });

async function openLossOrder(height) {
  await openBattle({ Infantry: 1, Tank: 1, Fighter: 1 }, { Infantry: 1 });
  await press(/^Attacker loss order/);
  await layout(
    above(list().parent, props => 'onLayout' in props),
    0,
    height,
  );
  await layout(list(), 0, height);
  await fireEvent(list(), 'contentSizeChange', 390, 300);
  for (const [index, id] of IDS.entries()) {
    View.prototype.measureLayout.mockImplementation((_, done) => done(0, index * ROW, 390, ROW));
    await layout(cellOf(id), index * ROW, ROW);
  }
  await pass(100);
}

async function lift(id) {
  await changeState(State.UNDETERMINED, State.BEGAN);
  await touch('down');
  await pass(20);
  await fireEvent(screen.getByTestId(`grip-${id}`), 'pressIn');
  await pass(20);
  expect(isLifted(id)).toBe(true);
}

async function dragThrough(...offsets) {
  await changeState(State.BEGAN, State.ACTIVE);
  for (const offset of offsets) {
    await emit('onGestureHandlerEvent', {
      handlerTag: pan().handlerTag,
      state: State.ACTIVE,
      ...fingerAt(offset),
    });
    await pass(300);
  }
  await touch('up');
  await changeState(State.ACTIVE, State.END, offsets.at(-1));
  await pass(1000);
  // React has only now drawn the drop, and the rows' styles follow a frame later.
  await pass(100);
}

beforeEach(() => {
  startPhoneClock();
  pans = jest.spyOn(Gesture, 'Pan');
});

afterEach(() => {
  pans.mockRestore();
  View.prototype.measureLayout.mockReset();
});

test('a list that fits doesn’t scroll, and a drag reorders it', async () => {
  await openLossOrder(500);
  expect(list()).toHaveProp('scrollEnabled', false);
  expect(screen.getByText(/Drag a row/)).toBeOnTheScreen();
  await lift('infantry');
  await dragThrough(40);
  await press('Save');
  expect(button(/custom: Tank, Infantry, Fighter$/)).toBeOnTheScreen();
});

test('a list that must scroll says to hold, and leaves a swipe to the scrolling', async () => {
  await openLossOrder(200);
  expect(list()).toHaveProp('scrollEnabled', true);
  expect(screen.getByText(/Hold a row/)).toBeOnTheScreen();
  // iOS scrolls after 10 points, and Android after 8.
  expect(pan().config.activeOffsetYEnd).toBeGreaterThan(10);
});

test('a row is put down when scrolling takes its touch', async () => {
  await openLossOrder(200);
  await lift('tank');
  await touch('cancelled');
  await changeState(State.BEGAN, State.FAILED);
  await pass(100);
  expect(isLifted('tank')).toBe(false);
  expect(list()).toHaveProp('scrollEnabled', true);
});

test('a row lands under the finger, although the pan leaves out its first 16 points', async () => {
  await openLossOrder(200);
  await lift('infantry');
  await dragThrough(ROW / 2 + 5);
  expect(order()).toEqual(['tank', 'infantry', 'fighter']);
});

test('a drag that is over before the JavaScript thread hears of its press still counts', async () => {
  await openLossOrder(200);
  await changeState(State.UNDETERMINED, State.BEGAN);
  await touch('down');
  await dragThrough(2 * ROW);
  await fireEvent(screen.getByTestId('grip-infantry'), 'pressIn');
  await pass(100);
  await pass(100);
  expect([order(), isLifted('infantry')]).toEqual([['tank', 'fighter', 'infantry'], false]);
});

test('with Reduce Motion, no rows overlap after a drag that comes back to its start', async () => {
  // The stand-in for the phone's setting warns that it is one.
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  await render(<ReducedMotionConfig mode={ReduceMotion.Always} />);
  warn.mockRestore();
  await openLossOrder(500);
  await lift('infantry');
  await dragThrough(40, 10);
  expect(IDS.map(offsetOf)).toEqual(IDS.map(() => expect.closeTo(0, 0)));
});
