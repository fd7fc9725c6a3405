import { Image } from 'expo-image';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDateInDays } from '../../../dev/dates';
import { api, device, renderApp, restartApp, server, setOnline } from '../../../test/app/harness';
import { holdNextResponse } from '../../../test/app/responses';
import {
  enterText,
  expectText,
  findButton,
  pressButtons,
  pressControl,
  readStorage,
  signInByEmail,
  waitUntilStored,
} from '../../../test/app/steps';
import { arrangeSharedList } from '../../../test/support/scenarios';

/** Signs Lena in with a cached list and scheduled reminders, and opens Settings. */
async function arrangeSettings() {
  const scenario = await arrangeSharedList(api, { list: { eventDate: getDateInDays(30) } });
  device.pushGateway.permission = 'granted';
  await renderApp(scenario.host);
  await waitUntilStored('Birthday 40');
  await waitFor(() => expect(device.pushGateway.scheduledNotifications).toHaveLength(3));
  await pressButtons('Settings');
  return scenario;
}

async function expectClearedDevice() {
  await findButton('Send me a code');
  await waitFor(async () => expect(await readStorage()).not.toMatch(/Birthday 40|lena/i));
  expect(await device.tokenStore.readToken()).toBeNull();
  expect(device.pushGateway.scheduledNotifications).toEqual([]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
}

beforeEach(() => {
  jest.spyOn(Image, 'clearDiskCache').mockClear();
});

describe('sign-out', () => {
  it('clears the device', async () => {
    await arrangeSettings();

    await pressButtons('Sign out', 'Sign out');

    await expectClearedDevice();
  });

  it('ends the session on the server', async () => {
    const { host } = await arrangeSettings();

    await pressButtons('Sign out', 'Sign out');

    await findButton('Send me a code');
    await expect(host.send('GET', '/me')).rejects.toMatchObject({ status: 401 });
  });

  it('clears the device while offline', async () => {
    await arrangeSettings();
    await setOnline(false);

    await pressButtons('Sign out', 'Sign out');

    await expectClearedDevice();
  });

  it('does not store a response that arrives afterwards', async () => {
    const { host } = await arrangeSharedList(api);
    const jonas = await api.signIn('Jonas');
    await renderApp(host);
    await waitUntilStored('Birthday 40');
    const heldResponse = holdNextResponse('GET', /^\/lists\/.+/);
    await userEvent.press(screen.getByText('Birthday 40'));
    const deliverResponse = await heldResponse;
    await pressButtons('Back', 'Settings', 'Sign out', 'Sign out');
    await waitUntilStored('"lists":"null"');

    deliverResponse();

    // The next account's first response marks the next write. Its lists would evict the leftover.
    server.pauseRequests('getLists');
    await signInByEmail(jonas.email);
    await waitUntilStored('fetchedAt');
    expect(await readStorage()).not.toContain('Teapot');
  });
});

describe('account deletion', () => {
  it('stays disabled until DELETE is typed', async () => {
    await arrangeSettings();
    await pressButtons('Delete my account and data');

    await enterText('Type DELETE to confirm', 'DELET');

    expect(await findButton('Delete account')).toBeDisabled();
  });

  it('names the lists that co-hosts lose', async () => {
    const { host, list } = await arrangeSettings();
    await host.addCohost(list, await api.signIn('Tom'));

    await pressButtons('Delete my account and data');

    await expectText('Your co-hosts lose this list too');
    expect(screen.getByText('Birthday 40')).toBeOnTheScreen();
  });

  it('deletes the account and clears the device', async () => {
    const { host } = await arrangeSettings();
    await pressButtons('Delete my account and data');
    await enterText('Type DELETE to confirm', 'DELETE');

    await pressButtons('Delete account');

    await expectClearedDevice();
    expect(server.state.users.map(user => user.id)).not.toContain(host.id);
  });
});

describe('export', () => {
  it('hands a JSON file to the system share action', async () => {
    await arrangeSettings();

    await pressButtons('Export my data');

    await waitFor(() =>
      expect(device.systemShare.shareJsonFile).toHaveBeenCalledWith({
        name: 'wishbow-export.json',
        content: expect.stringContaining('"title": "Teapot"'),
      }),
    );
  });

  it('reports a failure', async () => {
    await arrangeSettings();
    server.failRequests('exportMe');

    await pressButtons('Export my data');

    await expectText('Something went wrong. Try again.');
  });

  it('is disabled while offline', async () => {
    await arrangeSettings();

    await setOnline(false);

    expect(await findButton('Export my data')).toBeDisabled();
  });
});

describe('preferences', () => {
  it('saves a trimmed display name', async () => {
    await arrangeSettings();
    await pressButtons(/lena@example.com/);
    await enterText('Your name', ' Lena B. ');

    await pressButtons('Save');

    await expectText('Lena B.');
    expect(server.getRequestBodies('updateMe').at(-1)).toEqual({ displayName: 'Lena B.' });
  });

  it('applies a language to the app and to the account', async () => {
    await arrangeSettings();
    await pressButtons(/^Language/);

    await pressControl('radio', 'Deutsch');

    await expectText('Einstellungen');
    await waitFor(() =>
      expect(server.getRequestBodies('updateMe')).toContainEqual({ language: 'de' }),
    );
  });

  it('keeps the theme across a restart', async () => {
    await arrangeSettings();
    await pressControl('radio', 'Dark');
    await waitUntilStored('dark');

    await restartApp();
    await pressButtons('Settings');

    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});
