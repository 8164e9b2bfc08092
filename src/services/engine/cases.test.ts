import { inputOf } from '../../../test/battleCase';
import { differences } from '../../../test/differences';
import { withDrawChances } from '../../../test/drawChances';
import benchmark from '../../../test/fixtures/benchmark.json';
import cases from '../../../test/fixtures/cases.json';
import hard from '../../../test/fixtures/hard.json';
import { solveBattle } from '.';

test.each([...cases, ...benchmark, ...hard])('$edition: $name', battle => {
  expect(differences(withDrawChances(solveBattle(...inputOf(battle))), battle.expected)).toEqual(
    [],
  );
});
