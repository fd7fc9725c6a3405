import type { Page } from '@playwright/test';
import { getDateInDays } from '../../dev/dates';
import { arrangeGuest, arrangeSharedList } from '../support/scenarios';
import { getCard, getText, openList } from './harness/actions';
import { expect, test } from './harness/fixtures';

async function openTeapotList(page: Page) {
  await openList(page);
  await expect(getCard(page, 'Teapot')).toBeVisible();
}

test('a guest sees "Taken" without refreshing', async ({ api, openApp }) => {
  const { guest, list, item } = await arrangeSharedList(api);
  const page = await openApp({ user: await arrangeGuest(api, list, 'Jonas') });
  await openTeapotList(page);

  await guest.reserveItem(item);

  await expect(getCard(page, 'Teapot')).toContainText('Taken');
});

test("a host sees a guest's new item without refreshing", async ({ api, openApp }) => {
  const { host, guest, list } = await arrangeSharedList(api);
  const page = await openApp({ user: host });
  await openTeapotList(page);

  await guest.addItem(list, { title: 'Green tea' });

  await expect(getCard(page, 'Green tea')).toBeVisible();
});

test('an open list closes for a guest when its link is reset', async ({ api, openApp }) => {
  const { host, guest, list } = await arrangeSharedList(api);
  const page = await openApp({ user: guest });
  await openTeapotList(page);

  await host.resetLink(list);

  await expect(getText(page, 'This list is no longer available.')).toBeVisible();
  await expect(getCard(page, 'Teapot')).toHaveCount(0);
});

test('an open list shows guest names once its event has passed', async ({ api, openApp }) => {
  const { host, guest, item } = await arrangeSharedList(api, {
    list: { eventDate: getDateInDays(5) },
  });
  await guest.reserveItem(item);
  const page = await openApp({ user: host });
  await openTeapotList(page);

  await api.setClockOffset(7);

  await expect(getText(page, 'Reserved · Mira')).toBeVisible();
});
