import { getDateInDays } from '../../dev/dates';
import { getProductUrl, UNRESPONSIVE_PATH } from '../../dev/shop/products';
import type { Reminder } from '../../src/api/types';
import { arrangeGuest, arrangeSharedList } from '../support/scenarios';
import {
  addGuestItem,
  countLoadedImages,
  getButton,
  getCard,
  getField,
  getText,
  openList,
  pressButton,
  pressSheetButton,
  signUp,
  submitNewList,
} from './harness/actions';
import { expect, test } from './harness/fixtures';
import { decodeQrCode } from './harness/qrCode';

test('1: a new account sees "No lists yet" and a Create button', async ({ api, openApp }) => {
  const page = await openApp();

  await signUp(page, api, 'Lena');

  await expect(getText(page, 'No lists yet')).toBeVisible();
  await expect(getButton(page, 'Create')).toBeEnabled();
});

test('2: a list 30 days ahead comes first at home and has three reminders', async ({
  api,
  openApp,
}) => {
  const host = await api.signIn('Lena');
  await host.createList({ name: 'Some day' });
  const page = await openApp({ user: host });

  await pressButton(page, 'New list');
  await submitNewList(page, { name: 'Birthday 40', occasion: 'Birthday', daysAhead: 30 });
  await pressButton(page, 'Back');

  await expect(getText(page, /^(Birthday 40|Some day)$/)).toHaveText(['Birthday 40', 'Some day']);
  const reminders = await host.send<Reminder[]>('GET', '/me/reminders');
  expect(reminders.map(reminder => reminder.kind)).toEqual(['d14', 'd3', 'reveal']);
});

test('3: a product link shared into the app fills in title, image and price', async ({
  api,
  openApp,
  stack,
}) => {
  const host = await api.signIn('Lena');
  const list = await host.createList();
  const sharedText = `Look at this ${getProductUrl(stack.shopUrl, 'teapot')}`;

  const page = await openApp({ user: host, url: `/?share=${encodeURIComponent(sharedText)}` });

  await expect(getField(page, 'Title')).toHaveValue('Stoneware teapot, raspberry');
  await expect(getField(page, 'Price')).toHaveValue('42.50');
  await expect.poll(() => countLoadedImages(page)).toBe(1);
  await pressButton(page, 'Save item');
  await expect
    .poll(() => host.getList(list))
    .toMatchObject({
      items: [
        {
          title: 'Stoneware teapot, raspberry',
          priceAmount: '42.50',
          imageUrl: expect.stringContaining(stack.serverUrl),
        },
      ],
    });
});

test('4: a page that times out shows "Couldn\'t read details" and allows manual entry', async ({
  api,
  openApp,
  stack,
}) => {
  const { host } = await arrangeSharedList(api);
  const page = await openApp({ user: host });
  await openList(page);
  await pressButton(page, 'Add item');
  const detectionResponse = page.waitForResponse(`${stack.serverUrl}/unfurl`);

  await getField(page, 'Link').fill(stack.shopUrl + UNRESPONSIVE_PATH);

  await expect(getText(page, "Couldn't read details.")).toBeVisible();
  // A response shows that the server's timeout ended the wait, not the app's longer one.
  expect((await detectionResponse).status()).toBe(200);
  await getField(page, 'Title').fill('Picnic basket');
  await pressButton(page, 'Save item');
  await expect(getCard(page, 'Picnic basket')).toBeVisible();
});

test('5: a guest who scans the QR code and signs in sees the list and adds an item', async ({
  api,
  openApp,
}) => {
  const { host } = await arrangeSharedList(api, { list: { message: 'See you in the garden!' } });
  const hostPage = await openApp({ user: host });
  await openList(hostPage);
  await pressButton(hostPage, 'Share');
  const screenshot = await hostPage
    .getByRole('img', { name: 'QR code' })
    .screenshot({ animations: 'disabled' });

  const guestPage = await openApp({ url: new URL((await decodeQrCode(screenshot)).text).pathname });
  await signUp(guestPage, api, 'Jonas');

  await expect(getText(guestPage, 'See you in the garden!')).toBeVisible();
  await expect(getCard(guestPage, 'Teapot')).toBeVisible();
  await addGuestItem(guestPage, 'Green tea');
  await expect(getCard(guestPage, 'Green tea')).toBeVisible();
});

test('6: an item that another guest reserved shows "Taken" and cannot be reserved', async ({
  api,
  openApp,
}) => {
  const { guest, list, item } = await arrangeSharedList(api);
  await guest.reserveItem(item);
  const page = await openApp({ user: await arrangeGuest(api, list, 'Jonas') });

  await openList(page);

  await expect(getCard(page, 'Teapot')).toContainText('Taken');
  await expect(getButton(page, 'Reserve: Teapot')).toBeDisabled();
});

test('7: of two simultaneous reservations exactly one succeeds', async ({ api, openApp }) => {
  const { guest, list } = await arrangeSharedList(api);
  const pages = [
    await openApp({ user: guest }),
    await openApp({ user: await arrangeGuest(api, list, 'Jonas') }),
  ];
  const sendFunctions: (() => Promise<void>)[] = [];
  for (const page of pages) {
    await openList(page);
    // The requests are held until both guests have tapped.
    await page.route('**/items/*/reservations', route =>
      sendFunctions.push(() => route.continue()),
    );
    await pressButton(page, 'Reserve: Teapot');
  }
  await expect.poll(() => sendFunctions.length).toBe(2);

  await Promise.all(sendFunctions.map(sendRequest => sendRequest()));

  const outcomes = await Promise.all(
    pages.map(page => getText(page, /^(Just taken|Reserved by you)/).innerText()),
  );
  expect(outcomes.sort()).toEqual(['Just taken by someone else.', 'Reserved by you – Release']);
});

test('8: the host sees guest names only after "Reveal now"', async ({ api, openApp }) => {
  const { host, guest, item } = await arrangeSharedList(api, {
    list: { eventDate: getDateInDays(30) },
  });
  await guest.reserveItem(item);
  const page = await openApp({ user: host });
  await openList(page);
  await expect(getCard(page, 'Teapot')).toBeVisible();
  await expect(getText(page, /Reserved|Taken|Mira/)).toHaveCount(0);

  await pressButton(page, 'Reveal now');
  await pressSheetButton(page, 'Reveal');

  await expect(getText(page, 'Reserved · Mira')).toBeVisible();
});

test('9: a link that was reset shows "This link is no longer valid"', async ({ api, openApp }) => {
  const { host, guest, list } = await arrangeSharedList(api);
  const hostPage = await openApp({ user: host });
  await openList(hostPage);
  await pressButton(hostPage, 'Share');
  await pressSheetButton(hostPage, 'Reset link');
  await expect(getText(hostPage, 'Reset the link?')).toBeVisible();
  await pressSheetButton(hostPage, 'Reset link');
  await expect(getText(hostPage, /This is your new link/)).toBeVisible();

  const guestPage = await openApp({ user: guest, url: `/l/${list.shareToken}` });

  await expect(getText(guestPage, 'This link is no longer valid.')).toBeVisible();
});

test('10: a co-host invite that is opened on day 8 is refused as expired', async ({
  api,
  openApp,
}) => {
  const { host, list } = await arrangeSharedList(api);
  const invite = await host.createInvite(list);
  await api.setClockOffset(7.5);

  const page = await openApp({ user: await api.signIn('Tom'), url: `/i/${invite.token}` });

  await expect(getText(page, 'This invite has expired.')).toBeVisible();
  await expect(getButton(page, 'Accept invite')).toHaveCount(0);
});

test('11: offline, a cached list shows the Offline bar and disables Reserve', async ({
  api,
  openApp,
}) => {
  const { guest } = await arrangeSharedList(api);
  const page = await openApp({ user: guest });
  await openList(page);
  await expect(getButton(page, 'Reserve: Teapot')).toBeEnabled();
  await pressButton(page, 'Back');

  await page.context().setOffline(true);
  await openList(page);

  await expect(getText(page, /^Offline/)).toBeVisible();
  await expect(getButton(page, 'Reserve: Teapot')).toBeDisabled();
});

test('12: deleting an account removes its lists and shows its reservations as "a guest"', async ({
  api,
  openApp,
}) => {
  const { host: lena, guest: mira, list, item } = await arrangeSharedList(api);
  await mira.reserveItem(item);
  await lena.revealList(list);
  await lena.joinList(await mira.createList({ name: 'Welcome, little one' }));
  const miraPage = await openApp({ user: mira });

  await pressButton(miraPage, 'Settings');
  await pressButton(miraPage, 'Delete my account and data');
  await getField(miraPage, 'Type DELETE to confirm').fill('DELETE');
  await pressSheetButton(miraPage, 'Delete account');

  await expect(getButton(miraPage, 'Send me a code')).toBeVisible();
  const lenaPage = await openApp({ user: lena });
  await expect(getCard(lenaPage, 'Birthday 40')).toBeVisible();
  await expect(getCard(lenaPage, 'Welcome, little one')).toHaveCount(0);
  await openList(lenaPage);
  await expect(getText(lenaPage, 'Reserved · a guest')).toBeVisible();
});
