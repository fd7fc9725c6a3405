import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';
import { TIME_ZONE } from '../../../dev/dates';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** A phone-sized Chromium. */
export const browserOptions = {
  launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: TIME_ZONE,
  permissions: ['clipboard-read', 'clipboard-write'],
} satisfies PlaywrightTestConfig['use'];
