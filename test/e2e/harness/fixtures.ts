import { randomBytes } from 'node:crypto';
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { ApiUser } from '../../../dev/ApiUser';
import { STORAGE_KEYS } from '../../../dev/web/storageKeys';
import { buildPersistedSession } from '../../support/persistedSession';
import type { TestApi } from '../../support/TestApi';
import { recordBrowserSecrets, SecretRecordingApi } from './secrets';
import { startStack, type Stack } from './stack';

interface OpenAppOptions extends BrowserContextOptions {
  /** Without a user, the app starts signed out. */
  user?: ApiUser;
  /** The first URL, absolute or relative to the preview. */
  url?: string;
}

interface TestFixtures {
  api: TestApi;
  /** Opens the app in a browser context of its own, which stands for one phone. */
  openApp(options?: OpenAppOptions): Promise<Page>;
}

function buildStorageState(origin: string, user: ApiUser) {
  const token = { name: STORAGE_KEYS.sessionToken, value: user.session.token };
  return { cookies: [], origins: [{ origin, localStorage: [token, buildPersistedSession(user)] }] };
}

export const test = baseTest.extend<TestFixtures, { stack: Stack }>({
  // A worker runs one test at a time, so a test can change the clock of the worker's server.
  stack: [
    async ({}, provide) => {
      const stack = await startStack();
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async api({ stack }, provide) {
    const api = new SecretRecordingApi(
      stack.serverUrl,
      `${randomBytes(4).toString('hex')}.example.com`,
    );
    await provide(api);
    await api.setClockOffset(0);
  },

  async openApp({ browser, stack }, provide) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async ({ user, url = '/', ...contextOptions } = {}) => {
      const context = await browser.newContext({
        baseURL: stack.previewUrl,
        storageState: user && buildStorageState(stack.previewUrl, user),
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', webError => uncaughtErrors.push(webError.error()));
      recordBrowserSecrets(context);
      const page = await context.newPage();
      await page.goto(url);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
