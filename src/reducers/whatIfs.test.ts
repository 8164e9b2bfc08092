import { atTheTable } from '../../test/atTheTable';
import { figuresOf } from '../../test/examples';
import { startPhoneClock } from '../../test/phoneClock';
import { slowEngine } from '../../test/slowEngine';
import { wait } from '../../test/startedStore';
import { MOST_OUTCOMES } from '../helpers/results/answers';
import { TACTIC_WORDS } from '../helpers/wording/whatIfs';
import * as engine from '../services/engine';
import { appBackgrounded } from './appEvents';
import { attacksIn, selectWhatIfs } from './battleSelectors';
import { resultsClosed, resultsOpened, selectResult, selectStatus } from './calc';
import { maxRoundsChosen, mustTakeSwitched, selectWhatIfToUndo } from './setups';

let player;
const resultOf = battle => player.select(selectResult, battle);
const labelOf = ({ id }) => TACTIC_WORDS[id].label;
const tactics = () => player.select(selectWhatIfs).map(({ tactic }) => labelOf(tactic));
const openResults = () => player.store.dispatch(resultsOpened());

async function rows() {
  openResults();
  await wait(1000);
  return player.select(selectWhatIfs).map(({ tactic, battle }) => {
    const { lead, net, clearWithTransports, keepTransports } = figuresOf(battle, resultOf(battle));
    const transports = tactic.role === 'attacker' ? clearWithTransports : keepTransports;
    return [tactic.role, labelOf(tactic), lead.text, transports?.text, net.text]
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
      ['attacker Must take 78.3% −4.2', 'attacker Aircraft leave 42.4% +1.6'],
    ],
    [
      { infantry: 6, tank: 4 },
      { infantry: 5, fighter: 2, bomber: 2 },
      ['defender Weakest first 50.5% +24.9'],
    ],
    [{ fighter: 3, bomber: 1 }, { infantry: 4 }, []],
    [{ infantry: 1, fighter: 1 }, { aaGun: 1 }, []],
  ])(
    'of %j v %j are figures, and the footer offers none',
    async (attackers, defenders, expected) => {
      player.enter(attackers, defenders);
      await wait(1000);
      expect(player.offer()).toBeNull();
      expect(await rows()).toEqual(expected);
    },
  );

  test('are none against a lone AA gun, where no choice of casualties matters', () => {
    player.enter({ infantry: 1, tank: 1, fighter: 1 }, { aaGun: 1 });
    player.save('attacker', ['tank', 'infantry', 'fighter']);
    expect(tactics()).toEqual([]);
    player.reset('attacker');
    expect(attacksIn(player.battle())).toHaveLength(1);
  });

  test('are all kept while Results is open, however many outcomes they have', async () => {
    const { battleSteps } = engine;
    let runs = 0;
    const spy = jest.spyOn(engine, 'battleSteps').mockImplementation(function* (...input) {
      runs++;
      return { ...(yield* battleSteps(...input)), attackerOutcomes: Array(MOST_OUTCOMES) };
    });
    global.cleanups.push(() => spy.mockRestore());
    player.enter({ infantry: 2, fighter: 2 }, { infantry: 3, bomber: 1 });
    expect(await rows()).toHaveLength(3);
    expect(runs).toBe(5);
  });

  test('can be undone on Results, back to the last other change', () => {
    const next = () => player.select(selectWhatIfToUndo)?.name ?? null;
    expect(next()).toBeNull();
    player.enter({ infantry: 2, fighter: 2 }, { infantry: 3 });
    player.apply('Must take');
    expect(next()).toBe('the attacker’s “Must take”');
    player.undo();
    expect(next()).toBeNull();
  });

  test('give the transports’ own figure', async () => {
    player.switchTo('sea');
    player.enter(
      { transport: 4, destroyer: 1, battleship: 1, fighter: 1 },
      { submarine: 2, destroyer: 1, transport: 1 },
    );
    expect((await rows())[0]).toBe('attacker Transports last 72.5% 72.4% +7.0');
    player.apply('Transports last');
    expect(await rows()).toEqual([
      'attacker Weakest first 99.3% 20.3% +21.3',
      expect.stringMatching(/^defender Transports last/),
    ]);
  });

  test('leave out what would be the same battle, or replace a round limit', () => {
    player.enter({ infantry: 2, fighter: 1 }, { infantry: 2 });
    player.edit(maxRoundsChosen, { rounds: 2 });
    expect(tactics()).toEqual(['Must take']);
    player.undo();
    player.edit(mustTakeSwitched, { isOn: true });
    expect(tactics()).toEqual(['Aircraft leave']);
    player.edit(maxRoundsChosen, { rounds: 2 });
    expect(tactics()).toEqual([]);
    player.undo();
    player.undo();
    player.save('attacker', ['fighter', 'infantry']);
    expect(tactics()).toEqual(['Weakest first']);
    player.choose('anniv50');
    player.switchTo('sea');
    player.enter({ transport: 1, destroyer: 1 }, { destroyer: 1 });
    expect(tactics()).toEqual([]);
  });

  test('say what they would take away', () => {
    const caveats = () =>
      player
        .select(selectWhatIfs)
        .map(
          ({ tactic }) =>
            `${labelOf(tactic)}: ${TACTIC_WORDS[tactic.id].caveat(player.entry(), tactic.role)}`,
        );
    player.enter({ infantry: 2, tank: 1, fighter: 1 }, { infantry: 2, bomber: 1 });
    player.save('attacker', ['tank', 'infantry', 'fighter']);
    player.apply('Must take');
    expect(caveats()).toEqual([
      'Aircraft leave: Turns “Must take” off',
      'Weakest first: Replaces the saved loss order',
      'Weakest first: null',
    ]);
    player.apply('Aircraft leave');
    expect(player.entry()).toMatchObject({ mustTake: false, aircraftRetreat: true });
    expect(caveats()[0]).toBe('Must take: Turns “Aircraft leave” off');
  });

  test.each([
    ['classic', ['Must take']],
    ['revised', ['Must take', 'Aircraft leave']],
    ['anniv50', ['Must take', 'Aircraft leave']],
  ])('of a landing in %s are %j', (edition, expected) => {
    player.choose(edition);
    player.enter({ infantry: 2, fighter: 1 }, { infantry: 2 });
    expect(tactics()).toEqual(['Must take', 'Aircraft leave']);
    player.set('attacker', { battleship: 1 }, 'bombarding');
    expect(tactics()).toEqual(expected);
  });
});

describe('the work for one battle', () => {
  const statuses = () => attacksIn(player.battle()).map(it => player.select(selectStatus, it));
  const secondsOf = runs => runs.map(({ workedMs }) => Math.round(workedMs / 500) / 2);

  function enter(ms) {
    const { runs } = slowEngine(ms);
    player.enter({ infantry: 2, fighter: 2 }, { infantry: 3, bomber: 1 });
    return runs;
  }

  test('goes straight from the headline to must-take, and no further on Battle Setup', async () => {
    const runs = enter(100);
    await wait(110);
    expect(statuses()).toEqual(['done', 'running']);
    await wait(110);
    expect(statuses()).toEqual(['done', 'done']);
    await wait(5000);
    expect(runs).toHaveLength(2);
  });

  test('has one allowance of 3 s, which Calculate lifts for must-take alone', async () => {
    const runs = enter(2000);
    await wait(60_000);
    expect([statuses(), secondsOf(runs)]).toEqual([
      ['done', 'stopped'],
      [2, 1],
    ]);
    openResults();
    await wait(60_000);
    expect([statuses(), secondsOf(runs)]).toEqual([
      ['done', 'done'],
      [2, 2],
    ]);
  });

  test('gets no new allowance from a second visit to Results', async () => {
    const runs = enter(2000);
    await wait(60_000);
    openResults();
    await wait(60_000);
    player.store.dispatch(resultsClosed());
    openResults();
    await wait(60_000);
    expect(secondsOf(runs)).toEqual([2, 2]);
  });

  test('carries on with must-take when Results is closed, and stops the what-ifs', async () => {
    const runs = enter(1000);
    openResults();
    await wait(1500);
    player.store.dispatch(resultsClosed());
    await wait(60_000);
    expect([statuses(), secondsOf(runs)]).toEqual([
      ['done', 'done'],
      [1, 1],
    ]);
  });

  test('shares it among the what-ifs, and carries on with one that is then applied', async () => {
    const runs = enter(2000);
    openResults();
    await wait(60_000);
    expect(secondsOf(runs)).toEqual([2, 2, 2, 1]);
    player.apply('Weakest first', 'defender');
    await wait(1100);
    expect(statuses()).toEqual(['done', 'running']);
  });
});
