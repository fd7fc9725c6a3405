import {
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { baseApi } from '../api/baseApi';
import { createHttpClient } from '../api/httpClient';
import type { DeviceServices } from '../device/types';
import { startCacheListeners } from '../features/cache/cacheListeners';
import { endSession, restoreSession } from '../features/sessionThunks';
import { createRootReducer, type RootState } from './rootReducer';
import type { StoreServices } from './services';
import { createSessionToken } from './sessionToken';

export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreServices,
  UnknownAction
>;

/** Resolves once the persisted state and the session token are loaded. */
export async function createStore(device: DeviceServices, serverUrl: string) {
  const sessionToken = createSessionToken(device.tokenStore);
  const httpClient = createHttpClient({
    serverUrl,
    getToken: sessionToken.getToken,
    onUnauthorized: () => store.dispatch(endSession('expired')),
  });
  const services: StoreServices = { device, httpClient, serverUrl, sessionToken };
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  startCacheListeners(listeners.startListening);

  const store = configureStore({
    reducer: createRootReducer(),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk the whole state on each action, which stalls long lists.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });

  await new Promise<void>(resolve => persistStore(store, null, resolve));
  await store.dispatch(restoreSession());
  return store;
}

export type AppStore = Awaited<ReturnType<typeof createStore>>;
