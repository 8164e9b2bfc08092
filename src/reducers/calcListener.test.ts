import fc from 'fast-check';
import { battleFrom } from '../../test/battleCase';
import { startPhoneClock } from '../../test/phoneClock';
import { slowEngine } from '../../test/slowEngine';
import { setCounts, startedStore, wait } from '../../test/startedStore';
import { MOST_ANSWERS } from '../helpers/results/answers';
import * as engine from '../services/engine';
import { appBackgrounded, appForegrounded } from './appEvents';
import { selectBattle, selectWhatIfs } from './battleSelectors';
import {
  battlePreviewed,
  resultsClosed,
  resultsOpened,
  selectAnswer,
  selectIsOverdue,
  selectIsWaitedFor,
  selectProgress,
  selectResult,
  selectStatus,
  workAskedFor,
} from './calc';
import { editionChosen } from './settings';
import {
  battleTypeChosen,
  editUndone,
  maxRoundsChosen,
  mustTakeSwitched,
  sidesSwapped,
  unitCountChanged,
} from './setups';
import { techSwitched } from './techs';

const editionId = 'revised';
let store;
const battle = () => selectBattle(store.getState());
const calc = (state = store.getState()) => ({
  status: selectStatus(state, battle()),
  result: selectResult(state, battle()),
  failure: selectAnswer(state, battle())?.failure?.message,
  isBusy: selectIsWaitedFor(state, battle()),
  isOverdue: selectIsOverdue(state),
});

const tanks = count =>
  unitCountChanged({
    editionId,
    field: { role: 'attacker', group: 'units', unitId: 'tank' },
    count,
  });

function enter(attackers = { tank: 1 }, defenders = { infantry: 1 }) {
  setCounts(store, 'attacker', attackers);
  setCounts(store, 'defender', defenders);
}

beforeEach(async () => {
  startPhoneClock();
  store = await startedStore();
});

afterEach(() => {
  store.dispatch(appBackgrounded());
  jest.restoreAllMocks();
});

test('the odds follow an edit, and Calculate works nothing out again', async () => {
  const { runs } = slowEngine(50);
  enter();
  await wait(100);
  expect(calc().result.pAttacker).toBeCloseTo(0.5);
  store.dispatch(resultsOpened());
  setCounts(store, 'attacker', { carrier: 3 });
  await wait(500);
  expect(calc()).toMatchObject({ status: 'done', isBusy: false });
  expect(runs).toHaveLength(1);
});

test('the status is running only while the engine is', async () => {
  slowEngine(1000);
  const after = async (...actions) => {
    actions.forEach(store.dispatch);
    await wait(100);
    return calc().status;
  };
  expect(await after(tanks(1))).toBe('idle');
  enter();
  expect(await after()).toBe('running');
  expect(await after(appBackgrounded())).toBe('idle');
  expect(await after(appForegrounded(), resultsOpened(), resultsClosed())).toBe('stopped');
  expect(await after(resultsOpened())).toBe('running');
  await wait(1000);
  expect(await after(resultsClosed())).toBe('done');
});

test('the progress follows the work', async () => {
  slowEngine(2000);
  enter();
  await wait(1000);
  expect(selectProgress(store.getState())).toBeCloseTo(0.47, 1);
});

test('an order that is being edited is worked out in place of the saved one', async () => {
  enter({ tank: 1 }, { infantry: 1, tank: 1 });
  const defender = { units: { infantry: 1, tank: 1 }, lossOrder: ['tank'] };
  const edited = battleFrom({
    edition: editionId,
    type: 'land',
    attacker: { units: { tank: 1 } },
    defender,
  });
  store.dispatch(battlePreviewed(edited));
  await wait(100);
  expect([selectStatus(store.getState(), edited), calc().status]).toEqual(['done', 'idle']);
});

test('a technology of the defender’s is never answered with the odds without it', async () => {
  enter({ tank: 1 }, { fighter: 1 });
  await wait(100);
  store.dispatch(techSwitched({ editionId, countryId: 'ussr', techId: 'jetFighters', isOn: true }));
  await wait(100);
  expect(calc().result.pAttacker).toBeCloseTo(1 / 11);
});

test('unasked work pauses after 3 s, and Calculate carries on with it', async () => {
  const { runs } = slowEngine(4000);
  enter();
  await wait(60_000);
  expect(calc().status).toBe('stopped');
  expect(runs).toEqual([{ workedMs: expect.closeTo(3050, -2) }]);
  store.dispatch(resultsOpened());
  await wait(1100);
  expect(calc().status).toBe('done');
  expect(runs).toHaveLength(1);
});

test('Results is busy from 200 ms, and offers to stop after each 30 s in the foreground', async () => {
  const { runs } = slowEngine(65_000);
  enter();
  store.dispatch(resultsOpened());
  const after = async ms => {
    await wait(ms);
    return [calc().isBusy, calc().isOverdue];
  };
  expect(await after(199)).toEqual([false, false]);
  // A timer may be held up by 64 ms of slices.
  expect(await after(101)).toEqual([true, false]);
  store.dispatch(appBackgrounded());
  expect(await after(100_000)).toEqual([true, false]);
  expect(runs[0].workedMs).toBeLessThanOrEqual(310);
  store.dispatch(appForegrounded());
  expect(await after(29_500)).toEqual([true, false]);
  expect(await after(500)).toEqual([true, true]);
  store.dispatch(workAskedFor([]));
  expect(await after(29_700)).toEqual([true, false]);
  expect(await after(500)).toEqual([true, true]);
  await wait(7000);
  expect(calc().status).toBe('done');
  expect(runs).toHaveLength(1);
});

test.each([
  resultsClosed(),
  editionChosen('classic'),
  techSwitched({ editionId, countryId: 'germany', techId: 'superSubs', isOn: true }),
])('$type stops the work and discards it', async action => {
  const { runs } = slowEngine(1000);
  enter();
  store.dispatch(resultsOpened());
  await wait(300);
  store.dispatch(action);
  await wait(200);
  expect(calc().result).toBeNull();
  store.dispatch(resultsOpened());
  await wait(3000);
  expect(runs[0].workedMs).toBeCloseTo(300, -1.3);
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['Undo', [editUndone({ editionId })]],
  ['+ and then −', [tanks(2), tanks(1)]],
  ['a second swap', [sidesSwapped({ editionId }), sidesSwapped({ editionId })]],
])('after %s, a battle seen before answers at once', async (name, actions) => {
  const { runs } = slowEngine(1000);
  enter();
  await wait(1100);
  const { result } = calc();
  store.dispatch(resultsOpened());
  for (const action of name === 'Undo' ? [tanks(5), ...actions] : actions) {
    await wait(1100);
    store.dispatch(action);
  }
  expect(calc().result).toBe(result);
  await wait(1100);
  expect(runs).toHaveLength(2);
});

test('a battle that the player keeps coming back to outlasts newer results', async () => {
  enter();
  await wait(20);
  const { result } = calc();
  for (let other = 0; other <= MOST_ANSWERS; other++) {
    setCounts(store, 'defender', { infantry: 2 + (other % 11), tank: Math.floor(other / 11) });
    await wait(20);
    if (other === MOST_ANSWERS / 2) {
      setCounts(store, 'defender', { infantry: 1, tank: 0 });
    }
  }
  setCounts(store, 'defender', { infantry: 1, tank: 0 });
  expect(calc().result).toBe(result);
  expect(store.getState().calc.answers).toHaveLength(MOST_ANSWERS + 1);
});

test('a refusal by the engine is a failure with its reason', async () => {
  const units = { submarine: 99, battleship: 99, fighter: 99, bomber: 99 };
  enter(units, units);
  store.dispatch(battleTypeChosen({ editionId, battleType: 'sea' }));
  await wait(100);
  expect(calc()).toMatchObject({ status: 'failed', failure: expect.stringMatching(/^Too large/) });
});

test('rapid edits, switches and Calculates never show a figure for another setup', async () => {
  slowEngine(30);
  const dispatch = action => () => store.dispatch(action);
  const step = fc.oneof(
    fc
      .tuple(
        fc.constantFrom('attacker', 'defender'),
        fc.constantFrom('infantry', 'fighter', 'bomber', 'submarine'),
        fc.nat(3),
      )
      .map(
        ([role, id, count]) =>
          () =>
            setCounts(store, role, { [id]: count }),
      ),
    fc.constantFrom(
      ...[
        ...['land', 'sea'].map(battleType => battleTypeChosen({ editionId, battleType })),
        ...['classic', editionId].map(id => editionChosen(id)),
        ...[1, 'all'].map(rounds => maxRoundsChosen({ editionId, rounds })),
        ...[true, false].flatMap(isOn => [
          mustTakeSwitched({ editionId, isOn }),
          techSwitched({ editionId, countryId: 'germany', techId: 'heavyBombers', isOn }),
        ]),
        sidesSwapped({ editionId }),
        resultsOpened(),
        resultsClosed(),
        appBackgrounded(),
        appForegrounded(),
      ].map(dispatch),
    ),
    fc.constantFrom(10, 20, 50, 200).map(ms => () => wait(ms)),
  );
  let figuresSeen = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 40 }), async steps => {
      store = await startedStore();
      const shown = [];
      store.subscribe(() => {
        const state = store.getState();
        [battle(), ...selectWhatIfs(state).map(whatIf => whatIf.battle)].forEach(inView => {
          const result = selectResult(state, inView);
          shown.push(...(result ? [{ battle: inView, result }] : []));
        });
      });
      enter({ infantry: 1, bomber: 1 }, { fighter: 1 });
      for (const run of steps) {
        await run();
      }
      store.dispatch(appBackgrounded());
      figuresSeen += shown.length;
      shown.forEach(({ battle: { setup, research }, result }) =>
        expect(result).toEqual(engine.solveBattle(setup, research)),
      );
    }),
    { seed: 1, numRuns: 40 },
  );
  expect(figuresSeen).toBeGreaterThan(100);
});
