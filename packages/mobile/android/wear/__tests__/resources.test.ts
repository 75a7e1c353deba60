// Checks the Wear OS resources, which only the Android SDK would otherwise link.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DARK_COLORS, DEFAULT_LOCALE, LOCALES } from '@quadrello/shared';

const MAIN_DIRECTORY = path.join(__dirname, '../src/main');
const BRANDING_DIRECTORY = path.join(__dirname, '../../branding/res');

function listFiles(directory) {
  return readdirSync(directory, { recursive: true }).map(name =>
    path.join(directory, name)
  );
}

function findAll(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}

/** Maps keys such as `plurals/new_tile_count` to the element's content. */
function readTexts(locale) {
  const directory = locale === DEFAULT_LOCALE ? 'values' : `values-${locale}`;
  const xml = readFileSync(
    path.join(MAIN_DIRECTORY, 'res', directory, 'strings.xml'),
    'utf8'
  );
  const elements = xml.matchAll(/<([\w-]+) name="(\w+)"[^>]*>(.+?)<\/\1>/gs);
  return Object.fromEntries(
    Array.from(elements, ([, tag, name, content]) => [
      `${tag.replace('string-', '')}/${name}`,
      content,
    ])
  );
}

const sourceText = listFiles(MAIN_DIRECTORY)
  .filter(file => /\.kt$|AndroidManifest/.test(file))
  .map(file => readFileSync(file, 'utf8'))
  .join('\n');

/** Finds `R.type.name` and `@type/name`, but not Android's own resources. */
function findReferences(type) {
  const pattern = new RegExp(`(?:(?<![\\w.])R\\.|@)${type}[./](\\w+)`, 'g');
  return findAll(sourceText, pattern).map(name => `${type}/${name}`);
}

const defaultTexts = readTexts(DEFAULT_LOCALE);

describe.each(LOCALES)('texts in %s', locale => {
  const texts = readTexts(locale);

  it('has every translatable key', () => {
    const untranslatableKeys = ['string/app_name', 'string/map_attribution'];

    expect(new Set([...Object.keys(texts), ...untranslatableKeys])).toEqual(
      new Set(Object.keys(defaultTexts))
    );
  });

  it('has the placeholders of the English text', () => {
    const getPlaceholders = text => new Set(findAll(text, /(%\d\$\w)/g));

    for (const [key, text] of Object.entries(texts)) {
      expect([key, getPlaceholders(text)]).toEqual([
        key,
        getPlaceholders(defaultTexts[key]),
      ]);
    }
  });

  it('has every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();

    for (const key of findReferences('plurals')) {
      expect([key, new Set(findAll(texts[key], /quantity="(\w+)"/g))]).toEqual([
        key,
        new Set(pluralCategories),
      ]);
    }
  });

  it('has eight distinct compass points', () => {
    const compassPoints = findAll(
      texts['array/compass_points'],
      /<item>(\w+)</g
    );

    expect(new Set(compassPoints).size).toBe(8);
  });
});

describe('source references', () => {
  it('uses exactly the texts that exist', () => {
    const references = ['string', 'plurals', 'array'].flatMap(findReferences);

    expect(new Set(references)).toEqual(new Set(Object.keys(defaultTexts)));
  });

  it('uses exactly the drawables that exist', () => {
    const drawables = [MAIN_DIRECTORY, BRANDING_DIRECTORY]
      .flatMap(listFiles)
      .filter(file => path.basename(path.dirname(file)).startsWith('drawable'))
      .map(file => `drawable/${path.parse(file).name}`);

    expect(new Set(findReferences('drawable'))).toEqual(new Set(drawables));
  });

  it('declares every class that the manifest names', () => {
    const manifestClasses = findAll(
      sourceText,
      /android:name="(?:\.\w+)*\.(\w+)"/g
    );

    expect(manifestClasses).toContain('MainActivity');
    expect(findAll(sourceText, /^class (\w+)/gm)).toEqual(
      expect.arrayContaining(manifestClasses)
    );
  });

  it('uses the shared dark colours', () => {
    const declarations = sourceText.matchAll(/val (\w+) = Color\(0xFF(\w+)\)/g);
    const palette = Object.fromEntries(
      Array.from(declarations, ([, name, hex]) => [name, `#${hex}`])
    );

    expect(palette).toHaveProperty('accent');
    expect(DARK_COLORS).toMatchObject(palette);
  });
});
