import type { ListDetailEntries } from './cacheState';

export const MAX_PERSISTED_LIST_COUNT = 20;

// Android cannot read a stored value above 2 MB, and redux-persist encodes the JSON twice.
export const MAX_PERSISTED_BYTE_COUNT = 1_200_000;

/** Keeps the most recently fetched lists that fit within both limits. */
export function limitListDetails(entries: ListDetailEntries): ListDetailEntries {
  const recentEntries = Object.values(entries)
    .sort((first, second) => second.fetchedAt - first.fetchedAt)
    .slice(0, MAX_PERSISTED_LIST_COUNT);
  const keptEntries: ListDetailEntries = {};
  let byteCount = 0;
  for (const entry of recentEntries) {
    const entryByteCount = new TextEncoder().encode(JSON.stringify(entry)).length;
    if (byteCount + entryByteCount <= MAX_PERSISTED_BYTE_COUNT) {
      byteCount += entryByteCount;
      keptEntries[entry.data.id] = entry;
    }
  }
  return keptEntries;
}
