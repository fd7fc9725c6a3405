import { mkdir } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { resolvePath } from '../../dev/paths';
import { getProductUrl } from '../../dev/shop/products';
import { test } from './fixtures';
import type { Scene } from './scenes/types';
import { VARIANTS } from './variants';

const OUTPUT_DIRECTORY = resolvePath('docs/screenshots');
const EXAMPLE_SERVER_URL = 'https://wishbow.example';
const EXAMPLE_SHOP_URL = 'https://shop.example';

const baseVariant = VARIANTS['light-en-390'];
const variant = {
  ...baseVariant,
  contextOptions: { ...baseVariant.contextOptions, deviceScaleFactor: 2 },
};

/** Shows example domains in place of the local server's and the demo shop's addresses. */
async function substituteAddresses(page: Page, shopUrl: string) {
  await page.route('**/lists/*', async route => {
    const response = await route.fetch();
    const list = await response.json();
    await route.fulfill({
      response,
      json: { ...list, shareUrl: `${EXAMPLE_SERVER_URL}/l/${list.shareToken}` },
    });
  });
  await page.route('**/unfurl', async route => {
    const response = await route.fetch({
      postData: route.request().postData()?.replace(EXAMPLE_SHOP_URL, shopUrl),
    });
    await route.fulfill({
      response,
      body: (await response.text()).replace(shopUrl, EXAMPLE_SHOP_URL),
    });
  });
}

const documentationScene: Scene = async (app, { lena, mira, shopUrl }) => {
  await app.open(mira);
  await app.openCard('Birthday 40');
  await app.capture('guest-list');

  await app.open(lena);
  await substituteAddresses(app.page, shopUrl);
  await app.capture('home');
  await app.openCard('Birthday 40');
  await app.press('common.share');
  await app.capture('share');
  await app.closeSheet();
  await app.shareText(getProductUrl(EXAMPLE_SHOP_URL, 'coffee'));
  await app.openCard('Birthday 40');
  await app.capture('add-item');
};

test('pictures for the README', async ({ runScene }) => {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await runScene(documentationScene, variant, async (page, name) => {
    await sharp(await page.screenshot({ animations: 'disabled' }))
      .png({ palette: true })
      .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  });
});

test('saved QR images', ({ runScene }) =>
  runScene(
    async (app, { lena }) => {
      await app.open(lena);
      await app.openCard('Birthday 40');
      await app.press('common.share');
      await app.pressInSheet('share.save');
      for (const layout of ['card', 'plain'] as const) {
        await app.choose(`share.layouts.${layout}.title`);
        const download = app.page.waitForEvent('download');
        await app.pressInSheet('share.saveConfirm');
        await (await download).saveAs(resolvePath('build/screenshots/print', `${layout}.png`));
      }
    },
    baseVariant,
    async () => {},
  ));
