// Reads the directory of a ZIP file on disk with yauzl.

import { isUtf8 } from 'node:buffer';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { FileError } from '../activityFiles/activityFile';
import type { FileSource } from '../parsing/fileContent';
import { sanitizeFileName } from './importEntry';

export interface OpenZip {
  path: string;
  file: ZipFile;
}

const UTF8_NAME_FLAG = 0x800;

/** yauzl, zlib and csv-parse report bad data with errors that have no `syscall`. */
export function convertZipError(error: unknown): FileError | null {
  if (error instanceof FileError) {
    return error;
  }
  const isSystemError = error instanceof Error && 'syscall' in error;
  return isSystemError
    ? null
    : new FileError('corrupt', 'ZIP data cannot be read', { cause: error });
}

export async function openZip(path: string): Promise<OpenZip> {
  // With `decodeStrings`, one name such as `../ride.gpx` would fail the archive.
  const file = await yauzl.openPromise(path, {
    decodeStrings: false,
    autoClose: false,
  });
  return { path, file };
}

export function getEntryName({ fileNameRaw, extraFields }: Entry): string {
  // macOS writes UTF-8 names without setting the flag.
  const flags = isUtf8(fileNameRaw) ? UTF8_NAME_FLAG : 0;
  return sanitizeFileName(
    yauzl.getFileNameLowLevel(flags, fileNameRaw, extraFields, false)
  );
}

/** Locates the entry's bytes, so that a worker thread can read them itself. */
export async function getEntrySource(
  zip: OpenZip,
  entry: Entry
): Promise<FileSource> {
  const { fileDataStart } = await zip.file.readLocalFileHeaderPromise(entry, {
    minimal: true,
  });
  return {
    path: zip.path,
    offset: fileDataStart,
    byteCount: entry.compressedSize,
    isDeflated: entry.compressionMethod !== 0,
    crc32: entry.crc32,
  };
}
