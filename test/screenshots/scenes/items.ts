import { arrangeSharedList } from '../../support/scenarios';
import { LONG } from '../sampleData';
import type { Scenes } from './types';

export const itemsScenes: Scenes = {
  async 'item of a guest'(app, { mira }) {
    await app.open(mira);
    await app.openCard('Birthday 40');
    await app.openCard('Stoneware teapot, raspberry');
    await app.capture('item-guest-reserved');
    await app.goBack();
    await app.openCard('Instant camera');
    await app.capture('item-guest-taken');
    await app.goBack();
    await app.openCard('Plant for the balcony');
    await app.capture('item-guest');
    await app.goOffline();
    await app.capture('item-guest-offline');
  },

  async 'item of a host'(app, { lena }) {
    await app.open(lena);
    await app.openCard('Birthday 40');
    await app.openCard('Wireless headphones');
    await app.capture('item-host');
    await app.press('common.more');
    await app.capture('item-menu');
    await app.pressInSheet('item.copy.action');
    await app.capture('item-copy');
    await app.closeSheet();
    await app.press('common.more');
    await app.pressInSheet('item.delete.action');
    await app.capture('item-delete-confirmation');
  },

  async 'item actions without a working server'(app, { lena }) {
    await app.open(lena);
    await app.openCard('Birthday 40');
    await app.openCard('Wireless headphones');
    await app.failRequests('**/items/**');
    await app.press('common.more');
    await app.pressInSheet('item.archive');
    await app.capture('item-menu-error');
    await app.pressInSheet('item.copy.action');
    await app.openCard('Some day');
    await app.capture('item-copy-error');
    await app.closeSheet();
    await app.goOffline();
    await app.press('common.more');
    await app.capture('item-menu-offline');
  },

  async 'archived item'(app, { api }) {
    const { host, list, item } = await arrangeSharedList(api);
    await host.updateItem(item, { isArchived: true });
    await app.open(host);
    await app.openCard(list.name);
    await app.choose('list.filters.archived');
    await app.capture('list-archived');
    await app.openCard(item.title);
    await app.capture('item-archived');
    await app.press('common.more');
    await app.pressInSheet('item.copy.action');
    await app.capture('item-copy-empty');
  },

  async 'item with extreme content'(app, { extremeHost, extremeGuest }) {
    await app.open(extremeGuest);
    await app.openCard(LONG.listName);
    await app.openCard(LONG.title);
    await app.capture('item-extreme-guest');
    await app.open(extremeHost);
    await app.openCard('Kindergeburtstag');
    await app.openCard('Zeit');
    await app.capture('item-revealed-no-image');
    await app.goBack();
    await app.openCard('Panoramabild');
    await app.capture('item-wide-image');
  },

  async 'item opened before the lists have loaded'(app, { api }) {
    const { host, guest, list, item } = await arrangeSharedList(api);
    await app.prepare(guest);
    await app.stallRequests('**/lists');
    await app.launch(`/l/${list.shareToken}`);
    await app.openCard(item.title);
    await app.press('common.more');
    await app.pressInSheet('item.copy.action');
    await app.capture('item-copy-loading');
    await app.closeSheet();
    await host.send('DELETE', `/items/${item.id}`);
    await app.page.getByText(app.t('item.goneTitle')).waitFor();
    await app.capture('item-gone');
  },
};
