import notifee, { AlarmType, AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { notificationCenter } from '../../../test/native/support/fakeNotifee';
import { createNotificationScheduler } from './notificationScheduler';

jest.mock(
  '@notifee/react-native',
  () => require('../../../test/native/support/fakeNotifee').notifeeModule,
);

const HOUR_MS = 3_600_000;
const scheduler = createNotificationScheduler();

function createReminder(id: string, { listId = 'list', hoursFromNow = 1 } = {}) {
  const timestamp = Date.now() + hoursFromNow * HOUR_MS;
  return { id, listId, title: 'Birthday', body: 'In 3 days', timestamp };
}

const getPendingIds = () => [...notificationCenter.pending.keys()];
const getShownIds = () => notificationCenter.history.map(({ id }) => id);

beforeEach(async () => {
  notificationCenter.reset();
  await AsyncStorage.clear();
});
afterEach(() => jest.restoreAllMocks());

describe('scheduleNotifications', () => {
  it('creates an inexact alarm at the timestamp', async () => {
    const reminder = createReminder('a');

    await scheduler.scheduleNotifications([reminder]);

    expect(notificationCenter.pending.get('a')?.trigger).toMatchObject({
      timestamp: reminder.timestamp,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('replaces the pending set', async () => {
    await scheduler.scheduleNotifications([createReminder('a'), createReminder('b')]);

    await scheduler.scheduleNotifications([createReminder('b'), createReminder('c')]);

    expect(getPendingIds()).toEqual(['b', 'c']);
  });

  it('updates the text of a pending notification', async () => {
    await scheduler.scheduleNotifications([createReminder('a')]);

    await scheduler.scheduleNotifications([{ ...createReminder('a'), title: 'Geburtstag' }]);

    expect(notificationCenter.pending.get('a')?.notification.title).toBe('Geburtstag');
  });

  it('skips a past timestamp', async () => {
    await scheduler.scheduleNotifications([
      createReminder('a', { hoursFromNow: -1 }),
      createReminder('b'),
    ]);

    expect(getPendingIds()).toEqual(['b']);
  });

  it('keeps a trigger that is overdue but has not fired', async () => {
    await scheduler.scheduleNotifications([createReminder('a')]);

    await scheduler.scheduleNotifications([createReminder('a', { hoursFromNow: -1 })]);

    expect(getPendingIds()).toEqual(['a']);
  });

  it('keeps the soonest 50', async () => {
    const reminders = Array.from({ length: 50 }, (_, index) => createReminder(`id-${index}`));

    await scheduler.scheduleNotifications([
      createReminder('latest', { hoursFromNow: 2 }),
      ...reminders,
    ]);

    expect(getPendingIds()).toEqual(reminders.map(({ id }) => id));
  });

  it('does not schedule a reminder that was already shown', async () => {
    await scheduler.showNotification(createReminder('a'));

    await scheduler.scheduleNotifications([createReminder('a')]);

    expect(getPendingIds()).toEqual([]);
  });

  it('schedules nothing while the permission is denied', async () => {
    notificationCenter.authorizationStatus = AuthorizationStatus.DENIED;

    await scheduler.scheduleNotifications([createReminder('a')]);

    expect(getPendingIds()).toEqual([]);
  });
});

describe('showNotification', () => {
  it('shows an id once when it arrives twice concurrently', async () => {
    const reminder = createReminder('a');

    await Promise.all([scheduler.showNotification(reminder), scheduler.showNotification(reminder)]);

    expect(getShownIds()).toEqual(['a']);
  });

  it('skips a reminder that fired and was dismissed before the app started again', async () => {
    await scheduler.scheduleNotifications([createReminder('a')]);
    notificationCenter.fireTriggers();
    notificationCenter.displayed.clear();
    const restartedScheduler = createNotificationScheduler();
    await restartedScheduler.scheduleNotifications([]);

    await restartedScheduler.showNotification(createReminder('a'));

    expect(getShownIds()).toEqual(['a']);
  });

  it('replaces a trigger that has not fired', async () => {
    await scheduler.scheduleNotifications([createReminder('a')]);

    await scheduler.showNotification(createReminder('a'));

    expect(getShownIds()).toEqual(['a']);
    expect(getPendingIds()).toEqual([]);
  });

  it('shows a reminder whose trigger was cancelled before it fired', async () => {
    await scheduler.scheduleNotifications([createReminder('a')]);
    await scheduler.scheduleNotifications([]);

    await scheduler.showNotification(createReminder('a'));

    expect(getShownIds()).toEqual(['a']);
  });

  it('shows nothing while the permission is denied', async () => {
    notificationCenter.authorizationStatus = AuthorizationStatus.DENIED;

    await scheduler.showNotification(createReminder('a'));

    expect(getShownIds()).toEqual([]);
  });

  it('shows a reminder on the retry after a failure', async () => {
    jest.spyOn(notifee, 'displayNotification').mockRejectedValueOnce(new Error('Display failed'));
    await expect(scheduler.showNotification(createReminder('a'))).rejects.toThrow('Display failed');

    await scheduler.showNotification(createReminder('a'));

    expect(getShownIds()).toEqual(['a']);
  });
});

describe('cancellation', () => {
  beforeEach(async () => {
    await scheduler.scheduleNotifications([
      createReminder('pending-1', { listId: '1' }),
      createReminder('pending-2', { listId: '2' }),
    ]);
    await scheduler.showNotification(createReminder('shown-1', { listId: '1' }));
    await scheduler.showNotification(createReminder('shown-2', { listId: '2' }));
  });

  it('removes the notifications of one list', async () => {
    await scheduler.cancelListNotifications('1');

    expect(getPendingIds()).toEqual(['pending-2']);
    expect([...notificationCenter.displayed.keys()]).toEqual(['shown-2']);
  });

  it('removes all notifications', async () => {
    await scheduler.cancelAllNotifications();

    expect(getPendingIds()).toEqual([]);
    expect(notificationCenter.displayed.size).toBe(0);
  });

  it('does not repeat a shown reminder afterwards', async () => {
    await scheduler.cancelAllNotifications();

    await scheduler.showNotification(createReminder('shown-1'));

    expect(notificationCenter.displayed.size).toBe(0);
  });

  it('can schedule a cancelled reminder again', async () => {
    await scheduler.cancelAllNotifications();

    await scheduler.scheduleNotifications([createReminder('pending-1')]);

    expect(getPendingIds()).toEqual(['pending-1']);
  });
});
