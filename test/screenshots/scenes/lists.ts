import { pressButton } from '../../e2e/harness/actions';
import { arrangeSharedList } from '../../support/scenarios';
import { LONG } from '../sampleData';
import type { Scenes } from './types';

export const listsScenes: Scenes = {
  async 'list of a host'(app, { lena }) {
    await app.open(lena);
    await app.openCard('Birthday 40');
    await app.capture('list-host');
    await app.press('reveal.action');
    await app.capture('list-reveal-confirmation');
    await app.closeSheet();
    await app.press('common.more');
    await app.capture('list-host-menu');
    await app.pressInSheet('list.delete.action');
    await app.capture('list-delete-confirmation');
    await app.closeSheet();
    await app.goOffline();
    await app.capture('list-host-offline');
    await app.goBack();
    await app.openCard('Some day');
    await app.capture('list-offline-uncached');
  },

  async 'list of a guest'(app, { mira }) {
    await app.open(mira);
    await app.openCard('Birthday 40');
    await app.capture('list-guest');
    await app.press('item.reservedByYou');
    await app.capture('list-release-confirmation');
    await app.closeSheet();
    await app.press('list.sort');
    await app.capture('list-sort');
    await app.closeSheet();
    await app.press('common.more');
    await app.capture('list-guest-menu');
    await app.pressInSheet('list.leave.action');
    await app.capture('list-leave-confirmation');
    await app.closeSheet();
    await app.goOffline();
    await app.capture('list-guest-offline');
  },

  async 'list with extreme content'(app, { extremeHost, extremeGuest }) {
    await app.open(extremeHost);
    await app.openCard(LONG.listName);
    await app.capture('list-extreme-host');
    await app.goBack();
    await app.openCard('Kindergeburtstag');
    await app.capture('list-extreme-revealed');
    await app.open(extremeGuest);
    await app.openCard(LONG.listName);
    await app.capture('list-extreme-guest');
    await app.press('list.showMore');
    await app.capture('list-extreme-message');
  },

  async 'list without items'(app, { api }) {
    const host = await api.signIn('Nora');
    const list = await host.createList();
    await app.open(host);
    await app.stallRequests('**/lists/*');
    await app.openCard(list.name);
    await app.capture('list-loading');
    await app.failRequests('**/lists/*');
    await app.launch();
    await app.openCard(list.name);
    await app.capture('list-error');
    await app.page.unrouteAll();
    await app.press('common.retry');
    await app.capture('list-empty');
    await host.send('DELETE', `/lists/${list.id}`);
    await app.page.getByText(app.t('load.goneTitle')).waitFor();
    await app.capture('list-gone');
  },

  async 'list with a refused reservation'(app, { api }) {
    const { guest, list } = await arrangeSharedList(api);
    await app.open(guest);
    await app.openCard(list.name);
    await app.choose('list.filters.mine');
    await app.capture('list-empty-filter');
    await app.choose('list.filters.all');
    await app.failRequests('**/reservations');
    await app.press('item.reserve');
    await app.capture('list-reservation-error');
  },

  async reordering(app, { lena }) {
    await app.open(lena);
    await app.openCard('Birthday 40');
    await app.press('common.more');
    await app.pressInSheet('reorder.title');
    await app.capture('reorder');
    await app.goOffline();
    await app.capture('reorder-offline');
    await app.goOnline();
    await pressButton(app.page, app.t('reorder.move', { title: 'Instant camera' }));
    await app.capture('reorder-menu');
    await app.failRequests('**/position');
    await app.pressInSheet('reorder.toTop');
    await app.capture('reorder-error');
  },
};
