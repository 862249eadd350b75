import i18n, { resources } from './i18n';

const LOCALES = ['is', 'en', 'pl'] as const;
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const getMessages = (locale: (typeof LOCALES)[number]) =>
  flattenMessages(resources[locale].translation);
const getBaseKey = (key: string) => key.replace(PLURAL_SUFFIX, '');
const getPlaceholders = (message: string) =>
  [...new Set(message.match(/{{\w+}}/g))].sort();

describe.each(LOCALES)('%s', locale => {
  test('has every English key, with the plural forms of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const expectedKeys = getMessages('en').flatMap(([key]) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map(category => `${getBaseKey(key)}_${category}`)
        : [key],
    );
    expect(new Set(getMessages(locale).map(([key]) => key))).toEqual(
      new Set(expectedKeys),
    );
  });

  test('has the English placeholders in every message', () => {
    const expectedPlaceholders = new Map(
      getMessages('en').map(([key, message]) => [
        getBaseKey(key),
        getPlaceholders(message),
      ]),
    );
    for (const [key, message] of getMessages(locale)) {
      expect([key, getPlaceholders(message)]).toEqual([
        key,
        expectedPlaceholders.get(getBaseKey(key)),
      ]);
    }
  });

  test('has no empty message', () => {
    expect(getMessages(locale).filter(([, text]) => !text.trim())).toEqual([]);
  });
});

test.each([
  ['is', 1, '1 gjöf'],
  ['is', 11, '11 gjafir'],
  ['is', 21, '21 gjöf'],
  ['pl', 1, '1 prezent'],
  ['pl', 3, '3 prezenty'],
  ['pl', 12, '12 prezentów'],
  ['pl', 22, '22 prezenty'],
])('selects the %s plural form for %i', (lng, count, expected) => {
  expect(i18n.t('common.giftCount', { lng, count })).toBe(expected);
});
