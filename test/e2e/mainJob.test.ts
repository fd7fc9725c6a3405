import { getProductUrl } from '../../dev/shop/products';
import {
  addGuestItem,
  closeSheet,
  countLoadedImages,
  getButton,
  getCard,
  getField,
  getText,
  openList,
  pressButton,
  signUp,
  submitNewList,
} from './harness/actions';
import { expect, test } from './harness/fixtures';
import { decodeQrCode } from './harness/qrCode';

test('a host shares a wish by QR code and a guest reserves it in secret', async ({
  api,
  openApp,
  stack,
}) => {
  const hostPage = await openApp();

  await test.step('the host signs in and creates a list', async () => {
    await signUp(hostPage, api, 'Lena');
    await pressButton(hostPage, 'Create');
    await submitNewList(hostPage, { name: 'Birthday 40', occasion: 'Birthday', daysAhead: 30 });
  });

  await test.step('the host adds a wish from a shop link', async () => {
    await pressButton(hostPage, 'Add item');
    await getField(hostPage, 'Link').fill(getProductUrl(stack.shopUrl, 'camera'));
    await expect(getField(hostPage, 'Title')).toHaveValue('Instant camera');
    await expect(getField(hostPage, 'Price')).toHaveValue('89.99');
    await expect.poll(() => countLoadedImages(hostPage)).toBe(1);
    await pressButton(hostPage, 'Save item');
    await expect(getCard(hostPage, 'Instant camera')).toContainText('€89.99');
  });

  const shareUrl = await test.step('the host shows the QR code', async () => {
    await pressButton(hostPage, 'Share');
    const screenshot = await hostPage
      .getByRole('img', { name: 'QR code' })
      .screenshot({ animations: 'disabled' });
    await closeSheet(hostPage);
    return (await decodeQrCode(screenshot)).text;
  });

  await test.step('the guest opens the URL, signs in, adds an item and reserves one', async () => {
    const guestPage = await openApp({ url: shareUrl });
    await guestPage.getByRole('link', { name: 'Open in Wishbow' }).click();
    await signUp(guestPage, api, 'Mira');
    await addGuestItem(guestPage, 'Film for the camera');
    await pressButton(guestPage, 'Reserve: Instant camera');
    await expect(getButton(guestPage, /Reserved by you/)).toBeVisible();
  });

  await test.step('the host sees the new item and no reservation', async () => {
    await hostPage.reload();
    const listResponse = hostPage.waitForResponse(/\/lists\/[\w-]+$/);
    await openList(hostPage);
    expect(await (await listResponse).json()).toMatchObject({
      items: [{ reservedQty: 0 }, { reservedQty: 0 }],
    });
    await expect(getCard(hostPage, 'Film for the camera')).toBeVisible();
    await expect(getText(hostPage, /Reserved|Taken/)).toHaveCount(0);
  });
});
