import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers } from '@reduxjs/toolkit';
import { createTransform, persistReducer } from 'redux-persist';
import { baseApi } from '../api/baseApi';
import { limitListDetails } from '../features/cache/cacheLimits';
import { cacheSlice } from '../features/cache/cacheSlice';
import type { CacheState } from '../features/cache/cacheState';
import { deviceStatusSlice } from '../features/deviceStatusSlice';
import { pendingLinkSlice } from '../features/pendingLinkSlice';
import { devicePreferencesSlice } from '../features/devicePreferencesSlice';
import { sessionSlice } from '../features/sessionSlice';

// Changing the shape of a persisted slice needs a new version and a `migrate` function.
// With `timeout: 0`, slow storage is awaited instead of being overwritten with the initial state.
const persistOptions = { storage: AsyncStorage, version: 1, timeout: 0 };

// Each write stores the whole cache, so the responses of one round of refetches share a write.
const CACHE_THROTTLE_MS = 100;

/** Each slice has its own storage key, so that a large cache cannot affect the session. */
export function createRootReducer() {
  const listDetailsLimit = createTransform(limitListDetails, entries => entries, {
    whitelist: ['listDetails'],
  });
  return combineReducers({
    [baseApi.reducerPath]: baseApi.reducer,
    deviceStatus: deviceStatusSlice.reducer,
    session: persistReducer({ ...persistOptions, key: 'session' }, sessionSlice.reducer),
    preferences: persistReducer(
      { ...persistOptions, key: 'preferences' },
      devicePreferencesSlice.reducer,
    ),
    pendingLink: persistReducer(
      { ...persistOptions, key: 'pendingLink' },
      pendingLinkSlice.reducer,
    ),
    cache: persistReducer<CacheState>(
      {
        ...persistOptions,
        key: 'cache',
        throttle: CACHE_THROTTLE_MS,
        transforms: [listDetailsLimit],
      },
      cacheSlice.reducer,
    ),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
