import notifee, { AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { notificationCenter } from '../../../test/native/support/fakeNotifee';
import { mockAndroid } from '../../../test/native/support/platform';
import { createPushGateway } from './pushGateway';

jest.mock(
  '@notifee/react-native',
  () => require('../../../test/native/support/fakeNotifee').notifeeModule,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const { AUTHORIZED, DENIED, NOT_DETERMINED, PROVISIONAL } = AuthorizationStatus;
const gateway = createPushGateway();

function mockPromptAnswer(status: AuthorizationStatus) {
  jest.mocked(notifee.requestPermission).mockImplementation(() => {
    notificationCenter.authorizationStatus = status;
    return notifee.getNotificationSettings();
  });
}

beforeEach(async () => {
  jest.clearAllMocks();
  notificationCenter.reset();
  await AsyncStorage.clear();
});
afterEach(() => jest.restoreAllMocks());

describe('getPermission', () => {
  it.each([
    ['undetermined', NOT_DETERMINED],
    ['denied', DENIED],
    ['granted', AUTHORIZED],
    ['granted', PROVISIONAL],
  ])('reads %s from the iOS status %i without prompting', async (expected, status) => {
    notificationCenter.authorizationStatus = status;

    expect(await gateway.getPermission()).toBe(expected);
    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });

  it('is undetermined on Android 13 before the first prompt', async () => {
    mockAndroid(33);
    notificationCenter.authorizationStatus = DENIED;

    expect(await gateway.getPermission()).toBe('undetermined');
  });

  it('is denied on Android 13 after a refusal', async () => {
    mockAndroid(33);
    notificationCenter.authorizationStatus = DENIED;
    mockPromptAnswer(DENIED);
    await gateway.register();

    expect(await gateway.getPermission()).toBe('denied');
  });

  it('is denied on Android 12 when notifications are turned off', async () => {
    mockAndroid(32);
    notificationCenter.authorizationStatus = DENIED;

    expect(await gateway.getPermission()).toBe('denied');
  });

  it('is denied when the Android channel is blocked', async () => {
    mockAndroid();
    jest.spyOn(notifee, 'isChannelBlocked').mockResolvedValue(true);

    expect(await gateway.getPermission()).toBe('denied');
  });
});

describe('register', () => {
  it('resolves to a token when the user allows notifications', async () => {
    notificationCenter.authorizationStatus = NOT_DETERMINED;
    mockPromptAnswer(AUTHORIZED);

    expect(await gateway.register()).toMatch(/^[0-9a-f-]{36}$/);
  });

  it('resolves to null when the user refuses', async () => {
    notificationCenter.authorizationStatus = NOT_DETERMINED;
    mockPromptAnswer(DENIED);

    expect(await gateway.register()).toBeNull();
  });

  it('does not prompt again after a refusal', async () => {
    notificationCenter.authorizationStatus = DENIED;

    await gateway.register();

    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });

  it('resolves to the same token after a restart', async () => {
    const token = await gateway.register();

    expect(await createPushGateway().register()).toBe(token);
  });
});
