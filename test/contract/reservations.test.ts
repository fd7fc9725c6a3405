import type { Notice } from '../../src/api/types';
import { arrangeGuest, arrangeSharedList } from '../support/scenarios';
import { expectError, testBothServers } from './harness';

testBothServers('a host sees no reservation before the reveal', async api => {
  const { host, guest, list, item } = await arrangeSharedList(api);
  const listBefore = await host.getList(list);

  await guest.reserveItem(item);

  expect(await host.getList(list)).toEqual(listBefore);
});

testBothServers('another guest learns that an item is taken, but not by whom', async api => {
  const { guest, list, item } = await arrangeSharedList(api);
  const otherGuest = await arrangeGuest(api, list, 'Tom');
  const socket = await api.openSocket(otherGuest);

  await guest.reserveItem(item);

  expect(await socket.readEvent()).toEqual({ type: 'reservations_changed', listId: list.id });
  expect((await otherGuest.getList(list)).items).toMatchObject([
    { isTaken: true, reservations: [] },
  ]);
});

testBothServers('a reservation above the remaining quantity is refused', async api => {
  const { guest, item } = await arrangeSharedList(api, { item: { quantity: 3 } });
  await guest.reserveItem(item, 2);

  await expectError(guest.reserveItem(item, 2), 409, 'item_taken');
});

testBothServers('a host cannot reserve', async api => {
  const { host, item } = await arrangeSharedList(api);

  await expectError(host.reserveItem(item), 403, 'forbidden');
});

testBothServers('releasing makes an item available again', async api => {
  const { guest, list, item } = await arrangeSharedList(api);
  const reservation = await guest.reserveItem(item);

  await guest.send('DELETE', `/reservations/${reservation.id}`);

  expect((await guest.getList(list)).items).toMatchObject([{ isTaken: false }]);
});

testBothServers('a guest marks a gift as bought', async api => {
  const { guest, item } = await arrangeSharedList(api);
  const reservation = await guest.reserveItem(item);

  await guest.send('PATCH', `/reservations/${reservation.id}`, { isBought: true });

  expect(await guest.send('GET', '/me/reservations')).toMatchObject([
    { isBought: true, item: { title: 'Teapot' } },
  ]);
});

for (const [kind, changes] of [
  ['title_changed', { title: 'Kettle' }],
  ['link_changed', { sourceUrl: 'https://shop.example/kettle' }],
  ['note_changed', { note: 'In blue' }],
  ['quantity_reduced', { quantity: 1 }],
  ['item_archived', { isArchived: true }],
] as const) {
  testBothServers(`an edit of a reserved item gives the notice ${kind}`, async api => {
    const { host, guest, item } = await arrangeSharedList(api, { item: { quantity: 2 } });
    await guest.reserveItem(item, 2);

    await host.updateItem(item, changes);

    expect(await guest.send('GET', '/me/notices')).toMatchObject([{ kind }]);
  });
}

testBothServers('the notice of a deleted item stays until it is dismissed', async api => {
  const { host, guest, item } = await arrangeSharedList(api);
  await guest.reserveItem(item);
  await host.send('DELETE', `/items/${item.id}`);
  const [notice] = await guest.send<Notice[]>('GET', '/me/notices');

  await guest.send('DELETE', `/me/notices/${notice?.id}`);

  expect(notice).toMatchObject({ kind: 'item_deleted', itemTitle: 'Teapot' });
  expect(await guest.send('GET', '/me/notices')).toEqual([]);
});
