// Property lists are well-formed and declare what the watch code relies on.

import plist from 'plist';
import { SaxesParser } from 'saxes';
import { expect, it } from 'vitest';
import { findIosFiles, readIosFile } from '../iosFiles';

const readPlist = filePath => plist.parse(readIosFile(filePath));

it.each(findIosFiles(/\.(plist|entitlements|xcprivacy|stringsdict)$/))(
  'parses %s',
  filePath => {
    // The plist package tolerates malformed XML; Xcode does not.
    expect(() =>
      new SaxesParser().write(readIosFile(filePath)).close()
    ).not.toThrow();
    expect(Object.keys(readPlist(filePath))).not.toEqual([]);
  }
);

it('declares both background modes of a watch ride', () => {
  expect(readPlist('QuadrelloWatch/Info.plist')).toMatchObject({
    UIBackgroundModes: ['location'],
    WKBackgroundModes: ['workout-processing'],
  });
});

it.each(findIosFiles(/^QuadrelloWatch.*\.entitlements$/))(
  'grants the App Group of the widget snapshot in %s',
  filePath => {
    const [group] =
      readPlist(filePath)['com.apple.security.application-groups'];

    expect(readIosFile('QuadrelloWatchShared/AppGroup.swift')).toContain(
      `"${group}"`
    );
  }
);
