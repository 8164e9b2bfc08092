import fc from 'fast-check';
import { formatDraw, formatPercent } from './percent';

const formatShares = ([pAttacker, pDefender, pDraw], decimals) => [
  formatPercent(pAttacker, decimals),
  formatPercent(pDefender, decimals),
  formatDraw({ pAttacker, pDefender, pDraw }, decimals),
];

test.each([
  [[0.5, 0.25, 0.25], 1, ['50.0%', '25.0%', '25.0%']],
  [[1 / 3, 1 / 3, 1 / 3], 0, ['33%', '33%', '34%']],
  [[1 / 3, 1 / 3, 1 / 3], 1, ['33.3%', '33.3%', '33.3%']],
  [[1 / 3 - 1e-13, 1 / 3 + 1e-13, 1 / 3], 0, ['33%', '33%', '34%']],
  [[0.625 + 1e-13, 0.375 - 1e-13, 0], 0, ['62%', '38%', '0%']],
  [[0.9997, 0.0002, 0.0001], 1, ['>99.9%', '<0.1%', '<0.1%']],
  [[0.9997, 0.0002, 0.0001], 2, ['99.97%', '0.02%', '0.01%']],
  [[0.996, 0.004, 0], 0, ['>99%', '<1%', '0%']],
  [[1 - 1e-8, 1e-8, 0], 1, ['100.0%', '0.0%', '0.0%']],
])('%j with %i decimals reads %j', (chances, decimals, texts) => {
  expect(formatShares(chances, decimals)).toEqual(texts);
});

test('three shares add up to 100: exactly as whole percents, and else within 0.1', () => {
  const weight = fc.integer({ min: 100, max: 1000 });
  fc.assert(
    fc.property(
      fc.tuple(weight, weight, weight),
      fc.constantFrom(0, 1, 2),
      ([a, b, c], decimals) => {
        const texts = formatShares(
          [a, b, c].map(part => part / (a + b + c)),
          decimals,
        );
        const sum = texts.reduce((total, text) => total + parseFloat(text), 0);
        expect(Math.abs(sum - 100)).toBeLessThan([0, 0.1, 0.01][decimals] + 1e-9);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  [0.12345, 2, '12.35%'],
  [1e-6, 2, '<0.01%'],
  [1, 0, '100%'],
])('%d alone with %i decimals reads %s', (chance, decimals, text) => {
  expect(formatPercent(chance, decimals)).toBe(text);
});
