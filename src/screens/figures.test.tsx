// The figures in the footer and on Results, read from the screen as a player reads them.
import { NavigationContainer } from '@react-navigation/native';
import { render, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Provider } from 'react-redux';
import { entryFrom, inputOf } from '../../test/battleCase';
import { memoryStorage } from '../../test/memoryStorage';
import { pass } from '../../test/openApp';
import { ordersOf } from '../../test/ordersOf';
import { startPhoneClock } from '../../test/phoneClock';
import { randomBattles } from '../../test/randomBattles';
import { solveByTheBook } from '../../test/referenceSolver';
import { startedStore } from '../../test/startedStore';
import { read, readAll, textOf } from '../../test/textOf';
import { LiveOdds } from '../components/LiveOdds';
import { Headline } from '../components/results/Headline';
import { WhatIfs } from '../components/results/WhatIfs';
import { THEMES } from '../helpers/theme';
import { selectBattle, selectWhatIfs } from '../reducers/battleSelectors';
import { resultsOpened, selectResult } from '../reducers/calc';
import { useAppSelector } from '../reducers/hooks';

function Figures() {
  const battle = useAppSelector(selectBattle);
  const result = useAppSelector(state => selectResult(state, battle));
  return (
    <NavigationContainer>
      <LiveOdds battle={battle} howToAsk="Tap Calculate" />
      <Headline battle={battle} result={result} />
      <WhatIfs battle={battle} />
    </NavigationContainer>
  );
}

async function show(battle, decimals = 2) {
  const { edition } = battle;
  const items = {
    settings: { activeEdition: edition, decimals, errorReporting: false, onboarded: true },
    [`setup:${edition}`]: { version: 3, ...entryFrom(battle) },
    [`techs:${edition}`]: inputOf(battle)[1],
  };
  const store = await startedStore(
    memoryStorage(
      Object.fromEntries(Object.entries(items).map(([k, v]) => [k, JSON.stringify(v)])),
    ),
  );
  store.dispatch(resultsOpened());
  await pass(200);
  await render(
    <Provider store={store}>
      <Figures />
    </Provider>,
  );
  return store;
}

const parts = element => textOf(element).split(' | ');
const numberIn = text => Number(text.replace('−', '-').replace(/[<>%]/g, ''));
const isFigure = text => /^[<>+−]?[\d.]+%?$/.test(text);
const labelled = texts =>
  texts.flatMap((text, at) => (isFigure(text) ? [[texts[at - 1], text]] : []));

/** Each of these gives the attacks that it shows: a title, and `[label, figure]` pairs. */
function inFooter() {
  const titles = screen.getByTestId('live-titles').children.map(it => textOf(it).trim());
  const rows = screen.getAllByTestId('live-row').map(({ children }) => children.map(textOf));
  // The last cell is the second column, which is there even while it is empty.
  const first = rows.filter(row => row.length === 3).map(row => row.slice(0, 2));
  const second = rows.map(row => [row[0], row.at(-1)]).filter(([, figure]) => figure);
  return [first, second]
    .map((figures, at) => ({ title: titles[at], figures }))
    .filter(({ figures }) => figures.length > 0);
}

function onResults() {
  return screen.getAllByTestId(/^(entered|second)-attack$/).map(block => ({
    title: within(block).queryByRole('heading') ? parts(block)[0].split(':')[0] : '',
    figures: labelled(parts(block)),
  }));
}

function inWhatIf(element) {
  const headings = parts(screen.getAllByTestId('what-if-line')[0]).slice(2);
  return within(element)
    .getAllByTestId('what-if-line')
    .map(({ children: [name, columns, ...rest] }) => ({
      title: parts(name)[0],
      figures: [...parts(columns).map((text, at) => [headings[at], text]), ...rest.map(parts)],
    }));
}

const inWords = attacks =>
  attacks.map(({ title, figures }) => `${title}: ${figures.map(it => it.join(' ')).join('; ')}`);

beforeEach(() => startPhoneClock());

const CONVOY = { transport: 2, cruiser: 1, carrier: 1, fighter: 2 };
const AIR_RAID = [
  { fighter: 2, bomber: 1 },
  { transport: 2, destroyer: 4 },
];
const ESCORT = [
  { units: { transport: 3, destroyer: 1, fighter: 1 }, lossOrder: ['fighter', 'destroyer'] },
  { transport: 1, battleship: 1 },
];

function caseOf(edition, type, attacker, defender, options) {
  const side = force => (force.units ? force : { units: force });
  return { edition, type, attacker: side(attacker), defender: side(defender), ...options };
}

// prettier-ignore
test.each([
  ['revised', 'land', { infantry: 4, tank: 2 }, { infantry: 4 }, {}, [
    ': Takes the territory 91.8%; Attacker’s net IPC +3.2; Defender keeps it 8.2%']],
  ['revised', 'land', { infantry: 1, fighter: 2 }, { infantry: 2 }, {}, [
    'Must take is off: Takes the territory 30.1%; Attacker’s net IPC −0.3',
    'If must take: Takes the territory 83.7%; Attacker’s net IPC −5.2; Defender keeps it, at worst 16.3%']],
  ['revised', 'land', { fighter: 2, bomber: 1 }, { infantry: 2, bomber: 1 }, { maxRounds: 1 }, [
    'Max 1 round: Attacker wins 16.4%; Attacker’s net IPC −1.4; Defender survives 83.3%',
    'If no retreat: Attacker wins 86.8%; Attacker’s net IPC +6.4; Defender survives 10.1%']],
  ['revised', 'sea', ...ESCORT, {}, [
    'Attacker’s custom order: Sinks all surface ships 29.5%; Clears the sea zone 29.5%; Clears it and keeps all transports 29.5%; Attacker’s net IPC −8.2; Defender survives 70.5%; Defender keeps all transports 39.1%',
    'If default order: Sinks all surface ships 93.7%; Clears the sea zone 90.6%; Clears it and keeps all transports 3.8%; Attacker’s net IPC +9.5; Defender survives 6.3%; Defender keeps all transports 1.8%']],
  ['anniv50', 'sea', ...AIR_RAID, { maxRounds: 1 }, [
    'Max 1 round: Sinks all surface ships 0.0%; Clears the sea zone 0.0%; Attacker’s net IPC −0.1; Defender keeps a surface ship 100.0%; Defender keeps all transports 100.0%',
    'If no retreat: Sinks all surface ships 45.7%; Clears the sea zone 45.7%; Attacker’s net IPC +7.6; Defender keeps a surface ship 54.3%; Defender keeps all transports 54.3%']],
])('the footer for %s, %s: %j v %j with %j', async (edition, type, attacker, defender, options, expected) => {
  await show(caseOf(edition, type, attacker, defender, options), 1);
  expect(inWords(inFooter())).toEqual(expected);
});

// prettier-ignore
test.each([
  ['anniv50', { submarine: 4 }, CONVOY, 'Sinks all surface ships | 97.1%'],
  ['anniv50', { submarine: 4, fighter: 1 }, CONVOY, 'Sinks all surface ships | 97.1%'],
  ['anniv50', { bomber: 1 }, { cruiser: 1 }, 'Sinks all surface ships | 80.0%'],
  ['anniv50', { carrier: 1, fighter: 2 }, { submarine: 3, destroyer: 1 }, 'Clears the sea zone | 2.3%'],
  ['revised', { fighter: 2 }, { submarine: 2 }, 'Clears the sea zone | 25.0%'],
])('in %s, %j v %j leads with %s', async (edition, attacker, defender, headline) => {
  await show(caseOf(edition, 'sea', attacker, defender), 1);
  expect([read('headline'), read('live-lead')]).toEqual([headline, headline.split(' | ')[1]]);
});

const MIXED = { infantry: 2, tank: 1, fighter: 2 };
const AIR = { fighter: 2, bomber: 1 };
const [ORDER, END] = ['loses units in the default order', 'fights to the end'];
const GROUND = 'keeps one ground unit until last, since aircraft can never take a territory';

// prettier-ignore
test.each([
  [MIXED, [], {}, 'Must take is off', `If must take: the attacker ${GROUND}`],
  [MIXED, [], { maxRounds: 2, mustTake: true }, 'Max 2 rounds', `If no retreat: the attacker ${END}`],
  [MIXED, [], { maxRounds: 2 }, 'Max 2 rounds', `If all out: the attacker ${END} and ${GROUND}`],
  [MIXED, [], { aircraftRetreat: true }, 'Aircraft leave', `If all out: the attacker ${END} and ${GROUND}`],
  [MIXED, ['tank'], { aircraftRetreat: true }, 'Aircraft leave, custom order', `If all out: the attacker ${ORDER}, ${END} and ${GROUND}`],
  [MIXED, ['fighter'], {}, 'Attacker’s custom order', `If all out: the attacker ${ORDER} and ${GROUND}`],
  [MIXED, ['fighter'], { mustTake: true }, 'Attacker’s custom order', `If default order: the attacker ${ORDER}`],
  [{ infantry: 2, tank: 1 }, ['tank'], { maxRounds: 1 }, 'Max 1 round, custom order', `If all out: the attacker ${ORDER} and ${END}`],
  [AIR, [], { aircraftRetreat: true }, 'Aircraft leave after 1 round', `If no retreat: the attacker ${END}`],
  [AIR, ['bomber'], { aircraftRetreat: true }, 'Max 1 round, custom order', `If all out: the attacker ${ORDER} and ${END}`],
])('%j, losing %j first, with %j is “%s”', async (units, lossOrder, options, title, panel) => {
  await show(caseOf('revised', 'land', { units, lossOrder }, { infantry: 3 }, options));
  expect(read('live-titles')).toBe(`${title} | ${panel.split(':')[0]}`);
  expect(['entered', 'second'].map(it => read(`${it}-attack`).split(' | ')[0])).toEqual([title, panel]);
});

test('on Results, the defender’s figures name the round limit of their own attack', async () => {
  await show(caseOf('anniv50', 'sea', ...AIR_RAID, { maxRounds: 1 }), 1);
  expect(inWords(onResults())).toEqual([
    'Max 1 round: Sinks all surface ships 0.0%; Clears the sea zone 0.0%; Defender keeps a surface ship after 1 round 100.0%; Defender keeps all transports after 1 round 100.0%; IPC lost 13.4; IPC destroyed 13.3; Attacker’s net −0.1',
    'If no retreat: Sinks all surface ships 45.7%; Clears the sea zone 45.7%; Attacker’s net IPC +7.6; Defender keeps a surface ship 54.3%; Defender keeps all transports 54.3%',
  ]);
});

test('the defender’s what-if doesn’t seem to save a capital that must take would take', async () => {
  const attacker = { infantry: 3, tank: 2, fighter: 5, bomber: 2 };
  await show(
    caseOf('revised', 'land', attacker, { infantry: 8, tank: 1, fighter: 2, bomber: 1 }),
    1,
  );
  expect(readAll('what-if')).toEqual([
    'Must take | Attacker’s choice | 72.0% | −10.6',
    'Aircraft leave | Attacker’s choice | 4.5% | −1.4',
    'Weakest first | Defender’s choice | 3.3% | −9.8 | If must take | 64.8% | −14.1',
  ]);
});

test('"As it is now" has both sides’ transports, and a what-if those of the side that chooses', async () => {
  await show(caseOf('revised', 'sea', ...ESCORT), 1);
  expect(readAll('what-if-line')).toEqual([
    'What if | Tap to apply | Sinks all surface ships | Clears the sea zone | Attacker’s net IPC',
    'As it is now | Attacker’s custom order | 29.5% | 29.5% | −8.2 | Clears it and keeps all transports | 29.5% | Defender keeps all transports | 39.1%',
    'Weakest first | Attacker’s choice | 93.7% | 90.6% | +9.5 | Clears it and keeps all transports | 3.8%',
    'Transports last | Defender’s choice | 37.1% | 37.1% | −0.2 | Defender keeps all transports | 62.9%',
    'If default order | 95.9% | 95.0% | +14.7 | Defender keeps all transports | 4.1%',
  ]);
});

const { attacker: RED, defender: BLUE, nobody, panel, ink } = THEMES.light;
const styleOf = ({ props }) => StyleSheet.flatten(props.style);

test('each bar is one attack’s, and has no defender’s part where that has no figure', async () => {
  const bars = () =>
    screen
      .getAllByTestId('bar')
      .map(bar => [styleOf(bar).backgroundColor, ...bar.children.map(styleOf)]);
  const bar = (rest, red, blue) => [
    rest,
    { backgroundColor: RED.band, width: red },
    { backgroundColor: BLUE.band, width: blue },
  ];
  await show(
    caseOf('revised', 'land', { fighter: 3, bomber: 1 }, { infantry: 4 }, { maxRounds: 1 }),
  );
  const strafe = bar(nobody, '8.23%', '91.67%');
  expect(bars()).toEqual([strafe, strafe, bar(nobody, '79.79%', '15.68%')]);
  await show(caseOf('revised', 'land', { infantry: 1, fighter: 2 }, { infantry: 2 }));
  expect(bars()[0]).toEqual(bar(panel, '30.09%', '0%'));
});

test('the footer’s figures have their side’s colour, and their rank’s size', async () => {
  await show(caseOf('revised', 'sea', ...ESCORT));
  const [first, second] = ['live', 'second'].map(column =>
    ['lead', 'net', 'otherGoal', 'defense'].map(kind =>
      styleOf(screen.getByTestId(`${column}-${kind}`)),
    ),
  );
  [first, second].forEach(column =>
    expect(column.map(({ color }) => color)).toEqual([RED.ink, ink, RED.ink, BLUE.ink]),
  );
  [
    [first[0], first[1]],
    [first[1], first[2]],
    [first[0], second[0]],
    [first[1], second[1]],
  ].forEach(([larger, smaller]) => expect(larger.fontSize).toBeGreaterThan(smaller.fontSize));
  expect(second.map(({ fontWeight }) => fontWeight)).toEqual(
    first.map(({ fontWeight }) => fontWeight),
  );
  expect(second[3].fontSize).toBe(first[3].fontSize);
});

describe('in random battles', () => {
  const land = randomBattles(21, 70, 'land', 1, 6);
  const sea = randomBattles(22, 100, 'sea', 1, 5);
  const SURFACE_SHIPS = ['transport', 'destroyer', 'cruiser', 'carrier', 'battleship'];
  const hasSurfaceShip = units => SURFACE_SHIPS.some(id => units[id]);
  const sumOf = (cases, test) => 100 * cases.filter(test).reduce((sum, { p }) => sum + p, 0);
  const defenderHas = test => (book, battle) =>
    sumOf(book.defenderOutcomes, ({ units }) => test(units, battle.defender.units));
  const isCleared = ({ attacker, defender }) => attacker.length > 0 && defender.length === 0;
  const isTaken = ending => isCleared(ending) && ending.attacker.includes('ground');
  const net = book => book.ipcLossDefender - book.ipcLossAttacker;

  /** What each label says that it counts, in the reference solver's result. */
  const MEANINGS = {
    'Takes the territory': book => sumOf(book.endings, isTaken),
    'Attacker wins': book => 100 * book.pAttacker,
    'Sinks all surface ships': defenderHas(left => !hasSurfaceShip(left)),
    'Clears the sea zone': book => sumOf(book.endings, isCleared),
    'Clears it and keeps all transports': book => 100 * book.pClearedWithTransports,
    'Attacker’s net IPC': net,
    'Attacker’s net': net,
    'IPC lost': book => book.ipcLossAttacker,
    'IPC destroyed': book => book.ipcLossDefender,
    'Defender keeps it': book => 100 - sumOf(book.endings, isTaken),
    'Defender survives': defenderHas(left => Object.keys(left).length > 0),
    'Defender keeps a surface ship': defenderHas(hasSurfaceShip),
    'Defender keeps all transports': defenderHas((left, all) => left.transport === all.transport),
  };
  const NO_RETREAT = { maxRounds: undefined, aircraftRetreat: false };
  const ordered = (battle, role, lossOrder) => ({
    ...battle,
    [role]: { ...battle[role], lossOrder },
  });

  /** A first title names every retreat and order. A second changes only what it says. */
  function attackNamedBy(title, battle) {
    const byDefault = ordered(battle, 'attacker', []);
    const [, limit] = title.match(/^Max (\d+) round/) ?? [];
    return (
      {
        'If must take': { ...battle, mustTake: true },
        'If no retreat': { ...battle, ...NO_RETREAT },
        'If default order': byDefault,
        'If all out': { ...byDefault, ...NO_RETREAT, mustTake: true },
      }[title] ?? {
        ...(/custom order/.test(title) ? battle : byDefault),
        maxRounds: limit && Number(limit),
        aircraftRetreat: title.startsWith('Aircraft leave'),
        mustTake: battle.mustTake && title !== 'Must take is off',
      }
    );
  }

  function withTactic(battle, { id, role, ranking }) {
    const options = { mustTake: id === 'mustTake', aircraftRetreat: id === 'aircraftRetreat' };
    return ranking ? ordered(battle, role, ranking) : { ...battle, ...options };
  }

  test('each figure is the reference solver’s, for the one attack that its title names', async () => {
    const seen = new Set();
    function check({ title, figures }, attack) {
      // The Max rounds list holds one choice, and a limit comes first.
      const book = solveByTheBook({
        ...attack,
        aircraftRetreat: attack.aircraftRetreat && !attack.maxRounds,
      });
      seen.add(title.replace(/\d+ rounds?/, 'N'));
      figures.forEach(([label, text]) => {
        const name = label.replace(/, at worst| after \d+ rounds?/, '');
        const error = Math.abs(numberIn(text) - MEANINGS[name](book, attack));
        const isRight = error < (text.endsWith('%') ? 0.0101 : 0.0501);
        expect([attack.name, title, label, isRight]).toEqual([attack.name, title, label, true]);
        seen.add(name);
      });
    }
    for (const battle of [...land, ...sea]) {
      const whatIfs = selectWhatIfs((await show(battle)).getState());
      [...inFooter(), ...onResults()].forEach(it => check(it, attackNamedBy(it.title, battle)));
      check(inFooter()[0], battle);
      screen.queryAllByTestId('as-entered').forEach(row => check(inWhatIf(row)[0], battle));
      screen.queryAllByTestId('what-if').forEach((row, index) => {
        const { tactic } = whatIfs[index];
        const applied = withTactic(battle, tactic);
        const [first, ...rest] = inWhatIf(row);
        check(first, applied);
        rest.forEach(line => check(line, attackNamedBy(line.title, applied)));
        expect(rest).toHaveLength(tactic.role === 'defender' ? inFooter().length - 1 : 0);
      });
    }
    expect([...seen]).toEqual(
      expect.arrayContaining([
        ...Object.keys(MEANINGS),
        ...['', 'Must take is off', 'Max N', 'Attacker’s custom order', 'Max N, custom order'],
        ...['If must take', 'If no retreat', 'If default order', 'If all out'],
        ...['As it is now', 'Must take', 'Aircraft leave', 'Weakest first', 'Transports last'],
      ]),
    );
  });

  test('on land, no order or option of the attacker’s leaves the defender less than "at worst"', async () => {
    const choices = [
      {},
      { mustTake: true },
      { aircraftRetreat: true },
      { mustTake: true, maxRounds: 2 },
    ];
    let checked = 0;
    for (const battle of land.slice(0, 45)) {
      const { lossOrder } = selectBattle((await show(battle)).getState()).setup.attacker;
      const [label, text] = inFooter().at(-1).figures.at(-1);
      if (label.endsWith('at worst')) {
        const kept = ordersOf(lossOrder).flatMap(order =>
          choices.map(choice => {
            const attack = {
              ...ordered(battle, 'attacker', order),
              ...NO_RETREAT,
              mustTake: false,
              ...choice,
            };
            return MEANINGS['Defender keeps it'](solveByTheBook(attack));
          }),
        );
        expect(Math.abs(Math.min(...kept) - numberIn(text))).toBeLessThan(0.0101);
        checked++;
      }
    }
    expect(checked).toBeGreaterThan(20);
  });
});
