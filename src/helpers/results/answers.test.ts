import { MOST_ANSWERS, MOST_OUTCOMES, withinBounds } from './answers';

const answer = (key, outcomes) => ({
  key,
  result: { attackerOutcomes: Array(outcomes - 1), defenderOutcomes: Array(1) },
});
const keysOf = answers => answers.map(({ key }) => key).join('');

test('the oldest answers go once there are too many outcomes, unless they are in use', () => {
  const answers = [...'abcde'].map(key => answer(key, 0.4 * MOST_OUTCOMES));
  expect(keysOf(withinBounds(answers, []))).toBe('ab');
  expect(keysOf(withinBounds(answers, ['e']))).toBe('abe');
});

test('the outcomes of both sides count', () => {
  const half = Array(MOST_OUTCOMES / 2 + 1);
  const both = { key: 'a', result: { attackerOutcomes: half, defenderOutcomes: half } };
  expect(withinBounds([both], [])).toEqual([]);
});

test('small answers are bounded by their number', () => {
  const answers = Array.from({ length: 2 * MOST_ANSWERS }, (_, index) => answer(`${index}`, 1));
  expect(withinBounds(answers, [])).toEqual(answers.slice(0, MOST_ANSWERS));
});

test('an answer that is too large to keep takes no older one with it', () => {
  const answers = [answer('a', 1), answer('b', MOST_OUTCOMES), answer('c', MOST_OUTCOMES - 1)];
  expect(keysOf(withinBounds(answers, []))).toBe('ac');
  expect(keysOf(withinBounds(answers, ['b']))).toBe('abc');
});
