import { defineConfig } from '@playwright/test';
import { resolvePath } from '../../dev/paths';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: resolvePath('build/screenshot-failures'),
  globalSetup: '../e2e/harness/globalSetup.ts',
  projects: [{ name: 'screenshots', testMatch: '*.capture.ts' }],
});
