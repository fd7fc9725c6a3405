import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { arrangeSharedList } from '../support/scenarios';
import {
  getCard,
  getText,
  openList,
  pressButton,
  pressSheetButton,
  scanCode,
} from './harness/actions';
import { expect, test } from './harness/fixtures';
import { decodeQrCode } from './harness/qrCode';

// 2 cm at 300 dpi.
const PRINTED_CODE_PIXEL_WIDTH = (2 / 2.54) * 300;

async function saveQrImage(page: Page, layout: string): Promise<Buffer> {
  await pressButton(page, 'Share');
  await pressSheetButton(page, 'Save QR as image');
  await page.getByRole('radio', { name: layout }).click();
  const download = page.waitForEvent('download');
  await pressSheetButton(page, 'Save image');
  return readFile(await (await download).path());
}

for (const layout of ['Card', 'Plain code']) {
  test(`the saved image "${layout}" is fit to print with a code 2 cm wide`, async ({
    api,
    openApp,
  }) => {
    const { host, list } = await arrangeSharedList(api);
    const page = await openApp({ user: host, deviceScaleFactor: 3 });
    await openList(page);

    const image = await saveQrImage(page, layout);

    const { width } = await sharp(image).metadata();
    expect(width).toBeGreaterThanOrEqual(1500);
    const scale = PRINTED_CODE_PIXEL_WIDTH / (await decodeQrCode(image)).pixelWidth;
    const printedImage = await sharp(image)
      .resize(Math.floor(width * scale))
      .toBuffer();
    expect((await decodeQrCode(printedImage)).text).toBe(list.shareUrl);
  });
}

test('the scanner opens the list of a Wishbow code', async ({ api, openApp }) => {
  const { list } = await arrangeSharedList(api);
  const page = await openApp({ user: await api.signIn('Jonas') });
  await pressButton(page, 'Scan a QR code');

  await scanCode(page, list.shareUrl!);

  await expect(getCard(page, 'Teapot')).toBeVisible();
});

test('the scanner refuses any other code', async ({ api, openApp, stack }) => {
  const page = await openApp({ user: await api.signIn('Jonas') });
  await pressButton(page, 'Scan a QR code');

  await scanCode(page, stack.shopUrl);

  await expect(getText(page, 'That isn’t a Wishbow code.')).toBeVisible();
});
