import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from '../sessionSlice';
import { emptyCache } from './cacheState';
import { addItemReducers } from './itemReducers';
import { addQueryReducers } from './queryReducers';
import { addReservationReducers } from './reservationReducers';

export const cacheSlice = createSlice({
  name: 'cache',
  initialState: emptyCache,
  reducers: {
    listEvicted(state, { payload: listId }: PayloadAction<string>) {
      delete state.listDetails[listId];
      if (state.lists) {
        state.lists.data = state.lists.data.filter(list => list.id !== listId);
      }
      if (state.myReservations) {
        state.myReservations.data = state.myReservations.data.filter(
          reservation => reservation.list.id !== listId,
        );
      }
      state.notices = state.notices.filter(notice => notice.listId !== listId);
      state.reminders = state.reminders.filter(reminder => reminder.listId !== listId);
    },
    reminderDismissed(state, { payload: reminderId }: PayloadAction<string>) {
      state.dismissedReminderIds.push(reminderId);
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => emptyCache);
    addQueryReducers(builder);
    addItemReducers(builder);
    addReservationReducers(builder);
  },
});

export const { listEvicted, reminderDismissed } = cacheSlice.actions;
