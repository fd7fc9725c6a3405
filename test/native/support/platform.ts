import { Platform } from 'react-native';

/** Makes `Platform` report Android at `apiLevel` until `jest.restoreAllMocks()`. */
export function mockAndroid(apiLevel = 36): void {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}
