// Where Yoga, which lays out a phone's screens, differs from the browser that the app is tried in.
import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { enter, openApp, pass, press } from '../../test/openApp';
import { startPhoneClock } from '../../test/phoneClock';

const styleOf = ({ props }) => StyleSheet.flatten(props?.style) ?? {};
const growOf = ({ flex, flexGrow }) => flexGrow ?? Math.max(flex ?? 0, 0);

/** Yoga starts a row's only flexible child from a width of 0, if that both grows and shrinks. */
function neverWraps(row) {
  const flexible = row.children.map(styleOf).filter(style => growOf(style) || style.flexShrink);
  const [only] = flexible;
  return (
    row.children.length > 1 &&
    flexible.length === 1 &&
    growOf(only) > 0 &&
    (only.flexShrink > 0 || only.flex > 0) &&
    !only.minWidth
  );
}

test('every row that is meant to wrap does so on a phone', async () => {
  startPhoneClock();
  await openApp();
  await fireEvent.press(screen.getByRole('radio', { name: 'Sea' }));
  await enter({ Transport: 2, Submarine: 2 }, { Submarine: 2 });
  const visits = [[], [/^Attacker loss order/], ['Cancel', 'Calculate']];
  for (const taps of visits) {
    for (const name of taps) {
      await press(name);
    }
    await pass(200);
    const rows = screen.container.queryAll(element => styleOf(element).flexWrap === 'wrap');
    expect(rows.length).toBeGreaterThan(10);
    expect(rows.filter(neverWraps).map(row => row.children.map(styleOf))).toEqual([]);
  }
  expect(screen.getByTestId('attacker-left-submarine')).toBeOnTheScreen();
});
