// JSON copies of server data for offline use. The server can replace all of
// them, so an unreadable file counts as a missing one.

import { parseJson } from '../../helpers/json';
import type { FileSystem } from '../device';
import { getCacheDirectory } from './paths';

// Raise it when a cached type changes; older files are then fetched again.
const CACHE_VERSION = 1;

function getCachePath(userId: string, name: string): string {
  return `${getCacheDirectory(userId)}/v${CACHE_VERSION}/${name}`;
}

export class CacheFiles {
  constructor(private readonly fileSystem: FileSystem) {}

  async readValue<T>(userId: string, name: string): Promise<T | null> {
    const text = await this.fileSystem
      .readFile(getCachePath(userId, name))
      .catch(() => null);
    return (parseJson(text ?? '') as T | undefined) ?? null;
  }

  writeValue(userId: string, name: string, value: unknown): Promise<void> {
    return this.fileSystem.writeFile(
      getCachePath(userId, name),
      JSON.stringify(value)
    );
  }

  removeValue(userId: string, name: string): Promise<void> {
    return this.fileSystem.removePath(getCachePath(userId, name));
  }

  /** Resolves to names that start with `directory`. */
  async listNames(userId: string, directory: string): Promise<string[]> {
    const fileNames = await this.fileSystem.listDirectory(
      getCachePath(userId, directory)
    );
    return fileNames.map(fileName => `${directory}/${fileName}`);
  }
}
