import { shortenToFit } from './shorten';

const LABELS = ['Sinks the surface ships in 1 round', 'Clears the sea zone', 'Attacker’s net IPC'];

test.each([
  [71, LABELS.join(' | ')],
  [63, 'Sinks surface ships in 1 round | Clears the zone | Attacker’s net IPC'],
  [55, 'Sinks surface ships in 1 round | Clears zone | Attacker’s IPC'],
  [47, 'Sinks surface in 1 round | Clears zone | Net IPC'],
  [42, 'Sinks in 1 round | Clears zone | Net IPC'],
  [20, 'Sinks in 1 rd | Clears zone | Net IPC'],
])('in %i letters, labels lose no more than they must, and never the limit', (letters, line) => {
  expect(shortenToFit(LABELS, letters, [15, 11, 12]).join(' | ')).toBe(line);
});
