import { getDateInDays } from '../../dev/dates';
import { arrangeSharedList } from '../support/scenarios';
import { expectError, testBothServers } from './harness';

testBothServers('a code signs in a new user once', async api => {
  const http = api.createSignedOutClient();
  const email = api.getEmail('Lena');
  const { data: challenge } = await http.post('/auth/code', { email });
  const verification = { ...challenge, code: await api.readSignInCode(email) };

  const { data: session } = await http.post('/auth/verify', verification);

  expect(session).toMatchObject({ isNewUser: true, user: { email, displayName: 'Lena' } });
  await expectError(http.post('/auth/verify', verification), 400, 'code_expired');
});

testBothServers('an incorrect code is refused', async api => {
  const http = api.createSignedOutClient();
  const email = api.getEmail('Lena');
  const { data: challenge } = await http.post('/auth/code', { email });
  const code = (await api.readSignInCode(email)) === '111111' ? '222222' : '111111';

  await expectError(http.post('/auth/verify', { ...challenge, code }), 400, 'code_incorrect');
});

testBothServers('an invalid e-mail address is refused', async api => {
  await expectError(
    api.createSignedOutClient().post('/auth/code', { email: 'lena' }),
    400,
    'invalid_email',
  );
});

testBothServers('the providers are listed without a session', async api => {
  const { data: providers } = await api.createSignedOutClient().get('/auth/providers');

  expect(providers).toContainEqual({ id: 'apple', name: 'Apple' });
});

testBothServers('an unknown OAuth code is refused', async api => {
  const exchange = { code: 'unknown', codeVerifier: 'v'.repeat(43) };

  await expectError(
    api.createSignedOutClient().post('/auth/oauth/exchange', exchange),
    400,
    'oauth_failed',
  );
});

testBothServers('signing out ends the session and closes its socket', async api => {
  const user = await api.signIn('Lena');
  const socket = await api.openSocket(user);

  await user.send('DELETE', '/auth/session');

  await expectError(user.send('GET', '/me'), 401, 'unauthorized');
  expect(await socket.closeCode).toBe(4401);
});

testBothServers('an account edit changes only the given fields', async api => {
  const user = await api.signIn('Lena');

  await user.send('PATCH', '/me', { language: 'de' });

  expect(await user.send('GET', '/me')).toMatchObject({ displayName: 'Lena', language: 'de' });
});

testBothServers('the export holds hosted lists, joined lists and reservations', async api => {
  const { guest, list, item } = await arrangeSharedList(api);
  await guest.createList({ name: 'Christmas', eventDate: getDateInDays(30) });
  await guest.addItem(list, { title: 'Tea' });
  await guest.reserveItem(item);

  expect(await guest.send('GET', '/me/export')).toMatchObject({
    hostedLists: [{ name: 'Christmas' }],
    joinedLists: [{ name: 'Birthday 40' }],
    addedItems: [{ title: 'Tea' }],
    reservations: [{ item: { title: 'Teapot' } }],
  });
});

testBothServers('deleting an account removes its lists', async api => {
  const { host, guest } = await arrangeSharedList(api);

  await host.send('DELETE', '/me');

  expect(await guest.send('GET', '/lists')).toEqual([]);
});

testBothServers('deleting an account anonymises its reservations', async api => {
  const { host, guest, list, item } = await arrangeSharedList(api);
  const { id } = await guest.reserveItem(item);

  await guest.send('DELETE', '/me');

  const { items } = await host.revealList(list);
  expect(items[0]?.reservations).toEqual([{ id, qty: 1, isThanked: false }]);
});
