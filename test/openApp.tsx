import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from '../src/reducers/store';
import { Root } from '../src/screens/Root';
import stored from './fixtures/stored-format-2.json';
import { memoryStorage } from './memoryStorage';

export const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));
export const button = name => screen.getByRole('button', { name });
export const press = name => fireEvent.press(button(name));
export const count = name => screen.getByLabelText(`${name} count`);

/** Renders the app on a real store. By default it holds a small Anniversary sea battle. */
export async function openApp(storage = memoryStorage(stored)) {
  const store = createStore(storage);
  await render(<Root store={store} />);
  await pass(0);
  return store;
}

/** A fresh install with a Revised land battle entered. */
export async function openBattle(attackers, defenders) {
  const store = await openApp(memoryStorage());
  await press(/^Revised/);
  for (const [side, units] of Object.entries({ Attacker: attackers, Defender: defenders })) {
    for (const [unit, number] of Object.entries(units)) {
      await fireEvent.changeText(count(`${side} ${unit}`), String(number));
    }
  }
  await pass(100);
  return store;
}
