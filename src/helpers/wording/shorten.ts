/** From the least loss of meaning to the most. */
const SHORTER: [long: string | RegExp, short: string][] = [
  ['the surface', 'surface'],
  ['the sea zone', 'the zone'],
  ['Takes it with', 'With'],
  ['Takes it all', 'All'],
  [', defender', ','],
  [/^Clears it.* and/, 'Clears,'],
  [/the (zone|territory)/, '$1'],
  ['Attacker’s net', 'Attacker’s'],
  ['Attacker’s IPC', 'Net IPC'],
  ['surface ships', 'surface'],
  [/ (surface|zone) in/, ' in'],
  ['Attacker wins', 'Wins'],
  [' round', ' rd'],
];

/** Shortens labels that share a line until they fit it. Each takes at least its `least` letters. */
export function shortenToFit(labels: string[], letters: number, least: number[] = []): string[] {
  return SHORTER.reduce((texts, [long, short]) => {
    const length = texts.reduce((sum, text, at) => sum + Math.max(text.length, least[at] ?? 0), 0);
    return length > letters ? texts.map(text => text.replace(long, short)) : texts;
  }, labels);
}
