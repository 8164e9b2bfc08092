// The chances in the footer and on Results, read from the screen as a player reads them.
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Provider } from 'react-redux';
import { entryFrom, inputOf } from '../../test/battleCase';
import { memoryStorage } from '../../test/memoryStorage';
import { pass } from '../../test/openApp';
import { startPhoneClock } from '../../test/phoneClock';
import { randomBattles } from '../../test/randomBattles';
import { solveByTheBook } from '../../test/referenceSolver';
import { startedStore } from '../../test/startedStore';
import { read, readAll } from '../../test/textOf';
import { LiveOdds } from '../components/LiveOdds';
import { Headline } from '../components/results/Headline';
import { WhatIfs } from '../components/results/WhatIfs';
import { THEMES } from '../helpers/theme';
import { selectBattle } from '../reducers/battleSelectors';
import { resultsOpened } from '../reducers/calc';
import { useAppSelector } from '../reducers/hooks';

function Figures() {
  const battle = useAppSelector(selectBattle);
  return (
    <NavigationContainer>
      <LiveOdds battle={battle} howToAsk="Tap Calculate" />
      <Headline battle={battle} />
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
}

const figuresIn = texts =>
  [...texts.join(' | ').matchAll(/([A-Z][^|]*?) (?:\| )?([<>]?[\d.]+%)/g)].map(
    ([, label, percent]) => ({ label, percent }),
  );
const onResults = () =>
  figuresIn(['headline', 'second-chance', 'with-transports', 'defender-figure'].flatMap(readAll));
const inFooter = () => figuresIn([read('live-odds')]);
const inWords = figures => figures.map(({ label, percent }) => `${label} ${percent}`);
const numberIn = percent => Number(percent.replace(/[<>%]/g, ''));

beforeEach(() => startPhoneClock());

const CONVOY = { transport: 2, cruiser: 1, carrier: 1, fighter: 2 };
const AIR_RAID = [
  { fighter: 2, bomber: 1 },
  { transport: 2, destroyer: 4 },
];

function caseOf(edition, type, attacker, defender, options) {
  const side = force => (force.units ? force : { units: force });
  return { edition, type, attacker: side(attacker), defender: side(defender), ...options };
}

// prettier-ignore
test.each([
  ['anniv50', 'sea', { submarine: 4 }, CONVOY, {},
    ['Sinks the surface ships 97.1%', 'Clears the sea zone 0.0%', 'Defender keeps every transport 2.9%']],
  ['anniv50', 'sea', { submarine: 4, fighter: 1 }, CONVOY, {},
    ['Sinks the surface ships 97.1%', 'Clears the sea zone 3.4%', 'Defender keeps every transport 2.9%']],
  ['anniv50', 'sea', { bomber: 1 }, { cruiser: 1 }, {},
    ['Sinks the surface ships 80.0%', 'Clears the sea zone 40.0%', 'Defender keeps a surface ship 20.0%']],
  ['revised', 'sea', ...AIR_RAID, {},
    ['Sinks the surface ships 2.2%', 'Clears the sea zone 1.5%', 'Defender keeps a surface ship 97.8%', 'Defender keeps every transport 4.7%']],
  ['anniv50', 'sea', ...AIR_RAID, { maxRounds: 1 },
    ['Sinks the surface ships in 1 round 0.0%', 'All out, defender keeps every transport 54.3%']],
  ['anniv50', 'sea', { units: { fighter: 3, bomber: 2 }, lossOrder: ['bomber'] }, { transport: 2, destroyer: 7 }, {},
    ['Sinks the surface ships 34.4%', 'All out, defender keeps every transport 59.2%']],
  ['revised', 'land', { fighter: 3, bomber: 1 }, { infantry: 4 }, { aircraftRetreat: true },
    ['Attacker wins in 1 round 8.2%', 'All out, defender survives 15.7%']],
  ['anniv50', 'sea', { carrier: 1, fighter: 2 }, { submarine: 3, destroyer: 1 }, {},
    ['Clears the sea zone 2.3%', 'Sinks the surface ships 97.5%', 'Defender survives 97.7%']],
  ['anniv50', 'sea', { cruiser: 1, carrier: 1, fighter: 2 }, { submarine: 6 }, {},
    ['Clears the sea zone 1.2%', 'Defender survives 98.8%']],
  ['anniv50', 'sea', { cruiser: 1, transport: 1 }, { submarine: 1 }, { maxRounds: 1 },
    ['Clears the sea zone in 1 round 41.7%', 'Clears it in 1 round and keeps every transport 41.7%', 'All out, defender survives 28.6%']],
  ['revised', 'land', { infantry: 2, tank: 1, fighter: 5, bomber: 2 }, { infantry: 12 }, { maxRounds: 1 },
    ['Takes it in 1 round 0.0%', 'Takes it all out 55.9%', 'All out, defender keeps it 44.1%']],
  ['revised', 'land', { units: { infantry: 4, fighter: 6 }, lossOrder: ['fighter'] }, { infantry: 9 }, {},
    ['Takes the territory 60.2%', 'Takes it all out 81.4%', 'All out, defender keeps it 18.6%']],
  ['revised', 'land', { infantry: 2, fighter: 2 }, { infantry: 3 }, { aircraftRetreat: true },
    ['Takes the territory 42.4%', 'Takes it all out 78.3%', 'All out, defender keeps it 21.7%']],
  ['revised', 'land', { tank: 1 }, { infantry: 1 }, {},
    ['Takes the territory 50.0%', 'Defender keeps it 50.0%']],
  ['revised', 'land', { fighter: 2, bomber: 1 }, { fighter: 2 }, {},
    ['Attacker wins 81.2%', 'Defender survives 9.3%']],
])('%s, %s: %j v %j with %j', async (edition, type, attacker, defender, options, expected) => {
  await show(caseOf(edition, type, attacker, defender, options), 1);
  expect(inWords(onResults())).toEqual(expected);
  const percents = figures => figures.map(({ percent }) => percent).sort();
  expect(percents(inFooter())).toEqual(percents(onResults()));
});

test('a figure that the attacker’s own order lowers isn’t put down to the attack all out', async () => {
  const attacker = { units: { carrier: 1, fighter: 2 }, lossOrder: ['carrier'] };
  await show(caseOf('revised', 'sea', attacker, { destroyer: 3 }), 1);
  expect(readAll('defender-figure')).toEqual([expect.stringMatching(/^As entered, defender surv/)]);
});

test('the defender can put its transports last, and the row says what that is worth', async () => {
  await show(caseOf('revised', 'sea', ...AIR_RAID), 1);
  expect(read('what-ifs')).toBe(
    [
      'What if | Tap to apply | Sinks the surface ships | Clears the sea zone | Attacker’s net IPC',
      'As it is now | 2.2% | 1.5% | -14.0',
      'Transports last | Defender’s choice | 7.3% | 6.5% | -5.2',
      'Defender keeps every transport 90.5%',
    ].join(' | '),
  );
});

test('each heading of the what-ifs names a round limit', async () => {
  await show(caseOf('revised', 'sea', ...AIR_RAID, { maxRounds: 2 }));
  expect(read('what-ifs').match(/ in 2 rounds/g)).toHaveLength(3);
});

test('each part of the bar, and each figure in the footer, has its side’s colour', async () => {
  const { attacker, defender, allOut, nobody, ink } = THEMES.light;
  const styleOf = testID => StyleSheet.flatten(screen.getAllByTestId(testID)[0].props.style);
  await show(
    caseOf('revised', 'land', { fighter: 3, bomber: 1 }, { infantry: 4 }, { maxRounds: 1 }),
  );
  // The reference solver's chances: 79.8% to win all out, and 4.52% that both sides are destroyed.
  expect(['attacker', 'allOut', 'nobody', 'defender'].map(part => styleOf(`bar-${part}`))).toEqual([
    { backgroundColor: attacker.band, width: '8.23%' },
    { backgroundColor: allOut, width: '71.56%' },
    { backgroundColor: nobody, width: '4.52%' },
    { backgroundColor: defender.band, width: '15.68%' },
  ]);
  const colors = () => ['lead', 'second', 'net'].map(name => styleOf(`live-${name}`).color);
  await show(caseOf('revised', 'land', { infantry: 2, fighter: 2 }, { infantry: 3 }));
  expect(colors()).toEqual([attacker.ink, ink, defender.ink]);
  await show(caseOf('anniv50', 'sea', { submarine: 4 }, CONVOY));
  expect(colors()).toEqual([attacker.ink, attacker.ink, ink]);
});

describe('in random battles', () => {
  const land = randomBattles(21, 45, 'land', 1, 6);
  const sea = randomBattles(22, 120, 'sea', 1, 5);
  const SURFACE_SHIPS = ['transport', 'destroyer', 'cruiser', 'carrier', 'battleship'];
  const hasSurfaceShip = units => SURFACE_SHIPS.some(id => units[id]);
  const hasGroundUnit = units => ['infantry', 'artillery', 'tank'].some(id => units[id]);
  const sumOf = (cases, test) => cases.filter(test).reduce((sum, { p }) => sum + p, 0);
  const defenderHas = test => (book, battle) =>
    sumOf(book.defenderOutcomes, ({ units }) => test(units, battle.defender.units));
  const isCleared = ({ attacker, defender }) => attacker.length > 0 && defender.length === 0;
  const isTaken = ending => isCleared(ending) && ending.attacker.includes('ground');

  /** What each label says that it counts, in the reference solver's result. */
  const MEANINGS = [
    [/^Clears.* keeps every transport$/, book => book.pClearedWithTransports],
    [/^Clears/, book => sumOf(book.endings, isCleared)],
    [/^Sinks/, defenderHas(left => !hasSurfaceShip(left))],
    [/^Takes/, book => sumOf(book.endings, isTaken)],
    [/^Attacker wins/, book => book.pAttacker],
    [/efender keeps it$/, book => 1 - sumOf(book.endings, isTaken)],
    [/efender survives$/, defenderHas(left => Object.keys(left).length > 0)],
    [/efender keeps a surface ship$/, defenderHas(hasSurfaceShip)],
    [
      /efender keeps every transport$/,
      defenderHas((left, all) => left.transport === all.transport),
    ],
  ];
  const meaningOf = label => MEANINGS.find(([words]) => words.test(label));
  const withoutChoices = battle => ({
    ...battle,
    maxRounds: undefined,
    aircraftRetreat: false,
    mustTake: false,
    attacker: { ...battle.attacker, lossOrder: [] },
  });

  /** The attack that a label speaks of. One that names no round limit is fought to the end. */
  function attackNamedBy(label, battle) {
    if (/all out/i.test(label)) {
      return { ...withoutChoices(battle), mustTake: true };
    }
    if (/^As entered/.test(label)) {
      return battle;
    }
    const mustTake = battle.mustTake || /with must take/i.test(label);
    const [, limit] = label.match(/in (\d+) round/) ?? [];
    const aircraftRetreat =
      battle.aircraftRetreat && !mustTake && hasGroundUnit(battle.attacker.units);
    return { ...battle, mustTake, aircraftRetreat, maxRounds: limit && Number(limit) };
  }

  function chanceNamedBy(label, battle) {
    return 100 * meaningOf(label)[1](solveByTheBook(attackNamedBy(label, battle)), battle);
  }

  test('each figure is the sum that its label names, and "Sinks" and "Clears" can both be read', async () => {
    const seen = new Set();
    for (const battle of [...land, ...sea]) {
      await show(battle);
      const [limit = ''] = read('live-lead-label').match(/ in \d+ rounds?/) ?? [];
      // The footer names the limit once, for all of its red figures.
      const footer = inFooter().map(({ label, percent }, index) => ({
        label: index > 0 ? label.replace(/^(Sinks|Clears)/, `$1${limit}`) : label,
        percent,
      }));
      [...onResults(), ...footer].forEach(({ label, percent }) => {
        seen.add(meaningOf(label)).add(label.split(',')[0]);
        const error = Math.abs(numberIn(percent) - chanceNamedBy(label, battle));
        expect([battle.name, label, error < 0.0101]).toEqual([battle.name, label, true]);
      });
      if (battle.type === 'sea' && hasSurfaceShip(battle.defender.units)) {
        const [sinks, clears] = ['Sinks', 'Clears'].map(it => chanceNamedBy(it + limit, battle));
        [onResults(), footer].forEach(figures => {
          const goals = figures.filter(({ label }) => /^(Sinks|Clears)(?!.*transport)/.test(label));
          expect(goals.length === 2 || Math.abs(sinks - clears) < 0.016).toBe(true);
          seen.add(goals.length);
        });
      }
    }
    expect([...seen]).toEqual(
      expect.arrayContaining([...MEANINGS, 'All out', 'With must take', 'As entered', 1, 2]),
    );
  });

  test('no choice of the attacker’s raises a figure of the defender’s, or misleads the bar', async () => {
    /** Where the transports' line stands alone, it reads for the other too. */
    async function defenderFigures(battle) {
      await show(battle);
      const figures = figuresIn(readAll('defender-figure')).map(({ percent }) => numberIn(percent));
      const widths = screen.getAllByTestId(/^bar-/).map(({ props }) => numberIn(props.style.width));
      expect(widths[0]).toBeCloseTo(numberIn(onResults()[0].percent), 1);
      expect(widths[3]).toBeCloseTo(figures[0], 1);
      expect(widths.slice(0, 4).reduce((sum, width) => sum + width)).toBeCloseTo(100, 1);
      return [figures[0], figures.at(-1)];
    }
    let lowered = 0;
    for (const battle of [...land.slice(0, 20), ...sea.slice(0, 50)]) {
      const plain = withoutChoices(battle);
      const without = await defenderFigures(plain);
      const { attacker } = battle;
      const options = battle.type === 'land' ? [{ mustTake: true }, { aircraftRetreat: true }] : [];
      for (const choice of [
        { maxRounds: 1 },
        { attacker },
        { attacker, maxRounds: 2 },
        ...options,
      ]) {
        (await defenderFigures({ ...plain, ...choice })).forEach((figure, index) => {
          expect(figure).toBeLessThanOrEqual(without[index]);
          lowered += Number(figure < without[index]);
        });
      }
    }
    expect(lowered).toBeGreaterThan(5);
  });

  test('a what-if’s transports figure is the one that Results shows once it is applied', async () => {
    const seen = new Set();
    for (const battle of sea.filter(({ edition }) => edition !== 'anniv50')) {
      await show(battle);
      const rows = readAll('what-if');
      const index = rows.findLastIndex(row => /every transport/.test(row));
      if (index >= 0) {
        const [promised] = inWords(figuresIn([rows[index].replace(/.*\| (?=.*transport )/, '')]));
        await act(() => fireEvent.press(screen.getAllByTestId('what-if')[index]));
        await pass(200);
        expect(inWords(onResults())).toContain(promised);
        seen.add(promised.split(' ')[0]);
      }
    }
    expect([...seen]).toEqual(expect.arrayContaining(['Clears', 'Defender', 'All']));
  });
});
