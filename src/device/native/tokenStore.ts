import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStore } from '../types';
import { STORAGE_KEYS } from './storageKeys';

const KEYCHAIN_SERVICE = 'session';
const KEYCHAIN_ACCOUNT = 'token';

export const tokenStore: TokenStore = {
  async readToken() {
    // An uninstall deletes AsyncStorage but not the iOS keychain, so a token without this flag
    // belongs to a previous installation.
    if ((await AsyncStorage.getItem(STORAGE_KEYS.hasWrittenToken)) === null) {
      await tokenStore.clearToken();
      return null;
    }
    try {
      const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
      return credentials ? credentials.password : null;
    } catch (error) {
      // Android can invalidate the encryption key. Signing in again replaces the entry.
      console.warn('getGenericPassword failed', error);
      return null;
    }
  },

  async writeToken(token) {
    const result = await setGenericPassword(KEYCHAIN_ACCOUNT, token, {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service "${KEYCHAIN_SERVICE}"`);
    }
    await AsyncStorage.setItem(STORAGE_KEYS.hasWrittenToken, 'true');
  },

  async clearToken() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
