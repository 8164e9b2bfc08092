// Every control, pressed once, with what the player then sees.
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { button, count, enter, notice, openBattle, pass, press } from '../../test/openApp';
import { startPhoneClock } from '../../test/phoneClock';
import { editionChosen, selectSettings } from '../reducers/settings';
import { techSwitched } from '../reducers/techs';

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
    const forces = () =>
      screen.getByTestId('forces').children.map(({ props }) => props['aria-label']);
    await press('More: Defender Tank');
    await press('Fewer: Attacker Infantry');
    expect(forces()).toEqual([
      'Attacker: 1\u00a0infantry, 2\u00a0fighters',
      'Defender: 3\u00a0infantry, 1\u00a0tank',
    ]);
    await press('Swap sides');
    expect(forces()).toEqual([
      'Attacker: 3\u00a0infantry, 1\u00a0tank',
      'Defender: 1\u00a0infantry, 2\u00a0fighters',
    ]);
    await press('Clear');
    expect(count('Attacker Infantry')).toHaveDisplayValue('0');
    for (let step = 0; step < 7; step++) {
      await press('Undo');
    }
    expect(notice()).toHaveTextContent('Undone: attacking infantry, back to 0.');
    expect(button('Undo')).toBeDisabled();
  });

  test('the footer lists the forces in loss order, and then what fires once', async () => {
    await enter({ Battleship: 3 }, { 'AA gun': 1 });
    await press(/^Attacker loss order/);
    await press('Move Fighter up');
    await press('Save');
    const pieces = role =>
      within(screen.getByTestId(`${role}-force`))
        .getAllByTestId(/^brief-/, { includeHiddenElements: true })
        .map(({ props, children }) => `${children[0].children[0]} ${props.testID.slice(6)}`);
    expect(pieces('attacker')).toEqual(['2 fighter', '2 infantry', '3 battleship']);
    expect(pieces('defender')).toEqual(['3 infantry', '1 aaGun']);
    expect(
      screen.getByLabelText('Attacker: 2 fighters, 2 infantry, 3 battleships bombarding'),
    ).toBeOnTheScreen();
  });

  test('each note has its own 4 s, and then the forces return', async () => {
    await press('Swap sides');
    await press('Swap sides');
    await press('Undo');
    await pass(3000);
    await press('Undo');
    await pass(3900);
    expect(notice()).toHaveTextContent('Undone: Swap sides.');
    await pass(200);
    expect(screen.getByTestId('forces')).toBeOnTheScreen();
  });

  test('Done ends the step that Undo takes back', async () => {
    await fireEvent(count('Attacker Tank'), 'focus');
    await fireEvent.changeText(count('Attacker Tank'), '12');
    await fireEvent(count('Attacker Tank'), 'blur');
    await press('More: Attacker Tank');
    await press('Undo');
    expect(count('Attacker Tank')).toHaveDisplayValue('12');
  });

  test('a side of over 60 units is warned of', async () => {
    await enter({}, { Infantry: 60 });
    expect(conditions()).toHaveTextContent('Options');
    await press('More: Defender Infantry');
    expect(conditions()).toHaveTextContent('Over 60 units on a side: this may be slow');
  });

  test('a battleship says that it takes two hits, where it does', async () => {
    const notes = () => screen.queryAllByText('Takes two hits');
    expect(notes()).toHaveLength(0);
    await choose('Sea');
    expect(notes()).toHaveLength(2);
    await act(() => store.dispatch(editionChosen('classic')));
    await choose('Sea');
    expect(notes()).toHaveLength(0);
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
    expect(conditions()).toHaveTextContent('Max 3 rounds');
    await press(/^Max rounds: 3/);
    await choose('Aircraft leave');
    await pass(100);
    expect(conditions()).toHaveTextContent('Aircraft leave');
    expect(screen.getByTestId('live-net')).toHaveTextContent('+1.6');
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
    await press('Must take. Show the options');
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

  test.each(['Attacker', 'Defender'])('the %s’s new type leads to Loss Order', async side => {
    await enter({ Infantry: 0, Tank: 1, Fighter: 1 }, { Infantry: 0, Tank: 1, Fighter: 1 });
    await press(new RegExp(`^${side} loss order`));
    await press('Move Tank down');
    await press('Save');
    await press(`More: ${side} Infantry`);
    expect(notice()).toHaveTextContent(/infantry, lost after tanks/);
    await press('Reorder');
    expect(screen.getByTestId('order-infantry')).toHaveTextContent(/! new/);
    expect(screen.getByTestId('order-tank')).not.toHaveTextContent(/!/);
    await press('Cancel');
    await press('Reorder');
    await press('Save');
    sees(`${side} loss order, custom: Fighter, Tank, Infantry`);
    expect(screen.queryByRole('alert')).toBeNull();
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
    expect(order()).toBe('infantry artillery tank fighter bomber');
    await press('Move Tank up');
    await press('Reset');
    expect(order()).toBe('infantry tank fighter');
    await press('Move Tank up');
    await press('Cancel');
    sees('Attacker loss order: Infantry, Tank, Fighter');
  });

  test.each([
    [[], 'artillery bomber'],
    [['Reset'], ''],
    [['Weakest first'], ''],
    [['Move Artillery up'], 'bomber'],
    [['Move Fighter up'], 'artillery bomber'],
    [['Move Bomber up'], 'artillery'],
  ])('after %j, the rows marked as new are: %s', async (taps, expected) => {
    await press('Save');
    await enter({ Artillery: 1, Bomber: 1 });
    for (const name of ['Reorder', ...taps]) {
      await press(name);
    }
    const marked = screen.getAllByTestId(/^order-/).filter(row => within(row).queryByText(/! new/));
    expect(marked.map(({ props }) => props.testID.slice(6)).join(' ')).toBe(expected);
  });

  test.each([
    ['without a change keeps', [], 'custom: Infantry, Fighter, Tank'],
    [
      'after a move and its reverse keeps',
      ['Move Tank up', 'Move Tank down'],
      'custom: Infantry, Fighter, Tank',
    ],
    ['after a move of its row changes', ['Move Fighter up'], 'custom: Fighter, Infantry, Tank'],
    ['after Reset drops', ['Reset'], 'order: Infantry, Tank, Fighter'],
  ])('a Save %s the place of an absent type', async (_, taps, shown) => {
    await press('Save');
    await enter({ Fighter: 0 });
    await press(/^Attacker loss order/);
    expect(screen.getByTestId('order-fighter')).toHaveTextContent('Fighternot in this battle');
    for (const name of [...taps, 'Save']) {
      await press(name);
    }
    await enter({ Fighter: 1 });
    sees(new RegExp(`${shown}$`));
  });
});

test('with Improved Shipyards, Loss Order gives the printed cost that the default goes by', async () => {
  await press('Settings');
  await press(/^Edition/);
  await press(/^50th/);
  await choose('Sea');
  await enter({ Bomber: 1, Carrier: 1 });
  await act(() =>
    store.dispatch(
      techSwitched({
        editionId: 'anniv50',
        countryId: 'germany',
        techId: 'improvedShipyards',
        isOn: true,
      }),
    ),
  );
  await press(/^Attacker loss order/);
  expect(order()).toBe('bomber carrier');
  expect(screen.getByTestId('order-carrier')).toHaveTextContent(/11 IPC \(printed 14\)/);
  expect(screen.getByText(/lowest printed cost is lost first/)).toBeOnTheScreen();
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
