import { Linking } from 'react-native';
import ReceiveSharingIntent from 'react-native-receive-sharing-intent';

import { flushPromises } from '../../../test/native/support/promises';
import { createIncomingContent } from './incomingContent';

jest.mock('react-native-receive-sharing-intent', () => ({ getReceivedFiles: jest.fn() }));

const LIST_URL = 'https://wishbow.example/l/abc';
const listener = jest.fn();

function openUrl(url: string) {
  jest.mocked(Linking.addEventListener).mock.calls.forEach(([, handler]) => handler({ url }));
}

function shareEntry(entry: { text?: string; weblink?: string }) {
  for (const [handler] of jest.mocked(ReceiveSharingIntent.getReceivedFiles).mock.calls) {
    handler([{ text: null, weblink: null, ...entry }]);
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});

describe('subscribeToLinks', () => {
  it('reports a URL that arrives while the app runs', () => {
    createIncomingContent().subscribeToLinks(listener);

    openUrl(LIST_URL);

    expect(listener.mock.calls).toEqual([[LIST_URL]]);
  });

  it('reports the launch URL once across subscriptions', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(LIST_URL);
    const content = createIncomingContent();

    const unsubscribe = content.subscribeToLinks(listener);
    await flushPromises();
    unsubscribe();
    content.subscribeToLinks(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[LIST_URL]]);
  });

  it('holds the launch URL for the next listener when the first one unsubscribes at once', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(LIST_URL);
    const content = createIncomingContent();
    const unsubscribe = content.subscribeToLinks(jest.fn());
    unsubscribe();
    await flushPromises();

    content.subscribeToLinks(listener);

    expect(listener.mock.calls).toEqual([[LIST_URL]]);
  });

  it('stops reporting after unsubscribe', () => {
    const unsubscribe = createIncomingContent().subscribeToLinks(listener);
    unsubscribe();

    openUrl(LIST_URL);

    expect(listener).not.toHaveBeenCalled();
  });

  it.each(['wishbow://dataUrl=sharedText#text', 'wishbow://auth?code=1'])(
    'ignores %s',
    async url => {
      jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
      createIncomingContent().subscribeToLinks(listener);

      openUrl(url);
      await flushPromises();

      expect(listener).not.toHaveBeenCalled();
    },
  );
});

describe('subscribeToShares', () => {
  it("registers with the app's scheme", () => {
    createIncomingContent().subscribeToShares(listener);

    expect(jest.mocked(ReceiveSharingIntent.getReceivedFiles).mock.lastCall?.[2]).toBe('wishbow');
  });

  it('reports a shared link', () => {
    createIncomingContent().subscribeToShares(listener);

    shareEntry({ weblink: 'https://shop.example/kite' });

    expect(listener.mock.calls).toEqual([['https://shop.example/kite']]);
  });

  it('reports a title and its link as one text', () => {
    createIncomingContent().subscribeToShares(listener);

    shareEntry({ text: 'Red kite, 2 m https://shop.example/kite' });

    expect(listener.mock.calls).toEqual([['Red kite, 2 m https://shop.example/kite']]);
  });

  it('ignores an entry without text', () => {
    createIncomingContent().subscribeToShares(listener);

    shareEntry({});

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports a share once after subscribing again', () => {
    const content = createIncomingContent();
    const unsubscribe = content.subscribeToShares(listener);
    unsubscribe();
    content.subscribeToShares(listener);

    shareEntry({ text: 'Kite' });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
