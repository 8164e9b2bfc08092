// What the player is told when storage is late, damaged or from a newer release.
import { fireEvent, screen } from '@testing-library/react-native';
import stored from '../../test/fixtures/stored-format-3.json';
import { memoryStorage } from '../../test/memoryStorage';
import { button, count, moveApp, notice, openApp, pass, press } from '../../test/openApp';
import { startPhoneClock } from '../../test/phoneClock';

const KEY = 'setup:anniv50';
const LAST_CHANCE = 'Last chance for the earlier 50th Anniversary battle.';
const UNSAVED = 'Changes aren’t saved.';
let storage;

const savedUnits = () => storage.json(KEY).attacker.units;

async function addTank() {
  await press('More: Attacker Tank');
  await pass(400);
}

async function retry(key) {
  storage.failingReads.delete(key);
  await press('Retry');
  await pass(400);
}

beforeEach(() => {
  startPhoneClock();
  storage = memoryStorage(stored);
});

describe('a battle that is read after another was entered', () => {
  async function enterAnother() {
    storage.failingReads.add(KEY);
    await openApp(storage);
    await addTank();
  }

  async function expectLastChance() {
    await moveApp('background');
    await moveApp('active');
    expect(notice()).toHaveTextContent(`${LAST_CHANCE} ${UNSAVED}`);
    expect(storage.items.get(KEY)).toBe(stored[KEY]);
  }

  test('is offered ahead of another notice, and replaced only by an edit after that', async () => {
    storage.failingReads.add('techs:classic');
    await enterAnother();
    await retry(KEY);
    await expectLastChance();
    await addTank();
    expect(savedUnits()).toEqual({ tank: 2 });
    expect(notice()).toHaveTextContent(LAST_CHANCE);
    await press('Restore');
    await pass(400);
    expect(storage.json(KEY).attacker).toEqual(JSON.parse(stored[KEY]).attacker);
  });

  test('is offered on Settings, after Retry there', async () => {
    await enterAnother();
    await press('Settings');
    await retry(KEY);
    await expectLastChance();
  });

  test('is offered in another edition too', async () => {
    await enterAnother();
    for (const name of ['Settings', /^Edition/, /^Classic/]) {
      await press(name);
    }
    await retry(KEY);
    await expectLastChance();
  });

  test('gives way to the one on screen when it is turned down, with no false alarm', async () => {
    await enterAnother();
    await retry(KEY);
    await press('Dismiss notice');
    expect(screen.queryByRole('alert')).toBeNull();
    await pass(400);
    expect(savedUnits()).toEqual({ tank: 1 });
  });
});

test('a battle that waits for a newer release’s notice is said to be unsaved', async () => {
  const NEWER = '{"version":99}';
  storage.items.set(KEY, NEWER);
  storage.items.set('techs:classic', 'damaged');
  storage.failingWrites.add('techs:classic');
  storage.held.add(KEY);
  await openApp(storage);
  await pass(2000);
  storage.release();
  await pass(10);
  expect(notice()).toHaveTextContent('Couldn’t save the Classic technologies.');
  await addTank();
  expect(notice()).toHaveTextContent('Couldn’t save the technologies and battles.');
  await press('Dismiss notice');
  expect(notice()).toHaveTextContent(new RegExp(`^A newer app saved.* ${UNSAVED}$`));
  await moveApp('background');
  expect(storage.items.get(KEY)).toBe(NEWER);
  await moveApp('active');
  await addTank();
  expect(savedUnits()).toEqual({ tank: 2 });
  expect(notice()).toHaveTextContent('Couldn’t save the Classic technologies.');
});

test('"Trying again…" can’t be dismissed, and the warning behind it comes back', async () => {
  storage.held.add(KEY);
  await openApp(storage);
  await pass(2000);
  await press('Retry');
  expect(notice()).toHaveTextContent('Trying again…');
  expect(screen.queryByRole('button', { name: 'Dismiss notice' })).toBeNull();
  await pass(2000);
  expect(notice()).toHaveTextContent(/^Couldn’t read .* Retry 1 failed\.$/);
});

test('"Reset all" while technologies are unread is said to be unsaved until it is stored', async () => {
  storage.failingReads.add('techs:anniv50');
  await openApp(storage);
  await press(/^Technologies applied/);
  await press(/^USA\./);
  await fireEvent.press(screen.getByRole('switch', { name: /^Radar/ }));
  await press('Reset all');
  await press('Reset technologies');
  await pass(400);
  expect(notice()).toHaveTextContent('Couldn’t save the 50th Anniversary technologies.');
  expect(storage.items.get('techs:anniv50')).toBe(stored['techs:anniv50']);
  await retry('techs:anniv50');
  expect(storage.json('techs:anniv50')).toEqual([]);
  expect(button('Italy. No technologies')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('settings with one bad field open on the player’s battle', async () => {
  storage.items.set('settings', JSON.stringify({ ...storage.json('settings'), decimals: 7 }));
  await openApp(storage);
  expect(count('Attacker Bomber')).toHaveDisplayValue('1');
  expect(notice()).toHaveTextContent('Reset damaged data in the settings.');
});

describe('settings that are read late', () => {
  beforeEach(async () => {
    storage.failingReads.add('settings');
    await openApp(storage);
  });

  test('lead from the edition picker to the player’s battle', async () => {
    await retry('settings');
    expect(count('Attacker Bomber')).toHaveDisplayValue('1');
    expect(screen.queryByText(/^Which edition/, { includeHiddenElements: true })).toBeNull();
  });

  test('leave a player who has picked already where they are', async () => {
    for (const name of [/^Classic/, 'Settings', /^Edition/]) {
      await press(name);
    }
    await retry('settings');
    expect(button(/^Classic, in use/)).toBeOnTheScreen();
  });
});
