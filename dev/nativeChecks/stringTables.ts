// Reads Apple's .strings and .stringsdict localization files.

import { parse as parseOpenStepPlist } from '@bacons/xcode/json';
import type { Locale } from '@quadrello/shared';
import plist from 'plist';
import { readIosFile } from './iosFiles';

type StringTable = Record<string, string>;

/** Apple reads `pt` as Brazilian Portuguese. */
export function getAppleLanguage(locale: Locale): string {
  return locale === 'pt' ? 'pt-PT' : locale;
}

/** A .strings file is an OpenStep dictionary without its braces. */
export function readStrings(filePath: string): StringTable {
  return parseOpenStepPlist(`{${readIosFile(filePath)}}`) as StringTable;
}

/** Returns each key's text by plural category. The variable must be `count`. */
export function readPlurals(filePath: string): Record<string, StringTable> {
  const entries = plist.parse(readIosFile(filePath)) as Record<
    string,
    { count: StringTable }
  >;
  return Object.fromEntries(
    Object.entries(entries).map(([key, { count }]) => {
      const {
        NSStringFormatSpecTypeKey,
        NSStringFormatValueTypeKey,
        ...forms
      } = count;
      return [key, forms];
    })
  );
}
