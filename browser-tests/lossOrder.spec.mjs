import { centreOf, expect, test } from './player.mjs';

test.beforeEach(async ({ player }) => {
  await player.start('50th Anniversary');
  await player.choose('Sea');
  await player.enter({ Transport: 1, Submarine: 2, Destroyer: 1, Bomber: 1 });
  await player.tap('Attacker loss order');
});

const rows = page => page.getByTestId(/^order-/);

const ROW_HEIGHT = 54;

async function drag(player, part, rowsDown) {
  await player.touchDrag(
    await centreOf(player.page.getByTestId(part)),
    [0, rowsDown * ROW_HEIGHT],
    300,
  );
}

test('a row is dragged by its name too', async ({ player, page }) => {
  await drag(player, 'drag-destroyer', -1);
  await expect(rows(page)).toHaveText([/Destroyer/, /Submarine/, /Bomber/, /Transport/]);
});

test('a quick drag reorders a list that fits', async ({ player, page }) => {
  await player.touchDrag(
    await centreOf(page.getByTestId('grip-submarine')),
    [0, 1.3 * ROW_HEIGHT],
    0,
  );
  await expect(rows(page)).toHaveText([/Destroyer/, /Submarine/, /Bomber/, /Transport/]);
});

test('where the list scrolls, a swipe scrolls it and a held row is dragged', async ({
  player,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 535 });
  await expect(page.getByText('Hold a row')).toBeVisible();
  const start = await centreOf(page.getByTestId('drag-destroyer'));
  // Its first move is long enough to be no hold, however slowly the next ones come.
  await player.touchDrag(start, [0, -2.5 * ROW_HEIGHT], 0);
  await expect(rows(page)).toHaveText([/Submarine/, /Destroyer/, /Bomber/, /Transport/]);
  const scrolled = await centreOf(page.getByTestId('drag-destroyer'));
  expect(scrolled.y).toBeLessThan(start.y);
  await player.touchDrag(scrolled, [0, ROW_HEIGHT], 600);
  await expect(rows(page)).toHaveText([/Submarine/, /Bomber/, /Destroyer/, /Transport/]);
});

test('a swipe that dragged nothing, and then a touch on a grip, moves nothing', async ({
  player,
  page,
}) => {
  // A mouse lets the list's pan win over scrolling, as a finger does on a short native list.
  const { x, y } = await centreOf(page.getByText('The top type is lost first'));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + 2 * ROW_HEIGHT, { steps: 8 });
  await page.mouse.up();
  await page.evaluate(() => document.getSelection().removeAllRanges());
  await page.getByTestId('grip-submarine').click({ delay: 400 });
  await player.tap('Save');
  await expect(player.text('Submarine, Destroyer, Bomber, Transport')).toBeVisible();
});

test('a touch drag reorders, and the arrows go on from there', async ({ player, page }) => {
  await drag(player, 'grip-submarine', 2);
  await expect(rows(page)).toHaveText([
    /Destroyer/,
    /Bomber/,
    /Submarine/,
    /Transport.*Always lost last/,
  ]);
  await player.tap('Move Bomber up');
  await player.tap('Save');
  await expect(player.text('Bomber, Destroyer, Submarine, Transport')).toBeVisible();
});

test('Save straight after a drop stores the new order', async ({ player }) => {
  await drag(player, 'grip-bomber', -2.1);
  await player.button('Save').dispatchEvent('click');
  await expect(player.text('Bomber, Submarine, Destroyer, Transport')).toBeVisible();
});

test('new types join a saved order at the end, until Reset is saved', async ({ player }) => {
  await player.tap('Move Bomber up');
  await player.tap('Save');
  await player.enter({ Fighter: 1 });
  for (const [exit, shown] of [
    ['Cancel', 'Attacker loss order, custom: Submarine, Bomber, Destroyer, Fighter, Transport'],
    ['Save', 'Attacker loss order: Submarine, Destroyer, Fighter, Bomber, Transport'],
  ]) {
    await player.tap('Attacker loss order');
    await player.tap('Reset');
    await player.tap(exit);
    await expect(player.button(shown)).toBeVisible();
  }
});

test('Reorder shows the new row on a small phone, and a drag of it takes its mark', async ({
  player,
  page,
}, info) => {
  await player.tap('Cancel');
  await page.setViewportSize({ width: 320, height: 568 });
  await player.enter({ Fighter: 1, Cruiser: 1 });
  await player.reorder('Attacker', 'Bomber up');
  await player.enter({ Carrier: 1 });
  await player.tap('Reorder');
  const row = page.getByTestId('order-carrier');
  await expect(row).toBeInViewport({ ratio: 0.99 });
  await expect(row).toContainText('new');
  await page.screenshot({ path: info.outputPath('reorder.png') });
  await drag(player, 'grip-carrier', -2);
  await expect(rows(page).nth(5)).not.toContainText('Carrier');
  await expect(row).not.toContainText('new');
});
