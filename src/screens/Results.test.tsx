import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { button, openBattle, pass, press } from '../../test/openApp';
import { startPhoneClock } from '../../test/phoneClock';
import { slowEngine } from '../../test/slowEngine';
import { read, readAll, textOf } from '../../test/textOf';
import * as engine from '../services/engine';

const rows = () => readAll('what-if');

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
    'second-attack': [
      'If must take: the attacker keeps one ground unit until last, since aircraft can never take a territory',
      'Takes the territory | 98.8% | Attacker’s net IPC | +1.8 | Defender keeps it | 1.2%',
    ].join(' | '),
    ipc: 'IPC lost | 8.0 | IPC destroyed | 10.0 | Attacker’s net | +1.9',
    'odds-attacker':
      'Attacker wins | 98.8% | Territory taken | 96.0% | Only aircraft left: territory not taken | 2.7%',
    'odds-defender': 'Defender wins | 0.9%',
    'odds-draw': 'Draw | 0.3%',
    'as-entered': 'As it is now | Must take is off | 96.0% | +1.9',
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

describe('a capital that the attacker would take with must-take', () => {
  const forces = [
    { Infantry: 1, Tank: 1, Fighter: 6, Bomber: 1 },
    { Infantry: 2, Artillery: 1, Tank: 1, Fighter: 2, Bomber: 1, 'AA gun': 1 },
  ];
  const TABLE = [
    'Must take is off | If must take',
    'Takes the territory | 2.3% | 76.7%',
    'Attacker’s net IPC | [+−][\\d.]+ | [+−][\\d.]+',
    'Defender keeps it, at worst | 23.3%',
  ]
    .join(' | ')
    .replaceAll('|', '\\|');
  const PANEL = /^If must take: .*76\.7%.*Defender keeps it \| 23\.3%$/;

  test('shows both figures on all three screens, and the unsafe one on none', async () => {
    await openBattle(...forces);
    for (const [open, id, figures] of [
      [[], 'live-odds', TABLE],
      [[/^Defender loss order/], 'live-odds', TABLE],
      [['Cancel', 'Calculate'], 'second-attack', PANEL],
    ]) {
      for (const name of open) {
        await press(name);
      }
      await pass(100);
      expect(read(id)).toMatch(new RegExp(figures));
      expect(screen.queryByText(/97\.7|holds/)).toBeNull();
    }
    expect(read('headline')).toBe('Takes the territory | 2.3%');
    expect(screen.getByText('How the fighting ends (must take is off)')).toBeOnTheScreen();
    await press(/^Apply Must take/);
    expect(screen.getByText('How the fighting ends')).toBeOnTheScreen();
    expect(read('entered-attack')).toMatch(
      /^Takes the territory \| 76.7% \| Defender keeps it \| 23.3%/,
    );
    expect(screen.queryByTestId('second-attack')).toBeNull();
  });

  test('has no figure for the defender until must-take is worked out', async () => {
    slowEngine(2000);
    await openBattle(...forces);
    await pass(2000);
    const cells = () => ['live-lead', 'second-lead', 'second-defense'].map(read);
    expect(cells()).toEqual(['2.3%', '…', '…']);
    await pass(5000);
    expect(cells()).toEqual(['2.3%', 'Not calculated', '–']);
    await press('Calculate');
    await pass(1100);
    expect(read('second-attack')).toMatch(PANEL);
  });
});

test('a sea battle whose second attack is too large says so, and keeps the first one’s figures', async () => {
  const { battleSteps } = engine;
  jest.spyOn(engine, 'battleSteps').mockImplementation(function* (setup, techs) {
    if (setup.maxRounds === null) {
      throw new engine.BattleTooLargeError();
    }
    return yield* battleSteps(setup, techs);
  });
  await openBattle({ Fighter: 2 }, { Transport: 1, Destroyer: 1 }, 'Sea');
  await press(/^Max rounds/);
  await fireEvent.press(screen.getByRole('radio', { name: '1' }));
  await pass(200);
  expect(['live-lead', 'second-lead', 'second-defense'].map(read)).toEqual([
    '25.0%',
    'Too large',
    '–',
  ]);
  await press('Calculate');
  await pass(200);
  expect(read('second-attack')).toBe('If no retreat: the attacker fights to the end | Too large');
  expect(rows()).toEqual([expect.stringMatching(/25\.0%.*If no retreat \| Too large/)]);
  expect(button(/^Apply Transports last/)).toBeEnabled();
});

test('a limit that is left from a strafe is named, and doesn’t flatter the defender', async () => {
  await openBattle({ Infantry: 12 }, { Infantry: 2, Tank: 1, Fighter: 5, Bomber: 2 });
  await press(/^Max rounds/);
  await fireEvent.press(screen.getByRole('radio', { name: '1' }));
  await press('Swap sides');
  await pass(200);
  expect(['live-titles', 'live-lead', 'second-lead', 'second-defense'].map(read)).toEqual([
    'Max 1 round | If all out',
    '0.0%',
    '55.9%',
    '44.1%',
  ]);
  await press('Calculate');
  await pass(200);
  expect(read('entered-attack')).toMatch(/^Max 1 round \| Takes the territory \| 0.0% \| IPC lost/);
  expect(screen.getByText('How the fighting ends (max 1 round)')).toBeOnTheScreen();
  expect(screen.getAllByText(/^What \w+ has left after 1 round$/)).toHaveLength(2);
});

test('a slow second attack has its title, progress, offer and Cancel, and can be started again', async () => {
  const { runs } = slowEngine(40_000);
  await calculate({ Infantry: 2, Fighter: 2 }, { Infantry: 3 });
  await pass(35_000);
  await press('Keep waiting');
  await pass(15_000);
  const line = within(screen.getByTestId('second-attack'));
  expect(read('second-attack')).toMatch(/^If must take: .* \| Cancel$/);
  expect(line.getByLabelText('Progress').props['aria-valuenow']).toBeCloseTo(25, -1);
  expect(line.queryByText('Keep waiting')).toBeNull();
  await pass(16_000);
  expect(line.getByText('Keep waiting')).toBeOnTheScreen();
  await press('Cancel');
  const worked = runs.map(({ workedMs }) => workedMs);
  await pass(5000);
  expect(runs.map(({ workedMs }) => workedMs)).toEqual(worked);
  expect(read('headline')).toMatch(/42.4%/);
  expect(rows()).toEqual(Array(2).fill(expect.stringMatching(/Not calculated/)));
  await fireEvent.press(line.getByRole('button', { name: 'Calculate' }));
  await pass(42_000);
  expect(read('second-attack')).toMatch(/Defender keeps it \| 21.7%$/);
});

describe('Cancel on a slow what-if', () => {
  beforeEach(async () => {
    slowEngine(4000);
    await calculate({ Infantry: 6, Tank: 4 }, { Infantry: 5, Fighter: 2, Bomber: 2 });
    await pass(8000);
    await press(/^Apply Weakest first/);
    await pass(400);
  });

  test('takes it back, and shows the result from before it', async () => {
    await press('Cancel');
    expect(read('headline')).toMatch(/68.7%/);
    expect(read('summary')).not.toMatch(/Custom order/);
  });

  test('leads back to Battle Setup on a later visit, where no result was on screen', async () => {
    const results = screen.container.queryAll(({ type }) => type === 'RNSScreen').pop();
    await fireEvent(results, 'dismissed', { nativeEvent: { dismissCount: 1 } });
    await press('Calculate');
    await pass(400);
    await press('Cancel');
    expect(button(/^Defender loss order, custom/)).toBeOnTheScreen();
  });
});

test('a round limit leaves "holds" to the one result, and a landing says who may not retreat', async () => {
  await openBattle({ Infantry: 3, Battleship: 1 }, { Infantry: 3 });
  await press(/^Max rounds/);
  await fireEvent.press(screen.getByRole('radio', { name: '1' }));
  await press('Calculate');
  await pass(100);
  expect(screen.getAllByText(/holds/).map(textOf)).toEqual(['Defender holds (attacker retreats)']);
  expect(read('entered-attack')).toMatch(
    /^Max 1 round \| Units that land from transports may not retreat\./,
  );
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
  expect(rows()).toEqual(['Weakest first | Defender’s choice | Not calculated']);
  await press(/^Apply Weakest first/);
  await pass(400);
  expect(button('Cancel')).toBeOnTheScreen();
  await pass(4000);
  expect(read('headline')).toMatch(/50.5%/);
});

test('what-ifs that were not reached can be asked for, and cancelled, without being applied', async () => {
  const { runs } = slowEngine(8000);
  await calculate({ Infantry: 6, Tank: 4 }, { Infantry: 5, Fighter: 2, Bomber: 2 });
  await pass(12_000);
  const table = within(screen.getByTestId('what-ifs'));
  await fireEvent.press(table.getByRole('button', { name: 'Calculate' }));
  expect(rows()).toEqual(['Weakest first | Defender’s choice | … | …']);
  await pass(1000);
  expect(table.getByLabelText('Progress').props['aria-valuenow']).toBeCloseTo(50, -1);
  expect(runs).toHaveLength(2);
  await press('Cancel');
  expect(rows()).toEqual(['Weakest first | Defender’s choice | Not calculated']);
  await fireEvent.press(table.getByRole('button', { name: 'Calculate' }));
  await pass(8500);
  expect(rows()).toEqual(['Weakest first | Defender’s choice | 50.5% | +24.9']);
  expect([read('headline'), screen.queryByTestId('waiting')]).toEqual([
    'Takes the territory | 68.7%',
    null,
  ]);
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

test.each([
  ['Too large', new engine.BattleTooLargeError()],
  ['No result', new Error('The chances add up to 2, and not to 1.')],
])('a what-if that fails says “%s”, and the next is still worked out', async (excuse, error) => {
  const { battleSteps } = engine;
  jest.spyOn(engine, 'battleSteps').mockImplementation(function* (setup, techs) {
    if (setup.mustTake) {
      throw error;
    }
    return yield* battleSteps(setup, techs);
  });
  await calculate({ Infantry: 2, Fighter: 2 }, { Infantry: 3 });
  expect(rows()).toEqual([expect.stringContaining(excuse), expect.stringMatching(/\+1\.6/)]);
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
