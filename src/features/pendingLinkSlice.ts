import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

/** Something that reached the app from outside and opens a screen once the user is signed in. */
export interface PendingLink {
  kind: 'shareToken' | 'inviteToken' | 'sharedText' | 'listId';
  value: string;
}

const initialState: { link: PendingLink | null } = { link: null };

export const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState,
  reducers: {
    linkReceived(state, action: PayloadAction<PendingLink>) {
      state.link = action.payload;
    },
    linkHandled(state, action: PayloadAction<PendingLink['value']>) {
      if (state.link?.value === action.payload) {
        state.link = null;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, (state, action) =>
      action.payload === 'signedOut' ? initialState : state,
    ),
});

export const { linkHandled, linkReceived } = pendingLinkSlice.actions;
