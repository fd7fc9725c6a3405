import { CURRENCIES } from '../constants/currencies';

type PriceParseResult =
  { amount: string | null } | { error: 'invalid' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge' };

const MAX_INTEGER_DIGIT_COUNT = 10;
const CURRENCY_BY_SYMBOL: Record<string, string> = {
  '€': 'EUR',
  euro: 'EUR',
  '£': 'GBP',
  $: 'USD',
  '¥': 'JPY',
  zł: 'PLN',
  kč: 'CZK',
  'fr.': 'CHF',
};
const CURRENCY_MARKER = `euro|${CURRENCIES.join('|')}|zł|kč|fr\\.|kr\\.?|[€£$¥]`;
// A currency before or after the number. Any other text makes the price invalid.
const CURRENCY_PATTERN = new RegExp(`^(?:${CURRENCY_MARKER})|(?:${CURRENCY_MARKER})$`, 'i');
// An integer part, bare or in groups of three, then an optional fraction.
const NUMBER_PATTERN = /^(\d*|[1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;

/** Returns the currency that `text` names, or `selectedCurrency` when it names none. */
export function findCurrency(text: string, selectedCurrency: string): string {
  const marker = CURRENCY_PATTERN.exec(text.trim())?.[0] ?? '';
  const isOtherDollar = marker === '$' && ['AUD', 'CAD', 'NZD'].includes(selectedCurrency);
  const code = CURRENCY_BY_SYMBOL[marker.toLowerCase()] ?? marker.toUpperCase();
  return CURRENCIES.includes(code) && !isOtherDollar ? code : selectedCurrency;
}

/** Reads a typed or pasted price as a decimal string with two fraction digits. */
export function parsePrice(text: string, groupSeparator: string): PriceParseResult {
  if (text.trim() === '') {
    return { amount: null };
  }
  const number = text
    .trim()
    .replace(CURRENCY_PATTERN, '')
    .trim()
    .replace(/[.,][-–—]+$/, '');

  const loneSeparator = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(number)?.[1];
  if (loneSeparator && loneSeparator !== groupSeparator) {
    return { error: 'ambiguous' };
  }
  const [, integerPart = '', usedGroupSeparator, decimalSeparator, fraction = ''] =
    (loneSeparator ? ['', number] : NUMBER_PATTERN.exec(number)) ?? [];
  const hasConflictingSeparators = decimalSeparator && decimalSeparator === usedGroupSeparator;
  if (integerPart + fraction === '' || hasConflictingSeparators) {
    return { error: 'invalid' };
  }
  if (fraction.length > 2) {
    return { error: 'tooManyDecimals' };
  }
  const integerDigits = integerPart.replace(/\D/g, '').replace(/^0+/, '') || '0';
  if (integerDigits.length > MAX_INTEGER_DIGIT_COUNT) {
    return { error: 'tooLarge' };
  }
  return { amount: `${integerDigits}.${fraction.padEnd(2, '0')}` };
}
