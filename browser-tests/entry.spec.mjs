import { expect, test } from './player.mjs';

const HINT = 'Enter a whole number from 0 to 99.';

test.beforeEach(({ player }) => player.start());

async function type(player, text) {
  const { page } = player;
  const field = player.count('Attacker', 'Tank');
  await field.click();
  // Focus selects the count a moment later, so that typing replaces it.
  await page.waitForFunction(
    () => document.activeElement.selectionEnd > document.activeElement.selectionStart,
  );
  await (text ? field.pressSequentially(text) : field.press('Backspace'));
  return field;
}

test('typed counts are tidied, or refused without changing the count', async ({ player }) => {
  for (const [text, count, isRefused] of [
    [' 7', '7'],
    ['150', '7', true],
    ['2.5', '7', true],
    ['-3', '7', true],
    ['008', '8'],
    ['', '0'],
  ]) {
    const field = await type(player, text);
    await field.press('Enter');
    await expect(field).toHaveValue(count);
    await expect(player.text(`${count} units`).first()).toBeVisible();
    await expect(player.text(HINT)).toHaveCount(isRefused ? 1 : 0);
  }
});

test('a number still being typed counts on Calculate', async ({ player }) => {
  await player.enter({}, { Infantry: 1 });
  await type(player, '1');
  expect(await player.calculate()).toEqual(['50.0%', '25.0%', '25.0%']);
});

for (const press of ['tap', 'click']) {
  test(`a ${press} on Calculate shows why a number being typed is refused`, async ({ player }) => {
    await player.enter({ Tank: 1 }, { Infantry: 1 });
    await type(player, '150');
    await player.button('Calculate')[press]();
    await expect(player.count('Attacker', 'Tank')).toHaveValue('1');
    await expect(player.text(HINT)).toBeVisible();
    expect(await player.calculate()).toEqual(['50.0%', '25.0%', '25.0%']);
  });
}

test('the field being typed in stays in view when a keyboard takes half the window', async ({
  player,
  page,
}) => {
  const field = player.count('Defender', 'AA gun');
  await field.click();
  await page.setViewportSize({ width: 390, height: 380 });
  await expect(field).toBeInViewport({ ratio: 1 });
  await field.pressSequentially('x');
  await expect(player.text(HINT)).toBeInViewport({ ratio: 1 });
  await expect(player.button('Calculate')).toBeInViewport({ ratio: 1 });
});

test('ships left from a sea battle are named as bombardment', async ({ player }) => {
  await player.choose('Sea');
  await player.enter({ Battleship: 2, Submarine: 3 });
  await player.choose('Land');
  await player.enter({ Infantry: 1 }, { Infantry: 2 });
  await expect(player.text('Shore bombardment: 2 battleships')).toBeVisible();
  await player.calculate();
  await expect(player.text('Shore bombardment: 2 battleships')).toBeVisible();
});

test('the country picker leaves out the other side, and technologies follow the country', async ({
  player,
  page,
}) => {
  await player.research('USSR', 'Jet Fighters');
  await expect(page.getByTestId('defender-fighter')).toContainText('Defense 5');
  await player.button('Attacker country').click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([
    'Germany',
    'UK',
    'Japan',
    'USA',
  ]);
  await player.button('Swap the two countries').click();
  await expect(page.getByTestId('defender-fighter')).toContainText('Defense 4');
});

test('Reset all asks first', async ({ player }) => {
  await player.research('UK', 'Super Submarines');
  await player.button('Technologies applied').click();
  for (const [answer, shown] of [
    ['Cancel', 'UK. Super Submarines'],
    ['Reset technologies', 'UK. No technologies'],
  ]) {
    await player.button('Reset all').click();
    await player.button(answer).click();
    await expect(player.button(shown)).toBeVisible();
  }
});

test('each edition keeps its own battle, until Clear', async ({ player }) => {
  const tanks = player.count('Attacker', 'Tank');
  await player.enter({ Tank: 5 });
  await player.changeEdition('Classic');
  await expect(tanks).toHaveValue('0');
  await player.changeEdition('Revised');
  await expect(tanks).toHaveValue('5');
  await player.button('Clear').click();
  await expect(tanks).toHaveValue('0');
});

test('damaged saved data is reset with a notice', async ({ player, page }) => {
  await expect.poll(() => player.storage('count')).toBeGreaterThan(0);
  await player.storage('put', '{"editionId":', 'setup:revised');
  await page.reload();
  await expect(player.text('Damaged saved data was reset.')).toBeVisible();
  await player.button('Dismiss notice').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
