/** Every order of these ids. */
export function ordersOf(ids) {
  return ids.length < 2
    ? [ids]
    : ids.flatMap(id => ordersOf(ids.filter(other => other !== id)).map(rest => [id, ...rest]));
}
