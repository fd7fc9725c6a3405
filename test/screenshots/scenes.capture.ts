import type { Page } from '@playwright/test';
import { resolvePath } from '../../dev/paths';
import { test } from './fixtures';
import { scenes } from './scenes';
import { VARIANTS } from './variants';

const MIN_OVERFLOW = 120;

/** Returns the frontmost scroll view whose content is clearly taller than itself, if any. */
async function findOverflowingView(page: Page) {
  const handle = await page.evaluateHandle(minOverflow => {
    const root = document.querySelector('[role=dialog]') ?? document.body;
    return [...root.querySelectorAll('div')].find(
      view =>
        getComputedStyle(view).overflowY === 'auto' &&
        view.scrollHeight - view.clientHeight > minOverflow,
    );
  }, MIN_OVERFLOW);
  return handle.asElement();
}

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  for (const [sceneName, scene] of Object.entries(scenes)) {
    test(`${variantName}: ${sceneName}`, ({ runScene }) =>
      runScene(scene, variant, async (page, name) => {
        const saveScreenshot = (fileName: string) =>
          page.screenshot({
            path: resolvePath('build/screenshots', variantName, fileName),
            animations: 'disabled',
            // Closing a sheet with Escape leaves a keyboard focus ring.
            style: ':focus-visible { outline: none }',
          });

        const view = await findOverflowingView(page);
        await view?.evaluate(element => {
          element.scrollTop = 0;
        });
        await saveScreenshot(`${name}.png`);
        if (view) {
          await view.evaluate(element => {
            element.scrollTop = element.clientHeight * 0.9;
          });
          await saveScreenshot(`${name}.scrolled.png`);
          await view.evaluate(element => {
            element.scrollTop = 0;
          });
        }
      }));
  }
}
