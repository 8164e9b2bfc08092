import { test as base, expect } from '@playwright/test';

/** Drives the app by what is on screen, as a player would. */
export class Player {
  constructor(page) {
    this.page = page;
  }

  control(role, name) {
    return this.page.getByRole(role, { name }).first();
  }

  button(name) {
    return this.control('button', name);
  }

  text(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  count(side, unit) {
    return this.control('textbox', `${side} ${unit} count`);
  }

  async start(edition = 'Revised') {
    await this.page.goto('/');
    await this.button(edition).click();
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
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  async pick(button, choice) {
    await this.button(button).click();
    await this.choose(choice);
  }

  back() {
    return this.page.getByLabel(/back$/i).filter({ visible: true }).click();
  }

  /** Taps Calculate, and returns the attacker, defender and draw percentages. */
  async calculate() {
    await this.button('Calculate').click();
    await expect(this.page.getByTestId('percent-draw')).toBeVisible();
    return this.page.getByTestId(/^percent-/).allTextContents();
  }

  bars(side) {
    return this.page.getByRole('radiogroup', { name: `${side} outcomes` }).getByRole('radio');
  }

  /** The force and percentage of each bar that is drawn. */
  async outcomes(side) {
    const labels = await this.bars(side).evaluateAll(bars => bars.map(bar => bar.ariaLabel));
    return labels
      .map(label => label.split(': '))
      .map(([force, percent]) => ({ force, percent: numberIn(percent) }));
  }

  async research(country, tech) {
    await this.button('Technologies applied').click();
    await this.button(new RegExp(`^${country}`)).click();
    await this.control('switch', tech).click();
    await this.back();
  }

  async reorder(side, ...moves) {
    await this.button(`${side} loss order`).click();
    for (const move of moves) {
      await this.button(`Move ${move}`).click();
    }
    await this.button('Save').click();
  }

  async changeEdition(edition) {
    await this.button('Settings').click();
    await this.button('Edition').click();
    await this.button(edition).click();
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
