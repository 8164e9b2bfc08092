import { centreOf, expect, test } from './player.mjs';

test.beforeEach(({ player }) => player.start('50th Anniversary'));

test('a sea battle, and a tap on a bar', async ({ player, page }) => {
  await player.choose('Sea');
  await player.enter({ Cruiser: 1 }, { Destroyer: 1 });
  expect(await player.calculate()).toEqual(['50.0%', '25.0%', '25.0%']);
  await expect(page.getByTestId('defender-result')).toContainText(
    '1 destroyer25.0%Most likely survivorsNo units75.0%',
  );
  await player.tapColumn('Defender', 0);
  await expect(page.getByTestId('defender-selected')).toHaveText('0 units left: 75.0%');
  await player.button('Next defender outcome').tap();
  await expect(page.getByTestId('defender-selected')).toHaveText(
    '1 unit left: 25.0%1 destroyer25.0%',
  );
});

test('hundreds of outcomes fit the width, and a drag reaches any of them', async ({
  player,
  page,
}) => {
  await player.enter(
    { Infantry: 22, Artillery: 4, Tank: 12, Fighter: 5, Bomber: 1 },
    { Infantry: 28, Artillery: 2, Tank: 4, Fighter: 6, Bomber: 2, 'AA gun': 1 },
  );
  await player.calculate();
  await expect(page.getByTestId('ipc')).toBeInViewport({ ratio: 1 });
  const plot = player.plot('Attacker');
  const columns = plot.getByTestId('column');
  await expect(columns).toHaveCount(45);
  const label = page.getByTestId('attacker-result').getByTestId('none-left');
  await expect(label).toHaveText('None left 52.6%');
  await expect(plot.getByTestId('break')).toHaveCount(1);
  const [from, to] = [await centreOf(columns.nth(44)), await centreOf(columns.nth(10))];
  await expect(columns.nth(44)).toBeInViewport();

  await player.touchDrag(from, [to.x - from.x, 0]);
  const selected = page.getByTestId('attacker-selected');
  await expect(selected).toContainText('10 units left');
  await expect(selected.getByTestId('force')).toHaveCount(4);
  await player.tap('Show 8 more forces');
  await expect(selected.getByTestId('force')).toHaveCount(12);
});

test('"None left" stands over the broken column, however wide that is', async ({
  player,
  page,
}) => {
  await player.enter({ Infantry: 3 }, { Infantry: 3 });
  await player.calculate();
  const side = page.getByTestId('attacker-result');
  const [label, bar] = await Promise.all(
    ['none-left', 'break'].map(id => side.getByTestId(id).boundingBox()),
  );
  expect(Math.abs(label.x - bar.x)).toBeLessThan(2);
});

test('the headline and net IPC are in view at 360x640, with many endings', async ({
  player,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await player.changeEdition('Revised');
  await player.choose('Sea');
  const fleet = { Transport: 2, Submarine: 3, Destroyer: 1, Carrier: 1, Battleship: 1, Fighter: 2 };
  await player.enter({ ...fleet, Bomber: 1 }, fleet);
  await player.pick('Max rounds', '5');
  await player.reorder('Attacker', 'Fighter up');
  await player.reorder('Defender', 'Fighter up');
  await player.calculate();
  for (const id of ['headline', 'entered-attack', 'ipc']) {
    await expect(page.getByTestId(id).last()).toBeInViewport({ ratio: 1 });
  }
});

test('what-ifs arrive without moving anything', async ({ player, page }) => {
  await player.enter(
    { Infantry: 6, Tank: 4, Fighter: 3, Bomber: 2 },
    { Infantry: 9, Fighter: 2, Bomber: 3 },
  );
  await player.reorder('Attacker', 'Tank up');
  await page.setViewportSize({ width: 320, height: 568 });
  await page.evaluate(() => {
    window.heights = new Set();
    new MutationObserver(() =>
      document
        .querySelectorAll('[data-testid=what-ifs]')
        .forEach(box => window.heights.add(box.offsetHeight)),
    ).observe(document.body, { childList: true, subtree: true });
  });
  await player.calculate();
  await expect(page.getByRole('button', { name: /^Apply.* IPC/ })).toHaveCount(4);
  expect(await page.evaluate(() => window.heights.size)).toBe(1);
});

test('the plot’s arrows stay still at the end of the page, while its list shrinks', async ({
  player,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await player.enter({ Infantry: 5, Fighter: 4, Bomber: 4 }, { Infantry: 9, 'AA gun': 1 });
  await player.calculate();
  for (const side of ['attacker', 'defender']) {
    const arrow = player.button(`Previous ${side} outcome`);
    await page.getByTestId('defender-left-infantry').scrollIntoViewIfNeeded();
    const { x, y } = await centreOf(arrow);
    while (await arrow.isEnabled()) {
      await page.touchscreen.tap(x, y);
      await page.waitForTimeout(100);
      expect(await centreOf(arrow)).toEqual({ x, y });
    }
  }
});

test('a long list of forces leaves no blank page behind it, and the arrows stay still', async ({
  player,
  page,
}) => {
  await player.enter({ Infantry: 30, Fighter: 25, Bomber: 20 }, { Infantry: 50, 'AA gun': 1 });
  await player.calculate();
  const readout = page.getByTestId('attacker-selected');
  const more = readout.getByRole('button', { name: /^Show/ });
  await more.waitFor();
  while (await more.isVisible()) {
    await player.tap(more);
  }
  expect((await readout.boundingBox()).height).toBeGreaterThan(1300);
  const arrow = player.button('Next attacker outcome');
  await arrow.evaluate(element => element.scrollIntoView({ block: 'start' }));
  await page.waitForTimeout(500);
  const place = await arrow.boundingBox();
  await page.touchscreen.tap(place.x + 20, place.y + 20);
  await expect(readout.getByTestId('force')).toHaveCount(4);
  expect(await arrow.boundingBox()).toEqual(place);
  await page.getByTestId('results').evaluate(results => (results.scrollTop = 10_000));
  await expect(page.getByTestId('defender-left-infantry')).toBeInViewport({ ratio: 1 });
});

test('Undo from the end of a long page shows the restored result', async ({ player, page }) => {
  await player.enter(
    { Infantry: 65, Fighter: 25, Bomber: 20 },
    { Infantry: 55, Bomber: 25, 'AA gun': 1 },
  );
  await player.calculate();
  const headline = await page.getByTestId('headline').textContent();
  await player.tap(/^Apply Weakest first, defender/);
  for (let taps = 0; taps < 2; taps++) {
    await player.tap('Show 25 more forces');
  }
  await page.getByTestId('results').evaluate(results => (results.scrollTop = 10_000));
  await player.tap(page.getByTestId('defender-left-infantry'));
  await player.tap(/^Undo the/);
  await expect(page.getByTestId('headline')).toHaveText(headline);
  await expect(page.getByTestId('headline')).toBeInViewport({ ratio: 1 });
});

test('Undo stays under the finger, and counts each quick tap', async ({ player, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await player.enter({ Infantry: 4, Fighter: 2 }, { Infantry: 3, Bomber: 1 });
  await player.calculate();
  const summary = await page.getByTestId('summary').textContent();
  await player.tap(/^Apply Weakest first, defender/);
  await player.tap(/^Apply Must take/);
  await page.waitForTimeout(500);
  const { x, y } = await centreOf(player.button('Undo the attacker’s “Must take”'));
  for (let tap = 0; tap < 3; tap++) {
    await page.touchscreen.tap(x, y);
  }
  await expect(page.getByTestId('summary')).toHaveText(summary);
  expect(await centreOf(player.button('No what-if to undo'))).toEqual({ x, y });
});

const HUGE = { Infantry: 99, Artillery: 99, Tank: 99 };

test('a slow battle is warned of, shows that it is busy, and can be cancelled', async ({
  player,
  page,
}) => {
  await player.enter({ ...HUGE, Fighter: 15, Bomber: 15 }, { ...HUGE, Fighter: 20, 'AA gun': 1 });
  await expect(page.getByTestId('conditions')).toContainText('this may be slow');
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await player.tap('Calculate');
  await expect(page.getByRole('progressbar', { name: 'Calculating' })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Progress' })).not.toHaveAttribute(
    'aria-valuenow',
    '0',
  );
  await player.tap('Cancel');
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await expect(player.count('Attacker', 'Tank')).toHaveValue('99');
  await player.tap('Clear');
  await player.enter({ Tank: 1 }, { Infantry: 1 });
  expect(await player.calculate()).toEqual(['50.0%', '25.0%', '25.0%']);
});

test('a slow second attack moves nothing, and its 30-second offer leaves no gap', async ({
  player,
  page,
}, info) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await player.enter({ ...HUGE, Fighter: 20, Bomber: 20 }, { ...HUGE, Fighter: 20, 'AA gun': 1 });
  await player.pick('Max rounds', '1');
  // The engine runs only while the test lets it, so that a fast machine can't finish too soon.
  await page.evaluate(() => {
    const { requestIdleCallback } = window;
    const isHeld = () => !window.isReleased && document.querySelector('[data-testid=waiting]');
    const run = callback =>
      isHeld() ? setTimeout(run, 50, callback) : requestIdleCallback(callback);
    window.requestIdleCallback = run;
  });
  await player.calculate();
  const panel = page.getByTestId('second-attack');
  const top = () => page.getByTestId('odds-attacker').evaluate(row => row.parentElement.offsetTop);
  await expect(panel.getByRole('progressbar')).toBeVisible();
  const before = await top();
  await page.evaluate(() => {
    const { now } = Date;
    Date.now = () => now() + 30_000;
  });
  await expect(player.button('Keep waiting')).toBeVisible();
  await player.button('Keep waiting').scrollIntoViewIfNeeded();
  await page.screenshot({ path: info.outputPath('offer.png') });
  await player.tap('Keep waiting');
  await expect.poll(top).toBe(before);
  await page.evaluate(() => (window.isReleased = true));
  await expect(panel.getByRole('progressbar')).toHaveCount(0, { timeout: 60_000 });
  await expect(panel).toContainText('%');
  expect(await top()).toBe(before);
});

test('a battle that is too large says so, and its setup is kept', async ({ player, page }) => {
  await player.changeEdition('Classic');
  await player.choose('Sea');
  const fleet = { Transport: 99, Submarine: 99, Carrier: 99, Battleship: 99, Fighter: 99 };
  await player.enter({ ...fleet, Bomber: 99 }, fleet);
  await player.reorder('Attacker', 'Fighter up', 'Fighter up', 'Bomber up', 'Bomber up');
  await player.reorder('Defender', 'Fighter up', 'Fighter up');
  await expect(page.getByTestId('live-odds')).toContainText('Too large to calculate.');
  await player.tap('Calculate');
  await expect(page.getByRole('alert')).toContainText('Enter fewer');
  await player.tap('Back to the setup');
  await expect(player.count('Attacker', 'Bomber')).toHaveValue('99');
});
