import AsyncStorage from '@react-native-async-storage/async-storage';

import { STORAGE_KEYS } from './storageKeys';

const MAX_ID_COUNT = 500;

/**
 * Reads the ids of the notifications that were submitted to the system and not cancelled while
 * pending. Neither platform reports every delivery, so a submitted id that is no longer pending is
 * the only record that a notification was shown.
 */
export async function readSubmittedIds(): Promise<string[]> {
  const json = await AsyncStorage.getItem(STORAGE_KEYS.submittedNotificationIds);
  return json === null ? [] : (JSON.parse(json) as string[]);
}

async function writeSubmittedIds(ids: string[]): Promise<void> {
  const json = JSON.stringify(ids.slice(-MAX_ID_COUNT));
  await AsyncStorage.setItem(STORAGE_KEYS.submittedNotificationIds, json);
}

export async function addSubmittedIds(ids: string[]): Promise<void> {
  const otherIds = (await readSubmittedIds()).filter(id => !ids.includes(id));
  await writeSubmittedIds([...otherIds, ...ids]);
}

export async function removeSubmittedIds(ids: string[]): Promise<void> {
  await writeSubmittedIds((await readSubmittedIds()).filter(id => !ids.includes(id)));
}
