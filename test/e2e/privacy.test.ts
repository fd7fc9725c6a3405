import { getProductUrl } from '../../dev/shop/products';
import {
  countLoadedImages,
  getCard,
  getField,
  getText,
  pressButton,
  signUp,
  submitNewList,
} from './harness/actions';
import { expect, test } from './harness/fixtures';

test('the app contacts no host but its server', async ({ api, openApp, stack }) => {
  const page = await openApp({ url: 'about:blank' });
  const urls: string[] = [];
  page.on('request', request => urls.push(request.url()));
  page.on('websocket', socket => urls.push(socket.url()));

  await page.goto('/');
  await signUp(page, api, 'Lena');
  await pressButton(page, 'Create');
  await submitNewList(page, { name: 'Birthday 40', occasion: 'Birthday', daysAhead: 30 });
  await pressButton(page, 'Add item');
  await getField(page, 'Link').fill(getProductUrl(stack.shopUrl, 'camera'));
  await expect(getField(page, 'Title')).toHaveValue('Instant camera');
  await pressButton(page, 'Save item');
  await getCard(page, 'Instant camera').click();
  await expect.poll(() => countLoadedImages(page)).toBe(1);
  await page.reload();
  await pressButton(page, 'Settings');
  await expect(getText(page, 'No ads, no tracking')).toBeVisible();

  // The preview's host serves only what a phone has in the app's package.
  const hosts = new Set(urls.map(url => new URL(url).host).filter(Boolean));
  expect(hosts).toEqual(new Set([new URL(stack.serverUrl).host, new URL(stack.previewUrl).host]));
});
