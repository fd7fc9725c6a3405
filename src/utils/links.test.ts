import { findWishbowLink, getHost, getQueryParameter, isSameLink } from './links';

const SERVER_URL = 'https://wishbow.example';
const TOKEN = 'V1StGXR8_Z5jdHi6B-myT';

describe('findWishbowLink', () => {
  it.each([
    `https://wishbow.example/l/${TOKEN}`,
    `wishbow.example/l/${TOKEN}`,
    `HTTPS://WWW.WISHBOW.EXAMPLE/l/${TOKEN}/?fbclid=x`,
    `wishbow://l/${TOKEN}`,
    `Here is the wish list: https://wishbow.example/l/${TOKEN}.`,
    `https://shop.example/l/sale and https://wishbow.example/l/${TOKEN}`,
  ])('finds the share token in %s', text => {
    expect(findWishbowLink(text, SERVER_URL)).toEqual({ kind: 'shareToken', value: TOKEN });
  });

  it('finds an invite token', () => {
    const link = findWishbowLink(`${SERVER_URL}/i/${TOKEN}`, SERVER_URL);

    expect(link).toEqual({ kind: 'inviteToken', value: TOKEN });
  });

  it('accepts a server address with a port', () => {
    const link = findWishbowLink(`http://localhost:8080/l/${TOKEN}`, 'http://localhost:8080');

    expect(link?.value).toBe(TOKEN);
  });

  it.each([
    `https://shop.example/l/${TOKEN}`,
    `https://not-wishbow.example/l/${TOKEN}`,
    `https://wishbow.example.shop.example/l/${TOKEN}`,
    'https://wishbow.example/privacy',
    'wishbow://auth?code=abc',
    '',
  ])('finds nothing in "%s"', text => {
    expect(findWishbowLink(text, SERVER_URL)).toBeNull();
  });
});

describe('isSameLink', () => {
  it('ignores the scheme, "www." and a trailing slash', () => {
    expect(isSameLink('https://www.shop.example/p/1/', 'http://shop.example/p/1')).toBe(true);
  });

  it('tells variants apart', () => {
    expect(isSameLink('https://shop.example/p?size=m', 'https://shop.example/p?size=l')).toBe(
      false,
    );
  });
});

describe('getHost', () => {
  it('drops the scheme, "www." and everything after the host', () => {
    expect(getHost('https://www.shop.example?next=/p/1')).toBe('shop.example');
  });
});

describe('getQueryParameter', () => {
  it('decodes a value and leaves out the fragment', () => {
    expect(getQueryParameter('wishbow://auth?x=1&code=a%2Bb#_=_', 'code')).toBe('a+b');
  });

  it('returns null for a URL without a query', () => {
    expect(getQueryParameter('wishbow://auth', 'code')).toBeNull();
  });
});
