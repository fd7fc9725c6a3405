import { arrangeSharedList } from '../support/scenarios';
import { getCard, getField, getText, pressButton } from './harness/actions';
import { expect, test } from './harness/fixtures';

test('a phone-sized preview shows the sign-in code', async ({ api, openApp }) => {
  const email = api.getEmail('Lena');
  const page = await openApp();

  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Send me a code');

  await expect(getField(page, 'Code')).toBeVisible();
  await expect(getText(page, `Code ${await api.readSignInCode(email)}`)).toBeVisible();
});

test('a wide preview shows the sign-in code beside the phone frame', async ({ api, openApp }) => {
  const email = api.getEmail('Lena');
  const page = await openApp({ viewport: { width: 1280, height: 900 } });
  const phone = page.frameLocator('iframe');

  await phone.getByRole('textbox', { name: 'Email' }).fill(email);
  await phone.getByRole('button', { name: 'Send me a code' }).click();

  await expect(phone.getByRole('textbox', { name: 'Code' })).toBeVisible();
  await expect(page.getByRole('status')).toHaveText(await api.readSignInCode(email));
});

test('a link in the address of the preview is delivered once', async ({ api, openApp }) => {
  const { guest, list } = await arrangeSharedList(api);
  const page = await openApp({ user: guest, url: `/l/${list.shareToken}` });
  await expect(getCard(page, 'Teapot')).toBeVisible();

  await page.reload();

  await expect(getText(page, 'My lists')).toBeVisible();
});
