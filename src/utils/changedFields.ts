/** Returns the fields of `next` that differ from `previous`, as the body of a PATCH request. */
export function getChangedFields<Fields extends object>(
  previous: Fields,
  next: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(next).filter(
    ([name, value]) => value !== previous[name as keyof Fields],
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
