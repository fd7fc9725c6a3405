import { Image } from 'expo-image';
import { authApi } from '../api/authApi';
import { baseApi } from '../api/baseApi';
import type { ApiError } from '../api/errors';
import type { Schemas } from '../api/types';
import type { AppThunk } from '../store/createStore';
import { getQueryParameter } from '../utils/links';
import { createPkcePair } from '../utils/pkce';
import { sessionEnded, sessionStarted } from './sessionSlice';

function startSession({ token, user, isNewUser }: Schemas['Session']): AppThunk {
  return async (dispatch, _getState, { sessionToken }) => {
    await sessionToken.writeToken(token);
    dispatch(sessionStarted({ user, isNewUser }));
  };
}

/** Removes everything of the current account from the device. */
export function endSession(reason: 'signedOut' | 'expired'): AppThunk {
  return async (dispatch, _getState, { device, sessionToken }) => {
    const tokenRemoval = sessionToken.clearToken();
    dispatch(sessionEnded(reason));
    dispatch(baseApi.util.resetApiState());
    // One failed step must not block sign-out or the launch. `restoreSession` removes a leftover token.
    await Promise.allSettled([
      tokenRemoval,
      device.pushGateway.cancelAllNotifications(),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
  };
}

/** Loads the token at launch, and ends a session that lacks its user or a readable token. */
export function restoreSession(): AppThunk {
  return async (dispatch, getState, { sessionToken }) => {
    const hasToken = (await sessionToken.loadToken().catch(() => null)) !== null;
    const { session, cache } = getState();
    const hasUser = session.user !== null;
    // The cache is written last, so it outlives a sign-out that the app's termination interrupts.
    const hasOrphanedCache =
      !hasUser && (cache.lists !== null || Object.keys(cache.listDetails).length > 0);
    if (hasToken !== hasUser || hasOrphanedCache) {
      await dispatch(endSession('expired'));
    }
  };
}

export function signInWithCode(verification: Schemas['SignInCodeVerification']): AppThunk {
  return async dispatch => {
    const request = dispatch(
      authApi.endpoints.verifySignInCode.initiate(verification, { track: false }),
    );
    await dispatch(startSession(await request.unwrap()));
  };
}

/** Runs the OpenID Connect flow in the system browser. Resolves without a session when cancelled. */
export function signInWithProvider(providerId: string): AppThunk {
  return async (dispatch, _getState, { device, httpClient }) => {
    const { codeChallenge, codeVerifier } = await createPkcePair();
    const returnUrl = await device.authBrowser.openAuthSession(
      httpClient.getUri({
        url: `/auth/oauth/${providerId}/start`,
        params: { codeChallenge, redirectUri: device.authBrowser.redirectUri },
      }),
    );
    if (returnUrl === null || getQueryParameter(returnUrl, 'error') === 'oauth_cancelled') {
      return;
    }
    const code = getQueryParameter(returnUrl, 'code');
    if (!code) {
      return Promise.reject({ code: 'oauth_failed' } satisfies ApiError);
    }
    const request = dispatch(
      authApi.endpoints.exchangeOAuthCode.initiate({ code, codeVerifier }, { track: false }),
    );
    await dispatch(startSession(await request.unwrap()));
  };
}

/** Signs out on the device even when the server cannot be told. */
export function signOut(): AppThunk {
  return async (dispatch, getState) => {
    if (!getState().deviceStatus.isOffline) {
      await dispatch(authApi.endpoints.deleteSession.initiate());
    }
    await dispatch(endSession('signedOut'));
  };
}
