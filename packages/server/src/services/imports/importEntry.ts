// One activity file of an import: the upload itself, or an entry of an archive.

import type { SkipReason } from '@quadrello/shared';
import type { ArchiveMetadata } from '../parsing/parseActivity';
import type { FileSource } from '../parsing/fileContent';

export type ImportEntry =
  | { name: string; source: FileSource; metadata?: ArchiveMetadata }
  /** An entry that is skipped without being read. */
  | { name: string; reason: SkipReason };

const MAX_FILE_NAME_LENGTH = 255;

/** Returns a name that PostgreSQL can store. It is never used as a path. */
export function sanitizeFileName(name: string): string {
  return Array.from(name.replaceAll('\0', ''))
    .slice(-MAX_FILE_NAME_LENGTH)
    .join('');
}
