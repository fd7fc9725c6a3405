import type { ActionReducerMapBuilder } from '@reduxjs/toolkit';
import { listsApi } from '../../api/listsApi';
import { reservationsApi } from '../../api/reservationsApi';
import type { Item } from '../../api/types';
import type { CacheState } from './cacheState';

const { createReservation, deleteReservation, dismissNotice, updateReservation } =
  reservationsApi.endpoints;

function findItem(state: CacheState, { listId, itemId }: { listId: string; itemId: string }) {
  return state.listDetails[listId]?.data.items.find(item => item.id === itemId);
}

function addReservedQty(item: Item, qty: number) {
  item.reservedQty += qty;
  item.isTaken = item.reservedQty >= item.quantity;
}

/** Applies confirmed reservation writes, so that they show before the next refetch. */
export function addReservationReducers(builder: ActionReducerMapBuilder<CacheState>) {
  builder
    .addMatcher(createReservation.matchFulfilled, (state, action) => {
      const { id, qty } = action.payload;
      const item = findItem(state, action.meta.arg.originalArgs);
      // A refetch that a live event started can arrive before this response.
      if (item && !item.reservations.some(reservation => reservation.id === id)) {
        item.reservations.push({ id, qty });
        addReservedQty(item, qty);
      }
    })
    .addMatcher(deleteReservation.matchFulfilled, (state, action) => {
      const { reservationId } = action.meta.arg.originalArgs;
      const item = findItem(state, action.meta.arg.originalArgs);
      const released = item?.reservations.find(({ id }) => id === reservationId);
      if (item && released) {
        item.reservations = item.reservations.filter(({ id }) => id !== reservationId);
        addReservedQty(item, -released.qty);
      }
    })
    .addMatcher(updateReservation.matchFulfilled, (state, { payload }) => {
      const reservation = state.myReservations?.data.find(({ id }) => id === payload.id);
      if (reservation) {
        reservation.isBought = payload.isBought;
      }
    })
    .addMatcher(listsApi.endpoints.setThanked.matchFulfilled, (state, action) => {
      const { listId, data } = action.meta.arg.originalArgs;
      const items = state.listDetails[listId]?.data.items ?? [];
      for (const reservation of items.flatMap(item => item.reservations)) {
        if (data.reservationIds.includes(reservation.id)) {
          reservation.isThanked = data.isThanked;
        }
      }
    })
    .addMatcher(dismissNotice.matchFulfilled, (state, action) => {
      state.notices = state.notices.filter(({ id }) => id !== action.meta.arg.originalArgs);
    });
}
