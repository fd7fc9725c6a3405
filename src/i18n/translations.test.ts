import { constraints } from '../api/constraints.gen';
import { de } from './de';
import { en } from './en';

/** Returns each text with its dotted key. */
function flattenTexts(texts: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function getPlaceholdersByKey(texts: object) {
  return Object.fromEntries(
    flattenTexts(texts).map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
  );
}

const getKeys = (texts: object) => flattenTexts(texts).map(([key]) => key);

it('has a German text for each English one, and no other', () => {
  expect(getKeys(de).sort()).toEqual(getKeys(en).sort());
});

it('has the same placeholders in both languages', () => {
  expect(getPlaceholdersByKey(de)).toEqual(getPlaceholdersByKey(en));
});

describe.each([
  ['English', en],
  ['German', de],
])('the %s texts', (_language, texts) => {
  it('are not empty', () => {
    expect(flattenTexts(texts).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('have a plural for each singular', () => {
    const findStems = (suffix: string) =>
      getKeys(texts)
        .filter(key => key.endsWith(suffix))
        .map(key => key.slice(0, -suffix.length));

    expect(findStems('_other')).toEqual(findStems('_one'));
  });

  it.each([
    ['errors', constraints.ErrorCode.enum],
    ['occasions', constraints.Occasion.enum],
    ['notices', constraints.NoticeKind.enum],
  ] as const)("cover the API's %s", (section, values) => {
    expect(Object.keys(texts[section])).toEqual(expect.arrayContaining([...values]));
  });
});
