import AsyncStorage from '@react-native-async-storage/async-storage';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { tokenStore } from './tokenStore';

const mockPasswords = new Map<string, string>();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  setGenericPassword: jest.fn(async (_account, password, { service }) => {
    mockPasswords.set(service, password);
    return { service };
  }),
  getGenericPassword: jest.fn(
    async ({ service }) => mockPasswords.has(service) && { password: mockPasswords.get(service) },
  ),
  resetGenericPassword: async ({ service }: { service: string }) => mockPasswords.delete(service),
}));

beforeEach(async () => {
  mockPasswords.clear();
  await AsyncStorage.clear();
});

it('reads the token that was written', async () => {
  await tokenStore.writeToken('secret');

  expect(await tokenStore.readToken()).toBe('secret');
});

it('reads null after the token is cleared', async () => {
  await tokenStore.writeToken('secret');

  await tokenStore.clearToken();

  expect(await tokenStore.readToken()).toBeNull();
});

it('restricts the token to this device', async () => {
  await tokenStore.writeToken('secret');

  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

it('deletes the token of a previous installation', async () => {
  await tokenStore.writeToken('secret');
  await AsyncStorage.clear();

  expect(await tokenStore.readToken()).toBeNull();
  expect(mockPasswords.size).toBe(0);
});

it('reads null when the token cannot be decrypted', async () => {
  await tokenStore.writeToken('secret');
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('E_CRYPTO_FAILED'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  expect(await tokenStore.readToken()).toBeNull();
});

it('rejects when the keychain refuses the token', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(tokenStore.writeToken('secret')).rejects.toThrow('setGenericPassword failed');
});
