import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { button, openBattle, pass, press } from '../../test/openApp';
import { startPhoneClock } from '../../test/phoneClock';
import { slowEngine } from '../../test/slowEngine';
import * as engine from '../services/engine';

/** What a part of the screen says, with its pieces of text set apart. */
function textOf(element) {
  if (typeof element === 'string') {
    return element.replace(/\u00a0/g, ' ');
  }
  const isHidden = element.props['aria-hidden'];
  const parts = isHidden ? [] : element.children.map(textOf).filter(Boolean);
  return parts.join(element.type === 'Text' ? '' : ' | ');
}

const read = testID => textOf(screen.getByTestId(testID));
const rows = () => screen.getAllByTestId('what-if').map(textOf);

async function calculate(...battle) {
  await openBattle(...battle);
  await press('Calculate');
  await pass(200);
}

beforeEach(() => startPhoneClock());
afterEach(() => jest.restoreAllMocks());

test('every figure of a lopsided battle', async () => {
  await calculate({ Infantry: 2, Tank: 2, Fighter: 2 }, { Infantry: 2, Artillery: 1, 'AA gun': 1 });
  // The figures are the reference solver's.
  const expected = {
    summary: 'Germany: 2 infantry, 2 tanks, 2 fighters | USSR: 2 infantry, 1 artillery, 1 AA gun',
    headline: 'Takes the territory | 96.0%',
    'must-take': 'With must take:  | taken 98.8%, kept 1.2%',
    ipc: 'IPC lost | 8.0 | IPC destroyed | 10.0 | Net IPC | +1.9',
    'odds-attacker':
      'Attacker wins | 98.8% | Territory taken | 96.0% | Only aircraft left: territory not taken | 2.7%',
    'odds-defender': 'Defender wins | 0.9%',
    'odds-draw': 'Draw | 0.3%',
    'as-entered': 'As it is now | 96.0% | +1.9',
    'other-figures': [
      'Expected length | 1.82 rounds',
      'Expected aircraft shot down | 0.33',
      'The AA gun fires before round 1 and is never lost.',
    ].join(' | '),
    'attacker-result': [
      'Attacker | What Germany has left',
      '5 units left: 32.2% | 5 or more: 47.3%',
      '1 infantry, 2 tanks, 2 fighters | 27.1%',
      '2 infantry, 2 tanks, 1 fighter | 5.1%',
      'Most likely survivors | 1 infantry, 2 tanks, 2 fighters | 27.1%',
      'Infantry | 0.8 of 2 | 20.6%',
      'Tank | 1.8 of 2 | 85.7%',
      'Fighter | 1.7 of 2 | 69.0%',
    ].join(' | '),
    'defender-result': [
      'Defender | What USSR has left',
      '0 units left: 99.1%',
      'Most likely survivors | No units | 99.1%',
      'If any survive, most likely 1 unit, such as | 1 artillery | 0.5%',
      'Infantry | 0.0 of 2 | 0.1%',
      'Artillery | 0.0 of 1 | 0.9%',
    ].join(' | '),
  };
  expect(Object.fromEntries(Object.keys(expected).map(id => [id, read(id)]))).toEqual(expected);
  expect(rows()).toEqual([
    'Must take | Attacker’s choice | 98.8% | +1.8',
    'Aircraft leave | Attacker’s choice | 96.0% | +2.0',
  ]);
  const widths = screen.getAllByTestId(/^bar-/).map(({ props }) => props.style.width);
  expect(widths).toEqual(['96.04%', '2.74%', '0%', '1.22%']);
  const heights = within(screen.getByLabelText('Attacker outcomes'))
    .getAllByTestId('column')
    .map(({ children }) =>
      children.reduce((sum, { props }) => sum + (StyleSheet.flatten(props.style).height ?? 0), 0),
    );
  const whole = heights.reduce((sum, height) => sum + height);
  expect(heights.map(height => Math.round((100 * height) / whole))).toEqual([
    1, 2, 6, 15, 29, 32, 15,
  ]);
});

test('at sea, the transports’ figure stands in the footer, the headline and each what-if', async () => {
  await openBattle(
    { Transport: 4, Destroyer: 1, Battleship: 1, Fighter: 1 },
    { Submarine: 2, Destroyer: 1, Transport: 1 },
    'Sea',
  );
  expect(['live-percent', 'live-transports', 'live-defender', 'live-net'].map(read)).toEqual([
    '99.3%',
    'Every transport 20.3%',
    'Defender keeps it 0.4%',
    '+21.3 IPC',
  ]);
  await press('Calculate');
  await pass(200);
  expect(['headline', 'with-transports', 'defender-figure'].map(read)).toEqual([
    'Clears the sea zone | 99.3%',
    'With every transport | 20.3%',
    'Defender keeps it | 0.4%',
  ]);
  expect(rows()[0]).toBe('Transports last | Attacker’s choice | 72.5% | 72.4% | +7.0');
});

describe('a capital that the attacker would take with must-take', () => {
  const forces = [
    { Infantry: 1, Tank: 1, Fighter: 6, Bomber: 1 },
    { Infantry: 2, Artillery: 1, Tank: 1, Fighter: 2, Bomber: 1, 'AA gun': 1 },
  ];
  const LINE = 'With must take: taken 76.7%, kept 23.3%';

  test('shows both figures on all three screens, and the unsafe one on none', async () => {
    await openBattle(...forces);
    for (const [open, id] of [
      [[], 'live-must-take'],
      [[/^Defender loss order/], 'live-must-take'],
      [['Cancel', 'Calculate'], 'must-take'],
    ]) {
      for (const name of open) {
        await press(name);
      }
      await pass(100);
      expect(screen.getByTestId(id)).toHaveTextContent(LINE);
      expect(screen.queryByText(/97\.7|holds|keeps it/)).toBeNull();
    }
    expect(read('headline')).toBe('Takes the territory | 2.3%');
    expect(screen.getByText('How the fighting ends without must take')).toBeOnTheScreen();
    await press(/^Apply Must take/);
    expect(screen.getByText('How the fighting ends')).toBeOnTheScreen();
    expect(read('defender-figure')).toBe('Defender keeps it | 23.3%');
  });

  test('has no figure or bar for the defender until must-take is worked out', async () => {
    slowEngine(2000);
    await openBattle(...forces);
    await pass(2000);
    expect(['live-percent', 'live-must-take'].map(read)).toEqual(['2.3%', 'With must take: …']);
    expect(screen.getByTestId('bar-defender')).toHaveStyle({ width: '0%' });
    await pass(5000);
    expect(read('live-must-take')).toBe('With must take: tap Calculate');
    await press('Calculate');
    await pass(1100);
    expect(screen.getByTestId('must-take')).toHaveTextContent(LINE);
  });
});

test('a round limit leaves "holds" to the one result, and a landing says who may not retreat', async () => {
  await openBattle({ Infantry: 3, Battleship: 1 }, { Infantry: 3 });
  await press(/^Max rounds/);
  await fireEvent.press(screen.getByRole('radio', { name: '1' }));
  await press('Calculate');
  await pass(100);
  expect(screen.getAllByText(/holds/).map(textOf)).toEqual(['Defender holds (attacker retreats)']);
  expect(screen.getByText('Units that land from transports may not retreat.')).toBeOnTheScreen();
});

test('no force reads 0.0%, however unlikely', async () => {
  await calculate({ Infantry: 14 }, { Infantry: 18 });
  const sizes = [];
  while (!button('Next attacker outcome').props.accessibilityState.disabled) {
    await press('Next attacker outcome');
    sizes.push(read('attacker-selected'));
  }
  expect(sizes).toHaveLength(14);
  expect(sizes[9]).toMatch(/10 infantry \| <0.1%$/);
  expect(sizes.filter(text => / 0\.0%/.test(text))).toEqual([]);
});

test('a what-if that was not reached says so, and can still be tapped', async () => {
  slowEngine(4000);
  await calculate({ Infantry: 6, Tank: 4 }, { Infantry: 5, Fighter: 2, Bomber: 2 });
  await pass(8000);
  expect(rows()).toEqual(['Weakest first | Defender’s choice | Tap to calculate']);
  await press(/^Apply Weakest first/);
  await pass(400);
  expect(button('Cancel')).toBeOnTheScreen();
  await pass(4000);
  expect(read('headline')).toMatch(/50.5%/);
});

test('what-ifs are there from the start, and fill in one by one', async () => {
  slowEngine(1000);
  await openBattle({ Infantry: 2, Fighter: 2 }, { Infantry: 3 });
  await press('Calculate');
  for (const expected of [
    ['…', '…'],
    ['78.3%', '…'],
    ['78.3%', '42.4%'],
  ]) {
    await pass(1100);
    expect(rows().map(row => row.split(' | ')[2])).toEqual(expected);
  }
});

test('a what-if that is too large says so, and the next is still worked out', async () => {
  const { battleSteps } = engine;
  jest.spyOn(engine, 'battleSteps').mockImplementation(function* (setup, techs) {
    if (setup.mustTake) {
      throw new engine.BattleTooLargeError();
    }
    return yield* battleSteps(setup, techs);
  });
  await calculate({ Infantry: 2, Fighter: 2 }, { Infantry: 3 });
  expect(rows()).toEqual([expect.stringMatching(/Too large/), expect.stringMatching(/\+1\.6/)]);
  expect(button(/^Apply Must take/)).toBeDisabled();
  expect(read('headline')).toMatch(/42.4%/);
});

test('Undo on Results takes back each what-if, and nothing before them', async () => {
  await calculate({ Infantry: 4, Fighter: 2 }, { Infantry: 3, Bomber: 1 });
  const asEntered = read('summary');
  expect(screen.queryByRole('button', { name: /undo/i })).toBeNull();
  for (const tactic of [/^Apply Weakest first, defender/, /^Apply Aircraft leave/]) {
    await press(tactic);
    await pass(100);
  }
  expect(read('summary')).toMatch(/Aircraft leave.*Custom order: bombers, infantry/);
  await press('Undo the attacker’s “Aircraft leave”');
  await press('Undo the defender’s “Weakest first”');
  expect(read('summary')).toBe(asEntered);
  expect(button('No what-if to undo')).toBeDisabled();
});

test('1 v 1 is drawn to scale, with no label that could stand over the wrong column', async () => {
  await calculate({ Tank: 1 }, { Infantry: 1 });
  expect(screen.queryByTestId('none-left')).toBeNull();
  await fireEvent(screen.getByLabelText('Defender outcomes'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(
    within(screen.getByTestId('defender-selected')).getByText('0 units left: 75.0%'),
  ).toBeOnTheScreen();
});
