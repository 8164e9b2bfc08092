import { atTheTable } from '../../test/atTheTable';
import { startPhoneClock } from '../../test/phoneClock';
import { slowEngine } from '../../test/slowEngine';
import { wait } from '../../test/startedStore';
import { assess } from '../helpers/advice';
import { describeOdds } from '../helpers/odds';
import { appBackgrounded } from './appEvents';
import { selectWhatIfs } from './battleSelectors';
import { resultsOpened, selectCalculation } from './calc';
import { maxRoundsChosen, mustTakeSwitched } from './setups';

let player;
const resultOf = battle => player.select(selectCalculation, battle).result;
const tactics = () => player.select(selectWhatIfs).map(({ tactic }) => tactic.label);

async function rows() {
  player.store.dispatch(resultsOpened());
  await wait(1000);
  const asEntered = { battle: player.battle(), result: resultOf(player.battle()) };
  return player.select(selectWhatIfs).map(({ tactic, battle }) => {
    const result = resultOf(battle);
    const { headline, withTransports, netIpc } = describeOdds(battle, result, 1);
    const { helps, text } = assess({ tactic, battle, result }, asEntered);
    return [tactic.label, headline.percent, withTransports, netIpc, helps && text]
      .filter(Boolean)
      .join(' ');
  });
}

beforeEach(async () => {
  startPhoneClock();
  player = await atTheTable();
});

afterEach(() => player.store.dispatch(appBackgrounded()));

describe('the what-ifs', () => {
  test.each([
    [
      { infantry: 2, fighter: 2 },
      { infantry: 3 },
      [
        'Must take 78.3% -4.2 Helps the attacker: odds',
        'Aircraft leave 42.4% +1.6 Helps the attacker: IPC',
      ],
    ],
    [
      { infantry: 6, tank: 4 },
      { infantry: 5, fighter: 2, bomber: 2 },
      ['Defender’s weakest first 50.5% +24.9 Helps the defender: odds, IPC'],
    ],
    [
      { infantry: 9, fighter: 1 },
      { infantry: 1 },
      ['Must take 100.0% +1.9', 'Aircraft leave 100.0% +1.9'],
    ],
  ])('of %j v %j are marked where they help', async (attackers, defenders, expected) => {
    player.enter(attackers, defenders);
    expect(await rows()).toEqual(expected);
  });

  test('offer to keep transports, and never advise giving them up', async () => {
    player.switchTo('sea');
    player.enter(
      { transport: 4, destroyer: 1, battleship: 1, fighter: 1 },
      { submarine: 2, destroyer: 1, transport: 1 },
    );
    expect((await rows())[0]).toMatch(
      /^Transports last 72.5% 72.4% \S+ Helps the attacker: transports$/,
    );
    player.apply('Transports last');
    expect(await rows()).toEqual([
      expect.stringMatching(/^Attacker’s weakest first 99.3% 20.3% \S+$/),
    ]);
  });

  test('leave out what would be the same battle, or replace a round limit', () => {
    player.enter({ infantry: 2, fighter: 1 }, { infantry: 2 });
    player.edit(maxRoundsChosen, { maxRounds: 2 });
    expect(tactics()).toEqual(['Must take']);
    player.undo();
    player.edit(mustTakeSwitched, { isOn: true });
    expect(tactics()).toEqual([]);
    player.undo();
    player.save('attacker', ['fighter', 'infantry']);
    expect(tactics()).toEqual(['Attacker’s weakest first']);
    player.choose('anniv50');
    player.switchTo('sea');
    player.enter({ transport: 1, destroyer: 1 }, { destroyer: 1 });
    expect(tactics()).toEqual([]);
  });
});

describe('the footer’s advice', () => {
  test('is must-take where that gains 5 points, and applying it answers at once', async () => {
    player.choose('anniv50');
    player.enter(
      { infantry: 3, artillery: 1, fighter: 3, bomber: 1 },
      { infantry: 5, artillery: 1, aaGun: 1 },
    );
    player.set('attacker', { cruiser: 1 }, 'bombarding');
    await wait(1000);
    expect(player.headline()).toBe('59.2');
    expect(player.offer().text).toMatch(/^“Must take” would make it 90.4% and /);
    player.accept();
    expect(resultOf(player.battle()).pCapture).toBeCloseTo(0.904, 3);
  });

  test('is otherwise the retreat of aircraft, where that gains an IPC', async () => {
    player.enter({ infantry: 4, tank: 1, fighter: 2 }, { infantry: 10 });
    await wait(1000);
    expect(player.offer().text).toMatch(/^“Aircraft leave” would make it/);
    player.dismiss();
    player.set('defender', { infantry: 11 });
    await wait(1000);
    expect([player.offer(), player.entry().aircraftRetreat]).toEqual([null, false]);
  });

  test('is absent where neither gains enough', async () => {
    player.enter({ infantry: 9, fighter: 1 }, { infantry: 2 });
    await wait(1000);
    expect(player.offer()).toBeNull();
  });

  test('yields to another offer', async () => {
    player.switchTo('sea');
    player.enter({ fighter: 2 });
    player.switchTo('land');
    player.set('attacker', { infantry: 2 });
    player.set('defender', { infantry: 3 });
    await wait(1000);
    expect(player.offer().accept.label).toBe('Remove');
    player.dismiss();
    expect(player.offer().accept.label).toBe('Apply');
  });

  test('starts only after the odds and a gap in the taps, and gives way to the next tap', async () => {
    const { runs } = slowEngine(100);
    player.enter({ infantry: 2, fighter: 2 }, { infantry: 3 });
    await wait(300);
    expect([runs.length, resultOf(player.battle())]).toEqual([1, expect.anything()]);
    await wait(100);
    expect(runs).toHaveLength(2);
    player.set('defender', { infantry: 4 });
    await wait(150);
    expect(resultOf(player.battle())).not.toBeNull();
    expect(runs[1].workedMs).toBeLessThan(100);
  });
});
