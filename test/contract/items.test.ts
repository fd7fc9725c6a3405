import type { RunningServer } from '../../dev/httpServer';
import { getProductUrl } from '../../dev/shop/products';
import { startShop } from '../../dev/shop/shopServer';
import { arrangeSharedList } from '../support/scenarios';
import { expectError, testBothServers } from './harness';

let shop: RunningServer;

beforeAll(async () => {
  shop = await startShop(0);
});

afterAll(() => shop.stop());

testBothServers('a product link gives an item its title, image and price', async api => {
  const { host, list } = await arrangeSharedList(api);

  const item = await host.addItemFromLink(list, `Look: ${getProductUrl(shop.url, 'camera')}`);

  expect(item).toMatchObject({ title: 'Instant camera', priceAmount: '89.99', currency: 'EUR' });
  expect(await host.send('GET', '/lists')).toMatchObject([{ thumbnailUrls: [item.thumbnailUrl] }]);
});

testBothServers('an unreadable page gives empty details', async api => {
  const user = await api.signIn('Lena');

  const details = await user.send('POST', '/unfurl', { url: `${shop.url}/missing` });

  expect(details).toMatchObject({ title: '', imageUrl: '', priceAmount: '' });
});

testBothServers('text without a web link is refused', async api => {
  const user = await api.signIn('Lena');

  await expectError(user.send('POST', '/unfurl', { url: 'a teapot' }), 400, 'not_web_link');
});

testBothServers('an uploaded photo gets a URL on the server', async api => {
  const user = await api.signIn('Lena');
  const form = new FormData();
  form.append('file', await (await fetch(`${shop.url}/pictures/lamp`)).blob());

  const image = await user.send('POST', '/images', form);

  expect(image).toMatchObject({ imageUrl: expect.stringContaining(`${api.url}/images/`) });
});

testBothServers('a host is told of an item that a guest adds', async api => {
  const { host, guest, list } = await arrangeSharedList(api);
  const socket = await api.openSocket(host);

  await guest.addItem(list, { title: 'Tea' });

  expect(await socket.readEvent()).toEqual({ type: 'list_changed', listId: list.id });
  expect((await host.getList(list)).items[1]).toMatchObject({ addedByGuestName: 'Mira' });
});

testBothServers('an item edit normalises the price and the link', async api => {
  const { host, item } = await arrangeSharedList(api);

  const editedItem = await host.updateItem(item, {
    priceAmount: '5',
    currency: 'EUR',
    sourceUrl: 'shop.example/teapot',
  });

  expect(editedItem).toMatchObject({
    priceAmount: '5.00',
    sourceUrl: 'https://shop.example/teapot',
  });
});

testBothServers('an item edit clears the fields that are null', async api => {
  const { host, item } = await arrangeSharedList(api, {
    item: { priceAmount: '5', currency: 'EUR' },
  });

  const editedItem = await host.updateItem(item, { priceAmount: null, currency: null });

  expect(editedItem).not.toHaveProperty('priceAmount');
});

testBothServers('an item moves behind another', async api => {
  const { host, list, item } = await arrangeSharedList(api);
  const camera = await host.addItem(list, { title: 'Camera' });
  await host.addItem(list, { title: 'Lamp' });

  await host.send('PUT', `/items/${item.id}/position`, { afterItemId: camera.id });

  const { items } = await host.getList(list);
  expect(items.map(({ title }) => title)).toEqual(['Camera', 'Teapot', 'Lamp']);
});

testBothServers('a guest copies an item to their own list', async api => {
  const { guest, item } = await arrangeSharedList(api, { item: { isTopWish: true } });
  const ownList = await guest.createList();

  const copy = await guest.send('POST', `/items/${item.id}/copies`, { listId: ownList.id });

  expect(copy).toMatchObject({ title: 'Teapot', listId: ownList.id, isTopWish: false });
});

testBothServers('an archived item is hidden from guests', async api => {
  const { host, guest, list, item } = await arrangeSharedList(api);

  await host.updateItem(item, { isArchived: true });

  expect((await guest.getList(list)).items).toEqual([]);
});

testBothServers('a guest deletes an unreserved item of their own', async api => {
  const { guest, list } = await arrangeSharedList(api);
  const ownItem = await guest.addItem(list, { title: 'Tea' });

  await guest.send('DELETE', `/items/${ownItem.id}`);

  expect((await guest.getList(list)).items).toMatchObject([{ title: 'Teapot' }]);
});

testBothServers('the id of a deleted item can be used again', async api => {
  const { guest, list } = await arrangeSharedList(api);
  const { id } = await guest.addItem(list, { title: 'Tea' });
  await guest.send('DELETE', `/items/${id}`);

  const item = await guest.addItem(list, { id, title: 'Green tea' });

  expect(item).toMatchObject({ id, title: 'Green tea' });
});

testBothServers('a guest cannot delete a reserved item of their own', async api => {
  const { guest, list } = await arrangeSharedList(api);
  const ownItem = await guest.addItem(list, { isReservedByMe: true });

  await expectError(guest.send('DELETE', `/items/${ownItem.id}`), 409, 'item_reserved');
});

testBothServers("a guest cannot delete a host's item", async api => {
  const { guest, item } = await arrangeSharedList(api);

  await expectError(guest.send('DELETE', `/items/${item.id}`), 403, 'forbidden');
});
