import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useGetListQuery, useGetListsQuery } from '../api/listsApi';
import { useGetMyReservationsQuery } from '../api/reservationsApi';
import type { CacheEntry } from '../features/cache/cacheState';
import { useAppSelector } from '../store/hooks';

/** Cached server data, with the outcome of the latest attempt to refresh it. */
export interface Resource<Data> {
  data?: Data;
  fetchedAt?: number;
  error?: unknown;
  refetch(): PromiseLike<unknown>;
}

// Selecting only the error avoids a render at the start and end of each background refetch.
// RTK Query keeps `error` during the next attempt, where it would report a failure on reconnecting.
const queryOptions = {
  selectFromResult: ({ error, isError }: { error?: unknown; isError: boolean }) => ({
    error: isError ? error : undefined,
  }),
};

function toResource<Data>(
  entry: CacheEntry<Data> | null | undefined,
  query: Pick<Resource<Data>, 'error' | 'refetch'>,
): Resource<Data> {
  return { ...entry, error: query.error, refetch: query.refetch };
}

export function useLists() {
  const entry = useAppSelector(state => state.cache.lists);
  return toResource(entry, useGetListsQuery(undefined, queryOptions));
}

export function useHostedLists() {
  const lists = useLists();
  const data = useMemo(() => lists.data?.filter(list => list.role !== 'guest'), [lists.data]);
  return { ...lists, data };
}

export function useList(listId: string | undefined) {
  const entry = useAppSelector(state => (listId ? state.cache.listDetails[listId] : undefined));
  return toResource(entry, useGetListQuery(listId ?? skipToken, queryOptions));
}

export function useMyReservations() {
  const entry = useAppSelector(state => state.cache.myReservations);
  return toResource(entry, useGetMyReservationsQuery(undefined, queryOptions));
}
