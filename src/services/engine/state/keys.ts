import type { Line, Segment } from '../rules/line';

/** Ships of one class are always lost in line order, so one number says which of them are left. */
function isCountedWith(a: Segment, b: Segment): boolean {
  const isShip = ({ unit, isDefenseless }: Segment): boolean =>
    unit.domain === 'sea' && !isDefenseless;
  return a === b || (isShip(a) && isShip(b) && a.unitClass === b.unitClass);
}

/**
 * What a unit of each segment adds to the key that identifies a force. Any loss lowers the key.
 * What is lost latest weighs most, so that forces with neighbouring keys share most of their dice.
 */
export function keyWeightsOf(line: Line): number[] {
  const weights = line.map(() => 0);
  let weight = 1;
  line.forEach((segment, index) => {
    const group = line.filter(other => isCountedWith(segment, other));
    if (line.indexOf(group[group.length - 1]) === index) {
      group.forEach(member => (weights[line.indexOf(member)] = weight));
      weight *= group.reduce((total, { count }) => total + count, 1);
    }
  });
  return weights;
}
