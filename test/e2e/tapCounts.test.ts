import { getProductUrl } from '../../dev/shop/products';
import { arrangeSharedList } from '../support/scenarios';
import { getButton, getCard, getField, openList, pressButton } from './harness/actions';
import { expect, test } from './harness/fixtures';

test('a shared link becomes a wish in two taps', async ({ api, openApp, stack }) => {
  const { host } = await arrangeSharedList(api);
  await host.createList({ name: 'Some day' });
  const page = await openApp({
    user: host,
    url: `/?share=${getProductUrl(stack.shopUrl, 'camera')}`,
  });

  await page.getByRole('heading', { name: 'Which list is it for?' }).waitFor();
  await openList(page, 'Some day');
  await expect(getField(page, 'Title')).toHaveValue('Instant camera');
  await pressButton(page, 'Save item');

  await expect(getCard(page, 'Instant camera')).toBeVisible();
});

test('a wish on an opened list is reserved in one tap', async ({ api, openApp }) => {
  const { guest, list } = await arrangeSharedList(api);
  const page = await openApp({ user: guest, url: `/l/${list.shareToken}` });

  await pressButton(page, 'Reserve: Teapot');

  await expect(getButton(page, /Reserved by you/)).toBeVisible();
});
