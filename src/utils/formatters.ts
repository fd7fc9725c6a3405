import { DateTime } from 'luxon';

const DATE_FORMATS = {
  short: { day: 'numeric', month: 'long' },
  long: { weekday: 'short', day: 'numeric', month: 'long' },
  field: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Leaves only the spaces after a comma and before the year as line break opportunities. */
function joinDayAndMonth(dateText: string): string {
  return dateText.replace(/(?<!,) (?!\d{4})/g, '\u00A0');
}

/** Creates the date and price formatters of one BCP 47 locale. */
export function createFormatters(locale: string) {
  const numberFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  // Read from a sample, because Hermes has no NumberFormat.formatToParts.
  const separators = numberFormat.format(1_000_000).replace(/\d/g, '');
  const decimalSeparator = separators.at(-1) === ',' ? ',' : '.';
  const currencyFormats = new Map<string, Intl.NumberFormat>();

  function getCurrencyFormat(currency: string) {
    const format =
      currencyFormats.get(currency) ??
      new Intl.NumberFormat(locale, { style: 'currency', currency });
    currencyFormats.set(currency, format);
    return format;
  }

  return {
    locale,
    groupSeparator: separators.charAt(0),

    formatPrice(amount: string | number, currency: string | undefined): string {
      return (currency ? getCurrencyFormat(currency) : numberFormat).format(Number(amount));
    },

    /** Formats an API amount for the price field, with no group separators. */
    formatPriceInput(amount: string): string {
      return amount.replace('.', decimalSeparator);
    },

    /** Formats a calendar date, with its year when that is not the current one. */
    formatDate(isoDate: string, style: keyof typeof DATE_FORMATS = 'short'): string {
      const date = DateTime.fromISO(isoDate, { zone: 'utc', locale });
      const year = date.year === DateTime.now().year ? undefined : 'numeric';
      return joinDayAndMonth(date.toLocaleString({ year, ...DATE_FORMATS[style] }));
    },

    /** Formats an instant as a time when it is today, and as a date otherwise. */
    formatTimestamp(milliseconds: number): string {
      const instant = DateTime.fromMillis(milliseconds, { locale });
      return instant.toLocaleString(
        instant.hasSame(DateTime.now(), 'day') ? DateTime.TIME_SIMPLE : DATE_FORMATS.short,
      );
    },
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
