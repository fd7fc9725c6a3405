import { randomUUID } from 'node:crypto';
import { getDateInDays } from '../../dev/dates';
import type { ListDetail, ListSummary, Reminder } from '../../src/api/types';
import { arrangeSharedList } from '../support/scenarios';
import { expectError, testBothServers } from './harness';

testBothServers('lists are ordered upcoming, past, undated', async api => {
  const host = await api.signIn('Lena');
  await host.createList({ name: 'Undated' });
  for (const dayCount of [-20, 30, -10, 10]) {
    await host.createList({ name: `Day ${dayCount}`, eventDate: getDateInDays(dayCount) });
  }

  const lists = await host.send<ListSummary[]>('GET', '/lists');

  expect(lists.map(list => list.name)).toEqual([
    'Day 10',
    'Day 30',
    'Day -10',
    'Day -20',
    'Undated',
  ]);
});

testBothServers('repeating a creation with its id makes no duplicate', async api => {
  const host = await api.signIn('Lena');
  const id = randomUUID();

  await host.createList({ id });
  await host.createList({ id });

  expect(await host.send('GET', '/lists')).toHaveLength(1);
});

testBothServers('the reveal time follows the date and its time zone', async api => {
  const { host, list } = await arrangeSharedList(api);
  const changes = { eventDate: '2099-07-01', timeZone: 'Asia/Tokyo' };

  const datedList = await host.send<ListDetail>('PATCH', `/lists/${list.id}`, changes);

  expect(new Date(datedList.revealAt!)).toEqual(new Date('2099-07-01T15:00:00Z'));
});

testBothServers('removing the date clears the reveal time', async api => {
  const { host, list } = await arrangeSharedList(api, { list: { eventDate: getDateInDays(30) } });

  const undatedList = await host.send('PATCH', `/lists/${list.id}`, { eventDate: null });

  expect(undatedList).not.toHaveProperty('revealAt');
});

testBothServers('a guest cannot edit a list', async api => {
  const { guest, list } = await arrangeSharedList(api);

  await expectError(guest.send('PATCH', `/lists/${list.id}`, { name: 'Mine' }), 403, 'forbidden');
});

testBothServers('deleting a list ends the access of its guests', async api => {
  const { host, guest, list } = await arrangeSharedList(api);
  const socket = await api.openSocket(guest);

  await host.send('DELETE', `/lists/${list.id}`);

  expect(await socket.readEvent()).toEqual({ type: 'access_lost', listId: list.id });
  await expectError(guest.getList(list), 404, 'not_found');
});

testBothServers('a list is revealed on the day after its event', async api => {
  const { host, guest, list, item } = await arrangeSharedList(api, {
    list: { eventDate: getDateInDays(5) },
  });
  await guest.reserveItem(item);

  await api.setClockOffset(7);

  expect(await host.getList(list)).toMatchObject({
    isRevealed: true,
    items: [{ reservations: [{ guestName: 'Mira' }] }],
  });
});

testBothServers('a host thanks a guest only after the reveal', async api => {
  const { host, guest, list, item } = await arrangeSharedList(api);
  const thanks = { reservationIds: [(await guest.reserveItem(item)).id], isThanked: true };
  await expectError(host.send('PUT', `/lists/${list.id}/thanks`, thanks), 409, 'not_revealed');
  await host.revealList(list);

  await host.send('PUT', `/lists/${list.id}/thanks`, thanks);

  expect((await host.getList(list)).items).toMatchObject([{ reservations: [{ isThanked: true }] }]);
});

testBothServers('a new list takes the unreserved quantities of its source', async api => {
  const { host, guest, list, item } = await arrangeSharedList(api, {
    item: { quantity: 3, isTopWish: true },
  });
  await guest.reserveItem(item);
  await guest.reserveItem(await host.addItem(list, { title: 'Camera' }));
  await host.revealList(list);

  const newList = await host.createList({ sourceListId: list.id });

  expect(newList.items).toMatchObject([{ title: 'Teapot', quantity: 2 }]);
});

testBothServers('a dated list has three reminders', async api => {
  const { host } = await arrangeSharedList(api, { list: { eventDate: getDateInDays(30) } });

  const reminders = await host.send<Reminder[]>('GET', '/me/reminders');

  expect(reminders.map(reminder => reminder.kind)).toEqual(['d14', 'd3', 'reveal']);
});

testBothServers('turning reminders off removes them', async api => {
  const { host } = await arrangeSharedList(api, { list: { eventDate: getDateInDays(30) } });

  await host.send('PATCH', '/me', { remindersEnabled: false });

  expect(await host.send('GET', '/me/reminders')).toEqual([]);
});

testBothServers('a due reminder reaches a device that has a push token', async api => {
  const { host } = await arrangeSharedList(api, { list: { eventDate: getDateInDays(30) } });
  await host.send('PUT', '/me/push-token', { pushToken: randomUUID() });
  const socket = await api.openSocket(host);

  await api.setClockOffset(18);

  expect(await socket.readEvent()).toMatchObject({
    type: 'reminder_due',
    reminder: { kind: 'd14', isDue: true },
  });
});
