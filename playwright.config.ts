import { defineConfig } from '@playwright/test';
import { browserOptions } from './test/e2e/harness/browserOptions';

// Workers inherit the variable. A directory per run lets two runs share a work tree.
process.env.WISHBOW_TEST_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `build/browser-tests/${process.env.WISHBOW_TEST_RUN_ID}`,
  globalSetup: './test/e2e/harness/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: { ...browserOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'app', testMatch: '*.test.ts', teardown: 'logs' },
    { name: 'accessibility', testDir: 'test/screenshots', testMatch: '*.test.ts' },
    { name: 'logs', testMatch: 'serverLogs.teardown.ts' },
  ],
});
