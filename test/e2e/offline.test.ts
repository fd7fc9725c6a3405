import type { Page } from '@playwright/test';
import { getProductUrl } from '../../dev/shop/products';
import { arrangeSharedList } from '../support/scenarios';
import { countLoadedImages, getButton, getCard, getText, openList } from './harness/actions';
import { expect, test } from './harness/fixtures';

async function restartOffline(page: Page) {
  // The app stores its cache shortly after it renders.
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:cache')))
    .toContain('Teapot');
  await page.goto('about:blank');
  await page.context().setOffline(true);
  await page.goto('/');
}

test('a viewed list opens with its images after a restart without a connection', async ({
  api,
  openApp,
  stack,
}) => {
  const { host, guest, list } = await arrangeSharedList(api);
  await host.addItemFromLink(list, getProductUrl(stack.shopUrl, 'camera'));
  await host.addItemFromLink(list, getProductUrl(stack.shopUrl, 'plant'));
  const page = await openApp({ user: guest });
  await openList(page);
  await expect(getCard(page, 'Instant camera')).toBeVisible();
  await expect.poll(() => countLoadedImages(page)).toBe(2);

  await restartOffline(page);
  await openList(page);

  await expect(getText(page, /^Offline/)).toBeVisible();
  await expect(getCard(page, 'Instant camera')).toContainText('€89.99');
  await expect.poll(() => countLoadedImages(page)).toBe(2);
});

test('a host can neither create, add nor share without a connection', async ({ api, openApp }) => {
  const { host } = await arrangeSharedList(api);
  const page = await openApp({ user: host });
  await openList(page);
  await expect(getCard(page, 'Teapot')).toBeVisible();

  await restartOffline(page);

  await expect(getButton(page, 'New list')).toBeDisabled();
  await openList(page);
  await expect(getButton(page, 'Add item')).toBeDisabled();
  await expect(getButton(page, 'Share')).toBeDisabled();
});

test('a list catches up when the connection returns', async ({ api, openApp }) => {
  const { host, guest, list } = await arrangeSharedList(api);
  const page = await openApp({ user: guest });
  await openList(page);
  await expect(getCard(page, 'Teapot')).toBeVisible();
  await page.context().setOffline(true);
  await expect(getText(page, /^Offline/)).toBeVisible();
  await host.addItem(list, { title: 'Green tea' });

  await page.context().setOffline(false);

  await expect(getButton(page, 'Reserve: Green tea')).toBeEnabled();
  await expect(getText(page, /^Offline/)).toHaveCount(0);
});
