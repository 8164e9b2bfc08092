import { expect, test } from './player.mjs';

test.beforeEach(async ({ player }) => {
  await player.start('50th Anniversary');
  await player.choose('Sea');
  await player.enter({ Transport: 1, Submarine: 2, Destroyer: 1, Bomber: 1 });
  await player.button('Attacker loss order').click();
});

const rows = page => page.getByTestId(/^order-/);

async function touchDrag(page, unitId, rowsDown) {
  const grip = page.getByTestId(`grip-${unitId}`);
  await grip.hover();
  const { x, y, width, height } = await grip.boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = share => ({ x: x + width / 2, y: y + height / 2 + share * rowsDown * height });
  await page.waitForTimeout(300);
  await touch('touchStart', at(0));
  await page.waitForTimeout(300);
  for (let step = 1; step <= 12; step++) {
    await touch('touchMove', at(step / 12));
    await page.waitForTimeout(40);
  }
  await page.waitForTimeout(200);
  await touch('touchEnd');
}

test('a touch drag reorders, and the arrows go on from there', async ({ player, page }) => {
  await touchDrag(page, 'submarine', 2);
  await expect(rows(page)).toHaveText([
    /Destroyer/,
    /Bomber/,
    /Submarine/,
    /Transport.*Always lost last/,
  ]);
  await player.button('Move Bomber up').click();
  await player.button('Save').click();
  await expect(player.text('Bomber, Destroyer, Submarine, Transport')).toBeVisible();
});

test('Save straight after a drop stores the new order', async ({ player, page }) => {
  await touchDrag(page, 'bomber', -2.1);
  await player.button('Save').dispatchEvent('click');
  await expect(player.text('Bomber, Submarine, Destroyer, Transport')).toBeVisible();
});

test('new types join a saved order at the end, until Reset is saved', async ({ player }) => {
  await player.button('Move Bomber up').click();
  await player.button('Save').click();
  await player.enter({ Fighter: 1 });
  for (const [exit, shown] of [
    ['Cancel', 'Attacker loss order, custom: Submarine, Bomber, Destroyer, Fighter, Transport'],
    ['Save', 'Attacker loss order: Submarine, Destroyer, Fighter, Bomber, Transport'],
  ]) {
    await player.button('Attacker loss order').click();
    await player.button('Reset').click();
    await player.button(exit).click();
    await expect(player.button(shown)).toBeVisible();
  }
});
