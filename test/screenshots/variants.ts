import type { BrowserContextOptions } from '@playwright/test';
import type { Language } from '../../src/api/types';

export interface Variant {
  language: Language;
  fontScale: number;
  contextOptions: BrowserContextOptions;
}

export const VARIANTS = {
  'light-en-390': {
    language: 'en',
    fontScale: 1,
    contextOptions: {
      locale: 'en-GB',
      colorScheme: 'light',
      viewport: { width: 390, height: 844 },
    },
  },
  'dark-de-320': {
    language: 'de',
    fontScale: 1,
    contextOptions: { locale: 'de-DE', colorScheme: 'dark', viewport: { width: 320, height: 692 } },
  },
  'large-text-de-390': {
    language: 'de',
    fontScale: 2,
    contextOptions: {
      locale: 'de-DE',
      colorScheme: 'light',
      viewport: { width: 390, height: 844 },
    },
  },
} satisfies Record<string, Variant>;
