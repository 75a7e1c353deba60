// The Xcode project agrees with the files on disk.

import { expect, it } from 'vitest';
import { findIosFiles, hasIosFile, readIosFile } from '../iosFiles';
import {
  hasProjectObject,
  listReferencedPaths,
  listTargetPaths,
  PROJECT_FILE,
} from '../xcodeProject';

const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;
const BUILD_INPUT_PATTERN =
  /\.(swift|mm?|strings|stringsdict|storyboard|xcprivacy)$/;

it('references only files that exist', () => {
  expect(listReferencedPaths().filter(path => !hasIosFile(path))).toEqual([]);
});

it('references the watch logic package', () => {
  expect(listReferencedPaths()).toContain('QuadrelloWatchCore');
});

it.each([
  ['Quadrello', 'Quadrello'],
  ['QuadrelloLiveActivity', 'QuadrelloLiveActivity'],
  ['QuadrelloWatch', 'QuadrelloWatch'],
  ['QuadrelloWatchShared', 'QuadrelloWatch'],
  ['QuadrelloWatchShared', 'QuadrelloWatchWidgets'],
  ['QuadrelloWatchWidgets', 'QuadrelloWatchWidgets'],
])('builds every file of %s/ into %s', (directory, targetName) => {
  const targetPaths = listTargetPaths(targetName);

  const missingPaths = findIosFiles(BUILD_INPUT_PATTERN).filter(
    path => path.startsWith(`${directory}/`) && !targetPaths.includes(path)
  );

  expect(missingPaths).toEqual([]);
});

it.each([
  ['QuadrelloLiveActivity.appex', 'Quadrello'],
  ['QuadrelloWatch.app', 'Quadrello'],
  ['QuadrelloWatchWidgets.appex', 'QuadrelloWatch'],
])('embeds %s in %s', (product, targetName) => {
  expect(listTargetPaths(targetName)).toContain(product);
});

it.each([PROJECT_FILE, ...findIosFiles(/\.xcscheme$/)])(
  'defines every object id that %s uses',
  filePath => {
    const objectIds = readIosFile(filePath).match(OBJECT_ID_PATTERN);

    expect(objectIds.filter(id => !hasProjectObject(id))).toEqual([]);
  }
);
