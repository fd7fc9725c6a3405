import type { Page } from '@playwright/test';
import { getProductUrl } from '../../dev/shop/products';
import {
  closeSheet,
  getButton,
  getCard,
  getField,
  getText,
  pressButton,
  submitNewList,
} from './harness/actions';
import { expect, test } from './harness/fixtures';

const GLASSES = 'Two wine glasses';
const CASSEROLE = 'Cast-iron casserole';
const BLANKET = 'Merino wool blanket';

async function addItemFromLink(page: Page, url: string, title: string, quantity = 1) {
  await pressButton(page, 'Add item');
  await getField(page, 'Link').fill(url);
  await expect(getField(page, 'Title')).toHaveValue(title);
  for (let count = 1; count < quantity; count += 1) {
    await pressButton(page, /^Increase/);
  }
  await pressButton(page, 'Save item');
  await expect(getCard(page, title)).toBeVisible();
}

/** Copies the link of the open sheet and returns its path, which opens it in the preview. */
async function copyLinkPath(page: Page): Promise<string> {
  await page.getByRole('dialog').getByRole('button', { name: 'Copy link' }).click();
  await expect(getText(page, 'Copied')).toBeVisible();
  const url = await page.evaluate(() => navigator.clipboard.readText());
  await closeSheet(page);
  return new URL(url).pathname;
}

test('a wedding list with two hosts and three guests, from creation to thank-you', async ({
  api,
  openApp,
  stack,
}) => {
  test.slow();
  const lena = await openApp({ user: await api.signIn('Lena') });

  await test.step('Lena creates the list and adds a wish', async () => {
    await pressButton(lena, 'Create');
    await submitNewList(lena, {
      name: 'Our wedding',
      occasion: 'Wedding',
      daysAhead: 40,
      message: 'Celebrate with us by the lake.',
    });
    await addItemFromLink(lena, getProductUrl(stack.shopUrl, 'glasses'), GLASSES, 3);
  });

  const tom = await test.step('Tom accepts her invite and adds two wishes', async () => {
    await pressButton(lena, 'Co-hosts');
    await pressButton(lena, 'Create invite');
    const page = await openApp({ user: await api.signIn('Tom'), url: await copyLinkPath(lena) });
    await pressButton(lena, 'Back');
    await pressButton(page, 'Accept invite');
    await addItemFromLink(page, getProductUrl(stack.shopUrl, 'casserole'), CASSEROLE);
    await addItemFromLink(page, getProductUrl(stack.shopUrl, 'blanket'), BLANKET);
    return page;
  });

  await pressButton(lena, 'Share');
  const sharePath = await copyLinkPath(lena);
  const openAsGuest = async (name: string) =>
    openApp({ user: await api.signIn(name), url: sharePath });

  await test.step('Mira reserves the casserole and ticks it as bought', async () => {
    const mira = await openAsGuest('Mira');
    await expect(getText(mira, 'Celebrate with us by the lake.')).toBeVisible();
    await pressButton(mira, `Reserve: ${CASSEROLE}`);
    await expect(getButton(mira, /Reserved by you/)).toBeVisible();
    await pressButton(mira, 'Back');
    await pressButton(mira, /My gifts/);
    await mira.getByRole('checkbox', { name: 'Bought' }).click();
    await expect(getText(mira, '1 of 1 bought')).toBeVisible();
    await mira.close();
  });

  await test.step('Jonas reserves two of the three sets of glasses', async () => {
    const jonas = await openAsGuest('Jonas');
    await expect(getCard(jonas, CASSEROLE)).toContainText('Taken');
    await getCard(jonas, GLASSES).click();
    await pressButton(jonas, /^Increase/);
    await pressButton(jonas, 'Reserve');
    await expect(getButton(jonas, /2 reserved by you/)).toBeVisible();
    await jonas.close();
  });

  await test.step('Sofia gives an idea of her own', async () => {
    const sofia = await openAsGuest('Sofia');
    await expect(getCard(sofia, GLASSES)).toContainText('1 of 3 left');
    await pressButton(sofia, 'Add an item');
    await getField(sofia, 'Title').fill('Boat trip');
    await sofia.getByRole('switch', { name: 'I’m giving this' }).click();
    await pressButton(sofia, 'Save item');
    await expect(getButton(sofia, /Reserved by you/)).toBeVisible();
    await sofia.close();
  });

  await test.step('both hosts see every item and no reservation', async () => {
    for (const host of [lena, tom]) {
      await expect(getCard(host, 'Boat trip')).toBeVisible();
      await expect(getText(host, /Reserved|Taken| left|Mira|Jonas/)).toHaveCount(0);
    }
  });

  await test.step('after the wedding, Lena thanks two guests and Tom the third', async () => {
    await api.setClockOffset(42);
    await pressButton(lena, /^See who reserved what.*guests/);
    await lena.getByRole('checkbox', { name: 'Mira' }).click();
    await lena.getByRole('checkbox', { name: 'Jonas' }).click();
    await expect(getText(lena, '2 of 3 thanked')).toBeVisible();

    await pressButton(tom, /^See who reserved what.*guests/);
    await expect(getText(tom, '2 of 3 thanked')).toBeVisible();
    await tom.getByRole('checkbox', { name: 'Sofia' }).click();
    await expect(getText(tom, '3 of 3 thanked')).toBeVisible();
  });

  await test.step('Lena starts a new list from what is left', async () => {
    await pressButton(lena, 'Start a new list from what’s left');
    await getField(lena, 'Name').fill('First anniversary');
    await pressButton(lena, 'Create list');
    await expect(getCard(lena, BLANKET)).toBeVisible();
    await expect(getCard(lena, GLASSES)).toBeVisible();
    await expect(getCard(lena, CASSEROLE)).toHaveCount(0);
  });
});
