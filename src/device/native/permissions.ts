import { Platform } from 'react-native';
import { check, openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { Permissions } from '../types';

function getCameraPermission() {
  return Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
}

export const permissions: Permissions = {
  async isCameraGranted() {
    return (await check(getCameraPermission())) === RESULTS.GRANTED;
  },

  async requestCamera() {
    const status = await request(getCameraPermission());
    if (status === RESULTS.UNAVAILABLE) {
      return 'unavailable';
    }
    return status === RESULTS.GRANTED ? 'granted' : 'denied';
  },

  openSystemSettings: () => openSettings('application'),
};
