import { arrangeSharedList } from '../support/scenarios';
import { expectError, testBothServers } from './harness';

testBothServers('a guest does not receive the share token', async api => {
  const { guest, list } = await arrangeSharedList(api);

  expect(await guest.getList(list)).not.toHaveProperty('shareToken');
});

testBothServers('a host who opens the share link stays a host', async api => {
  const { host, list } = await arrangeSharedList(api);

  expect(await host.joinList(list)).toMatchObject({ role: 'owner' });
});

testBothServers('resetting the link ends the access of guests', async api => {
  const { host, guest, list, item } = await arrangeSharedList(api);
  await guest.reserveItem(item);

  await host.resetLink(list);

  await expectError(guest.joinList(list), 404, 'link_invalid');
  expect(await guest.send('GET', '/me/reservations')).toEqual([]);
});

testBothServers('a guest who opens the new link has their reservations again', async api => {
  const { host, guest, list, item } = await arrangeSharedList(api);
  await guest.reserveItem(item);
  const resetList = await host.resetLink(list);

  const { items } = await guest.joinList(resetList);

  expect(items[0]?.reservations).toHaveLength(1);
});

testBothServers('a guest who leaves releases their reservations', async api => {
  const { host, guest, list, item } = await arrangeSharedList(api);
  await guest.reserveItem(item);

  await guest.send('DELETE', `/lists/${list.id}/members/${guest.id}`);

  expect((await host.revealList(list)).items).toMatchObject([{ reservedQty: 0 }]);
});

testBothServers('an invite preview counts the reservations that accepting deletes', async api => {
  const { host, guest, list, item } = await arrangeSharedList(api);
  await guest.reserveItem(item);
  const { token } = await host.createInvite(list);

  expect(await guest.send('GET', `/invites/${token}`)).toMatchObject({
    isHost: false,
    myReservationCount: 1,
  });
});

testBothServers('an invite makes one person a co-host', async api => {
  const { host, guest, list } = await arrangeSharedList(api);
  const { token } = await host.createInvite(list);

  await guest.send('POST', `/invites/${token}/accept`);

  expect(await host.send('GET', `/lists/${list.id}/members`)).toMatchObject([
    { displayName: 'Lena', role: 'owner' },
    { displayName: 'Mira', role: 'cohost' },
  ]);
  const stranger = await api.signIn('Tom');
  await expectError(stranger.send('POST', `/invites/${token}/accept`), 410, 'invite_used');
});

testBothServers('an invite expires after seven days', async api => {
  const { host, guest, list } = await arrangeSharedList(api);
  const { token } = await host.createInvite(list);

  await api.setClockOffset(8);

  await expectError(guest.send('GET', `/invites/${token}`), 410, 'invite_expired');
});

testBothServers('a revoked invite is no longer listed', async api => {
  const { host, list } = await arrangeSharedList(api);
  const revokedInvite = await host.createInvite(list);
  const openInvite = await host.createInvite(list);

  await host.send('DELETE', `/invites/${revokedInvite.token}`);

  expect(await host.send('GET', `/lists/${list.id}/invites`)).toEqual([openInvite]);
});

testBothServers('removing a co-host revokes the unused invites', async api => {
  const { host, guest, list } = await arrangeSharedList(api);
  await host.addCohost(list, guest);
  await guest.createInvite(list);

  await host.send('DELETE', `/lists/${list.id}/members/${guest.id}`);

  expect(await host.send('GET', `/lists/${list.id}/invites`)).toEqual([]);
});

testBothServers('a co-host cannot remove the owner', async api => {
  const { host, guest: cohost, list } = await arrangeSharedList(api);
  await host.addCohost(list, cohost);

  await expectError(
    cohost.send('DELETE', `/lists/${list.id}/members/${host.id}`),
    403,
    'forbidden',
  );
});

testBothServers('a co-host cannot delete the list', async api => {
  const { host, guest: cohost, list } = await arrangeSharedList(api);
  await host.addCohost(list, cohost);

  await expectError(cohost.send('DELETE', `/lists/${list.id}`), 403, 'forbidden');
});
