import {createI18n} from './createI18n.js';
import {resources} from './resources.js';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(node, path = []) {
  return typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) =>
        flattenStrings(child, [...path, key]),
      );
}

const getStrings = lang => new Map(flattenStrings(resources[lang]));

/** Returns the English keys, with each plural key in the forms that lang needs. */
function getExpectedKeys(lang) {
  const {pluralCategories} = new Intl.PluralRules(lang).resolvedOptions();
  const keys = [...getStrings('en').keys()].flatMap(key =>
    pluralCategories.map(category =>
      key.replace(PLURAL_SUFFIX, `_${category}`),
    ),
  );
  return [...new Set(keys)].sort();
}

// A plural form may spell out its number, so count is optional.
const getVariableNames = text =>
  new Set(
    [...text.matchAll(/{{(\w+)/g)]
      .map(([, name]) => name)
      .filter(name => name !== 'count'),
  );

describe.each(Object.keys(resources))('the %s interface', lang => {
  test('has every key and every plural form', () => {
    expect([...getStrings(lang).keys()].sort()).toEqual(getExpectedKeys(lang));
  });

  test('has no empty string', () => {
    expect([...getStrings(lang)].filter(([, text]) => !text.trim())).toEqual(
      [],
    );
  });

  test('uses the same variables as English', () => {
    const english = getStrings('en');

    for (const [key, text] of getStrings(lang)) {
      const englishText = english.get(key.replace(PLURAL_SUFFIX, '_other'));
      expect([key, getVariableNames(text)]).toEqual([
        key,
        getVariableNames(englishText),
      ]);
    }
  });
});

test.each([
  [1, 'Учить 1 слово'],
  [2, 'Учить 2 слова'],
  [5, 'Учить 5 слов'],
  [21, 'Учить 21 слово'],
])('selects the Russian plural form for %d', (count, expectedText) => {
  expect(createI18n('ru').t('favorites:study', {count})).toBe(expectedText);
});

test('formats numbers for the interface language', () => {
  expect(createI18n('de').t('favorites:study', {count: 2000})).toBe(
    'Diese 2.000 Wörter lernen',
  );
});

test.each(['et', null])('uses English for the device language %s', language => {
  expect(createI18n(language).language).toBe('en');
});

test("inserts the user's text without interpreting it", () => {
  const lemma = '<b>$t(retry) {{lemma}} $&';

  expect(createI18n('en').t('favorites:removed', {lemma})).toBe(
    `Removed “${lemma}”`,
  );
});
