import type { Page } from '@playwright/test';
import { arrangeSharedList } from '../support/scenarios';
import { getText, openList, pressButton, pressSheetButton } from './harness/actions';
import { expect, test } from './harness/fixtures';

const LONG_PRESS_DURATION_MS = 600;
const MOVE_STEP_COUNT = 12;

async function getCenter(page: Page, title: string) {
  await getText(page, title).hover();
  const { x, y, width, height } = await getText(page, title).evaluate(element =>
    element.getBoundingClientRect().toJSON(),
  );
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragRow(page: Page, title: string, targetTitle: string) {
  const target = await getCenter(page, targetTitle);
  const start = await getCenter(page, title);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.move(start.x, target.y, { steps: MOVE_STEP_COUNT });
  await page.mouse.up();
}

test('dragging a wish saves its new position', async ({ api, openApp }) => {
  const { host, list } = await arrangeSharedList(api);
  await host.addItem(list, { title: 'Camera' });
  await host.addItem(list, { title: 'Lamp' });
  const getTitles = async () => (await host.getList(list)).items.map(item => item.title);
  const [first = '', second, third = ''] = await getTitles();
  const page = await openApp({ user: host });
  await openList(page);
  await pressButton(page, 'More options');
  await pressSheetButton(page, 'Reorder wishes');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await dragRow(page, first, third);

  await expect.poll(getTitles).toEqual([second, third, first]);
});
