import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { size } from '../../src/theme/metrics';
import { test } from './fixtures';
import { scenes } from './scenes';
import { VARIANTS } from './variants';

const CONTROL_SELECTOR =
  'input, textarea, select, [role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [tabindex="0"]';
// The sheet library's backdrop takes no props. Screen readers close a sheet with their own gesture.
const SHEET_BACKDROP_SELECTOR = '[data-testid=TouchableOpacity]';
// The preview's stand-in for the camera.
const SCANNER_SELECTOR = '.scanner-form';

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The other mode opens a second page for each run, to merge the results of frames.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .exclude(SCANNER_SELECTOR)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Returns the controls that have no role or are too small. axe checks their labels. */
function findControlViolations(page: Page): Promise<string[]> {
  return page
    .locator(`:is(${CONTROL_SELECTOR}):not(${SHEET_BACKDROP_SELECTOR}, ${SCANNER_SELECTOR} *)`)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls.flatMap(control => {
          const { offsetWidth, offsetHeight, ariaLabel, innerText } = control;
          const name = ariaLabel ?? innerText;
          const isPressableView =
            control.tagName === 'DIV' && getComputedStyle(control).cursor === 'pointer';
          if (isPressableView && !control.role) {
            return `no role: ${name}`;
          }
          return Math.min(offsetWidth, offsetHeight) < minSize
            ? `${offsetWidth} × ${offsetHeight}: ${name}`
            : [];
        }),
      size.minTouchTarget,
    );
}

for (const [sceneName, scene] of Object.entries(scenes)) {
  test(`is accessible: ${sceneName}`, ({ runScene }) =>
    runScene(scene, VARIANTS['light-en-390'], async (page, name) => {
      expect.soft(await findAxeViolations(page), `axe violations in ${name}`).toEqual([]);
      expect.soft(await findControlViolations(page), `controls in ${name}`).toEqual([]);
    }));
}
