// Every control, pressed once, with what the player then sees.
import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { button, count, enter, notice, openBattle, pass, press } from '../../test/openApp';
import { startPhoneClock } from '../../test/phoneClock';
import { selectSettings } from '../reducers/settings';

const choose = name => fireEvent.press(screen.getByRole('radio', { name }));
const toggle = name => fireEvent.press(screen.getByRole('switch', { name }));
const sees = name => expect(button(name)).toBeOnTheScreen();
const conditions = () => screen.getByTestId('conditions');
const order = () =>
  screen
    .getAllByTestId(/^order-/)
    .map(({ props }) => props.testID.slice(6))
    .join(' ');

let store;

beforeEach(async () => {
  startPhoneClock();
  store = await openBattle({ Infantry: 2, Fighter: 2 }, { Infantry: 3 });
});

describe('Battle Setup', () => {
  test('steppers, Swap sides, Clear and Undo', async () => {
    const forces = () => screen.getByTestId('forces');
    await press('More: Defender Tank');
    await press('Fewer: Attacker Infantry');
    expect(forces()).toHaveTextContent('1 infantry, 2 fighters3 infantry, 1 tank');
    await press('Swap sides');
    expect(forces()).toHaveTextContent('3 infantry, 1 tank1 infantry, 2 fighters');
    await press('Clear');
    expect(count('Attacker Infantry')).toHaveDisplayValue('0');
    for (let step = 0; step < 7; step++) {
      await press('Undo');
    }
    expect(notice()).toHaveTextContent('Undone: attacking infantry, back to 0.');
    expect(button('Undo')).toBeDisabled();
  });

  test('a side of over 60 units is warned of', async () => {
    await enter({}, { Infantry: 60 });
    expect(screen.queryByRole('alert')).toBeNull();
    await press('More: Defender Infantry');
    expect(notice()).toHaveTextContent('Over 60 units on a side: this may be slow.');
  });

  test('the country pickers', async () => {
    await press(/^Defender country/);
    await choose('UK');
    await press(/^Attacker country/);
    await press('Swap the two countries');
    await press('Attacker country: UK');
    await press('Cancel');
    sees('Defender country: Germany');
  });

  test('Max rounds, whose choice for aircraft counts as All at sea and is kept', async () => {
    await press(/^Max rounds/);
    await choose('3');
    expect(conditions()).toHaveTextContent('4 v 3 · Max 3 rounds');
    await press(/^Max rounds: 3/);
    await choose('Aircraft leave');
    await pass(100);
    expect(conditions()).toHaveTextContent('4 v 3 · Aircraft leave');
    expect(screen.getByTestId('live-net')).toHaveTextContent('+1.6 IPC');
    await choose('Sea');
    await press('Max rounds: All');
    expect(screen.queryByText(/Aircraft leave/)).toBeNull();
    await choose('3');
    await press('Max rounds: 3. Then the attacker retreats');
    await choose('All');
    await choose('Land');
    sees(/^Max rounds: Aircraft leave/);
    await press('Clear');
    sees('Max rounds: All');
  });

  test('Must take, and the line that names it', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await toggle(/^Must take/);
    await press('4 v 3 · Must take. Show the options');
    expect(dismiss).toHaveBeenCalledTimes(1);
    dismiss.mockRestore();
  });

  test('the offer to remove aircraft', async () => {
    await choose('Sea');
    await press('Remove');
    expect(count('Attacker Fighter')).toHaveDisplayValue('0');
    await press('Undo');
    // The note about Undo gives way to the offer that it has brought back.
    await pass(4100);
    expect(notice()).toHaveTextContent('2 attacking aircraft came along.');
    await press('Dismiss notice');
    expect(screen.queryByRole('alert')).toBeNull();
    expect(count('Attacker Fighter')).toHaveDisplayValue('2');
  });

  test.each(['Attacker', 'Defender'])('the %s’s offer of the usual place', async side => {
    await enter({ Infantry: 0, Tank: 1, Fighter: 1 }, { Infantry: 0, Tank: 1, Fighter: 1 });
    await press(new RegExp(`^${side} loss order`));
    await press('Move Tank down');
    await press('Save');
    await press(`More: ${side} Infantry`);
    expect(notice()).toHaveTextContent(`${side} loses infantry after tanks.`);
    await press('Usual place');
    sees(`${side} loss order, custom: Infantry, Fighter, Tank`);
  });
});

describe('Loss Order', () => {
  beforeEach(async () => {
    await enter({ Tank: 1 });
    await press(/^Attacker loss order/);
    await press('Move Fighter up');
  });

  test('the arrows, Weakest first, Reset and Cancel', async () => {
    await press('Move Infantry down');
    expect(order()).toBe('fighter infantry tank');
    await press('Weakest first');
    expect(order()).toBe('infantry tank fighter');
    await press('Move Tank up');
    await press('Reset');
    expect(order()).toBe('infantry tank fighter');
    await press('Move Tank up');
    await press('Cancel');
    sees('Attacker loss order: Infantry, Tank, Fighter');
  });

  test.each([
    ['without a change keeps', [], 'custom: Infantry, Fighter, Tank'],
    [
      'after a move and its reverse keeps',
      ['Move Tank up', 'Move Tank down'],
      'custom: Infantry, Fighter, Tank',
    ],
    ['after Reset drops', ['Reset'], 'order: Infantry, Tank, Fighter'],
  ])('a Save %s the place of an absent type', async (_, taps, shown) => {
    await press('Save');
    await enter({ Fighter: 0 });
    await press(/^Attacker loss order/);
    for (const name of [...taps, 'Save']) {
      await press(name);
    }
    await enter({ Fighter: 1 });
    sees(new RegExp(`${shown}$`));
  });
});

test('Technology counts only what changes the battle, and Reset all asks first', async () => {
  await press('Technologies applied: None');
  await press(/^Germany\./);
  await toggle(/^Heavy Bombers/);
  await toggle(/^Super Submarines/);
  await fireEvent(
    screen.container.queryAll(({ type }) => type === 'RNSScreen').pop(),
    'dismissed',
    { nativeEvent: { dismissCount: 1 } },
  );
  sees('Technologies applied: None');
  await press('More: Attacker Bomber');
  sees('Technologies applied: 1');
  sees('Germany: Super Submarines (no effect here)');
  await press('Germany: Heavy Bombers');
  await press('Reset all');
  await press('Cancel');
  sees('Germany. Super Submarines, Heavy Bombers');
  await press('Reset all');
  await press('Reset technologies');
  sees('Germany. No technologies');
  expect(button('Reset all')).toBeDisabled();
});

test('Settings', async () => {
  await press('Settings');
  await choose('2');
  await toggle(/^Error reporting/);
  expect(screen.getByText('Two chances in three reads 66.67%.')).toBeOnTheScreen();
  await press('Edition: Revised');
  await press(/^50th Anniversary/);
  expect(count('Attacker Cruiser')).toHaveDisplayValue('0');
  expect(selectSettings(store.getState())).toMatchObject({
    activeEdition: 'anniv50',
    errorReporting: true,
  });
});

test('Results’ plots', async () => {
  await enter({ Infantry: 4, Fighter: 4, Bomber: 4 }, { Infantry: 9, 'AA gun': 1 });
  await press('Calculate');
  await pass(200);
  const plot = screen.getByLabelText('Attacker outcomes');
  const size = () => plot.props.accessibilityValue.now;
  await fireEvent.press(plot, { nativeEvent: { pageX: 375, pageY: 300 } });
  expect(size()).toBe(6);
  await press('Next attacker outcome');
  expect(size()).toBe(7);
  await press('Previous attacker outcome');
  const forces = () =>
    screen.getByTestId('attacker-selected').queryAll(({ props }) => props.testID === 'force');
  expect([size(), forces().length]).toEqual([6, 4]);
  await press(/^Show \d+ more forces/);
  expect(forces().length).toBeGreaterThan(4);
});

test('a battle that is too large leads back to its setup', async () => {
  const fleet = { Submarine: 99, Battleship: 99, Fighter: 99 };
  await choose('Sea');
  await enter(fleet, fleet);
  await press('Calculate');
  expect(notice()).toHaveTextContent(/^Too large/);
  await press('Back to the setup');
  expect(count('Attacker Submarine')).toHaveDisplayValue('99');
});
