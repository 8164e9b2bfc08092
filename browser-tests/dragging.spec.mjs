// Drags on a list that scrolls: an Anniversary fleet, on a phone's screen less its notch and home bar.
import fc from 'fast-check';
import { centreOf, expect, test } from './player.mjs';

const ROW_HEIGHT = 54;
const BY_DEFAULT = [
  'submarine',
  'destroyer',
  'fighter',
  'cruiser',
  'bomber',
  'carrier',
  'battleship',
];
const WEAKEST = ['carrier', 'submarine', 'destroyer', 'fighter', 'cruiser', 'bomber', 'battleship'];
/** A row that comes this near an edge of the list scrolls it. */
const EDGE = 32;

const nameOf = id => id[0].toUpperCase() + id.slice(1);

function moved(order, from, to) {
  const rest = order.filter((_, index) => index !== from);
  return [...rest.slice(0, to), order[from], ...rest.slice(to)];
}

async function openList(player, height, ids) {
  await player.page.setViewportSize({ width: 390, height });
  await player.start('50th Anniversary');
  await player.choose('Sea');
  await player.enter(Object.fromEntries([...ids, 'transport'].map(id => [nameOf(id), 1])));
  await player.tap('Attacker loss order');
}

/** The rows are in this order, each in its place, and none is left lifted. */
function expectOrder(page, order, message) {
  const rows = () =>
    page.getByTestId(/^grip-/).evaluateAll(grips =>
      grips.map(grip => ({
        id: grip.dataset.testid.slice('grip-'.length),
        top: Math.round(grip.getBoundingClientRect().top - grips[0].getBoundingClientRect().top),
        isLifted: getComputedStyle(grip.parentElement.parentElement).zIndex !== '0',
      })),
    );
  return expect
    .poll(rows, { message })
    .toEqual(order.map((id, index) => ({ id, top: index * ROW_HEIGHT, isLifted: false })));
}

const GESTURES = {
  slow: { part: 'grip', holdMs: 100, steps: 8, stepMs: 30 },
  quick: { part: 'grip', holdMs: 0, steps: 2, stepMs: 0 },
  held: { part: 'drag', holdMs: 600, steps: 4, stepMs: 30 },
};

/** The finger lifts as soon as it has arrived. */
async function drag(page, id, dy, gesture) {
  const { part, holdMs, steps, stepMs } = GESTURES[gesture];
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const box = await page.getByTestId(`${part}-${id}`).boundingBox();
  const [x, y] = [box.x + 22, box.y + box.height / 2];
  await touch('touchStart', { x, y });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= steps; step++) {
    await touch('touchMove', { x, y: y + (dy * step) / steps });
    await page.waitForTimeout(stepMs);
  }
  await touch('touchEnd');
}

test('drops land in their place straight after "Weakest first"', async ({ player, page }) => {
  await openList(player, 818, ['submarine', 'destroyer', 'cruiser', 'bomber']);
  await player.tap('Weakest first');
  await expect(page.getByText('Hold a row')).toBeVisible();
  await drag(page, 'carrier', ROW_HEIGHT, 'slow');
  const order = moved(WEAKEST, 0, 1);
  await expectOrder(page, order);
  await drag(page, 'battleship', -6 * ROW_HEIGHT, 'slow');
  await expectOrder(page, moved(order, 6, 0));
});

test('a quick drag moves the top row, and so does the next', async ({ player, page }) => {
  await openList(player, 734, BY_DEFAULT);
  const once = moved(BY_DEFAULT, 0, 2);
  await drag(page, 'submarine', 2 * ROW_HEIGHT, 'quick');
  await expectOrder(page, once);
  await drag(page, 'destroyer', ROW_HEIGHT, 'quick');
  await expectOrder(page, moved(once, 0, 1));
});

test('and so do flicks that are over within 50 ms', async ({ player, page }) => {
  await openList(player, 734, BY_DEFAULT);
  const session = await page.context().newCDPSession(page);
  let order = BY_DEFAULT;
  for (const rows of [2, 1, 3]) {
    const { x, y } = await centreOf(page.getByTestId(`grip-${order[0]}`));
    const at = share => [{ x, y: y + share * rows * ROW_HEIGHT }];
    const touches = { touchStart: at(0), touchMove: at(1), touchEnd: [] };
    await Promise.all(
      Object.entries(touches).map(([type, touchPoints]) =>
        session.send('Input.dispatchTouchEvent', { type, touchPoints }),
      ),
    );
    order = moved(order, 0, rows);
    await expectOrder(page, order);
  }
});

test('Reset straight after a drop leaves the default order', async ({ player, page }) => {
  await openList(player, 734, BY_DEFAULT);
  await drag(page, 'destroyer', 1.7 * ROW_HEIGHT, 'slow');
  await page.waitForTimeout(50);
  await player.button('Reset').dispatchEvent('click');
  await page.waitForTimeout(600);
  await expectOrder(page, BY_DEFAULT);
});

test('a row that is held at the edge scrolls the list, and lands at its top', async ({
  player,
  page,
}) => {
  await openList(player, 600, BY_DEFAULT);
  await page.getByTestId('loss-order').evaluate(list => (list.scrollTop = list.scrollHeight));
  const { x, y } = await page.getByTestId('grip-battleship').boundingBox();
  await player.touchDrag({ x: x + 22, y: y + 26 }, [0, 40 - y], 300);
  await expectOrder(page, moved(BY_DEFAULT, 6, 0));
});

const step = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      gesture: fc.constantFrom(...Object.keys(GESTURES)),
      scroll: fc.nat(200),
      picks: fc.tuple(fc.nat(99), fc.nat(99)),
      miss: fc.integer({ min: -20, max: 20 }),
    }),
  },
  { weight: 1, arbitrary: fc.record({ arrow: fc.nat(5), isUp: fc.boolean() }) },
  { weight: 1, arbitrary: fc.record({ button: fc.constantFrom('Reset', 'Weakest first') }) },
);

/** The places of the rows that can be dragged among each other without scrolling the list. */
async function placesInReach(page, order) {
  const list = await page.getByTestId('loss-order').boundingBox();
  const { y } = await page.getByTestId(`order-${order[0]}`).boundingBox();
  const margin = EDGE + 20;
  return [...order.keys()].filter(place => {
    const top = y + place * ROW_HEIGHT - list.y;
    return top > margin && top + ROW_HEIGHT < list.height - margin;
  });
}

/** Plays a step, and returns the order that the player meant it to leave. */
async function play(player, order, { button, arrow, isUp, gesture, scroll, picks, miss }) {
  const { page } = player;
  if (button) {
    await player.tap(button);
    return button === 'Reset' ? BY_DEFAULT : WEAKEST;
  }
  if (!gesture) {
    await player.tap(`Move ${nameOf(order[arrow + isUp])} ${isUp ? 'up' : 'down'}`);
    return moved(order, arrow, arrow + 1);
  }
  await page.getByTestId('loss-order').evaluate((list, top) => (list.scrollTop = top), scroll);
  await page.waitForTimeout(200);
  const places = await placesInReach(page, order);
  const [from, to] = picks.map(pick => places[pick % places.length]);
  await drag(page, order[from], (to - from) * ROW_HEIGHT + miss, gesture);
  return moved(order, from, to);
}

for (const [seed, height] of [
  [1, 734],
  [2, 647],
]) {
  test(`random drags, arrows, tactics and resets, ${height} high`, async ({ player, page }) => {
    await openList(player, height, BY_DEFAULT);
    await expect(page.getByText('Hold a row')).toBeVisible();
    let order = BY_DEFAULT;
    for (const next of fc.sample(step, { seed, numRuns: 36 })) {
      order = await play(player, order, next);
      await expectOrder(page, order, JSON.stringify(next));
    }
    await player.tap('Save');
    await expect(player.text([...order, 'transport'].map(nameOf).join(', '))).toBeVisible();
  });
}
