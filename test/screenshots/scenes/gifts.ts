import { arrangeSharedList } from '../../support/scenarios';
import type { Scenes } from './types';

export const giftsScenes: Scenes = {
  async 'gifts of a guest'(app, { mira, extremeGuest }) {
    await app.open(mira);
    await app.press('gifts.title');
    await app.capture('my-gifts');
    await app.goOffline();
    await app.capture('my-gifts-offline');
    await app.goOnline();
    await app.failRequests('**/reservations/*');
    await app.toggle('gifts.bought');
    await app.capture('my-gifts-save-error');
    await app.open(extremeGuest);
    await app.press('gifts.title');
    await app.capture('my-gifts-extreme');
    await app.failRequests('**/me/notices/*');
    await app.press('common.dismiss');
    await app.capture('my-gifts-notice-error');
  },

  async 'givers after the reveal'(app, { lena, extremeHost }) {
    await app.open(lena);
    await app.openCard('Our first flat');
    await app.capture('list-revealed');
    await app.press('givers.open');
    await app.capture('givers');
    await app.press('givers.startNewList');
    await app.capture('list-editor-from-leftovers');
    await app.open(extremeHost);
    await app.openCard('Kindergeburtstag');
    await app.press('givers.open');
    await app.capture('givers-extreme');
  },

  async 'givers without a working server'(app, { lena }) {
    await app.open(lena);
    await app.openCard('Our first flat');
    await app.press('givers.open');
    await app.goOffline();
    await app.capture('givers-offline');
    await app.goOnline();
    await app.failRequests('**/thanks');
    await app.toggle('givers.thanked');
    await app.capture('givers-save-error');
  },

  async 'no gifts'(app, { api }) {
    const { host, guest, list } = await arrangeSharedList(api);
    await host.revealList(list);
    await app.prepare(guest);
    await app.failRequests('**/me/reservations');
    await app.launch();
    await app.press('gifts.title');
    await app.capture('my-gifts-error');
    await app.stallRequests('**/me/reservations');
    await app.press('common.retry');
    await app.capture('my-gifts-loading');
    await app.page.unrouteAll();
    await app.launch();
    await app.press('gifts.title');
    await app.capture('my-gifts-empty');
    await app.open(host);
    await app.openCard(list.name);
    await app.press('givers.open');
    await app.capture('givers-empty');
  },
};
