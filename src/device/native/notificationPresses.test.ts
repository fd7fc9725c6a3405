import notifee, { EventType } from '@notifee/react-native';

import { flushPromises } from '../../../test/native/support/promises';
import { listenForPresses } from './notificationPresses';

jest.mock(
  '@notifee/react-native',
  () => require('../../../test/native/support/fakeNotifee').notifeeModule,
);

const DETAIL = {
  notification: { id: 'a', data: { listId: 'list' } },
  pressAction: { id: 'default' },
};
const listener = jest.fn();

function sendEvent(source: 'onForegroundEvent' | 'onBackgroundEvent', type: EventType) {
  return jest.mocked(notifee[source]).mock.lastCall?.[0]({ type, detail: DETAIL });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports a press from %s',
  async source => {
    const subscribe = listenForPresses();
    subscribe(listener);

    await sendEvent(source, EventType.PRESS);

    expect(listener.mock.calls).toEqual([['list']]);
  },
);

it('ignores a dismissal', async () => {
  const subscribe = listenForPresses();
  subscribe(listener);

  await sendEvent('onForegroundEvent', EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

it('reports the notification that launched the app', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(DETAIL);
  const subscribe = listenForPresses();

  subscribe(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([['list']]);
});

it('reports a launch press once when it also arrives as an event', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(DETAIL);
  const subscribe = listenForPresses();
  await sendEvent('onBackgroundEvent', EventType.PRESS);

  subscribe(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('holds a press between subscriptions', async () => {
  const subscribe = listenForPresses();
  const unsubscribe = subscribe(jest.fn());
  unsubscribe();
  await sendEvent('onForegroundEvent', EventType.PRESS);

  subscribe(listener);

  expect(listener.mock.calls).toEqual([['list']]);
});
