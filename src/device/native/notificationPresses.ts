import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';

import type { PushGateway } from '../types';
import { createBufferedEmitter } from './bufferedEmitter';
import { getListId } from './notificationContent';

/** Registers Notifee's event handlers and returns the function that subscribes to their presses. */
export function listenForPresses(): PushGateway['subscribeToPresses'] {
  const presses = createBufferedEmitter<string>(readInitialNotification);
  // The press that launches the app can arrive both as an event and as the initial notification.
  const reportedIds = new Set<string | undefined>();

  function reportPress(notification: Notification | undefined) {
    if (notification === undefined || reportedIds.has(notification.id)) {
      return;
    }
    reportedIds.add(notification.id);
    const listId = getListId(notification);
    if (listId !== null) {
      presses.emit(listId);
    }
  }

  function readInitialNotification() {
    notifee.getInitialNotification().then(
      initial => reportPress(initial?.notification),
      (error: unknown) => console.warn('notifee.getInitialNotification failed', error),
    );
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  return presses.subscribe;
}
