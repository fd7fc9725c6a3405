import { baseApi, invalidateList } from './baseApi';
import type { ListDetail, ListSummary, Schemas } from './types';

export const listsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getLists: build.query<ListSummary[], void>({
      query: () => ({ url: '/lists' }),
      providesTags: ['Lists'],
    }),
    getList: build.query<ListDetail, string>({
      query: listId => ({ url: `/lists/${listId}` }),
      providesTags: (_result, _error, listId) => [{ type: 'List', id: listId }],
      // Screens read the cache slice, which does its own structural sharing.
      structuralSharing: false,
    }),
    createList: build.mutation<ListDetail, Schemas['ListCreation']>({
      query: data => ({ method: 'POST', url: '/lists', data }),
      invalidatesTags: ['Lists', 'Reminders'],
    }),
    updateList: build.mutation<ListDetail, { listId: string; data: Schemas['ListUpdate'] }>({
      query: ({ listId, data }) => ({ method: 'PATCH', url: `/lists/${listId}`, data }),
      invalidatesTags: invalidateList,
    }),
    deleteList: build.mutation<void, { listId: string }>({
      query: ({ listId }) => ({ method: 'DELETE', url: `/lists/${listId}` }),
      invalidatesTags: invalidateList,
    }),
    revealList: build.mutation<ListDetail, { listId: string }>({
      query: ({ listId }) => ({ method: 'POST', url: `/lists/${listId}/reveal` }),
      invalidatesTags: invalidateList,
    }),
    setThanked: build.mutation<void, { listId: string; data: Schemas['ThanksUpdate'] }>({
      query: ({ listId, data }) => ({ method: 'PUT', url: `/lists/${listId}/thanks`, data }),
      invalidatesTags: invalidateList,
    }),
  }),
});

export const {
  useCreateListMutation,
  useDeleteListMutation,
  useGetListQuery,
  useGetListsQuery,
  useRevealListMutation,
  useSetThankedMutation,
  useUpdateListMutation,
} = listsApi;
