import { baseApi, getListTags, invalidateList } from './baseApi';
import type { Host, Invite, ListDetail, Schemas } from './types';

export const sharingApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // A mutation, because the request creates a membership.
    joinList: build.mutation<ListDetail, string>({
      query: shareToken => ({ url: `/join/${shareToken}` }),
      invalidatesTags: list => (list ? getListTags(list.id) : []),
    }),
    resetShareToken: build.mutation<ListDetail, { listId: string }>({
      query: ({ listId }) => ({ method: 'POST', url: `/lists/${listId}/share-token` }),
      invalidatesTags: invalidateList,
    }),
    getHosts: build.query<Host[], string>({
      query: listId => ({ url: `/lists/${listId}/members` }),
      providesTags: (_result, _error, listId) => [{ type: 'Hosts', id: listId }],
    }),
    removeMember: build.mutation<void, { listId: string; userId: string }>({
      query: ({ listId, userId }) => ({
        method: 'DELETE',
        url: `/lists/${listId}/members/${userId}`,
      }),
      invalidatesTags: invalidateList,
    }),
    getInvites: build.query<Invite[], string>({
      query: listId => ({ url: `/lists/${listId}/invites` }),
      providesTags: (_result, _error, listId) => [{ type: 'Invites', id: listId }],
    }),
    createInvite: build.mutation<Invite, { listId: string; data: Schemas['InviteCreation'] }>({
      query: ({ listId, data }) => ({ method: 'POST', url: `/lists/${listId}/invites`, data }),
      invalidatesTags: ['Invites'],
    }),
    revokeInvite: build.mutation<void, string>({
      query: token => ({ method: 'DELETE', url: `/invites/${token}` }),
      invalidatesTags: ['Invites'],
    }),
    getInvitePreview: build.query<Schemas['InvitePreview'], string>({
      query: token => ({ url: `/invites/${token}` }),
      providesTags: ['Invites'],
      keepUnusedDataFor: 0,
    }),
    acceptInvite: build.mutation<ListDetail, string>({
      query: token => ({ method: 'POST', url: `/invites/${token}/accept` }),
      invalidatesTags: list => (list ? getListTags(list.id) : []),
    }),
  }),
});

export const {
  useAcceptInviteMutation,
  useCreateInviteMutation,
  useGetHostsQuery,
  useGetInvitePreviewQuery,
  useGetInvitesQuery,
  useJoinListMutation,
  useRemoveMemberMutation,
  useResetShareTokenMutation,
  useRevokeInviteMutation,
} = sharingApi;
