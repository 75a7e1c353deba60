// Every catalogue of the phone app and the website has the English catalogue's
// keys and placeholders, and the plural forms of its own language.

import { readFileSync } from 'node:fs';
import { DEFAULT_LOCALE, LOCALES } from '@quadrello/shared';
import { describe, expect, it } from 'vitest';

const PACKAGES_URL = new URL('../../../packages/', import.meta.url);
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.*?}}/g;

/** Turns { a: { b: 'text' } } into [['a.b', 'text']]. */
function flattenEntries(node, path = []) {
  if (typeof node === 'string') {
    return [[path.join('.'), node]];
  }
  return Object.entries(node).flatMap(([name, child]) =>
    flattenEntries(child, [...path, name])
  );
}

function readCatalog(packageName, locale) {
  const path = `${packageName}/src/i18n/locales/${locale}.json`;
  const json = readFileSync(new URL(path, PACKAGES_URL), 'utf8');
  return Object.fromEntries(flattenEntries(JSON.parse(json)));
}

const isPluralKey = key => PLURAL_SUFFIX.test(key);
const findPlaceholders = text => (text.match(PLACEHOLDER) ?? []).sort();

/** Returns the distinct keys without their plural suffixes, sorted. */
function getBaseKeys(keys) {
  return [...new Set(keys.map(key => key.replace(PLURAL_SUFFIX, '')))].sort();
}

function getPluralForms(locale) {
  const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
  // CLDR's "pt" is Brazilian, where 0 is singular. Our Portuguese is European,
  // so it needs i18next's "zero" form to make 0 plural.
  return locale === 'pt' ? [...pluralCategories, 'zero'] : pluralCategories;
}

describe.each(['mobile', 'web'])('%s catalogue', packageName => {
  const englishCatalog = readCatalog(packageName, DEFAULT_LOCALE);
  const englishKeys = Object.keys(englishCatalog);

  describe.each(LOCALES)('%s', locale => {
    const catalog = readCatalog(packageName, locale);
    const keys = Object.keys(catalog);

    it('has exactly the English keys', () => {
      expect(getBaseKeys(keys)).toEqual(getBaseKeys(englishKeys));
    });

    it('has exactly the plural forms of its language', () => {
      const expectedKeys = getBaseKeys(englishKeys.filter(isPluralKey)).flatMap(
        baseKey => getPluralForms(locale).map(form => `${baseKey}_${form}`)
      );

      expect(keys.filter(isPluralKey).sort()).toEqual(expectedKeys.sort());
    });

    it('has the English placeholders in every text', () => {
      for (const key of keys) {
        const englishKey = key.replace(PLURAL_SUFFIX, '_other');

        expect(findPlaceholders(catalog[key]), key).toEqual(
          findPlaceholders(englishCatalog[englishKey] ?? '')
        );
      }
    });

    it('has no empty text', () => {
      expect(keys.filter(key => catalog[key].trim() === '')).toEqual([]);
    });
  });
});
