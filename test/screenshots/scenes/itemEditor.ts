import { getProductUrl } from '../../../dev/shop/products';
import { LONG } from '../sampleData';
import type { Scenes } from './types';

export const itemEditorScenes: Scenes = {
  async 'adding an item by hand'(app, { lena }) {
    await app.open(lena);
    await app.openCard('Some day');
    await app.press('list.addItem');
    await app.capture('add-item-empty');
    await app.press('photo.add');
    await app.capture('add-item-photo-source');
    await app.page.evaluate(() => {
      window.previewDevice.photoPicker.pickPhoto = async () => ({ status: 'denied' });
    });
    await app.pressInSheet('photo.take');
    await app.capture('add-item-photo-denied');
    await app.closeSheet();
    await app.fill('itemForm.price', '12.3456');
    await app.press('itemForm.save');
    await app.capture('add-item-invalid');
  },

  async 'adding an item from a link'(app, { lena, shopUrl }) {
    await app.open(lena);
    await app.shareText(getProductUrl(shopUrl, 'teapot'));
    await app.capture('add-item-choose-list');
    await app.openCard('Our wedding');
    await app.capture('add-item-detected');
    await app.fill('itemForm.link', getProductUrl(shopUrl, 'lamp'));
    await app.capture('add-item-duplicate');
    await app.fill('itemForm.link', `${shopUrl}/missing`);
    await app.capture('add-item-detection-failed');
    await app.stallRequests('**/unfurl');
    await app.fill('itemForm.link', getProductUrl(shopUrl, 'rings'));
    await app.capture('add-item-detecting');
    await app.goOffline();
    await app.capture('add-item-offline');
  },

  async 'adding an item without a list'(app, { api, shopUrl }) {
    await app.open(await api.signIn('Nora'));
    await app.shareText(getProductUrl(shopUrl, 'teapot'));
    await app.capture('add-item-no-list');
  },

  async 'adding an item as a guest'(app, { mira, shopUrl }) {
    await app.open(mira);
    await app.openCard('Birthday 40');
    await app.press('list.addGuestItem');
    await app.capture('add-item-guest');
    const photo = await (await fetch(`${shopUrl}/pictures/lamp`)).arrayBuffer();
    await app.failRequests('**/images');
    await app.press('photo.add');
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.pressInSheet('photo.choose');
    await (
      await fileChooser
    ).setFiles({ name: 'lamp.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(photo) });
    await app.capture('add-item-upload-error');
    await app.stallRequests('**/images');
    await app.press('common.retry');
    await app.capture('add-item-uploading');
  },

  async 'editing an item with extreme content'(app, { extremeHost }) {
    await app.open(extremeHost);
    await app.openCard(LONG.listName);
    await app.openCard(LONG.title);
    await app.press('common.edit');
    await app.capture('edit-item-extreme');
  },
};
