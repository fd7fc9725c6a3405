import NetInfo from '@react-native-community/netinfo';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import type { StoreServices } from '../store/services';
import { toApiError, type ApiError } from './errors';

const sendRequest: BaseQueryFn<AxiosRequestConfig, unknown, ApiError> = async (request, api) => {
  const { httpClient } = api.extra as StoreServices;
  try {
    const response = await httpClient.request({ ...request, signal: api.signal });
    return { data: response.data };
  } catch (cause) {
    const error = toApiError(cause);
    if (error.code === 'network' || error.code === 'timeout') {
      // Shows the Offline bar now instead of at the next periodic reachability check.
      NetInfo.refresh();
    }
    return { error };
  }
};

export const ALL_TAGS = [
  'Account',
  'Lists',
  'List',
  'Hosts',
  'Invites',
  'MyReservations',
  'Notices',
  'Reminders',
] as const;

export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: ALL_TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** The tags of every query whose result can include data of the list `listId`. */
export function getListTags(listId: string) {
  return [
    { type: 'List', id: listId },
    { type: 'Hosts', id: listId },
    { type: 'Invites', id: listId },
    'Lists',
    'MyReservations',
    'Notices',
    'Reminders',
  ] as const;
}

/** An `invalidatesTags` callback for mutations whose argument names the list that they change. */
export function invalidateList(_result: unknown, _error: unknown, argument: { listId: string }) {
  return getListTags(argument.listId);
}
