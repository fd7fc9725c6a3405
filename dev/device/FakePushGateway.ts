import type {
  NotificationPermission,
  PushGateway,
  ReminderNotification,
  ScheduledNotification,
} from '../../src/device/types';
import { createEmitter } from './emitter';

/** Records notifications, and simulates a denied permission or a failing notification service. */
export class FakePushGateway implements PushGateway {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptResult: 'granted' | 'denied' = 'granted';
  promptCount = 0;
  /** Makes `register`, `scheduleNotifications` and `showNotification` reject. */
  isFailing = false;
  scheduledNotifications: ScheduledNotification[] = [];
  displayedNotifications: ReminderNotification[] = [];
  onDisplay?: (notification: ReminderNotification) => void;

  private readonly pushToken = `fake-${Math.random().toString(36).slice(2)}`;
  private readonly shownIds = new Set<string>();
  private readonly presses = createEmitter<string>();

  subscribeToPresses = this.presses.subscribe;
  pressNotification = this.presses.emit;

  async getPermission() {
    return this.permission;
  }

  async register() {
    this.throwIfFailing();
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptResult;
    }
    return this.permission === 'granted' ? this.pushToken : null;
  }

  async scheduleNotifications(notifications: ScheduledNotification[]) {
    this.throwIfFailing();
    this.scheduledNotifications = notifications.filter(
      ({ timestamp }) => this.permission === 'granted' && timestamp > Date.now(),
    );
  }

  async showNotification(notification: ReminderNotification) {
    this.throwIfFailing();
    if (this.permission === 'granted' && !this.shownIds.has(notification.id)) {
      this.shownIds.add(notification.id);
      this.displayedNotifications.push(notification);
      this.onDisplay?.(notification);
    }
  }

  async cancelListNotifications(listId: string) {
    const isOfOtherList = (notification: ReminderNotification) => notification.listId !== listId;
    this.scheduledNotifications = this.scheduledNotifications.filter(isOfOtherList);
    this.displayedNotifications = this.displayedNotifications.filter(isOfOtherList);
  }

  async cancelAllNotifications() {
    this.scheduledNotifications = [];
    this.displayedNotifications = [];
  }

  private throwIfFailing() {
    if (this.isFailing) {
      throw new Error('FakePushGateway.isFailing is true');
    }
  }
}
