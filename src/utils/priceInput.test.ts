import { createFormatters } from './formatters';
import { findCurrency, parsePrice } from './priceInput';

const LOCALES = ['en-US', 'en-GB', 'en-DE', 'en-FR', 'de-DE', 'de-AT', 'de-CH'];

/** Generates API amounts with 1 to 10 integer digits from a Lehmer generator. */
function generateAmounts(seed: number, amountCount: number): string[] {
  let state = seed;
  function getNextInteger(limit: number) {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  }
  return Array.from({ length: amountCount }, () => {
    const digits = Array.from({ length: 1 + getNextInteger(10) }, () => getNextInteger(10));
    return `${Number(digits.join(''))}.${getNextInteger(10)}${getNextInteger(10)}`;
  });
}

describe.each(['.', ','])('parsePrice with the group separator "%s"', groupSeparator => {
  it.each([
    ['12,34', '12.34'],
    ['12.34', '12.34'],
    ['12,5', '12.50'],
    ['12,', '12.00'],
    [',5', '0.50'],
    ['0', '0.00'],
    ['007', '7.00'],
    ['12,-', '12.00'],
    ['12,– €', '12.00'],
    ['12 €', '12.00'],
    [' €12 ', '12.00'],
    ['CHF 1’299.50', '1299.50'],
    ['1.299,00', '1299.00'],
    ['1,299.00', '1299.00'],
    ['1 299', '1299.00'],
    ['1\u202F299,00\u00A0€', '1299.00'],
    ['1.234.567', '1234567.00'],
    ['9999999999.99', '9999999999.99'],
    ['  ', null],
  ])('reads "%s" as %s', (text, amount) => {
    expect(parsePrice(text, groupSeparator)).toEqual({ amount });
  });

  it.each([
    ['free', 'invalid'],
    ['€', 'invalid'],
    ['-5', 'invalid'],
    ['1e3', 'invalid'],
    ['10-20', 'invalid'],
    ['12 34', 'invalid'],
    ['1.299.00', 'invalid'],
    ['12€50', 'invalid'],
    ['1.5 mio', 'invalid'],
    ['500 INR', 'invalid'],
    ['0.299', 'tooManyDecimals'],
    ['12,3456', 'tooManyDecimals'],
    ['10000000000', 'tooLarge'],
  ])('refuses "%s" as %s', (text, error) => {
    expect(parsePrice(text, groupSeparator)).toEqual({ error });
  });
});

describe('parsePrice with one separator before three digits', () => {
  it('reads thousands where the separator groups digits', () => {
    expect(parsePrice('1.299', '.')).toEqual({ amount: '1299.00' });
  });

  it('reports an ambiguity elsewhere', () => {
    expect(parsePrice('1.299', ',')).toEqual({ error: 'ambiguous' });
  });
});

describe.each(LOCALES)('the price round trip in %s', locale => {
  const { formatPrice, formatPriceInput, groupSeparator } = createFormatters(locale);
  const amounts = generateAmounts(2027, 500);
  const expectedResults = amounts.map(amount => ({ amount }));

  it('keeps each amount that the field shows', () => {
    const texts = amounts.map(formatPriceInput);

    expect(texts.map(text => parsePrice(text, groupSeparator))).toEqual(expectedResults);
  });

  it('keeps each amount that is pasted from a card', () => {
    const texts = amounts.map(amount => formatPrice(amount, 'EUR'));

    expect(texts.map(text => parsePrice(text, groupSeparator))).toEqual(expectedResults);
  });
});

describe('findCurrency', () => {
  it.each([
    ['12 €', 'USD', 'EUR'],
    ['12 Euro', 'USD', 'EUR'],
    ['chf 12', 'EUR', 'CHF'],
    ['$12', 'EUR', 'USD'],
    ['$12', 'CAD', 'CAD'],
    ['12 kr', 'SEK', 'SEK'],
    ['12', 'GBP', 'GBP'],
  ])('reads "%s" with %s selected as %s', (text, selectedCurrency, expectedCurrency) => {
    expect(findCurrency(text, selectedCurrency)).toBe(expectedCurrency);
  });
});
