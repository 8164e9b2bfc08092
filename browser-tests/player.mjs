import { test as base, expect } from '@playwright/test';

/** The app drops a tap on a new control in the same place within 400 ms. */
const DOUBLE_TAP_MS = 420;

/** A letter of Roboto is about 0.5 em wide, so this makes text a fifth wider, as an iPhone's may be. */
export const WIDE_FONT = { content: '[dir=auto], span { letter-spacing: 0.1em }' };

/** Drives the app by what is on screen, as a player would. */
export class Player {
  constructor(page) {
    this.page = page;
    this.lastTap = 0;
  }

  control(role, name) {
    return this.page.getByRole(role, { name }).first();
  }

  button(name) {
    return this.control('button', name);
  }

  /** Taps as a player does, who sees a control before tapping it. */
  async tap(target) {
    const control = target.click ? target : this.button(target);
    await this.page.waitForTimeout(Math.max(0, this.lastTap + DOUBLE_TAP_MS - Date.now()));
    await control.click();
    this.lastTap = Date.now();
  }

  /** Drags a finger from a point, by `[dx, dy]`, after holding it still. */
  async touchDrag({ x, y }, [dx, dy], holdMs = 100) {
    const session = await this.page.context().newCDPSession(this.page);
    const touch = (type, ...touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await this.page.waitForTimeout(DOUBLE_TAP_MS);
    await touch('touchStart', { x, y });
    await this.page.waitForTimeout(holdMs);
    for (let step = 1; step <= 12; step++) {
      await touch('touchMove', { x: x + (dx * step) / 12, y: y + (dy * step) / 12 });
      await this.page.waitForTimeout(40);
    }
    await this.page.waitForTimeout(200);
    await touch('touchEnd');
  }

  text(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  count(side, unit) {
    return this.control('textbox', `${side} ${unit} count`);
  }

  async start(edition = 'Revised') {
    await this.page.goto('/');
    await this.tap(edition);
  }

  async enter(attackers, defenders = {}) {
    for (const [side, units] of [
      ['Attacker', attackers],
      ['Defender', defenders],
    ]) {
      for (const [unit, count] of Object.entries(units)) {
        await this.count(side, unit).fill(String(count));
      }
    }
  }

  choose(name) {
    return this.tap(this.page.getByRole('radio', { name, exact: true }));
  }

  async pick(button, choice) {
    await this.tap(button);
    await this.choose(choice);
  }

  back() {
    return this.tap(this.page.getByLabel(/back$/i).filter({ visible: true }));
  }

  /** Taps Calculate, and returns the attacker, defender and draw percentages. */
  async calculate() {
    await this.tap('Calculate');
    await expect(this.page.getByTestId('percent-draw')).toBeVisible();
    return this.page.getByTestId(/^percent-/).allTextContents();
  }

  plot(side) {
    return this.control('slider', `${side} outcomes`);
  }

  async tapColumn(side, size) {
    await this.tap(this.plot(side).getByTestId('column').nth(size));
  }

  /** Every force in a side's plot, with its percentage. */
  async outcomes(side) {
    const outcomes = [];
    const last = Number(await this.plot(side).getAttribute('aria-valuemax'));
    for (let size = 0; size <= last; size++) {
      await this.plot(side).getByTestId('column').nth(size).click();
      await expect(this.plot(side)).toHaveAttribute('aria-valuenow', String(size));
      const readout = this.page.getByTestId(`${side.toLowerCase()}-selected`);
      if (size === 0) {
        const [, percent] = (await readout.innerText()).split('0 units left: ');
        outcomes.push({ force: 'No units', percent: numberIn(percent) });
      }
      for (const text of await readout.getByTestId('force').allInnerTexts()) {
        const [force, percent] = text.replaceAll('\u00a0', ' ').split('\n');
        outcomes.push({ force, percent: numberIn(percent) });
      }
    }
    return outcomes;
  }

  async research(country, tech) {
    await this.tap('Technologies applied');
    await this.tap(new RegExp(`^${country}`));
    await this.tap(this.control('switch', tech));
    await this.back();
  }

  async reorder(side, ...moves) {
    await this.tap(`${side} loss order`);
    for (const move of moves) {
      await this.tap(`Move ${move}`);
    }
    await this.tap('Save');
  }

  async changeEdition(edition) {
    await this.tap('Settings');
    await this.tap('Edition');
    await this.tap(edition);
  }

  /**
   * Runs a request on the app's IndexedDB store, where AsyncStorage keeps its values on the web.
   */
  storage(method, ...args) {
    return this.page.evaluate(
      ([name, values]) =>
        new Promise(resolve => {
          indexedDB.open('battle-odds').onsuccess = ({ target: { result: database } }) => {
            const transaction = database.transaction(database.objectStoreNames[0], 'readwrite');
            const request = transaction.objectStore(database.objectStoreNames[0])[name](...values);
            transaction.oncomplete = () => resolve(request.result);
          };
        }),
      [method, args],
    );
  }
}

export async function centreOf(control) {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export function numberIn(percent) {
  return Number(percent.replace(/[<>%]/g, ''));
}

export function sum(numbers) {
  return numbers.reduce((total, number) => total + number, 0);
}

/** Fails any test during which the page logs or throws an error. */
export const test = base.extend({
  player: async ({ page }, run) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    await run(new Player(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
