import { expect, test, WIDE_FONT } from './player.mjs';

/** Runs in the page. Lists the texts with a word that is broken, or that sticks out of its box. */
function brokenWords() {
  const broken = [];
  const walker = document.createTreeWalker(document.body, window.NodeFilter.SHOW_TEXT);
  for (let node; (node = walker.nextNode()); ) {
    const box = node.parentElement.closest('div');
    for (const { 0: word, index } of box?.checkVisibility() ? node.data.matchAll(/[^\s-]+/g) : []) {
      const range = new window.Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rects = range.getClientRects();
      if (rects.length > 1 || rects[0].right > box.getBoundingClientRect().right + 2) {
        broken.push(word);
      }
    }
  }
  return broken;
}

test.beforeEach(async ({ player, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await player.start();
  await player.tap('Settings');
  await player.choose('2');
  await player.back();
  await page.addStyleTag(WIDE_FONT);
});

test('the longest notices and a full, marked fleet fit at 320 wide, in a wide font', async ({
  player,
  page,
}, info) => {
  const footerHeight = async () => (await page.getByTestId('footer').boundingBox()).height;
  await player.choose('Sea');
  const whileEmpty = await footerHeight();
  await player.choose('Land');
  await player.enter({ Fighter: 10, Bomber: 10 }, { Fighter: 10, Bomber: 10 });
  await player.choose('Sea');
  const ships = { Transport: 1, Submarine: 1, Destroyer: 1, Carrier: 1 };
  await player.enter(ships, ships);
  await player.reorder('Attacker', 'Destroyer up', 'Destroyer up');
  await player.reorder('Defender', 'Destroyer up', 'Destroyer up');
  await player.pick('Max rounds', '2');
  async function expectToFit(id, text) {
    await expect(page.getByTestId(id)).toContainText(text);
    await expect(page.getByTestId('live-net')).toHaveText(/\d/);
    await page.screenshot({ path: info.outputPath(`${text}.png`) });
    expect(await footerHeight()).toBe(whileEmpty);
    for (const piece of await page.getByTestId(/^brief-/).all()) {
      await expect(piece).toBeInViewport({ ratio: 0.99 });
    }
  }
  await expectToFit('notice', '20 attacking and 10 defending');
  await player.tap('Dismiss notice');
  await player.enter({ Battleship: 1 }, { Battleship: 1 });
  await expectToFit('notice', 'both orders');
  await player.enter({ Battleship: 0 }, {});
  await expectToFit('notice', 'battleships, lost after carriers');
  await player.tap('Dismiss notice');
  await player.enter({ Destroyer: 0 }, { Transport: 60 });
  await expectToFit('conditions', 'Both sides lose transports first');
});

const CONVOY = { Transport: 2, Destroyer: 1 };

// Most figures here are as wide as they get, such as ">99.99%" and "+300.0".
for (const [name, battleType, attackers, defenders] of [
  ['a raid', 'Sea', { Bomber: 40 }, { Transport: 1, Submarine: 9, Carrier: 9, Battleship: 4 }],
  ['a lost raid', 'Sea', { Fighter: 9 }, { Transport: 9, Submarine: 1, Battleship: 9 }],
  ['a fleet', 'Sea', { Transport: 2, Submarine: 50 }, { ...CONVOY, Battleship: 6, Fighter: 1 }],
  ['a strafe', 'Land', { Infantry: 40, Fighter: 20 }, { Infantry: 9, Bomber: 9 }],
  ['aircraft alone', 'Land', { Fighter: 30 }, { Infantry: 9, Bomber: 9 }],
]) {
  test(`the figures of ${name} fit at 320 wide, in a wide font`, async ({ player, page }, info) => {
    const footerHeight = async () => (await page.getByTestId('footer').boundingBox()).height;
    await player.choose(battleType);
    const whileEmpty = await footerHeight();
    async function expectToFit() {
      await expect(page.getByTestId('live-lead')).toContainText('%');
      await expect(page.getByTestId('live-odds').last()).not.toContainText('…');
      for (const width of [390, 375, 360, 320]) {
        await page.setViewportSize({ width, height: 568 });
        await expect.poll(footerHeight).toBe(whileEmpty);
      }
      expect(await page.evaluate(brokenWords)).toEqual([]);
    }
    await player.enter(attackers, defenders);
    await expectToFit();
    await player.tap('Attacker loss order');
    await player.tap('Weakest first');
    await player.tap('Save');
    await player.pick('Max rounds', '20');
    await expectToFit();
    await page.screenshot({ path: info.outputPath('setup.png') });
    await player.calculate();
    await expect(page.getByText('…')).toHaveCount(0);
    await page.getByTestId('defender-result').waitFor();
    await page.screenshot({ path: info.outputPath('results.png') });
    expect(await page.evaluate(brokenWords)).toEqual([]);
  });
}

test('the defender’s figure names the defender at 320 wide, in a wide font', async ({
  player,
  page,
}) => {
  await player.enter({ Infantry: 1, Fighter: 2 }, { Infantry: 2 });
  await expect(page.getByTestId('live-row').last()).toHaveText('Defender keeps it, at worst16.32%');
});
