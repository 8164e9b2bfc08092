import { centreOf, expect, test, WIDE_FONT } from './player.mjs';

test.beforeEach(({ player }) => player.start());

async function type(player, text) {
  const { page } = player;
  const field = player.count('Attacker', 'Tank');
  await player.tap(field);
  // A browser selects the count again a moment after the focus, which must come before any key.
  await page.waitForTimeout(100);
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
    await expect(player.page.getByText(/Kept 7\.$/)).toHaveCount(isRefused ? 1 : 0);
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
    await expect(player.text('150 is over 99. Kept 1.')).toBeVisible();
    expect(await player.calculate()).toEqual(['50.0%', '25.0%', '25.0%']);
  });
}

test('with the keypad up on the smallest phone, the count and its refusal both show', async ({
  player,
  page,
}) => {
  // 568 points, less iOS's number pad and its Done bar.
  const field = player.count('Defender', 'AA gun');
  await page.setViewportSize({ width: 320, height: 568 });
  await player.tap(field);
  await page.setViewportSize({ width: 320, height: 568 - 216 - 44 });
  await expect(page.getByTestId('forces')).toHaveCount(0);
  await expect(page.getByTestId('conditions')).toHaveCount(0);
  expect((await page.getByTestId('footer').boundingBox()).height).toBeLessThanOrEqual(112);
  expect((await page.getByTestId('form').boundingBox()).height).toBeGreaterThan(130);
  await field.pressSequentially('x');
  await expect(field).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(player.button('Calculate')).toBeInViewport({ ratio: 1 });
});

test('fighters that came along, and were typed again, are not removed', async ({ player }) => {
  await player.choose('Sea');
  await player.enter({ Fighter: 2, Bomber: 1 });
  await player.choose('Land');
  const fighters = player.count('Attacker', 'Fighter');
  await player.tap(fighters);
  await fighters.fill('2');
  await fighters.press('Enter');
  await player.tap('Remove');
  await expect(player.count('Attacker', 'Bomber')).toHaveValue('0');
  await expect(fighters).toHaveValue('2');
});

test('a key after + replaces the count', async ({ player, page }) => {
  const field = await type(player, '4');
  await player.tap('More: Attacker Tank');
  await expect(field).toHaveValue('5');
  await page.keyboard.type('6');
  await expect(field).toHaveValue('6');
});

test('an offer never comes up under the + that is being tapped', async ({ player, page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await player.enter({ Fighter: 1, Bomber: 1 }, { Infantry: 3 });
  await player.reorder('Attacker', 'Bomber up');
  await page.getByTestId('form').evaluate(form => (form.scrollTop = 0));
  const { x, y } = await centreOf(player.button('More: Attacker Tank'));
  for (let tap = 0; tap < 5; tap++) {
    await page.waitForTimeout(450);
    await page.touchscreen.tap(x, y);
  }
  await expect(player.count('Attacker', 'Tank')).toHaveValue('5');
  await expect(player.button('Reorder')).toBeVisible();
});

test('a tap on the footer’s conditions shows what they name', async ({ player, page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await player.enter({ Battleship: 2, Infantry: 3, Tank: 1 }, { Infantry: 3 });
  await page.getByTestId('form').evaluate(form => (form.scrollTop = 0));
  await expect(player.count('Attacker', 'Battleship')).not.toBeInViewport();
  await player.tap(/2.battleships bombarding/);
  await expect(player.count('Attacker', 'Battleship')).toBeInViewport({ ratio: 1 });
  await expect(player.control('switch', 'Must take')).toBeInViewport({ ratio: 1 });
});

for (const battleType of ['Land', 'Sea']) {
  test(`${battleType}: Options brings the options into view on the smallest phone`, async ({
    player,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await player.changeEdition('50th Anniversary');
    await player.choose(battleType);
    await player.tap('Options');
    for (const option of [player.button('Max rounds'), player.button('Technologies applied')]) {
      await expect(option).toBeInViewport({ ratio: 0.99 });
    }
  });
}

test('on a narrow phone a value keeps a word, and a name that wraps moves both columns', async ({
  player,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await expect(page.getByTestId('defender-infantry')).toHaveText('InfantryDef 2');
  await page
    .getByTestId('attacker-infantry')
    .getByText('Infantry')
    .evaluate(name => (name.style.fontSize = '28px'));
  for (const unit of ['Infantry', 'Bomber']) {
    const [left, right] = await Promise.all(
      ['Attacker', 'Defender'].map(side => player.count(side, unit).boundingBox()),
    );
    expect(left.y).toBe(right.y);
  }
});

test('the longest storage notices keep to their place', async ({ player, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await expect.poll(() => player.storage('count')).toBeGreaterThan(0);
  await player.storage('put', '{"version":99}', 'techs:anniv50');
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (key !== 'techs:anniv50' && key !== 'settings') {
        throw new Error('The disk failed.');
      }
      return get.call(this, key);
    };
  });
  await page.reload();
  await page.addStyleTag(WIDE_FONT);
  for (const text of [/^A newer app/, /^Couldn’t read the saved battles and technologies/]) {
    await expect(page.getByRole('alert')).toHaveText(text);
    expect((await page.getByTestId('notice').boundingBox()).height).toBe(39);
    await player.tap('Dismiss notice');
  }
});

for (const [name, text] of [
  ['Restore', /^Last chance for the earlier 50th.* aren’t saved\.$/],
  ['a newer release', /^A newer app saved the 50th.* aren’t saved\.$/],
]) {
  test(`the notice for ${name} keeps to its place while it holds a battle back`, async ({
    player,
    page,
  }, info) => {
    const KEY = 'setup:anniv50';
    await page.setViewportSize({ width: 320, height: 568 });
    await player.changeEdition('50th Anniversary');
    await player.enter({ Tank: 8 });
    await expect.poll(() => player.storage('get', KEY)).toMatch(/"tank":8/);
    if (name !== 'Restore') {
      await player.storage('put', '{"version":99}', KEY);
    }
    const before = await player.storage('get', KEY);
    await page.addInitScript(failing => {
      const { get } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.get = function (key) {
        if (key === failing && !window.isMended) {
          throw new Error('The disk failed.');
        }
        return get.call(this, key);
      };
    }, KEY);
    await page.reload();
    await page.addStyleTag(WIDE_FONT);
    await player.enter({ Tank: 1 });
    await expect(page.getByRole('alert')).toHaveText(/^Couldn’t save/);
    await page.evaluate(() => (window.isMended = true));
    await player.tap('Retry');
    await expect(page.getByRole('alert')).toHaveText(text);
    await page.screenshot({ path: info.outputPath('notice.png') });
    expect((await page.getByTestId('notice').boundingBox()).height).toBe(39);
    expect(await player.storage('get', KEY)).toBe(before);
    await player.enter({ Tank: 2 });
    await expect.poll(() => player.storage('get', KEY)).toMatch(/"tank":2/);
  });
}

test('a fleet stays at sea, and a ship that can’t bombard says why', async ({ player, page }) => {
  await player.choose('Sea');
  await player.enter({ Battleship: 2, Submarine: 3 });
  await player.choose('Land');
  await expect(player.count('Attacker', 'Battleship')).toHaveValue('0');
  await player.enter({ Battleship: 1, Fighter: 1 }, { Infantry: 2 });
  await expect(player.text('No ship fires: no ground unit lands.')).toBeVisible();
  await player.enter({ Infantry: 1 });
  await player.calculate();
  await expect(page.getByTestId('summary')).toContainText('Shore bombardment: 1 battleship');
});

for (const width of [320, 390]) {
  test(`no message or figure moves the form or the footer, ${width} wide`, async ({
    player,
    page,
  }) => {
    await page.setViewportSize({ width, height: 844 });
    const places = () =>
      Promise.all(
        ['attacker-fighter', 'defender-fighter', 'footer'].map(id =>
          page.getByTestId(id).boundingBox(),
        ),
      );
    const before = await places();
    expect(before[0].y).toBe(before[1].y);
    expect(before[2].height).toBeLessThanOrEqual(200);
    await player.enter({ Tank: 70, Bomber: 1 }, { Infantry: 99, Artillery: 1 });
    await expect(page.getByTestId('live-net')).toHaveText(/\d/);
    expect(await places()).toEqual(before);
    await type(player, '122');
    await expect(player.text('122 is over 99. Kept 70.')).toBeVisible();
    expect(await places()).toEqual(before);
    await player.tap('Clear');
    await expect(player.text('Battle cleared.')).toBeVisible();
    expect(await places()).toEqual(before);
  });
}

test('the footer comes back whole from behind another screen', async ({ player, page }) => {
  await page.getByTestId('footer').evaluate(footer => {
    window.footerHeights = new Set();
    new window.ResizeObserver(() => window.footerHeights.add(footer.offsetHeight)).observe(footer);
  });
  const { height } = await page.getByTestId('footer').boundingBox();
  await player.tap('Technologies applied');
  await player.back();
  await page.waitForTimeout(500);
  expect(await page.evaluate(() => [...window.footerHeights])).toEqual([height, 0]);
});

async function doubleTap(player, { x, y }) {
  await player.page.waitForTimeout(500);
  // Stamped, so that a slow machine can't turn them into two separate taps.
  const session = await player.page.context().newCDPSession(player.page);
  const start = Date.now();
  for (const ms of [0, 170]) {
    const timestamp = (start + ms) / 1000;
    await player.page.waitForTimeout(ms);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x, y }],
      timestamp,
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  }
  await player.page.waitForTimeout(500);
}

test('a double tap counts twice on a stepper', async ({ player }) => {
  await doubleTap(player, await centreOf(player.button('More: Attacker Tank')));
  await expect(player.count('Attacker', 'Tank')).toHaveValue('2');
});

test('a double tap on a sheet’s Cancel doesn’t reach Clear', async ({ player, page }) => {
  await player.enter({ Tank: 2 });
  const clear = await centreOf(player.button('Clear'));
  await player.tap('Max rounds');
  await doubleTap(player, clear);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(player.count('Attacker', 'Tank')).toHaveValue('2');
});

test('a double tap on an edition card reaches no count', async ({ player, page }) => {
  const targets = [player.button('More: Attacker Infantry'), player.count('Attacker', 'Infantry')];
  for (const target of [await centreOf(targets[0]), await centreOf(targets[1])]) {
    await player.tap('Settings');
    await player.tap('Edition');
    await doubleTap(player, target);
    await expect(player.count('Attacker', 'Infantry')).toHaveValue('0');
    await expect(page.locator('input:focus')).toHaveCount(0);
  }
});

test('Reset all’s confirmation never opens under the finger', async ({ player, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await player.research('UK', 'Super Submarines');
  await player.tap('Technologies applied');
  await player.tap(/^UK/);
  await page.mouse.wheel(0, 2000);
  const asking = await player.button('Reset all').boundingBox();
  await doubleTap(player, await centreOf(player.button('Reset all')));
  const confirming = await player.button('Reset technologies').boundingBox();
  expect(confirming.y + confirming.height).toBeLessThan(asking.y);
});

for (const hasFocus of [false, true]) {
  test(`holding + repeats${
    hasFocus ? ' while its count has the focus' : ''
  }, and letting go adds no more`, async ({ player, page }) => {
    if (hasFocus) {
      await player.tap(player.count('Attacker', 'Tank'));
    }
    await player.touchDrag(await centreOf(player.button('More: Attacker Tank')), [0, 0], 1000);
    const held = await player.count('Attacker', 'Tank').inputValue();
    expect(Number(held)).toBeGreaterThan(3);
    await page.waitForTimeout(400);
    await expect(player.count('Attacker', 'Tank')).toHaveValue(held);
  });
}

test('a full fleet fits the footer at 320 wide, in figures of 13 points', async ({
  player,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await player.changeEdition('50th Anniversary');
  await player.choose('Sea');
  const ships = ['Transport', 'Submarine', 'Destroyer', 'Cruiser', 'Carrier', 'Battleship'];
  const fleet = Object.fromEntries([...ships, 'Fighter'].map(name => [name, 10]));
  await player.enter({ ...fleet, Bomber: 10 }, { ...fleet, Submarine: 1, Fighter: 1 });
  await expect(page.getByTestId('live-net')).toHaveText(/\d/);
  const footer = page.getByTestId('footer');
  const pieces = await footer.getByTestId(/^brief-/).all();
  expect(pieces).toHaveLength(15);
  for (const piece of pieces) {
    await expect(piece).toBeInViewport({ ratio: 0.99 });
    expect((await piece.locator('img').boundingBox()).width).toBeGreaterThan(12);
  }
  expect((await footer.boundingBox()).height).toBeLessThanOrEqual(255);
  const sizes = await footer
    .getByTestId(/^(live-odds|forces)$/)
    .getByText(/\d/)
    .evaluateAll(texts => texts.map(text => parseFloat(getComputedStyle(text).fontSize)));
  expect(Math.min(...sizes)).toBeGreaterThanOrEqual(13);
});

test('a technology chip is clear of the footer, and opens Technology', async ({ player, page }) => {
  await player.research('USSR', 'Jet Fighters');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2000);
  await expect(player.button('USSR: Jet Fighters')).toBeInViewport({ ratio: 1 });
  await player.tap('USSR: Jet Fighters');
  await expect(player.button('Reset all')).toBeVisible();
});

test('the country picker leaves out the other side, and technologies follow the country', async ({
  player,
  page,
}) => {
  await player.research('USSR', 'Jet Fighters');
  await expect(page.getByTestId('defender-fighter')).toContainText('Defense 5');
  await player.tap('Attacker country');
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([
    'Germany',
    'UK',
    'Japan',
    'USA',
  ]);
  await player.tap('Swap the two countries');
  await expect(page.getByTestId('defender-fighter')).toContainText('Defense 4');
});

test('Reset all asks first', async ({ player }) => {
  await player.research('UK', 'Super Submarines');
  await player.tap('Technologies applied');
  for (const [answer, shown] of [
    ['Cancel', 'UK. Super Submarines'],
    ['Reset technologies', 'UK. No technologies'],
  ]) {
    await player.tap('Reset all');
    await player.tap(answer);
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
  await player.tap('Clear');
  await expect(tanks).toHaveValue('0');
});

test('damaged saved data is reset with a notice', async ({ player, page }) => {
  await expect.poll(() => player.storage('count')).toBeGreaterThan(0);
  await player.storage('put', '{"editionId":', 'setup:revised');
  await page.reload();
  await expect(player.text('Reset damaged data in the Revised battle.')).toBeVisible();
  await player.tap('Dismiss notice');
  await expect(page.getByRole('alert')).toHaveCount(0);
});
