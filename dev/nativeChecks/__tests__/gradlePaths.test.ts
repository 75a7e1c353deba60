// The Gradle scripts name only files that the installed libraries contain.

import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../../..');
const GRADLE_FILES = [
  'settings.gradle',
  'build.gradle',
  'application.gradle',
  'app/build.gradle',
];
// A match ends before a placeholder such as %OS-BIN%.
const LIBRARY_PATH_PATTERN = /(?:node_modules|nodeModulesDirectory)\/([^"%]+)/g;

const libraryPaths = GRADLE_FILES.flatMap(file => {
  const script = readFileSync(
    path.join(REPOSITORY_DIRECTORY, 'packages/mobile/android', file),
    'utf8'
  );
  return Array.from(script.matchAll(LIBRARY_PATH_PATTERN), match => match[1]);
});

it.each([...new Set(libraryPaths)])('finds node_modules/%s', libraryPath => {
  expect(
    existsSync(path.join(REPOSITORY_DIRECTORY, 'node_modules', libraryPath))
  ).toBe(true);
});
