import type { Notification, TimestampTrigger } from '@notifee/react-native';

const libraryMock = require('@notifee/react-native/jest-mock');

/** The operating system's side of Notifee. */
export const notificationCenter = {
  authorizationStatus: libraryMock.AuthorizationStatus.AUTHORIZED as number,
  pending: new Map<string | undefined, { notification: Notification; trigger: TimestampTrigger }>(),
  displayed: new Map<string | undefined, Notification>(),
  /** Every notification that was displayed, in order, including dismissed ones. */
  history: [] as Notification[],

  reset() {
    this.authorizationStatus = libraryMock.AuthorizationStatus.AUTHORIZED;
    this.pending.clear();
    this.displayed.clear();
    this.history = [];
  },

  display(notification: Notification) {
    this.displayed.set(notification.id, notification);
    this.history.push(notification);
  },

  fireTriggers() {
    this.pending.forEach(({ notification }) => this.display(notification));
    this.pending.clear();
  },
};

const center = notificationCenter;

/** Notifee's own Jest mock, with the stateful methods backed by `notificationCenter`. */
export const notifeeModule = {
  ...libraryMock,
  __esModule: true,
  default: {
    ...libraryMock.default,
    getNotificationSettings: async () => ({ authorizationStatus: center.authorizationStatus }),
    isChannelBlocked: async () => false,
    displayNotification: async (notification: Notification) => center.display(notification),
    createTriggerNotification: async (notification: Notification, trigger: TimestampTrigger) => {
      if (trigger.timestamp <= Date.now()) {
        throw new Error(`trigger.timestamp ${trigger.timestamp} is in the past`);
      }
      center.pending.set(notification.id, { notification, trigger });
    },
    getTriggerNotificationIds: async () => [...center.pending.keys()],
    getTriggerNotifications: async () => [...center.pending.values()],
    getDisplayedNotifications: async () =>
      [...center.displayed.values()].map(notification => ({ notification })),
    cancelTriggerNotifications: async (ids: string[]) =>
      ids.forEach(id => center.pending.delete(id)),
    cancelDisplayedNotification: async (id: string) => center.displayed.delete(id),
    cancelDisplayedNotifications: async () => center.displayed.clear(),
  },
};
