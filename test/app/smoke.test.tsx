import { screen, userEvent } from '@testing-library/react-native';
import { arrangeSharedList } from '../support/scenarios';
import { api, device, renderApp, restartApp, setOnline, waitUntilCached } from './harness';

it('signs in with an e-mail code', async () => {
  const { host } = await arrangeSharedList(api);
  await renderApp();

  await userEvent.paste(await screen.findByLabelText('Email'), host.email);
  await userEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  await userEvent.paste(await screen.findByLabelText('Code'), await api.readSignInCode(host.email));

  expect(await screen.findByText('Birthday 40')).toBeOnTheScreen();
});

it('signs in through a provider', async () => {
  await renderApp();

  await userEvent.press(await screen.findByRole('button', { name: 'Continue with Google' }));

  expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
});

it('shows an item that the host adds while the list is open', async () => {
  const { host, guest, list } = await arrangeSharedList(api);
  device.incomingContent.openLink(list.shareUrl);
  await renderApp(guest);
  await screen.findByText('Teapot');

  await host.addItem(list, { title: 'Camera' });

  expect(await screen.findByText('Camera')).toBeOnTheScreen();
});

it('shows the cached lists after a restart without a connection', async () => {
  const { guest } = await arrangeSharedList(api);
  await renderApp(guest);
  await waitUntilCached('Birthday 40');

  await setOnline(false);
  await restartApp();

  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getByText('Birthday 40')).toBeOnTheScreen();
});
