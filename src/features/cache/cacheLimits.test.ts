import type { ListDetail } from '../../api/types';
import {
  limitListDetails,
  MAX_PERSISTED_BYTE_COUNT,
  MAX_PERSISTED_LIST_COUNT,
} from './cacheLimits';
import type { ListDetailEntries } from './cacheState';

/** Builds one list for each message. Its id and its `fetchedAt` are the message's index. */
function buildEntries(messages: string[]): ListDetailEntries {
  return Object.fromEntries(
    messages.map((message, index) => [
      index,
      { data: { id: String(index), message } as ListDetail, fetchedAt: index },
    ]),
  );
}

function getKeptIds(messages: string[]) {
  return Object.keys(limitListDetails(buildEntries(messages)));
}

it('drops the least recently fetched list beyond the list limit', () => {
  const keptIds = getKeptIds(Array(MAX_PERSISTED_LIST_COUNT + 1).fill(''));

  expect(keptIds).toHaveLength(MAX_PERSISTED_LIST_COUNT);
  expect(keptIds).not.toContain('0');
});

it('drops the older list when two exceed the size limit together', () => {
  const message = 'a'.repeat(MAX_PERSISTED_BYTE_COUNT / 2);

  expect(getKeptIds([message, message])).toEqual(['1']);
});

it('keeps older lists when the newest is too large by itself', () => {
  expect(getKeptIds(['', 'a'.repeat(MAX_PERSISTED_BYTE_COUNT)])).toEqual(['0']);
});

it('measures the size in UTF-8 bytes', () => {
  expect(getKeptIds(['茶'.repeat(MAX_PERSISTED_BYTE_COUNT / 2)])).toEqual([]);
});
