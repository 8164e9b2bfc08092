import { NO_OPTIONS, OPTION_IDS } from '../../helpers/rules/options';
import { firstCountriesOf } from '../../helpers/rules/roles';
import { EDITION_IDS, EDITIONS } from '../editions';
import { decode, encode } from './formats';
import { defaultEntry } from './setup';

test.each(EDITION_IDS)('the first battle of %s is valid', id => {
  const key = `setup:${id}`;
  expect(decode(key, encode(key, defaultEntry(id))).isRepaired).toBe(false);
});

test.each(['classic', 'revised', 'anniv50'])('in %s, Germany attacks the USSR at first', id => {
  expect(firstCountriesOf(EDITIONS[id])).toEqual({ attacker: 'germany', defender: 'ussr' });
});

test('an edition without those two starts with its own, and needs both sides', () => {
  const only = (...ids) => ({
    name: 'Pacific',
    countries: EDITIONS.anniv50.countries.filter(({ id }) => ids.includes(id)),
  });
  expect(firstCountriesOf(only('japan', 'usa', 'china'))).toEqual({
    attacker: 'japan',
    defender: 'usa',
  });
  expect(() => firstCountriesOf(only('usa', 'china'))).toThrow(/Pacific edition needs .* "axis"/);
});

test.each(OPTION_IDS)('the option %s is stored', id => {
  const entry = { ...defaultEntry('revised'), [id]: NO_OPTIONS[id] === null ? 2 : !NO_OPTIONS[id] };
  expect(decode('setup:revised', encode('setup:revised', entry)).value).toEqual(entry);
});
