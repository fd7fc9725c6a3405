import type { Locator, Page } from '@playwright/test';
import { DateTime } from 'luxon';
import { TIME_ZONE } from '../../../dev/dates';
import type { TestApi } from '../../support/TestApi';

/** A string matches the whole accessible name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Ignores the screens that the navigation stack keeps mounted behind the current one. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Returns the card of a list or an item. Its accessible name also has dates, prices and badges. */
export function getCard(page: Page, title: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function pressSheetButton(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function closeSheet(page: Page) {
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function openList(page: Page, name = 'Birthday 40') {
  await getCard(page, name).click();
}

/** Creates an account on the sign-in screens. */
export async function signUp(page: Page, api: TestApi, displayName: string) {
  const email = api.getEmail(displayName);
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Send me a code');
  await getField(page, 'Code').waitFor();
  await getField(page, 'Code').fill(await api.readSignInCode(email));
  await getField(page, 'Your name').fill(displayName);
  await pressButton(page, 'Continue');
}

async function pickDate(page: Page, dayCount: number) {
  const today = DateTime.now().setZone(TIME_ZONE);
  const date = today.plus({ days: dayCount });
  await pressButton(page, 'Date: Choose a date');
  for (let month = today; !month.hasSame(date, 'month'); month = month.plus({ months: 1 })) {
    await pressSheetButton(page, 'Next month');
  }
  await pressSheetButton(page, date.toFormat('yyyy-MM-dd'));
  await pressSheetButton(page, 'Done');
}

/** Fills in and saves the open list editor. */
export async function submitNewList(
  page: Page,
  fields: { name: string; occasion: string; daysAhead: number; message?: string },
) {
  await getField(page, 'Name').fill(fields.name);
  await page.getByRole('combobox', { name: 'Occasion' }).selectOption({ label: fields.occasion });
  await pickDate(page, fields.daysAhead);
  await getField(page, 'Message for guests').fill(fields.message ?? '');
  await pressButton(page, 'Create list');
}

/** Adds an item by hand to the open list, as a guest. */
export async function addGuestItem(page: Page, title: string) {
  await pressButton(page, 'Add an item');
  await getField(page, 'Title').fill(title);
  await pressButton(page, 'Save item');
}

export async function scanCode(page: Page, text: string) {
  await getField(page, 'Text of the QR code').fill(text);
  await pressButton(page, 'Simulate scan');
}

/** Counts the visible product images that the browser has decoded. */
export function countLoadedImages(page: Page): Promise<number> {
  return page
    .locator('img[src*="/images/"]')
    .filter({ visible: true })
    .evaluateAll(
      (images: HTMLImageElement[]) => images.filter(image => image.naturalWidth > 0).length,
    );
}
