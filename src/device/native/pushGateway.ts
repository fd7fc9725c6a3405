import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { PushGateway } from '../types';
import { getNotificationPermission, requestNotificationPermission } from './notificationPermission';
import { listenForPresses } from './notificationPresses';
import { createNotificationScheduler } from './notificationScheduler';
import { STORAGE_KEYS } from './storageKeys';

/** No push vendor issues a token, so the installation generates its own. */
async function getPushToken(): Promise<string> {
  const storedToken = await AsyncStorage.getItem(STORAGE_KEYS.pushToken);
  if (storedToken !== null) {
    return storedToken;
  }
  const token = randomUUID();
  await AsyncStorage.setItem(STORAGE_KEYS.pushToken, token);
  return token;
}

export function createPushGateway(): PushGateway {
  return {
    ...createNotificationScheduler(),
    subscribeToPresses: listenForPresses(),
    getPermission: getNotificationPermission,

    async register() {
      const permission = await requestNotificationPermission();
      return permission === 'granted' ? getPushToken() : null;
    },
  };
}
