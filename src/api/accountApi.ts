import { baseApi } from './baseApi';
import type { Reminder, Schemas, User } from './types';

export const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getMe: build.query<User, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['Account'],
    }),
    updateMe: build.mutation<User, Schemas['UserUpdate']>({
      query: data => ({ method: 'PATCH', url: '/me', data }),
      invalidatesTags: user => (user ? ['Account', 'Lists', 'Reminders'] : []),
    }),
    deleteMe: build.mutation<void, void>({
      query: () => ({ method: 'DELETE', url: '/me' }),
    }),
    // A mutation, so that the export is never cached.
    exportMe: build.mutation<Schemas['AccountExport'], void>({
      query: () => ({ url: '/me/export' }),
    }),
    setPushToken: build.mutation<void, Schemas['PushTokenUpdate']>({
      query: data => ({ method: 'PUT', url: '/me/push-token', data }),
    }),
    getReminders: build.query<Reminder[], void>({
      query: () => ({ url: '/me/reminders' }),
      providesTags: ['Reminders'],
    }),
  }),
});

export const {
  useDeleteMeMutation,
  useExportMeMutation,
  useGetMeQuery,
  useGetRemindersQuery,
  useUpdateMeMutation,
} = accountApi;
