import { Settings } from 'luxon';
import { createFormatters } from './formatters';

const normalizeSpaces = (text: string) => text.replace(/\s/g, ' ');

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-06T12:00:00Z') }));

afterEach(() => {
  jest.useRealTimers();
  Settings.defaultZone = 'system';
});

describe('formatPrice', () => {
  it.each([
    ['en-GB', 'EUR', '€1,299.50'],
    ['de-DE', 'EUR', '1.299,50 €'],
    ['de-DE', undefined, '1.299,50'],
  ])('formats for %s in %s', (locale, currency, expectedText) => {
    const text = createFormatters(locale).formatPrice('1299.50', currency);

    expect(normalizeSpaces(text)).toBe(expectedText);
  });
});

describe('formatDate', () => {
  it.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])('reads the same on a device in %s', zone => {
    Settings.defaultZone = zone;

    expect(normalizeSpaces(createFormatters('en-GB').formatDate('2027-05-01'))).toBe('1 May');
  });

  it('adds a year that is not the current one', () => {
    const text = createFormatters('de-DE').formatDate('2028-05-01');

    expect(normalizeSpaces(text)).toBe('1. Mai 2028');
  });
});

describe('formatTimestamp', () => {
  it.each([
    ['a time of today', '2027-03-06T10:15:00Z', '11:15'],
    ['an earlier day', '2027-03-05T08:15:00Z', '5. März'],
  ])('formats %s', (_description, instant, expectedText) => {
    Settings.defaultZone = 'Europe/Berlin';

    const text = createFormatters('de-DE').formatTimestamp(Date.parse(instant));

    expect(normalizeSpaces(text)).toBe(expectedText);
  });
});
