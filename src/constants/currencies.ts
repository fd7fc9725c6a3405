/** The currencies that the price field offers, besides the device's and a detected one. */
export const CURRENCIES = [
  'EUR',
  'CHF',
  'GBP',
  'USD',
  'AUD',
  'CAD',
  'CZK',
  'DKK',
  'HUF',
  'JPY',
  'NOK',
  'NZD',
  'PLN',
  'RON',
  'SEK',
  'TRY',
];
