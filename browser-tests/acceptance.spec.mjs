import { expect, numberIn, sum, test } from './player.mjs';

async function chanceOf(player, isWanted) {
  return sum(
    (await player.outcomes('Attacker'))
      .filter(({ force }) => isWanted(force))
      .map(({ percent }) => percent),
  );
}

test('1. Fresh install', async ({ player, page }) => {
  await player.start('Revised');
  await expect(player.text('0 units')).toHaveCount(2);
  expect(
    new Set(
      await page.getByRole('textbox').evaluateAll(fields => fields.map(field => field.value)),
    ),
  ).toEqual(new Set(['0']));
  await expect(player.button('Calculate')).toBeDisabled();
  await expect(player.text('Add a unit to each side.')).toBeVisible();
  await expect(page.getByLabel(/back$/i)).toHaveCount(0);
});

test('2. Revised land battle', async ({ player }) => {
  await player.start();
  await player.button('More: Attacker Tank').tap();
  await player.button('More: Defender Infantry').tap();
  expect(await player.calculate()).toEqual(['50.0%', '25.0%', '25.0%']);
  await expect(player.text('1.5 rounds')).toBeVisible();
});

test('3. Defender with more units', async ({ player }) => {
  await player.start();
  await player.enter({ Tank: 1 }, { Infantry: 1 });
  const [, before] = await player.calculate();
  await player.back();
  await player.button('More: Defender Infantry').tap();
  const [, after] = await player.calculate();
  expect(numberIn(after)).toBeGreaterThan(numberIn(before));
});

test('4. Attacker bombers with a defending anti-aircraft gun', async ({ player, page }) => {
  await player.start();
  await player.enter({ Bomber: 2 }, { 'AA gun': 1, Infantry: 1 });
  await player.calculate();
  await expect(page.getByRole('main')).toContainText('Expected aircraft shot down0.33');
  await expect(page.getByText('is never lost')).toBeVisible();
  expect((await player.outcomes('Defender')).map(({ force }) => force)).toEqual([
    'No units',
    '1 infantry',
  ]);
});

test('5. Tech on the attacker', async ({ player }) => {
  await player.start();
  await player.enter({ Bomber: 2 }, { Infantry: 3 });
  const [before] = await player.calculate();
  await player.back();
  await player.research('Germany', 'Heavy Bombers');
  await expect(player.text('Germany: Heavy Bombers')).toBeVisible();
  const [after] = await player.calculate();
  expect(numberIn(after)).toBeGreaterThan(numberIn(before));
});

async function bomberSurvives(player) {
  await player.calculate();
  const chance = await chanceOf(player, force => force.includes('bomber'));
  await player.back();
  return chance;
}

test('6. Loss order changed, on land', async ({ player }) => {
  await player.start();
  await player.enter({ Tank: 2, Bomber: 1 }, { Infantry: 3 });
  const byDefault = await bomberSurvives(player);
  await player.reorder('Attacker', 'Bomber up');
  expect(await bomberSurvives(player)).toBeLessThan(byDefault);
  await player.reorder('Attacker', 'Bomber down');
  expect(await bomberSurvives(player)).toBe(byDefault);
});

test('6. Loss order changed, at sea', async ({ player }) => {
  await player.start();
  await player.choose('Sea');
  await player.enter({ Bomber: 1, Battleship: 1 }, { Destroyer: 3 });
  const byDefault = await bomberSurvives(player);
  await player.reorder('Attacker', 'Bomber down');
  await expect(player.button('Attacker loss order, custom: Battleship, Bomber')).toBeVisible();
  expect(await bomberSurvives(player)).toBeGreaterThan(byDefault);
});

test('7. Hit and run', async ({ player }) => {
  await player.start();
  await player.enter({ Tank: 3 }, { Infantry: 3 });
  await player.pick('Max rounds', '1');
  await player.calculate();
  await expect(player.text('Defender holds (attacker retreats)')).toBeVisible();
  await expect(player.text('1 round')).toBeVisible();
});

for (const [first, moves] of [
  ['fighter', ['Fighter up']],
  ['infantry', []],
]) {
  test(`8. Must take on, land battle, ${first} first`, async ({ player }) => {
    await player.start();
    await player.enter({ Infantry: 1, Fighter: 1 }, { Infantry: 2 });
    await player.reorder('Attacker', ...moves);
    await player.tap(player.control('switch', 'Must take'));
    const [wins] = await player.calculate();
    await expect(player.page.getByTestId('headline')).toHaveText(`Takes the territory${wins}`);
    expect((await player.outcomes('Attacker')).map(({ force }) => force)).toEqual([
      'No units',
      '1 infantry',
      '1 infantry, 1 fighter',
    ]);
    await expect(player.page.getByText('territory not taken')).toHaveCount(0);
  });
}

test('9. Returning to a setup', async ({ player, page }) => {
  await player.start('50th Anniversary');
  await player.pick('Attacker country', 'Italy');
  await player.research('Italy', 'Radar');
  await player.enter({ Infantry: 4, Tank: 2 }, { Artillery: 3 });
  await player.reorder('Attacker', 'Tank up');
  await player.tap(player.control('switch', 'Must take'));
  await player.pick('Max rounds', '3');
  await expect(page.getByTestId('live-net')).toHaveText(/\d/);
  const shown = () =>
    Promise.all(
      ['form', 'live-odds', 'conditions', 'forces'].map(id => page.getByTestId(id).ariaSnapshot()),
    );
  const before = await shown();
  await expect
    .poll(async () => JSON.stringify(await player.storage('get', 'setup:anniv50')))
    .toMatch(/maxRounds\W+3/);

  await page.reload();
  await expect(player.count('Attacker', 'Infantry')).toHaveValue('4');
  await expect(page.getByTestId('live-net')).toHaveText(/\d/);
  expect(await shown()).toEqual(before);
});

test('10. Plot', async ({ player, page }) => {
  await player.start();
  await player.enter({ Infantry: 3, Tank: 2 }, { Infantry: 4 });
  await player.calculate();
  const outcomes = await player.outcomes('Attacker');
  await player.tapColumn('Attacker', 4);
  await expect(page.getByTestId('attacker-selected')).toContainText(
    `2 infantry, 2 tanks${outcomes[4].percent.toFixed(1)}%`,
  );

  const heights = await player
    .plot('Attacker')
    .getByTestId('column')
    .evaluateAll(bars => bars.map(bar => bar.firstChild.getBoundingClientRect().height));
  expect(Math.abs(sum(outcomes.map(({ percent }) => percent)) - 100)).toBeLessThan(0.3);
  outcomes.forEach(({ percent }, index) =>
    expect((100 * heights[index]) / sum(heights)).toBeCloseTo(percent, 0),
  );
});

test('11. Airplane mode', async ({ player, page, context }) => {
  await page.goto('/', { waitUntil: 'networkidle' });
  await context.setOffline(true);
  const requests = [];
  page.on('request', request => request.url().startsWith('http') && requests.push(request.url()));

  await player.tap('Classic');
  await player.enter({ Infantry: 1, Bomber: 1 }, { Infantry: 2 });
  await player.research('Germany', 'Heavy Bombers');
  await player.reorder('Attacker', 'Bomber up');
  await player.calculate();
  await player.tapColumn('Defender', 0);
  await player.back();
  await player.tap('Settings');
  await player.tap(player.control('switch', 'Error reporting'));
  await player.choose('0');
  await player.back();
  await player.changeEdition('Revised');
  await player.enter({ Tank: 1 }, { Infantry: 1 });
  expect(await player.calculate()).toEqual(['50%', '25%', '25%']);
  expect(requests).toEqual([]);
});
