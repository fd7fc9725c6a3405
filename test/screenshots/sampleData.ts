import sharp from 'sharp';
import { ApiUser } from '../../dev/ApiUser';
import { getDateInDays } from '../../dev/dates';
import { seedOnce } from '../../dev/seed/seed';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { getProductUrl } from '../../dev/shop/products';
import type { Schemas } from '../../src/api/types';
import type { Stack } from '../e2e/harness/stack';

function repeatToLength(text: string, length: number): string {
  return `${text.padEnd(length - 1, ` ${text}`)}.`;
}

/** Texts at their length limits. */
export const LONG = {
  displayName: 'Maximiliane von Hohenzollern-Sigmaringen',
  listName: repeatToLength(
    'Goldene Hochzeit von Oma Hildegard und Opa Friedrich-Wilhelm am Bodensee',
    80,
  ),
  mood: 'Sommerfest mit Blasmusik und Feuerwerken',
  title: repeatToLength('Kaffeevollautomat mit Milchaufschäumer, Edelstahl, 15 bar, 1,8 l,', 200),
  message: repeatToLength('Wir freuen uns sehr darauf, diesen Tag mit euch allen zu feiern.', 1000),
  note: repeatToLength('Bitte in Schwarz oder Silber, auf keinen Fall in Weiß.', 300),
};

async function uploadWideImage(user: ApiUser, shopUrl: string) {
  const picture = await (await fetch(`${shopUrl}/pictures/skateboard`)).arrayBuffer();
  const wideImage = await sharp(picture).resize(2400, 300, { fit: 'cover' }).jpeg().toBuffer();
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(wideImage)], { type: 'image/jpeg' }), 'wide.jpg');
  return (await user.send<{ imageUrl: string }>('POST', '/images', form)).imageUrl;
}

async function createExtremeList(
  host: ApiUser,
  guest: ApiUser,
  shopUrl: string,
  fields: Partial<Schemas['ListCreation']>,
) {
  const list = await host.createList({ mood: LONG.mood, message: LONG.message, ...fields });
  const expensiveItem = await host.addItemFromLink(list, getProductUrl(shopUrl, 'coffee'), {
    title: LONG.title,
    note: LONG.note,
    priceAmount: '123456.78',
    quantity: 99,
    isTopWish: true,
  });
  const wideItem = await host.addItem(list, {
    title: 'Panorama',
    imageUrl: await uploadWideImage(host, shopUrl),
    priceAmount: '999999.00',
    currency: 'CHF',
  });
  const bareItem = await host.addItem(list, { title: 'Zeit', quantity: 3 });
  await guest.joinList(list);
  await guest.reserveItem(expensiveItem, 12);
  await guest.reserveItem(bareItem, 2);
  await guest.reserveItem(wideItem);
  await host.updateItem(wideItem, { isArchived: true });
  await host.addItem(list, { title: 'Panoramabild', imageUrl: wideItem.imageUrl });
  return list;
}

/** The dev seed, and two lists of extreme content. Scenes share it, so none may change it. */
export async function createSampleData({ serverUrl, shopUrl }: Stack) {
  await seedOnce(serverUrl, shopUrl);
  const signIn = ({ email, name }: { email: string; name: string }) =>
    ApiUser.signIn(serverUrl, email, name);
  const extremeHost = await signIn({
    email: 'maximiliane.von.hohenzollern-sigmaringen@example.com',
    name: LONG.displayName,
  });
  const extremeGuest = await signIn({
    email: 'guest@example.com',
    name: 'Konstantin-Alexander Freiherr zu Wittgen',
  });
  await createExtremeList(extremeHost, extremeGuest, shopUrl, {
    name: LONG.listName,
    occasion: 'youth_ceremony',
    eventDate: getDateInDays(620),
  });
  await createExtremeList(extremeHost, extremeGuest, shopUrl, {
    name: 'Kindergeburtstag',
    occasion: 'child_birthday',
    eventDate: getDateInDays(-3),
  });
  return {
    shopUrl,
    lena: await signIn(TEST_LOGINS.lena),
    mira: await signIn(TEST_LOGINS.mira),
    extremeHost,
    extremeGuest,
  };
}

export type SampleData = Awaited<ReturnType<typeof createSampleData>>;
