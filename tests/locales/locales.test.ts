import { ar } from '@/locales/ar';
import { en } from '@/locales/en';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listEntries(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(strings) {
  return listEntries(strings).map(([key]) => key);
}

function listBaseKeys(strings) {
  return [...new Set(listKeys(strings).map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

test('Arabic and English have the same keys', () => {
  expect(listBaseKeys(ar)).toEqual(listBaseKeys(en));
});

test.each([
  ['ar', ar],
  ['en', en],
])('every plural in %s has all the forms of the language', (language, strings) => {
  const keys = listKeys(strings);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();

  const missingKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)))
    .filter((key) => !keys.includes(key));

  expect(missingKeys).toEqual([]);
});

test('Arabic strings use Western digits', () => {
  expect(listEntries(ar).filter(([, text]) => /[٠-٩]/.test(text))).toEqual([]);
});
