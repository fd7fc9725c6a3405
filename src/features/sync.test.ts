import { Image } from 'expo-image';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDateInDays } from '../../dev/dates';
import { api, device, renderApp, restartApp, server, setOnline } from '../../test/app/harness';
import { holdNextResponse } from '../../test/app/responses';
import {
  expectText,
  expectTextToDisappear,
  findButton,
  openLink,
  openList,
  pressButtons,
  readStorage,
  renderList,
  setAppState,
  waitUntilStored,
} from '../../test/app/steps';
import { arrangeGuest, arrangeSharedList } from '../../test/support/scenarios';

const GONE_TEXT = 'This list is no longer available.';
const REFRESH_ERROR_TEXT = 'Couldn’t update. This may be out of date.';

async function waitForSocketCount(expectedCount: number) {
  await waitFor(() => expect(server.state.sockets.size).toBe(expectedCount));
}

async function expectNotStored(text: string) {
  await waitFor(async () => expect(await readStorage()).not.toContain(text));
}

async function arrangeCachedList() {
  const scenario = await arrangeSharedList(api);
  await renderList(scenario.guest);
  await waitUntilStored('Teapot');
  await waitForSocketCount(1);
  return scenario;
}

describe('live updates', () => {
  it('show "Taken" when another guest reserves', async () => {
    const { list, item } = await arrangeCachedList();
    const jonas = await arrangeGuest(api, list, 'Jonas');

    await jonas.reserveItem(item);

    await expectText('Taken');
    expect(await findButton('Reserve: Teapot')).toBeDisabled();
  });

  it('catch up on a missed change after the socket reconnects', async () => {
    const { host, list } = await arrangeCachedList();
    server.state.sockets.forEach(socket => socket.close(1001));

    await host.addItem(list, { title: 'Camera' });

    await expectText('Camera');
  });

  it('pause in the background and catch up in the foreground', async () => {
    const { host, list } = await arrangeCachedList();
    await setAppState('background');
    await waitForSocketCount(0);
    await host.addItem(list, { title: 'Camera' });

    await setAppState('active');

    await expectText('Camera');
  });

  it('return to sign-in when the session ends elsewhere', async () => {
    const { guest } = await arrangeCachedList();

    await guest.send('DELETE', '/auth/session');

    expect(await findButton('Send me a code')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('opens a cached list read-only after a restart', async () => {
    await arrangeCachedList();
    await setOnline(false);

    await restartApp();
    await openList();

    await expectText(/^Offline · last updated/);
    expect(await findButton('Reserve: Teapot')).toBeDisabled();
    expect(await findButton('Add an item')).toBeDisabled();
  });

  it.each(['Add item', 'Share', 'Co-hosts', 'Edit', 'Reveal now'])(
    'disables "%s" for a host',
    async name => {
      await renderList((await arrangeSharedList(api)).host);

      await setOnline(false);

      expect(await findButton(name)).toBeDisabled();
    },
  );

  it('says that a list is not cached, and loads it on reconnecting', async () => {
    await renderApp((await arrangeSharedList(api)).guest);
    const card = await screen.findByText('Birthday 40');
    await setOnline(false);
    await userEvent.press(card);
    await screen.findByText('You’re offline');

    await setOnline(true);

    await expectText('Teapot');
  });

  it('joins the list of a link on reconnecting', async () => {
    const { list } = await arrangeSharedList(api);
    const jonas = await api.signIn('Jonas');
    await setOnline(false);
    await openLink(list.shareUrl);
    await renderApp(jonas);
    await screen.findByText('You’re offline');

    await setOnline(true);

    await expectText('Teapot');
  });

  it('reports no refresh error while it reconnects', async () => {
    await arrangeCachedList();
    await setOnline(false);
    await restartApp();
    await openList();
    server.pauseRequests('getList');

    await setOnline(true);

    await expectTextToDisappear(/^Offline/);
    await expectTextToDisappear(REFRESH_ERROR_TEXT);
  });
});

describe('a failed load', () => {
  it('offers a retry', async () => {
    const { host } = await arrangeSharedList(api);
    const stopFailing = server.failRequests('getLists');
    await renderApp(host);
    // The second request is the refetch that follows the opening of the socket.
    await waitFor(() => expect(server.getRequestBodies('getLists')).toHaveLength(2));
    const retryButton = await findButton('Try again');
    stopFailing();

    await userEvent.press(retryButton);

    await expectText('Birthday 40');
  });

  it('keeps a cached list and says that it may be out of date', async () => {
    const { host, list } = await arrangeCachedList();
    server.failRequests('getList');

    await host.addItem(list, { title: 'Camera' });

    await expectText(REFRESH_ERROR_TEXT);
    expect(screen.getByText('Teapot')).toBeOnTheScreen();
  });
});

describe('eviction', () => {
  it('removes a list and the cached images when its link is reset', async () => {
    const { host, list } = await arrangeCachedList();
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear();

    await host.resetLink(list);

    await expectText(GONE_TEXT);
    await expectNotStored('Birthday 40');
    expect(clearDiskCache).toHaveBeenCalled();
  });

  it('removes a list whose access ended while the app was closed', async () => {
    const { host, list } = await arrangeCachedList();
    await screen.unmount();
    await host.resetLink(list);

    await renderApp();

    await expectText('No lists yet');
    await expectNotStored('Teapot');
  });

  it('removes the guest view when the user became a co-host on another device', async () => {
    const { host, guest, list } = await arrangeCachedList();
    await pressButtons('Back');

    await host.addCohost(list, guest);

    await expectText('Co-host');
    await expectNotStored('"role\\":\\"guest');
  });

  it('cancels the notifications of a removed co-host', async () => {
    const { host, guest, list } = await arrangeSharedList(api, {
      list: { eventDate: getDateInDays(30) },
    });
    await host.addCohost(list, guest);
    device.pushGateway.permission = 'granted';
    await renderApp(guest);
    await waitFor(() => expect(device.pushGateway.scheduledNotifications).toHaveLength(3));

    await host.send('DELETE', `/lists/${list.id}/members/${guest.id}`);

    await waitFor(() => expect(device.pushGateway.scheduledNotifications).toEqual([]));
  });

  it('keeps a list that was joined while the home lists were loading', async () => {
    const { list } = await arrangeSharedList(api);
    const heldResponse = holdNextResponse('GET', /^\/lists$/);
    await renderApp(await api.signIn('Jonas'));
    const deliverResponse = await heldResponse;
    server.pauseRequests('getList');
    await openLink(list.shareUrl);
    await screen.findByText('Teapot');

    deliverResponse();

    await waitUntilStored('"lists":"{');
    expect(screen.getByText('Teapot')).toBeOnTheScreen();
  });
});
