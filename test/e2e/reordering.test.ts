import type { Page } from '@playwright/test';
import { arrangeSharedList } from '../support/scenarios';
import { getText, openList, pressButton, pressSheetButton } from './harness/actions';
import { expect, test } from './harness/fixtures';

const MOVE_STEP_COUNT = 12;

function getBounds(page: Page, title: string): Promise<DOMRect> {
  return getText(page, title).evaluate(element => element.getBoundingClientRect().toJSON());
}

async function dragRow(page: Page, title: string, targetTitle: string) {
  await getText(page, title).hover();
  const start = await getBounds(page, title);
  const target = await getBounds(page, targetTitle);
  await page.mouse.down();
  // The row grows once the long press has lifted it.
  await expect.poll(async () => (await getBounds(page, title)).width).toBeGreaterThan(start.width);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, {
    steps: MOVE_STEP_COUNT,
  });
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
