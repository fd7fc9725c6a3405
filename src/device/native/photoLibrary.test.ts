import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PERMISSIONS, type PermissionStatus, requestMultiple } from 'react-native-permissions';

import { mockAndroid } from '../../../test/native/support/platform';
import { photoLibrary } from './photoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const IMAGE_URI = 'file:///tmp/qr.png';

function mockStorageStatus(status: PermissionStatus) {
  jest.mocked(requestMultiple).mockResolvedValue({
    [PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE]: status,
    [PERMISSIONS.ANDROID.READ_EXTERNAL_STORAGE]: status,
  } as Awaited<ReturnType<typeof requestMultiple>>);
}

function mockSaveFailure(code: string) {
  jest.mocked(CameraRoll.saveAsset).mockRejectedValue(Object.assign(new Error(code), { code }));
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

it('saves the image as a photo', async () => {
  expect(await photoLibrary.saveImage(IMAGE_URI)).toBe('saved');
  expect(CameraRoll.saveAsset).toHaveBeenCalledWith(IMAGE_URI, { type: 'photo' });
});

it.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
  'reports %s as denied',
  async code => {
    mockSaveFailure(code);

    expect(await photoLibrary.saveImage(IMAGE_URI)).toBe('denied');
  },
);

it('rejects when saving fails for another reason', async () => {
  mockSaveFailure('E_UNABLE_TO_SAVE');

  await expect(photoLibrary.saveImage(IMAGE_URI)).rejects.toThrow('E_UNABLE_TO_SAVE');
});

it('requests no storage permission on Android 10', async () => {
  mockAndroid(29);

  expect(await photoLibrary.saveImage(IMAGE_URI)).toBe('saved');
  expect(requestMultiple).not.toHaveBeenCalled();
});

it('saves on Android 9 once storage access is granted', async () => {
  mockAndroid(28);
  mockStorageStatus('granted');

  expect(await photoLibrary.saveImage(IMAGE_URI)).toBe('saved');
  expect(requestMultiple).toHaveBeenCalledTimes(1);
});

it('saves nothing on Android 9 when storage access is refused', async () => {
  mockAndroid(28);
  mockStorageStatus('blocked');

  expect(await photoLibrary.saveImage(IMAGE_URI)).toBe('denied');
  expect(CameraRoll.saveAsset).not.toHaveBeenCalled();
});
