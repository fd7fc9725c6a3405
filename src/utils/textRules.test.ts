import { i18n } from '../i18n';
import { countCharacters, createTextRules } from './textRules';

describe('countCharacters', () => {
  it.each([
    ['an emoji', '🎁', 1],
    ['a letter with a combining mark', 'u\u0308', 2],
    ['a joined emoji', '👨‍👩‍👧', 5],
    ['text with outer white space', ' a b\n', 3],
  ])('counts the code points of %s', (_description, text, expectedCount) => {
    expect(countCharacters(text)).toBe(expectedCount);
  });
});

describe('createTextRules', () => {
  it('accepts as many emoji as the limit', () => {
    expect(createTextRules(i18n.t, 40).validate('🎁'.repeat(40))).toBe(true);
  });

  it('names the limit and the length of a longer text', () => {
    const result = createTextRules(i18n.t, 40).validate('🎁'.repeat(41));

    expect(result).toBe('Use at most 40 characters. This has 41.');
  });

  it('treats white space as a missing value', () => {
    expect(createTextRules(i18n.t, 40, 'Enter a title.').validate('  ')).toBe('Enter a title.');
  });

  it('accepts an empty optional value', () => {
    expect(createTextRules(i18n.t, 40).validate('')).toBe(true);
  });
});
