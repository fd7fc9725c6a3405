import { useEffect } from 'react';
import { useGetRemindersQuery } from '../../api/accountApi';
import { useDevice } from '../../device/DeviceContext';
import { syncPushToken } from '../../features/notificationThunks';
import { useCanSync } from '../../hooks/useCanSync';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Mirrors the server's reminders into local notifications, which fire while the app is closed. */
export function ReminderSync() {
  const { pushGateway } = useDevice();
  const dispatch = useAppDispatch();
  const canSync = useCanSync();
  const reminders = useAppSelector(state => state.cache.reminders);
  const permission = useAppSelector(state => state.deviceStatus.notificationPermission);
  useGetRemindersQuery();

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    dispatch(syncPushToken());
  }, [canSync, dispatch]);

  useEffect(() => {
    if (permission === 'granted') {
      pushGateway.scheduleNotifications(
        reminders
          .filter(reminder => !reminder.isDue)
          .map(({ id, listId, title, body, sendAt }) => ({
            id,
            listId,
            title,
            body,
            timestamp: Date.parse(sendAt),
          })),
      );
    }
  }, [permission, pushGateway, reminders]);

  return null;
}
