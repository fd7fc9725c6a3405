import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';

import type { PhotoLibrary } from '../types';

const SCOPED_STORAGE_API_LEVEL = 29;
const IOS_DENIAL_CODES: unknown[] = [
  'E_PHOTO_LIBRARY_AUTH_DENIED',
  'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
];

/** Only Android 9 and older need this request. On iOS, `saveAsset` prompts for add-only access. */
async function requestStorageAccess(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version >= SCOPED_STORAGE_API_LEVEL) {
    return true;
  }
  // saveAsset reads the saved file's row from the media store, so it needs read access too.
  const statuses = await requestMultiple([
    PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
    PERMISSIONS.ANDROID.READ_EXTERNAL_STORAGE,
  ]);
  return Object.values(statuses).every(status => status === RESULTS.GRANTED);
}

function isDenialError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && IOS_DENIAL_CODES.includes(error.code);
}

export const photoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    if (!(await requestStorageAccess())) {
      return 'denied';
    }
    try {
      await CameraRoll.saveAsset(uri, { type: 'photo' });
      return 'saved';
    } catch (error) {
      if (isDenialError(error)) {
        return 'denied';
      }
      throw error;
    }
  },
};
