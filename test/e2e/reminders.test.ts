import type { Page } from '@playwright/test';
import { getCard, getText, pressButton, submitNewList } from './harness/actions';
import { expect, test } from './harness/fixtures';

async function createDatedList(page: Page) {
  await pressButton(page, 'Create');
  await submitNewList(page, { name: 'Birthday 40', occasion: 'Birthday', daysAhead: 30 });
  await pressButton(page, 'Back');
  await expect(getCard(page, 'Birthday 40')).toBeVisible();
}

test('saving a dated list schedules its reminders on the device', async ({ api, openApp }) => {
  const page = await openApp({ user: await api.signIn('Lena') });

  await createDatedList(page);

  await expect
    .poll(() => page.evaluate(() => window.previewDevice.pushGateway.scheduledNotifications))
    .toHaveLength(3);
});

test('a due reminder shows a notification that opens its list', async ({ api, openApp, stack }) => {
  const page = await openApp({ user: await api.signIn('Lena') });
  const pushTokenResponse = page.waitForResponse(
    response =>
      response.url() === `${stack.serverUrl}/me/push-token` &&
      response.request().postDataJSON()?.pushToken,
  );
  await createDatedList(page);
  await pushTokenResponse;

  await api.setClockOffset(18);
  await page.getByRole('alert', { name: 'System banner' }).click();

  await expect(getText(page, /^Reservations stay secret/)).toBeVisible();
});

test('with notifications denied, a due reminder is a banner at home', async ({ api, openApp }) => {
  const host = await api.signIn('Lena');
  const page = await openApp({ user: host });
  await page.evaluate(() => (window.previewDevice.pushGateway.promptResult = 'denied'));
  await createDatedList(page);

  await api.setClockOffset(18);
  await page.reload();

  const [reminder] = await host.send<{ body: string }[]>('GET', '/me/reminders');
  await expect(getText(page, reminder!.body)).toBeVisible();
});
