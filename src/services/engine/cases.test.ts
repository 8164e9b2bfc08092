import { inputOf } from '../../../test/battleCase';
import benchmark from '../../../test/fixtures/benchmark.json';
import cases from '../../../test/fixtures/cases.json';
import { solveBattle } from '.';

const forceName = ({ units }) => JSON.stringify(Object.entries(units).sort());

function toleranceOf(field) {
  if (field.startsWith('ipc')) {
    return 1e-3;
  }
  return field.startsWith('expected') ? 1e-5 : 1e-7;
}

/** Each number to check, by name. An outcome that a list leaves out has no chance. */
function numbersOf(result, fields) {
  return new Map(
    fields.flatMap(field =>
      Array.isArray(result[field])
        ? result[field].map(outcome => [`${field} ${forceName(outcome)}`, outcome.p])
        : [[field, result[field]]],
    ),
  );
}

test.each([...cases, ...benchmark])('$edition: $name', battle => {
  const fields = Object.keys(battle.expected);
  const actual = numbersOf(solveBattle(...inputOf(battle)), fields);
  const expected = numbersOf(battle.expected, fields);
  const wrong = [...new Set([...actual.keys(), ...expected.keys()])]
    .map(name => ({
      name,
      actual: actual.has(name) ? actual.get(name) : 0,
      expected: expected.get(name) ?? 0,
    }))
    .filter(number => !(Math.abs(number.actual - number.expected) <= toleranceOf(number.name)));
  expect(wrong).toEqual([]);
});
