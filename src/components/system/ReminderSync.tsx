import { useEffect } from 'react';
import { useGetRemindersQuery } from '../../api/accountApi';
import { scheduleReminders, syncPushToken } from '../../features/notificationThunks';
import { useCanSync } from '../../hooks/useCanSync';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Mirrors the server's reminders into local notifications, which fire while the app is closed. */
export function ReminderSync() {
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
      dispatch(scheduleReminders(reminders));
    }
  }, [dispatch, permission, reminders]);

  return null;
}
