import { mockAndroid } from '../../../test/native/support/platform';
import { toNativeNotification } from './notificationContent';

jest.mock(
  '@notifee/react-native',
  () => require('../../../test/native/support/fakeNotifee').notifeeModule,
);

const REMINDER = { id: 'a', listId: 'list', title: 'Mia & Tom <3', body: 'In 3 days' };

afterEach(() => jest.restoreAllMocks());

it('keeps the text unchanged on iOS', () => {
  expect(toNativeNotification(REMINDER).title).toBe('Mia & Tom <3');
});

it('escapes HTML on Android', () => {
  mockAndroid();

  expect(toNativeNotification(REMINDER).title).toBe('Mia &amp; Tom &lt;3');
});

it('opens the app with the list id when pressed', () => {
  expect(toNativeNotification(REMINDER)).toMatchObject({
    data: { listId: 'list' },
    android: { pressAction: { launchActivity: 'default' } },
  });
});
