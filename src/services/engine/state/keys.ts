import type { Line, Segment } from '../rules/line';

/**
 * Segments that share a digit of the key. Ships of one class are always lost in line order, so
 * their total is enough to say which of them are left.
 */
function groupOf({ unit, unitClass, isDefenseless }: Segment, index: number): number {
  return unit.domain === 'sea' && !isDefenseless ? -unitClass : index;
}

/**
 * What a unit of each segment adds to the key that identifies a force. Any loss lowers the key.
 * What is lost latest weighs most, so that forces with neighbouring keys share most of their dice.
 */
export function keyWeightsOf(line: Line): number[] {
  const groups = line.map(groupOf);
  const weights = new Map<number, number>();
  const sizes = new Map<number, number>();
  let weight = 1;
  groups.forEach((group, index) => {
    const size = (sizes.get(group) ?? 0) + line[index].count;
    sizes.set(group, size);
    if (groups.lastIndexOf(group) === index) {
      weights.set(group, weight);
      weight *= size + 1;
    }
  });
  return groups.map(group => weights.get(group) ?? 0);
}
