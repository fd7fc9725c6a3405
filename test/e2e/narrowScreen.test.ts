import { arrangeSharedList } from '../support/scenarios';
import { getButton, pressButton } from './harness/actions';
import { expect, test } from './harness/fixtures';

test('My gifts has the shop link on a screen that is 320 points wide', async ({ api, openApp }) => {
  const { guest, item } = await arrangeSharedList(api, {
    item: { sourceUrl: 'https://shop.example/teapot' },
  });
  await guest.reserveItem(item);
  const page = await openApp({ user: guest, viewport: { width: 320, height: 640 } });

  await pressButton(page, 'My gifts');

  await expect(getButton(page, 'Open in shop: Teapot')).toBeInViewport();
});
