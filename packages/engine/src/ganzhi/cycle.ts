/** The remainder that is never negative, as counting round a wheel needs. */
export function mod(value: number, size: number): number {
  return ((value % size) + size) % size;
}

/** The item `index` steps round a wheel, in either direction. */
export function cyclic<Item>(wheel: readonly Item[], index: number): Item {
  const item = wheel[mod(index, wheel.length)];
  if (item === undefined) throw new RangeError(`No item at ${index} on a wheel of ${wheel.length}`);
  return item;
}

/** A look-up table with one entry for each key. */
export function tabulate<Key extends string, Value>(
  keys: readonly Key[],
  valueOf: (key: Key, index: number) => Value,
): Record<Key, Value> {
  return Object.fromEntries(keys.map((key, index) => [key, valueOf(key, index)])) as Record<Key, Value>;
}
