// Random game turns, for a player from `atTheTable`.
import fc from 'fast-check';
import { selectWhatIfs } from '../src/reducers/battleSelectors';
import {
  maxRoundsChosen,
  mustTakeSwitched,
  setupCleared,
  sidesSwapped,
  tacticApplied,
} from '../src/reducers/setups';
import { ROLES } from '../src/types';

const TYPES = {
  land: ['infantry', 'artillery', 'tank', 'fighter', 'bomber'],
  sea: ['transport', 'submarine', 'fighter', 'destroyer', 'bomber', 'carrier', 'battleship'],
};

const role = fc.constantFrom(...ROLES);
const numbers = fc.array(fc.nat(2), { minLength: 7, maxLength: 7 });

/** A move that sets loss orders returns them, as the player saw or chose them. */
const newBattle = fc
  .tuple(fc.constantFrom('land', 'land', 'sea'), numbers, numbers)
  .map(([type, ...counts]) => player => {
    player.switchTo(type);
    player.enter(
      ...counts.map(side => Object.fromEntries(TYPES[type].map((id, at) => [id, side[at]]))),
    );
  });

const editing = (creator, payload) => player => {
  player.edit(creator, payload);
};

export function savedOrders(player) {
  return Object.fromEntries(
    ROLES.flatMap(side =>
      Object.entries(player.entry()[side].lossOrders).map(([type, ids]) => [
        `${side} ${type}`,
        ids,
      ]),
    ),
  );
}

const move = fc.oneof(
  fc.tuple(role, numbers).map(([side, places]) => player => {
    const shown = player.list(side);
    const list = [...shown].sort((a, b) => places[shown.indexOf(a)] - places[shown.indexOf(b)]);
    player.save(side, list);
    return { [`${side} ${player.entry().battleType}`]: list };
  }),
  // The next battle is elsewhere, and only one count is changed for it.
  fc.tuple(role, fc.nat()).map(([side, pick]) => player => {
    const type = player.entry().battleType === 'land' ? 'sea' : 'land';
    player.switchTo(type);
    player.set(side, { [TYPES[type][pick % TYPES[type].length]]: 3 });
  }),
  fc.nat().map(pick => player => {
    const whatIfs = player.select(selectWhatIfs);
    const { tactic } = whatIfs[pick % whatIfs.length] ?? {};
    if (tactic) {
      player.edit(tacticApplied, { tactic });
      return { [`${tactic.role} ${player.entry().battleType}`]: tactic.ranking };
    }
  }),
  fc.oneof(
    role.map(side => player => {
      player.reset(side);
      return { [`${side} ${player.entry().battleType}`]: [] };
    }),
    fc.constant(editing(sidesSwapped)),
    fc.boolean().map(isOn => editing(mustTakeSwitched, { isOn })),
    fc.constantFrom('all', 2).map(rounds => editing(maxRoundsChosen, { rounds })),
    fc.constant(player => {
      player.edit(setupCleared);
      return Object.fromEntries(Object.keys(savedOrders(player)).map(name => [name, []]));
    }),
  ),
);

export const turn = fc
  .tuple(newBattle, fc.array(move, { maxLength: 3 }))
  .map(([first, rest]) => [first, ...rest]);
export const game = fc.array(fc.tuple(turn, fc.boolean()), { minLength: 3, maxLength: 7 });
