import { baseApi } from './baseApi';
import type { MyReservation, Notice, Schemas } from './types';

function invalidateReservations(_result: unknown, _error: unknown, argument: { listId: string }) {
  return [{ type: 'List', id: argument.listId }, 'Lists', 'MyReservations', 'Notices'] as const;
}

export const reservationsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createReservation: build.mutation<
      Schemas['Reservation'],
      { listId: string; itemId: string; data: Schemas['ReservationCreation'] }
    >({
      query: ({ itemId, data }) => ({ method: 'POST', url: `/items/${itemId}/reservations`, data }),
      invalidatesTags: invalidateReservations,
    }),
    deleteReservation: build.mutation<
      void,
      { listId: string; itemId: string; reservationId: string }
    >({
      query: ({ reservationId }) => ({ method: 'DELETE', url: `/reservations/${reservationId}` }),
      invalidatesTags: invalidateReservations,
    }),
    updateReservation: build.mutation<
      Schemas['Reservation'],
      { reservationId: string; data: Schemas['ReservationUpdate'] }
    >({
      query: ({ reservationId, data }) => ({
        method: 'PATCH',
        url: `/reservations/${reservationId}`,
        data,
      }),
      invalidatesTags: ['MyReservations'],
    }),
    getMyReservations: build.query<MyReservation[], void>({
      query: () => ({ url: '/me/reservations' }),
      providesTags: ['MyReservations'],
    }),
    getNotices: build.query<Notice[], void>({
      query: () => ({ url: '/me/notices' }),
      providesTags: ['Notices'],
    }),
    dismissNotice: build.mutation<void, string>({
      query: noticeId => ({ method: 'DELETE', url: `/me/notices/${noticeId}` }),
      invalidatesTags: ['Notices'],
    }),
  }),
});

export const {
  useCreateReservationMutation,
  useDeleteReservationMutation,
  useDismissNoticeMutation,
  useGetMyReservationsQuery,
  useGetNoticesQuery,
  useUpdateReservationMutation,
} = reservationsApi;
