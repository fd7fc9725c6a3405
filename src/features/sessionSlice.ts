import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountApi } from '../api/accountApi';
import { authApi } from '../api/authApi';
import type { User } from '../api/types';

export interface SignInChallenge {
  id: string;
  email: string;
  /** Milliseconds since the epoch. */
  requestedAt: number;
}

interface SessionState {
  user: User | null;
  needsDisplayName: boolean;
  challenge: SignInChallenge | null;
}

const CHALLENGE_LIFETIME_MS = 10 * 60_000;

const initialState: SessionState = { user: null, needsDisplayName: false, challenge: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<{ user: User; isNewUser: boolean }>) => ({
      user: action.payload.user,
      needsDisplayName: action.payload.isNewUser,
      challenge: null,
    }),
    sessionEnded: (_state, _action: PayloadAction<'signedOut' | 'expired'>) => initialState,
  },
  extraReducers: builder =>
    builder
      .addMatcher(authApi.endpoints.requestSignInCode.matchFulfilled, (state, action) => {
        state.challenge = {
          id: action.payload.challengeId,
          email: action.meta.arg.originalArgs.email,
          requestedAt: action.meta.fulfilledTimeStamp,
        };
      })
      .addMatcher(accountApi.endpoints.getMe.matchFulfilled, (state, action) => {
        state.user &&= action.payload;
      })
      .addMatcher(accountApi.endpoints.updateMe.matchFulfilled, (state, action) => {
        state.user &&= action.payload;
        if (action.meta.arg.originalArgs.displayName) {
          state.needsDisplayName = false;
        }
      }),
});

export const { sessionEnded, sessionStarted } = sessionSlice.actions;

export function isChallengeActive(challenge: SignInChallenge | null): boolean {
  return challenge !== null && Date.now() - challenge.requestedAt < CHALLENGE_LIFETIME_MS;
}

export function selectIsSignedIn({ session }: { session: SessionState }): boolean {
  return session.user !== null && !session.needsDisplayName;
}
