import { inputOf } from '../../test/battleCase';
import { solveBattle } from '../services/engine';
import { describeOdds } from './odds';

function linesOf(type, attackers, defenders, rest = {}) {
  const [setup, techs] = inputOf({
    edition: 'revised',
    type,
    attacker: { units: attackers },
    defender: { units: defenders },
    ...rest,
  });
  return describeOdds(solveBattle(setup, techs), setup, 0).map(odds =>
    [odds, ...odds.details].map(({ label, percent }) => `${label} ${percent}`),
  );
}

test('a win by aircraft alone is told apart from taking the territory', () => {
  expect(linesOf('land', { infantry: 1, bomber: 1 }, { fighter: 1 })[0]).toEqual([
    'Attacker wins 85%',
    'Takes the territory 27%',
  ]);
  expect(linesOf('land', { fighter: 1 }, { infantry: 1 })[0]).toEqual([
    'Attacker wins 50%',
    'Takes the territory 0%',
  ]);
  expect(linesOf('land', { tank: 1 }, { infantry: 1 })[0]).toEqual(['Attacker wins 50%']);
  expect(linesOf('sea', { destroyer: 1 }, { destroyer: 1 })[0]).toHaveLength(1);
});

test('a round limit labels the retreat', () => {
  expect(linesOf('land', { tank: 1 }, { infantry: 1 }, { maxRounds: 1 })[1]).toEqual([
    'Defender holds (attacker retreats) 50%',
    'Retreats after round 1 33%',
    'Attacker destroyed 17%',
  ]);
});

test('a draw names its causes', () => {
  expect(linesOf('sea', { transport: 1 }, { destroyer: 1 })[2]).toEqual([
    'Draw 100%',
    'Attacker has only transports left 100%',
  ]);
  expect(linesOf('sea', { fighter: 1 }, { submarine: 1 })[2]).toEqual([
    'Draw 50%',
    'Attacker has nothing left to hit 50%',
  ]);
  expect(linesOf('land', { tank: 1 }, { infantry: 1 })[2]).toEqual([
    'Draw 25%',
    'Both sides destroyed 25%',
  ]);
});
