import { arrangeSharedList } from '../support/scenarios';
import {
  countLoadedImages,
  getButton,
  getCard,
  getField,
  openList,
  pressButton,
  pressSheetButton,
} from './harness/actions';
import { expect, test } from './harness/fixtures';

test('a host adds an item with a photo of their own', async ({ api, openApp, stack }) => {
  const { host } = await arrangeSharedList(api);
  const photo = await (await fetch(`${stack.shopUrl}/pictures/lamp`)).arrayBuffer();
  const page = await openApp({ user: host });
  await openList(page);
  await pressButton(page, 'Add item');
  await getField(page, 'Title').fill('Yellow lamp');

  await pressButton(page, 'Add photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressSheetButton(page, 'Choose from your photos');
  await (
    await fileChooser
  ).setFiles({ name: 'lamp.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(photo) });
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await pressButton(page, 'Save item');

  await expect(getCard(page, 'Yellow lamp')).toBeVisible();
  await expect.poll(() => countLoadedImages(page)).toBe(1);
});
