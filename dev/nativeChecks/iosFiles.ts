// Lists and reads the files of the iOS directory. Paths are relative to it.

import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const IOS_DIRECTORY = path.join(
  import.meta.dirname,
  '../../packages/mobile/ios'
);
const GENERATED_DIRECTORIES = ['Pods', 'build', '.build', 'DerivedData'];

function listFiles(directory: string): string[] {
  return readdirSync(path.join(IOS_DIRECTORY, directory), {
    withFileTypes: true,
  })
    .filter(entry => !GENERATED_DIRECTORIES.includes(entry.name))
    .flatMap(entry => {
      const entryPath = path.posix.join(directory, entry.name);
      return entry.isDirectory() ? listFiles(entryPath) : [entryPath];
    });
}

export function findIosFiles(pathPattern: RegExp): string[] {
  return listFiles('.').filter(filePath => pathPattern.test(filePath));
}

export function readIosFile(filePath: string): string {
  return readFileSync(path.join(IOS_DIRECTORY, filePath), 'utf8');
}

export function hasIosFile(filePath: string): boolean {
  return existsSync(path.join(IOS_DIRECTORY, filePath));
}
