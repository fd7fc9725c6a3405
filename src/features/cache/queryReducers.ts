import { isAnyOf, original, type ActionReducerMapBuilder, type Draft } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { accountApi } from '../../api/accountApi';
import { listsApi } from '../../api/listsApi';
import { reservationsApi } from '../../api/reservationsApi';
import { sharingApi } from '../../api/sharingApi';
import type { CacheEntry, CacheState } from './cacheState';

export const isListDetailResponse = isAnyOf(
  listsApi.endpoints.getList.matchFulfilled,
  listsApi.endpoints.createList.matchFulfilled,
  listsApi.endpoints.updateList.matchFulfilled,
  listsApi.endpoints.revealList.matchFulfilled,
  sharingApi.endpoints.joinList.matchFulfilled,
  sharingApi.endpoints.acceptInvite.matchFulfilled,
  sharingApi.endpoints.resetShareToken.matchFulfilled,
);

/** Unchanged objects keep their identity, so a refetch re-renders only the rows that changed. */
function createEntry<Data>(
  previousDraft: Draft<CacheEntry<Data>> | null | undefined,
  response: { payload: Data; meta: { fulfilledTimeStamp: number } },
): CacheEntry<Data> {
  const previousData = previousDraft && original<CacheEntry<Data>>(previousDraft)?.data;
  return {
    data: copyWithStructuralSharing(previousData, response.payload),
    fetchedAt: response.meta.fulfilledTimeStamp,
  };
}

/** Stores the responses that replace a whole cache entry. */
export function addQueryReducers(builder: ActionReducerMapBuilder<CacheState>) {
  builder
    .addMatcher(isListDetailResponse, (state, action) => {
      const listId = action.payload.id;
      state.listDetails[listId] = createEntry(state.listDetails[listId], action);
    })
    .addMatcher(listsApi.endpoints.getLists.matchFulfilled, (state, action) => {
      state.lists = createEntry(state.lists, action);
    })
    .addMatcher(reservationsApi.endpoints.getMyReservations.matchFulfilled, (state, action) => {
      state.myReservations = createEntry(state.myReservations, action);
    })
    .addMatcher(reservationsApi.endpoints.getNotices.matchFulfilled, (state, action) => {
      state.notices = action.payload;
    })
    .addMatcher(accountApi.endpoints.getReminders.matchFulfilled, (state, action) => {
      state.reminders = action.payload;
      state.dismissedReminderIds = state.dismissedReminderIds.filter(id =>
        action.payload.some(reminder => reminder.id === id),
      );
    });
}
