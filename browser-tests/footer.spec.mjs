// The footer's table through random taps and options, on Battle Setup and Loss Order.
import { seeded } from '../test/randomBattles.ts';
import { expect, test, WIDE_FONT } from './player.mjs';

const MOST_HEIGHT = { Land: 210, Sea: 255 };
const UNITS = {
  Land: ['Infantry', 'Tank', 'Fighter', 'Bomber'],
  Sea: ['Transport', 'Submarine', 'Destroyer', 'Battleship', 'Fighter'],
};
const STEPS = 24;

/** Runs in the page. Notes each layout that the footer has, also while figures are on their way. */
function watchFooter(textScale) {
  const seen = (window.seen = { heights: {}, edges: [], titles: [], faults: [] });
  const note = (list, value) => list.includes(value) || list.push(value);
  const linesOf = element => {
    const range = new window.Range();
    range.selectNodeContents(element);
    return [...range.getClientRects()];
  };
  function look() {
    const footer = [...document.querySelectorAll('[data-testid=footer]')].find(it =>
      it.checkVisibility(),
    );
    const all = id => [...footer.querySelectorAll(`[data-testid=${id}]`)];
    // A phone enlarges the text itself.
    all('live-odds')[0]
      .querySelectorAll('[dir=auto]')
      .forEach(text => {
        text.style.fontSize = text.style.lineHeight = '';
        const { fontSize, lineHeight } = getComputedStyle(text);
        text.style.fontSize = `${parseFloat(fontSize) * textScale}px`;
        text.style.lineHeight = `${parseFloat(lineHeight) * textScale}px`;
      });
    const screen = footer.querySelector('[aria-label=Save]') ? 'Loss Order' : 'Battle Setup';
    note((seen.heights[screen] ??= []), footer.offsetHeight);
    all('live-titles').forEach(row => {
      note(seen.titles, row.textContent.trim());
      const lines = [...row.children].map(linesOf);
      if (lines.some(it => it.length > 1) || lines[0][0].left < row.getBoundingClientRect().left) {
        note(seen.faults, row.textContent);
      }
    });
    all('live-row').forEach(row => {
      const [label, ...figures] = [...row.children].filter(it => it.textContent).map(linesOf);
      const edges = [Math.max(...label.map(it => it.right)), ...figures.map(([it]) => it.right)];
      if (figures.some((it, at) => it.length > 1 || it[0].left < edges[at] + 3)) {
        note(seen.faults, row.textContent);
      }
      if (row.children.length === 3) {
        note(seen.edges, Math.round(figures[0][0].right));
      }
    });
  }
  new MutationObserver(look).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
  });
  look();
}

for (const battleType of ['Land', 'Sea']) {
  for (const [seed, width, isWide, textScale] of [
    [1, 320, false, 1],
    [2, 320, true, 1],
    [3, 320, true, 1.3],
    [4, 360, true, 1],
    [5, 390, false, 1],
    [6, 390, true, 1.3],
  ]) {
    const font = `${isWide ? 'a wide' : 'the usual'} font at ${textScale}x`;
    test(`${battleType}: the footer keeps its height and its first column, ${width} wide, in ${font}`, async ({
      player,
      page,
    }) => {
      const random = seeded(seed);
      const pick = items => items[Math.floor(random() * items.length)];
      const side = () => pick(['Attacker', 'Defender']);
      await page.setViewportSize({ width, height: 700 });
      await page.addInitScript(scale => (window.fontScale = scale), textScale);
      await player.start();
      await player.tap('Settings');
      await player.choose(isWide ? '2' : '1');
      await player.back();
      await player.choose(battleType);
      if (isWide) {
        await page.addStyleTag(WIDE_FONT);
      }
      await page.evaluate(watchFooter, textScale);

      const reorder = async role => {
        await player.tap(`${role} loss order`);
        const moves = await page.getByRole('button', { name: /^Move/, disabled: false }).all();
        await player.tap(pick([...moves, 'Reset']));
        await player.tap('Save');
      };
      const everyType = Object.fromEntries(UNITS[battleType].map(unit => [unit, 1]));
      await player.enter(everyType, everyType);
      await reorder('Attacker');
      await player.pick(/^Max rounds/, '20');
      const count = () =>
        player.count(side(), pick(UNITS[battleType])).fill(pick(['0', '0', '1', '3', '20']));
      const moves = [
        count,
        count,
        count,
        () => player.tap(`More: ${side()} ${pick(UNITS[battleType])}`),
        () => player.tap('Swap sides'),
        () =>
          player.pick(
            /^Max rounds/,
            pick(['All', '1', '20', battleType === 'Land' ? 'Aircraft leave' : '2']),
          ),
        () => (battleType === 'Land' ? player.tap(player.control('switch', 'Must take')) : count()),
        () => reorder(side()),
      ];
      for (let step = 0; step < STEPS; step++) {
        await pick(moves)();
        await expect(page.getByTestId('live-odds')).not.toContainText('…');
      }

      const { heights, edges, titles, faults } = await page.evaluate(() => window.seen);
      expect(heights).toEqual({
        'Battle Setup': [expect.any(Number)],
        'Loss Order': [expect.any(Number)],
      });
      expect(heights['Battle Setup'][0]).toBeLessThanOrEqual(MOST_HEIGHT[battleType] * textScale);
      expect([edges.length, faults]).toEqual([1, []]);
      expect(titles.length).toBeGreaterThan(2);
    });
  }
}
