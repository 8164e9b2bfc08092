import { headlineChance } from '../src/helpers/headline';
import { rankingOf } from '../src/helpers/entry';
import { withDraft } from '../src/helpers/orderDraft';
import { selectBattle, selectWhatIfs } from '../src/reducers/battleSelectors';
import { selectOffer } from '../src/reducers/offers';
import { editionChosen, selectEdition, selectEditionId } from '../src/reducers/settings';
import {
  battleTypeChosen,
  editUndone,
  lossOrderSaved,
  selectEntry,
  tacticApplied,
} from '../src/reducers/setups';
import { solveBattle } from '../src/services/engine';
import { setCounts, startedStore } from './startedStore';

/** What a player can do and see, on a real store. Needs `startPhoneClock`. */
export async function atTheTable(storage) {
  const store = await startedStore(storage);
  const select = (selector, ...args) => selector(store.getState(), ...args);
  const edit = (creator, payload) =>
    store.dispatch(creator({ editionId: select(selectEditionId), ...payload }));
  const battle = () => select(selectBattle);
  const offer = () => select(selectOffer);
  const saveDraft = (role, draft) => {
    const saved = withDraft(select(selectEdition), select(selectEntry), role, draft);
    edit(lossOrderSaved, { role, ranking: rankingOf(saved, role) });
  };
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
    save: (role, list) => saveDraft(role, { isReset: false, list }),
    reset: role => saveDraft(role, { isReset: true, list: null }),
    apply: (label, role = 'attacker') =>
      edit(tacticApplied, {
        tactic: select(selectWhatIfs)
          .map(({ tactic }) => tactic)
          .find(tactic => tactic.label === label && tactic.role === role),
      }),
    accept: () => store.dispatch(offer().accept.action()),
    dismiss: () => store.dispatch(offer().dismiss),
    undo: () => edit(editUndone),
    result: () => solveBattle(battle().setup, battle().research),
    headline() {
      return (100 * headlineChance(battle(), this.result())).toFixed(1);
    },
  };
}
