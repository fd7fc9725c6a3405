import { check, openSettings, request } from 'react-native-permissions';

import { mockAndroid } from '../../../test/native/support/platform';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
] as const)('maps the camera status %s to %s', async (status, expected) => {
  jest.mocked(request).mockResolvedValue(status);

  expect(await permissions.requestCamera()).toBe(expected);
  expect(request).toHaveBeenCalledWith('ios.permission.CAMERA');
});

it("requests Android's camera permission on Android", async () => {
  mockAndroid();

  await permissions.requestCamera();

  expect(request).toHaveBeenCalledWith('android.permission.CAMERA');
});

it.each([
  ['granted', true],
  ['denied', false],
] as const)('reads the camera status %s without prompting', async (status, expected) => {
  jest.mocked(check).mockResolvedValue(status);

  expect(await permissions.isCameraGranted()).toBe(expected);
  expect(request).not.toHaveBeenCalled();
});

it("opens the app's system settings", async () => {
  await permissions.openSystemSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
