import { battleFrom } from '../../../test/battleCase';
import { defaultEntry } from '../../services/storage';
import { isSameEntry, isSameField } from './entry';

test('a count is known by its role, its group and its type', () => {
  const field = { role: 'attacker', group: 'units', unitId: 'battleship' };
  const changes = [{}, { role: 'defender' }, { group: 'bombarding' }, { unitId: 'tank' }];
  expect(changes.map(change => isSameField(field, { ...field, ...change }))).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('entries are the same whatever the order of their counts, and with or without zeros', () => {
  const fresh = defaultEntry('revised');
  const withUnits = units => ({ ...fresh, attacker: { ...fresh.attacker, units } });
  const entry = withUnits({ tank: 1, infantry: 2 });
  expect(isSameEntry(entry, withUnits({ infantry: 2, tank: 1, bomber: 0 }))).toBe(true);
  expect(isSameEntry(entry, withUnits({ infantry: 1, tank: 2 }))).toBe(false);
});

test('battles that differ in anything that counts have different keys', () => {
  const side = { units: { infantry: 1, fighter: 1, bomber: 1 } };
  const sideChanges = [
    { units: { ...side.units, infantry: 2 } },
    { lossOrder: ['fighter'] },
    { techs: ['jetFighters'] },
    { techs: ['heavyBombers'] },
  ];
  const changes = [
    {},
    { edition: 'anniv50' },
    { type: 'sea' },
    { maxRounds: 1 },
    { mustTake: true },
    { aircraftRetreat: true },
    { attacker: { units: { ...side.units, battleship: 1 } } },
    { defender: { units: { ...side.units, aaGun: 1 } } },
    ...['attacker', 'defender'].flatMap(role =>
      sideChanges.map(change => ({ [role]: { ...side, ...change } })),
    ),
  ];
  const keys = changes.map(
    change =>
      battleFrom({ edition: 'revised', type: 'land', attacker: side, defender: side, ...change })
        .key,
  );
  expect(new Set(keys).size).toBe(changes.length);
});
