import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createStore } from '../src/reducers/store';
import { Root } from '../src/screens/Root';
import stored from './fixtures/stored-format-2.json';
import { memoryStorage } from './memoryStorage';

export const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));
export const button = name => screen.getByRole('button', { name });
export const press = name => fireEvent.press(button(name));
export const emit = (event, payload) => act(async () => DeviceEventEmitter.emit(event, payload));
export const moveApp = state => emit('appStateDidChange', { app_state: state });
export const notice = () => screen.getByRole('alert');
export const count = name => screen.getByLabelText(`${name} count`);

/** Renders the app on a real store. By default it holds a small Anniversary sea battle. */
export async function openApp(storage = memoryStorage(stored)) {
  const store = createStore(storage);
  await render(<Root store={store} />);
  await pass(0);
  return store;
}

export async function enter(attackers, defenders = {}) {
  for (const [side, units] of Object.entries({ Attacker: attackers, Defender: defenders })) {
    for (const [unit, number] of Object.entries(units)) {
      await fireEvent.changeText(count(`${side} ${unit}`), String(number));
    }
  }
  await pass(100);
}

/** A fresh install with a Revised battle entered. */
export async function openBattle(attackers, defenders, battleType = 'Land') {
  const store = await openApp(memoryStorage());
  await press(/^Revised/);
  await fireEvent.press(screen.getByRole('radio', { name: battleType }));
  await enter(attackers, defenders);
  return store;
}
