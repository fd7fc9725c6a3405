import notifee, { AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { NotificationPermission } from '../types';
import { CHANNEL_ID } from './notificationContent';
import { STORAGE_KEYS } from './storageKeys';

const RUNTIME_PERMISSION_API_LEVEL = 33;

/** Android 13 and later report a permission that was never requested as denied. */
async function isAndroidPromptPending(): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= RUNTIME_PERMISSION_API_LEVEL &&
    (await AsyncStorage.getItem(STORAGE_KEYS.hasRequestedNotifications)) === null
  );
}

export async function getNotificationPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return (await isAndroidPromptPending()) ? 'undetermined' : 'denied';
    default:
      return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
  }
}

/** Prompts only while the permission is undetermined, so a refusal is not followed by a second prompt. */
export async function requestNotificationPermission(): Promise<NotificationPermission> {
  const permission = await getNotificationPermission();
  if (permission !== 'undetermined') {
    return permission;
  }
  await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
  await AsyncStorage.setItem(STORAGE_KEYS.hasRequestedNotifications, 'true');
  return getNotificationPermission();
}
