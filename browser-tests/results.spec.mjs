import { expect, test } from './player.mjs';

test.beforeEach(({ player }) => player.start('50th Anniversary'));

test('a sea battle, and a tap on a bar', async ({ player, page }) => {
  await player.choose('Sea');
  await player.enter({ Cruiser: 1 }, { Destroyer: 1 });
  expect(await player.calculate()).toEqual(['50.0%', '25.0%', '25.0%']);
  await expect(page.getByTestId('defender-result')).toContainText(
    'No units75.0%Most likely if any survive1 destroyer25.0%',
  );
  await player.bars('Defender').first().tap();
  await expect(page.getByTestId('defender-selected')).toHaveText('75.0%No units');
  await player.button('Next defender outcome').tap();
  await expect(page.getByTestId('defender-selected')).toHaveText('25.0%1 destroyer');
});

test('hundreds of outcomes scroll, and open on the likeliest survivors', async ({
  player,
  page,
}) => {
  await player.enter(
    { Infantry: 20, Tank: 20, Fighter: 8, Bomber: 6 },
    { Infantry: 45, 'AA gun': 1 },
  );
  await player.calculate();
  await expect(page.getByText(/Swipe for all \d{3,} outcomes/)).toBeVisible();
  const selected = player.bars('Attacker').and(page.getByRole('radio', { checked: true }));
  await player.button('Next attacker outcome').scrollIntoViewIfNeeded();
  await expect(selected).toBeInViewport();
  const opening = await selected.getAttribute('aria-label');
  await expect(page.getByTestId('attacker-result')).toContainText(
    new RegExp(`surviv(e|ors)${opening.replace(': ', '')}`),
  );

  for (let step = 0; step < 20; step++) {
    await player.button('Next attacker outcome').tap();
  }
  await expect(selected).toBeInViewport();
  await expect(selected).not.toHaveAttribute('aria-label', opening);
});

const HUGE = { Infantry: 99, Artillery: 99, Tank: 99 };

test('a slow battle is warned of, shows that it is busy, and can be cancelled', async ({
  player,
  page,
}) => {
  await player.enter({ ...HUGE, Fighter: 15, Bomber: 15 }, { ...HUGE, Fighter: 20, 'AA gun': 1 });
  await expect(player.text('Over 60 units on a side: this may be slow.')).toBeVisible();
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await player.button('Calculate').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await player.button('Cancel').click();
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await expect(player.count('Attacker', 'Tank')).toHaveValue('99');
  await player.button('Clear').click();
  await player.enter({ Tank: 1 }, { Infantry: 1 });
  expect(await player.calculate()).toEqual(['50.0%', '25.0%', '25.0%']);
});

test('a battle that is too large says so, and its setup is kept', async ({ player, page }) => {
  await player.changeEdition('Classic');
  await player.choose('Sea');
  const fleet = { Transport: 99, Submarine: 99, Carrier: 99, Battleship: 99, Fighter: 99 };
  await player.enter({ ...fleet, Bomber: 99 }, fleet);
  await player.reorder('Attacker', 'Fighter up', 'Fighter up', 'Bomber up', 'Bomber up');
  await player.reorder('Defender', 'Fighter up', 'Fighter up');
  await player.button('Calculate').click();
  await expect(page.getByRole('alert')).toContainText('too many possible outcomes');
  await player.button('Back to the setup').click();
  await expect(player.count('Attacker', 'Bomber')).toHaveValue('99');
});
