import { accountApi } from '../api/accountApi';
import type { Reminder } from '../api/types';
import type { AppThunk } from '../store/createStore';
import { deviceStatusChanged } from './deviceStatusSlice';

/** A failure of the notification service is only logged, because the next sync repeats the call. */
function logFailure(thunk: AppThunk): AppThunk {
  return dispatch => dispatch(thunk).catch(error => console.warn('PushGateway call failed', error));
}

/** Reads the permission without prompting, and tells the server whether it can push to this device. */
export function syncPushToken(): AppThunk {
  return logFailure(async (dispatch, getState, { device }) => {
    const notificationPermission = await device.pushGateway.getPermission();
    dispatch(deviceStatusChanged({ notificationPermission }));
    const { isForeground, isOffline } = getState().deviceStatus;
    if (isForeground && !isOffline) {
      const isGranted = notificationPermission === 'granted';
      const pushToken = isGranted ? await device.pushGateway.register() : null;
      await dispatch(accountApi.endpoints.setPushToken.initiate({ pushToken }, { track: false }));
    }
  });
}

/** Prompts for permission if the user has not answered yet. */
export function requestNotificationPermission(): AppThunk {
  return logFailure(async (dispatch, _getState, { device }) => {
    if ((await device.pushGateway.getPermission()) === 'undetermined') {
      await device.pushGateway.register();
      await dispatch(syncPushToken());
    }
  });
}

/** Makes the reminders that are not due yet the device's pending notifications. */
export function scheduleReminders(reminders: Reminder[]): AppThunk {
  const notifications = reminders
    .filter(reminder => !reminder.isDue)
    .map(({ id, listId, title, body, sendAt }) => ({
      id,
      listId,
      title,
      body,
      timestamp: Date.parse(sendAt),
    }));
  return logFailure((_dispatch, _getState, { device }) =>
    device.pushGateway.scheduleNotifications(notifications),
  );
}

export function showReminder(reminder: Reminder): AppThunk {
  return logFailure((_dispatch, _getState, { device }) =>
    device.pushGateway.showNotification(reminder),
  );
}
