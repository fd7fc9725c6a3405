import notifee, { AlarmType, type Notification, TriggerType } from '@notifee/react-native';

import type { PushGateway, ReminderNotification, ScheduledNotification } from '../types';
import { getListId, toNativeNotification } from './notificationContent';
import { getNotificationPermission } from './notificationPermission';
import { addSubmittedIds, readSubmittedIds, removeSubmittedIds } from './submittedNotifications';

// Notifee's limit on Android. iOS allows 64.
const MAX_TRIGGER_COUNT = 50;

type NotificationScheduler = Pick<
  PushGateway,
  | 'scheduleNotifications'
  | 'showNotification'
  | 'cancelListNotifications'
  | 'cancelAllNotifications'
>;

async function readShownIds(pendingIds: string[]): Promise<string[]> {
  return (await readSubmittedIds()).filter(id => !pendingIds.includes(id));
}

async function cancelTriggers(ids: string[]): Promise<void> {
  if (ids.length > 0) {
    await notifee.cancelTriggerNotifications(ids);
    await removeSubmittedIds(ids);
  }
}

async function createTrigger(notification: ScheduledNotification): Promise<void> {
  await notifee.createTriggerNotification(toNativeNotification(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: notification.timestamp,
    // An inexact alarm also fires in Doze mode and needs no SCHEDULE_EXACT_ALARM permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
  await addSubmittedIds([notification.id]);
}

async function scheduleNotifications(notifications: ScheduledNotification[]): Promise<void> {
  // Without the permission, a trigger fails on iOS and fires invisibly on Android.
  const isPermitted = (await getNotificationPermission()) === 'granted';
  const pendingIds = await notifee.getTriggerNotificationIds();
  const shownIds = await readShownIds(pendingIds);
  const expectedNotifications = notifications
    .filter(({ id }) => isPermitted && !shownIds.includes(id))
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_TRIGGER_COUNT);
  const expectedIds = expectedNotifications.map(({ id }) => id);

  await cancelTriggers(pendingIds.filter(id => !expectedIds.includes(id)));
  // Pending triggers are created again: their text can change, and a force stop drops Android alarms.
  for (const notification of expectedNotifications) {
    if (notification.timestamp > Date.now()) {
      await createTrigger(notification);
    }
  }
}

async function showNotification(notification: ReminderNotification): Promise<void> {
  const pendingIds = await notifee.getTriggerNotificationIds();
  const isShown = (await readShownIds(pendingIds)).includes(notification.id);
  if (isShown || (await getNotificationPermission()) !== 'granted') {
    return;
  }
  await cancelTriggers(pendingIds.filter(id => id === notification.id));
  await notifee.displayNotification(toNativeNotification(notification));
  await addSubmittedIds([notification.id]);
}

function selectListEntryIds(entries: { notification: Notification }[], listId: string): string[] {
  return entries
    .filter(({ notification }) => getListId(notification) === listId)
    .flatMap(({ notification }) => notification.id ?? []);
}

async function cancelListNotifications(listId: string): Promise<void> {
  await cancelTriggers(selectListEntryIds(await notifee.getTriggerNotifications(), listId));
  for (const id of selectListEntryIds(await notifee.getDisplayedNotifications(), listId)) {
    await notifee.cancelDisplayedNotification(id);
  }
}

async function cancelAllNotifications(): Promise<void> {
  await cancelTriggers(await notifee.getTriggerNotificationIds());
  await notifee.cancelDisplayedNotifications();
}

export function createNotificationScheduler(): NotificationScheduler {
  let queueTail: Promise<unknown> = Promise.resolve();

  // Each operation reads and then writes the pending and the submitted ids, so they run in sequence.
  function enqueue(operation: () => Promise<void>): Promise<void> {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    scheduleNotifications: notifications => enqueue(() => scheduleNotifications(notifications)),
    showNotification: notification => enqueue(() => showNotification(notification)),
    cancelListNotifications: listId => enqueue(() => cancelListNotifications(listId)),
    cancelAllNotifications: () => enqueue(cancelAllNotifications),
  };
}
