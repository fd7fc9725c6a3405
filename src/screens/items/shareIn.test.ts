import { screen, waitFor } from '@testing-library/react-native';
import { api, renderApp, restartApp, server } from '../../../test/app/harness';
import {
  enterText,
  expectText,
  expectTextToDisappear,
  findButton,
  pressButtons,
  readStorage,
  renderList,
  shareText,
  signInByEmail,
} from '../../../test/app/steps';
import { arrangeSharedList } from '../../../test/support/scenarios';

const SHARED_TEXT = 'Look at this https://shop.example/products/camera';

async function saveDetectedItem() {
  await screen.findByDisplayValue('Instant camera');
  await pressButtons('Save item');
  await expectTextToDisappear('Save item');
}

it('saves to the only list with one tap, and then shows that list', async () => {
  const { host } = await arrangeSharedList(api);
  await shareText(SHARED_TEXT);
  await renderApp(host);

  await saveDetectedItem();

  await expectText('Instant camera');
  expect(screen.getByRole('heading', { name: 'Birthday 40' })).toBeOnTheScreen();
});

it('has the user pick one of several lists first', async () => {
  const { host } = await arrangeSharedList(api);
  const wedding = await host.createList({ name: 'Our wedding' });
  await shareText(SHARED_TEXT);
  await renderApp(host);
  await screen.findByText('Which list is it for?');

  await pressButtons(/^Our wedding/);
  await saveDetectedItem();

  expect(server.state.items.at(-1)).toMatchObject({ title: 'Instant camera', listId: wedding.id });
});

it('has a user who hosts no list create one, and keeps the link', async () => {
  const { guest } = await arrangeSharedList(api);
  await shareText(SHARED_TEXT);
  await renderApp(guest);
  await screen.findByText('First, a list');

  await pressButtons('New list');
  await enterText('Name', 'Just for me');
  await pressButtons('Create list');
  await saveDetectedItem();

  expect(server.state.items.at(-1)?.listId).toBe(server.state.lists.at(-1)?.id);
});

it('continues after sign-in', async () => {
  const { host } = await arrangeSharedList(api);
  await shareText(SHARED_TEXT);
  await renderApp();
  await screen.findByText('Your wish is waiting. Sign in to save it.');

  await signInByEmail(host.email);

  expect(await screen.findByDisplayValue('Instant camera')).toBeOnTheScreen();
});

it('returns to a list that is already open instead of opening it twice', async () => {
  await renderList((await arrangeSharedList(api)).host);
  await shareText(SHARED_TEXT);
  await saveDetectedItem();

  await pressButtons('Back');

  await expectText('My lists');
});

it('keeps the first form when a second link is shared', async () => {
  await shareText(SHARED_TEXT);
  await renderApp((await arrangeSharedList(api)).host);
  await screen.findByDisplayValue('Instant camera');

  await shareText('https://shop.example/products/headphones');
  await screen.findByDisplayValue('Wireless headphones');
  await pressButtons('Close', 'Discard');

  expect(await screen.findByDisplayValue('Instant camera')).toBeOnTheScreen();
});

it('does not open again after a restart once it is saved', async () => {
  await shareText(SHARED_TEXT);
  await renderApp((await arrangeSharedList(api)).host);
  await saveDetectedItem();
  await waitFor(async () => expect(await readStorage()).not.toContain(SHARED_TEXT));

  await restartApp();

  await expectText('My lists');
});

it('opens a shared Wishbow link as a list', async () => {
  const { list } = await arrangeSharedList(api);
  await shareText(`Here is my list: ${list.shareUrl}`);

  await renderApp(await api.signIn('Jonas'));

  expect(await findButton('Reserve: Teapot')).toBeEnabled();
});
