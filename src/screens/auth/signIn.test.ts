import { screen, waitFor } from '@testing-library/react-native';
import { api, device, renderApp, restartApp, server } from '../../../test/app/harness';
import {
  enterText,
  expectText,
  findButton,
  openLink,
  pressButtons,
  readStorage,
  signInByEmail,
  waitUntilStored,
} from '../../../test/app/steps';
import { arrangeSharedList } from '../../../test/support/scenarios';

const EMAIL = 'jonas@example.com';

async function requestCode(email = EMAIL) {
  await enterText('Email', email);
  await pressButtons('Send me a code');
  await screen.findByText('Check your email');
  return api.readSignInCode(email);
}

describe('e-mail sign-in', () => {
  it('has a new account confirm its prefilled name and then shows "No lists yet"', async () => {
    await renderApp();
    await signInByEmail(EMAIL);
    await screen.findByDisplayValue('Jonas');

    await pressButtons('Continue');

    await expectText('No lists yet');
    expect(await findButton('Create')).toBeEnabled();
  });

  it('takes the code out of a pasted line', async () => {
    await renderApp();
    const code = await requestCode();

    await enterText('Code', `Your code: ${code.slice(0, 3)} ${code.slice(3)} (10 minutes)`);

    await expectText('What should we call you?');
  });

  it('reports an invalid address', async () => {
    await renderApp();
    await enterText('Email', 'jonas');

    await pressButtons('Send me a code');

    await expectText('Enter an email address such as you@example.com.');
  });

  it('reports a wrong code', async () => {
    await renderApp();
    await requestCode();

    await enterText('Code', '000000');

    await expectText(/^That code isn’t right/);
  });

  it('reuses the active code when the same address is entered again', async () => {
    await renderApp();
    await requestCode();
    await pressButtons('Back');

    await enterText('Email', ' Jonas@Example.com');
    await pressButtons('Send me a code');

    await expectText('Check your email');
    expect(server.getRequestBodies('requestSignInCode')).toHaveLength(1);
  });

  it('keeps the code screen and the pending link across a restart', async () => {
    const { guest, list } = await arrangeSharedList(api);
    await openLink(list.shareUrl);
    await renderApp();
    const code = await requestCode(guest.email);
    await waitUntilStored(guest.email);

    await restartApp();
    await enterText('Code', code);

    await expectText('Teapot');
  });

  it('stores the token only in the token store', async () => {
    const { host } = await arrangeSharedList(api);
    await renderApp();

    await signInByEmail(host.email);

    await waitUntilStored('Birthday 40');
    const token = await device.tokenStore.readToken();
    expect(token).toBe(server.state.sessions.at(-1)?.token);
    expect(await readStorage()).not.toContain(token);
  });
});

describe('social sign-in', () => {
  it('exchanges the code with its PKCE verifier', async () => {
    await renderApp();

    await pressButtons('Continue with Google');

    await expectText('What should we call you?');
  });

  it.each([
    ['closes the browser', null],
    ['cancels at the provider', 'wishbow://auth?error=oauth_cancelled'],
  ])('shows no error when the user %s', async (_description, returnUrl) => {
    device.authBrowser.openAuthSession.mockResolvedValue(returnUrl);
    await renderApp();

    await pressButtons('Continue with Apple');

    await waitFor(() => expect(device.authBrowser.openAuthSession).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Continue with Apple', busy: false });
    expect(screen.queryByText(/^Sign-in/)).toBeNull();
  });

  it('reports a failure at the provider', async () => {
    device.authBrowser.openAuthSession.mockResolvedValue('wishbow://auth?error=oauth_failed');
    await renderApp();

    await pressButtons('Continue with Apple');

    await expectText('Sign-in didn’t work. Try again, or use your email.');
  });
});

describe('a share link', () => {
  it('says on the sign-in screen that a list is waiting', async () => {
    await openLink('wishbow://l/token');

    await renderApp();

    await expectText('A list is waiting for you. Sign in to see it.');
  });

  it('opens after the sign-in that a 401 required', async () => {
    const { list } = await arrangeSharedList(api);
    const jonas = await api.signIn('Jonas');
    await jonas.send('DELETE', '/auth/session');
    await openLink(list.shareUrl);
    await renderApp(jonas);

    await signInByEmail(jonas.email);

    await expectText('Teapot');
  });
});
