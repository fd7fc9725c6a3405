import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import deviceStateV1 from '../test/app/deviceStateV1.json';
import { api, device, renderApp, setOnline } from '../test/app/harness';
import { expectText, findButton, pressButtons, readStorage } from '../test/app/steps';
import { arrangeSharedList } from '../test/support/scenarios';

/** Stores the slices as redux-persist does: each field as JSON inside a JSON object. */
async function storeDeviceState(slicesByKey: Record<string, object>) {
  for (const [key, slice] of Object.entries(slicesByKey)) {
    const fields = Object.entries(slice).map(([name, value]) => [name, JSON.stringify(value)]);
    await AsyncStorage.setItem(key, JSON.stringify(Object.fromEntries(fields)));
  }
  await device.tokenStore.writeToken('stored-token');
}

// Phones hold this state. If these tests fail, add a migration; never edit the fixture.
describe('the stored state of version 1', () => {
  beforeEach(async () => {
    await storeDeviceState(deviceStateV1);
    await setOnline(false);
  });

  it('opens its list', async () => {
    await renderApp();

    await pressButtons(/From Lena/);

    await expectText('See you in the garden!');
    await expectText('€42.50');
    await expectText('Reserved by you – Release');
  });

  it('opens My gifts with its notice', async () => {
    await renderApp();

    await pressButtons('My gifts');

    await expectText('0 of 1 bought');
    await expectText('The note on “Teapot” has changed.');
  });

  it('keeps its preferences', async () => {
    await renderApp();

    await pressButtons('Settings');

    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});

describe('launch', () => {
  it('hides the splash screen', async () => {
    await renderApp();

    await waitFor(() => expect(device.splashScreen.hideSplash).toHaveBeenCalled());
  });

  it('clears the cache and shows sign-in when the token cannot be read', async () => {
    await storeDeviceState(deviceStateV1);
    device.tokenStore.readToken.mockRejectedValue(new Error('The keychain is unavailable'));

    await renderApp();

    await findButton('Send me a code');
    await waitFor(async () => expect(await readStorage()).not.toContain('Teapot'));
  });

  it('clears a cache that an interrupted sign-out left behind', async () => {
    await storeDeviceState({ 'persist:cache': deviceStateV1['persist:cache'] });
    await device.tokenStore.clearToken();

    await renderApp();

    await findButton('Send me a code');
    await waitFor(async () => expect(await readStorage()).not.toContain('Teapot'));
  });

  it('refetches when the stored cache is not JSON', async () => {
    const { host } = await arrangeSharedList(api);
    const log = jest.spyOn(console, 'log').mockImplementation();
    await AsyncStorage.setItem('persist:cache', '{"lists":');

    await renderApp(host);

    await expectText('Birthday 40');
    log.mockRestore();
  });

  it('replaces the splash screen with the error screen when the first render fails', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    await storeDeviceState({ ...deviceStateV1, 'persist:cache': { lists: { data: 0 } } });

    await renderApp();

    await expectText('Your lists and reservations are safe.');
    await waitFor(() => expect(device.splashScreen.hideSplash).toHaveBeenCalled());
    logError.mockRestore();
  });
});
