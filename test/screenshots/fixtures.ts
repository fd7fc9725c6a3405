import type { Page } from '@playwright/test';
import { test as baseTest } from '../e2e/harness/fixtures';
import { createSampleData, type SampleData } from './sampleData';
import { SceneDriver } from './SceneDriver';
import type { Scene } from './scenes/types';
import type { Variant } from './variants';

type CaptureHandler = (page: Page, name: string) => Promise<void>;

interface SceneFixtures {
  /** Runs `scene`, and calls `onCapture` in each state that it captures. */
  runScene(scene: Scene, variant: Variant, onCapture: CaptureHandler): Promise<void>;
}

export const test = baseTest.extend<SceneFixtures, { sampleData: SampleData }>({
  sampleData: [
    async ({ stack }, provide) => provide(await createSampleData(stack)),
    { scope: 'worker', timeout: 120_000 },
  ],

  async runScene({ api, openApp, sampleData }, provide) {
    await provide((scene, { language, fontScale, contextOptions }, onCapture) => {
      const app = new SceneDriver({
        language,
        fontScale,
        createPage: user =>
          openApp({ user, url: 'about:blank', reducedMotion: 'reduce', ...contextOptions }),
        onCapture,
      });
      return scene(app, { ...sampleData, api });
    });
  },
});
