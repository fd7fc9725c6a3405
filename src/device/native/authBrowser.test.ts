import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';

import { authBrowser } from './authBrowser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const START_URL = 'https://wishbow.example/auth/oauth/google';

it('resolves to the URL that ended the session', async () => {
  jest
    .mocked(openAuthSessionAsync)
    .mockResolvedValue({ type: 'success', url: 'wishbow://auth?code=1' });

  expect(await authBrowser.openAuthSession(START_URL)).toBe('wishbow://auth?code=1');
  expect(openAuthSessionAsync).toHaveBeenCalledWith(START_URL, 'wishbow://auth');
});

it.each(['cancel', 'dismiss'])('resolves to null for the result "%s"', async type => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type } as WebBrowserAuthSessionResult);

  expect(await authBrowser.openAuthSession(START_URL)).toBeNull();
});
