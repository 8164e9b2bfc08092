import { listedTypesOf } from '../src/helpers/battle/rankings';
import { rankingOf } from '../src/helpers/entry/entry';
import { idsOf } from '../src/helpers/rules/unitTypes';
import { TACTIC_WORDS } from '../src/helpers/wording/whatIfs';
import { selectBattle, selectWhatIfs } from '../src/reducers/battleSelectors';
import { selectOffer } from '../src/reducers/offers';
import { editionChosen, selectEditionId } from '../src/reducers/settings';
import {
  battleTypeChosen,
  editUndone,
  lossOrderSaved,
  selectEntry,
  tacticApplied,
} from '../src/reducers/setups';
import { solveBattle } from '../src/services/engine';
import { figuresOf } from './examples';
import { setCounts, startedStore } from './startedStore';

/** What a player can do and see, on a real store. Needs `startPhoneClock`. */
export async function atTheTable(storage) {
  const store = await startedStore(storage);
  const select = (selector, ...args) => selector(store.getState(), ...args);
  const edit = (creator, payload) =>
    store.dispatch(creator({ editionId: select(selectEditionId), ...payload }));
  const battle = () => select(selectBattle);
  const offer = () => select(selectOffer);
  /** The list that Loss Order shows for a ranking, which is the saved one when it opens. */
  const list = (role, ranking = rankingOf(select(selectEntry), role)) =>
    idsOf(listedTypesOf(battle(), role, ranking));
  const save = (role, ranking = list(role)) => edit(lossOrderSaved, { role, ranking });
  return {
    store,
    select,
    edit,
    battle,
    offer,
    entry: () => select(selectEntry),
    order: role => battle().setup[role].lossOrder,
    choose: editionId => store.dispatch(editionChosen(editionId)),
    set: (role, units, group) => setCounts(store, role, units, group),
    /** Replaces the forces on screen, count by count. */
    enter(attacker, defender = {}) {
      Object.entries({ attacker, defender }).forEach(([role, units]) => {
        const none = battle().setup[role].lossOrder.map(id => [id, 0]);
        setCounts(store, role, { ...Object.fromEntries(none), ...units });
      });
    },
    switchTo: battleType => edit(battleTypeChosen, { battleType }),
    list,
    save,
    reset: role => save(role, list(role, [])),
    apply: (label, role = 'attacker') =>
      edit(tacticApplied, {
        tactic: select(selectWhatIfs)
          .map(({ tactic }) => tactic)
          .find(tactic => TACTIC_WORDS[tactic.id].label === label && tactic.role === role),
      }),
    accept: () => store.dispatch(offer().accept.action()),
    dismiss: () => store.dispatch(offer().dismiss),
    undo: () => edit(editUndone),
    result: () => solveBattle(battle().setup, battle().research),
    headline() {
      return figuresOf(battle(), this.result()).lead.text.replace('%', '');
    },
  };
}
