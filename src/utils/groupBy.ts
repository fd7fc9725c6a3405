/** Groups `values` by key, in the order in which the keys first occur. Hermes has no `Map.groupBy`. */
export function groupBy<Value, Key>(values: Value[], getKey: (value: Value) => Key) {
  const groups = new Map<Key, [Value, ...Value[]]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) {
      group.push(value);
    } else {
      groups.set(key, [value]);
    }
  }
  return [...groups.values()];
}
