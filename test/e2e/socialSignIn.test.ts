import type { Page } from '@playwright/test';
import { arrangeSharedList } from '../support/scenarios';
import { getButton, getCard, getField, getText, pressButton } from './harness/actions';
import { expect, test } from './harness/fixtures';

async function openProviderPage(page: Page, provider: string): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await pressButton(page, `Continue with ${provider}`);
  return popup;
}

async function signInWithProvider(page: Page, provider: string, email: string) {
  const providerPage = await openProviderPage(page, provider);
  await getField(providerPage, 'E-mail').fill(email);
  await getField(providerPage, 'Name').fill('Jonas Weber');
  await pressButton(providerPage, 'Continue');
}

for (const provider of ['Google', 'Apple']) {
  test(`a new guest signs in with ${provider} and reaches the shared list`, async ({
    api,
    openApp,
  }) => {
    const { list } = await arrangeSharedList(api);
    const page = await openApp({ url: `/l/${list.shareToken}` });

    await signInWithProvider(page, provider, api.getEmail('Jonas'));

    await expect(getField(page, 'Your name')).toHaveValue('Jonas Weber');
    await pressButton(page, 'Continue');
    await expect(getCard(page, 'Teapot')).toBeVisible();
  });
}

test('a verified address signs in to its existing account', async ({ api, openApp }) => {
  const { host } = await arrangeSharedList(api);
  const page = await openApp();

  await signInWithProvider(page, 'Google', host.email);

  await expect(getCard(page, 'Birthday 40')).toBeVisible();
});

test('cancelling at the provider returns to sign-in without an error', async ({ openApp }) => {
  const page = await openApp();
  const providerPage = await openProviderPage(page, 'Google');

  await Promise.all([providerPage.waitForEvent('close'), pressButton(providerPage, 'Cancel')]);

  await expect(getButton(page, 'Continue with Google')).toBeEnabled();
  await expect(getText(page, /^Sign-in/)).toHaveCount(0);
});
