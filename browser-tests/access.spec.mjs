import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './player.mjs';

/** Visits the six screens and the dialogs, with realistic content, and calls `check` on each. */
async function tour(player, check) {
  await player.page.goto('/');
  await player.button('Classic').waitFor();
  await check('edition-picker');
  await player.tap('50th Anniversary');
  await check('empty-setup');
  await player.tap('Technologies applied');
  await player.tap(/^Germany/);
  await player.tap(player.control('switch', 'Heavy Bombers'));
  await check('technology');
  await player.tap('Reset all');
  await check('reset-dialog');
  await player.tap('Cancel');
  await player.back();
  await player.enter(
    { Infantry: 6, Artillery: 2, Tank: 3, Fighter: 2, Bomber: 1, Battleship: 1 },
    { Infantry: 9, Fighter: 2, 'AA gun': 1, Tank: 150 },
  );
  await player.tap('Attacker loss order');
  await player.tap('Move Artillery up');
  await check('loss-order');
  await player.tap('Save');
  await player.tap('Max rounds');
  await check('rounds-dialog');
  await player.choose('5');
  await check('land-setup');
  await player.tap('Defender loss order');
  await player.tap('Weakest first');
  await check('dimmed-rows');
  await player.tap('Cancel');
  await player.count('Defender', 'Tank').fill('1');
  await player.calculate();
  await player.button(/^Apply Must take.*Takes/).waitFor();
  await check('results');
  await player.tap(/^Apply Must take/);
  await check('what-if-applied');
  await player.back();
  await player.choose('Sea');
  await check('sea-setup');
  await player.tap('Defender country');
  await check('country-dialog');
  await player.tap('Cancel');
  await player.tap('Settings');
  await check('settings');
}

/** Runs in the page. */
function smallTargets() {
  return [...document.querySelectorAll('a, button, input, [role=radio], [role=switch]')]
    .filter(control => control.checkVisibility())
    .filter(({ offsetWidth, offsetHeight }) => offsetWidth < 44 || offsetHeight < 44)
    .map(control => control.ariaLabel);
}

/** Runs in the page. Enlarges all text, then lists what no longer fits. */
function clippedText(scale) {
  const texts = [...document.querySelectorAll('[role=main] *, [role=dialog] *')].filter(
    element =>
      element.checkVisibility() &&
      (element.matches('input') ||
        [...element.childNodes].some(node => node.nodeType === Node.TEXT_NODE)),
  );
  const sizes = texts.map(element => parseFloat(getComputedStyle(element).fontSize));
  texts.forEach((element, index) => {
    element.dataset.size ??= sizes[index];
    // A browser ignores the limit that a phone puts on `tight` text.
    const isTight = element.closest(
      '[data-testid=live-odds], [data-testid=conditions], [data-testid=notice], [data-testid=footer]:has([aria-label=Calculate], [aria-label=Save]), [data-testid=axis], [data-testid=none-left], [data-testid=what-ifs], [data-testid=waiting]',
    );
    const factor = isTight ? Math.min(scale, 1.3) : scale;
    element.dataset.line ??= parseFloat(getComputedStyle(element).lineHeight);
    element.style.fontSize = `${element.dataset.size * factor}px`;
    element.style.lineHeight = `${element.dataset.line * factor}px`;
  });
  return texts
    .filter(element => !element.closest('[aria-label$=outcomes], [data-testid=axis]'))
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      return left < 0 || right > window.innerWidth || element.scrollWidth > element.clientWidth + 1;
    })
    .map(element => element.textContent || element.ariaLabel);
}

for (const [colorScheme, width, height, textScale] of [
  ['light', 390, 844, 1],
  ['dark', 390, 844, 1],
  ['light', 320, 568, 1],
  ['dark', 320, 568, 1],
  ['light', 390, 844, 1.3],
  ['light', 320, 568, 2],
]) {
  test(`every screen is accessible: ${colorScheme}, ${width} wide, text at ${textScale}x`, async ({
    player,
    page,
  }, info) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.addInitScript(scale => (window.fontScale = scale), textScale);
    await tour(player, async screen => {
      expect.soft(await page.evaluate(clippedText, textScale), `clipped on ${screen}`).toEqual([]);
      expect.soft(await page.evaluate(smallTargets), `too small on ${screen}`).toEqual([]);
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect
        .soft(
          violations.flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
          ),
          `axe on ${screen}`,
        )
        .toEqual([]);
      await page.screenshot({ path: info.outputPath(`${screen}.png`) });
    });
  });
}
