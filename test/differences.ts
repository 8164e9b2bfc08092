/** Names an outcome by its force, and an ending by its reason and what it leaves. */
const nameOf = ({ units, reason, attacker, defender }) =>
  JSON.stringify(units ? Object.entries(units).sort() : [reason, attacker, defender]);

function toleranceOf(field) {
  if (field.startsWith('ipc')) {
    return 1e-3;
  }
  return field.startsWith('expected') ? 1e-5 : 1e-7;
}

/** Each number to check, by name. An outcome that a list leaves out has no chance. */
function numbersOf(result, fields) {
  const numbers = new Map();
  const add = (name, number) => numbers.set(name, (numbers.get(name) ?? 0) + number);
  fields.forEach(field =>
    Array.isArray(result[field])
      ? result[field].forEach(item => add(`${field} ${nameOf(item)}`, item.p))
      : add(field, result[field]),
  );
  return numbers;
}

/** Every number in the fields of `expected`, beside the one in `result`. */
export function compared(result, expected) {
  const fields = Object.keys(expected);
  const [ours, theirs] = [result, expected].map(side => numbersOf(side, fields));
  return [...new Set([...ours.keys(), ...theirs.keys()])].map(name => ({
    name,
    actual: ours.has(name) ? ours.get(name) : 0,
    expected: theirs.get(name) ?? 0,
  }));
}

/** Those that are further apart than the engine's accuracy allows. */
export function differences(result, expected) {
  return compared(result, expected).filter(
    number => !(Math.abs(number.actual - number.expected) <= toleranceOf(number.name)),
  );
}
