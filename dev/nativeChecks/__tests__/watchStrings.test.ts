// Every text that the Apple Watch code uses exists in all nine languages.

import { LOCALES } from '@quadrello/shared';
import plist from 'plist';
import { describe, expect, it } from 'vitest';
import { findIosFiles, readIosFile } from '../iosFiles';
import { getAppleLanguage, readPlurals, readStrings } from '../stringTables';
import { findCallArguments } from '../swiftSyntax';

const SOURCES = findIosFiles(
  /^QuadrelloWatch(Shared|Widgets)?\/.*\.swift$/
).map(readIosFile);
const COUNTS = Array.from({ length: 200 }, (_, count) => count);

/** JSON.parse throws for a key that is not a string literal. */
function findCalls(functionName) {
  return SOURCES.flatMap(source => findCallArguments(source, functionName)).map(
    ([key, ...values]) => ({ key: JSON.parse(key), values })
  );
}

const textCalls = findCalls('localize');
const pluralCalls = findCalls('localizePlural');
const getKeys = calls => [...new Set(calls.map(call => call.key))].sort();

describe.each(LOCALES.map(getAppleLanguage))('%s', language => {
  const tablePath = `QuadrelloWatchShared/${language}.lproj/Localizable`;
  const strings = readStrings(`${tablePath}.strings`);
  const plurals = readPlurals(`${tablePath}.stringsdict`);

  it('has exactly the strings that the code uses', () => {
    expect(Object.keys(strings).sort()).toEqual(getKeys(textCalls));
  });

  it('has one placeholder for each value that the code passes', () => {
    for (const { key, values } of textCalls) {
      const placeholders = strings[key].match(/%(\d\$)?./g) ?? [];

      expect(placeholders.sort(), key).toEqual(
        values.map((_, index) => `%${index + 1}$@`)
      );
    }
  });

  it('has exactly the plurals that the code uses', () => {
    expect(Object.keys(plurals).sort()).toEqual(getKeys(pluralCalls));
  });

  it('has every plural form that a whole number selects', () => {
    const rules = new Intl.PluralRules(language);
    const categories = new Set([
      'other',
      ...COUNTS.map(count => rules.select(count)),
    ]);

    for (const [key, forms] of Object.entries(plurals)) {
      expect(new Set(Object.keys(forms)), key).toEqual(categories);
    }
  });

  it('translates every permission prompt', () => {
    const promptKeys = Object.keys(
      plist.parse(readIosFile('QuadrelloWatch/Info.plist'))
    ).filter(key => key.endsWith('UsageDescription'));

    const prompts = readStrings(
      `QuadrelloWatch/${language}.lproj/InfoPlist.strings`
    );

    expect(Object.keys(prompts).sort()).toEqual(promptKeys.sort());
  });
});
