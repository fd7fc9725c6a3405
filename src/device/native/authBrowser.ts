import { openAuthSessionAsync } from 'expo-web-browser';

import { APP_SCHEME } from '../../config';
import type { AuthBrowser } from '../types';

export const AUTH_REDIRECT_URI = `${APP_SCHEME}://auth`;

export const authBrowser: AuthBrowser = {
  redirectUri: AUTH_REDIRECT_URI,

  async openAuthSession(url) {
    const result = await openAuthSessionAsync(url, AUTH_REDIRECT_URI);
    return result.type === 'success' ? result.url : null;
  },
};
