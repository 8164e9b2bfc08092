import { parseCount } from './parseCount';

test.each([
  ['7', 7],
  [' 7', 7],
  ['7 ', 7],
  ['007', 7],
  ['', 0],
  [' ', 0],
  ['99', 99],
])('%j is %i', (text, count) => {
  expect(parseCount(text)).toBe(count);
});

test.each(['150', '100', '2.5', '2,5', '-3', '1e1', '0x7', '1 2', 'seven'])(
  '%j is no count',
  text => {
    expect(parseCount(text)).toBeNull();
  },
);
