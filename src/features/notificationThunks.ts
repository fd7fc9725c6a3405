import { accountApi } from '../api/accountApi';
import type { AppThunk } from '../store/createStore';
import { deviceStatusChanged } from './deviceStatusSlice';

/** Reads the permission without prompting, and tells the server whether it can push to this device. */
export function syncPushToken(): AppThunk {
  return async (dispatch, getState, { device }) => {
    const notificationPermission = await device.pushGateway.getPermission();
    dispatch(deviceStatusChanged({ notificationPermission }));
    const { isForeground, isOffline } = getState().deviceStatus;
    if (isForeground && !isOffline) {
      const isGranted = notificationPermission === 'granted';
      const pushToken = isGranted ? await device.pushGateway.register() : null;
      await dispatch(accountApi.endpoints.setPushToken.initiate({ pushToken }, { track: false }));
    }
  };
}

/** Prompts for permission if the user has not answered yet. */
export function requestNotificationPermission(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    if ((await device.pushGateway.getPermission()) === 'undetermined') {
      await device.pushGateway.register();
      await dispatch(syncPushToken());
    }
  };
}
