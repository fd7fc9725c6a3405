import type { Schemas } from '../../src/api/types';
import { ApiUser } from '../ApiUser';
import { getDateInDays } from '../dates';
import { getProductUrl, type ProductId } from '../shop/products';
import { TEST_LOGINS } from './testLogins';

type ItemFields = Partial<Schemas['ItemCreation']>;

interface SeedContext {
  shopUrl: string;
  lena: ApiUser;
  tom: ApiUser;
  mira: ApiUser;
  jonas: ApiUser;
}

/** Creates a list with one item for each key of `products`, and returns the items by that key. */
async function createFilledList<Id extends ProductId>(
  shopUrl: string,
  owner: ApiUser,
  listFields: Schemas['ListCreation'],
  products: Record<Id, ItemFields>,
) {
  const list = await owner.createList(listFields);
  const items = {} as Record<Id, Schemas['Item']>;
  for (const id of Object.keys(products) as Id[]) {
    items[id] = await owner.addItemFromLink(list, getProductUrl(shopUrl, id), products[id]);
  }
  return { list, items };
}

async function seedBirthday({ shopUrl, lena, tom, mira, jonas }: SeedContext) {
  const { list, items } = await createFilledList(
    shopUrl,
    lena,
    {
      name: 'Birthday 40',
      occasion: 'birthday',
      mood: 'Garden party',
      eventDate: getDateInDays(14),
      message:
        'Having you there is the best present. If you’d like to bring something, here are ideas.',
    },
    {
      headphones: { isTopWish: true },
      teapot: {},
      camera: {},
      plant: { quantity: 3, note: 'Anything that copes with full sun. Terracotta pots, please.' },
      books: {},
      skateboard: {},
      lamp: { note: 'In mustard, if they still have it.' },
      candle: { quantity: 2 },
      backpack: {},
      glasses: {},
      blanket: {},
    },
  );
  await lena.addItem(list, { title: 'A day of pottery lessons' });
  await lena.addCohost(list, tom);
  await mira.joinList(list);
  await mira.reserveItem(items.teapot);
  await jonas.joinList(list);
  for (const item of [items.camera, items.plant, items.books, items.backpack, items.blanket]) {
    await jonas.reserveItem(item);
  }
}

async function seedWedding({ shopUrl, lena, tom, mira }: SeedContext) {
  const { list, items } = await createFilledList(
    shopUrl,
    tom,
    {
      name: 'Our wedding',
      occasion: 'wedding',
      eventDate: getDateInDays(160),
      message: 'We can’t wait to celebrate with you by the lake.',
    },
    { casserole: { isTopWish: true }, glasses: { quantity: 4 }, coffee: {}, blanket: {}, lamp: {} },
  );
  await tom.addCohost(list, lena);
  await mira.joinList(list);
  await mira.reserveItem(items.glasses, 2);
}

async function seedRevealedList({ shopUrl, lena, mira, jonas }: SeedContext) {
  const { list, items } = await createFilledList(
    shopUrl,
    lena,
    {
      name: 'Our first flat',
      occasion: 'housewarming',
      mood: 'Cosy',
      eventDate: getDateInDays(-5),
      message: 'We have the keys! Come and see the place from six o’clock.',
    },
    { coffee: {}, casserole: {}, candle: { quantity: 2 }, plant: {}, lamp: {} },
  );
  await mira.joinList(list);
  const reservation = await mira.reserveItem(items.coffee);
  await mira.send('PATCH', `/reservations/${reservation.id}`, { isBought: true });
  await jonas.joinList(list);
  await jonas.reserveItem(items.casserole);
  await jonas.reserveItem(items.candle, 2);
}

async function seedUndatedList({ shopUrl, lena }: SeedContext) {
  const listFields = { name: 'Some day', occasion: 'myself' } as const;
  await createFilledList(shopUrl, lena, listFields, { camera: {}, skateboard: {}, books: {} });
}

async function seedJoinedLists({ shopUrl, lena, mira, jonas }: SeedContext) {
  const babyShower = await createFilledList(
    shopUrl,
    mira,
    { name: 'Welcome, little one', occasion: 'baby_shower', eventDate: getDateInDays(62) },
    { teddy: { isTopWish: true }, blanket: {}, rings: {}, books: {} },
  );
  await lena.joinList(babyShower.list);
  await lena.reserveItem(babyShower.items.teddy);

  const schoolStart = await createFilledList(
    shopUrl,
    jonas,
    { name: 'Emil starts school', occasion: 'school_start', eventDate: getDateInDays(216) },
    { backpack: { isTopWish: true }, skateboard: {}, lamp: {} },
  );
  await lena.joinList(schoolStart.list);
}

/** Writes the sample lists through the API, unless the database already has them. */
export async function seedOnce(serverUrl: string, shopUrl: string) {
  const signIn = ({ email, name }: { email: string; name: string }) =>
    ApiUser.signIn(serverUrl, email, name);

  // This account marks a seeded database. It is not a test login, so nobody deletes it.
  const jonas = await signIn({ email: 'jonas@example.com', name: 'Jonas' });
  if (!jonas.session.isNewUser) {
    return;
  }
  const context: SeedContext = {
    shopUrl,
    jonas,
    lena: await signIn(TEST_LOGINS.lena),
    tom: await signIn(TEST_LOGINS.tom),
    mira: await signIn(TEST_LOGINS.mira),
  };
  await seedBirthday(context);
  await seedWedding(context);
  await seedRevealedList(context);
  await seedUndatedList(context);
  await seedJoinedLists(context);
}
