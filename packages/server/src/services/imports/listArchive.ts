// Lists the activity files of an uploaded ZIP and of the ZIPs nested in it, and
// enforces the archive limits before any activity is read.

import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import {
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_DECOMPRESSED_ARCHIVE_BYTES,
  MAX_UPLOAD_FILE_BYTES,
} from '@quadrello/shared';
import type { Entry } from 'yauzl';
import { FileError } from '../activityFiles/activityFile';
import { getActivityFormat } from '../activityFiles/fileNames';
import type { ImportEntry } from './importEntry';
import {
  ACTIVITIES_CSV_NAME,
  findStravaMetadata,
  readStravaExport,
  type StravaExport,
} from './stravaExport';
import {
  getEntryName,
  getEntrySource,
  openZip,
  convertZipError,
  type OpenZip,
} from './zipEntries';

type EntryKind = 'activity' | 'nestedZip' | 'activitiesCsv';

/** Fails the whole archive, also when it arises in a nested ZIP. */
class ArchiveLimitError extends FileError {
  constructor(message: string) {
    super('too_large', message);
  }
}

export function checkDecompressedBytes(byteCount: number): void {
  if (byteCount > MAX_DECOMPRESSED_ARCHIVE_BYTES) {
    throw new ArchiveLimitError(
      `archive decompresses to more than ${MAX_DECOMPRESSED_ARCHIVE_BYTES} bytes`
    );
  }
}

function checkEntryCount(entryCount: number): void {
  if (entryCount > MAX_ARCHIVE_ENTRY_COUNT) {
    throw new ArchiveLimitError(
      `archive has more than ${MAX_ARCHIVE_ENTRY_COUNT} entries`
    );
  }
}

/** Returns null for directories, photos and everything else that is ignored. */
function getEntryKind(name: string): EntryKind | null {
  const baseName = name.slice(name.lastIndexOf('/') + 1).toLowerCase();
  // macOS stores a file's attributes as `__MACOSX/<directory>/._<file name>`.
  if (baseName.startsWith('._')) {
    return null;
  }
  if (baseName === ACTIVITIES_CSV_NAME) {
    return 'activitiesCsv';
  }
  if (baseName.endsWith('.zip')) {
    return 'nestedZip';
  }
  return getActivityFormat(baseName) ? 'activity' : null;
}

class ArchiveScanner {
  readonly entries: ImportEntry[] = [];
  stravaExport: StravaExport | null = null;
  private entryCount = 0;
  private nestedZipCount = 0;
  private declaredByteCount = 0;

  constructor(
    private readonly archivePath: string,
    private readonly extractionDirectory: string
  ) {}

  async scanZip(zipPath: string): Promise<void> {
    const zip = await openZip(zipPath);
    try {
      this.entryCount += zip.file.entryCount;
      checkEntryCount(this.entryCount);
      for await (const entry of zip.file.eachEntry()) {
        this.declaredByteCount += entry.uncompressedSize;
        checkDecompressedBytes(this.declaredByteCount);
        await this.scanOrSkipEntry(zip, entry);
      }
    } finally {
      zip.file.close();
    }
  }

  private async scanOrSkipEntry(zip: OpenZip, entry: Entry): Promise<void> {
    const name = getEntryName(entry);
    try {
      await this.scanEntry(zip, entry, name);
    } catch (error) {
      const fileError = convertZipError(error);
      if (!fileError || fileError instanceof ArchiveLimitError) {
        throw error;
      }
      this.entries.push({ name, reason: fileError.code });
    }
  }

  private async scanEntry(
    zip: OpenZip,
    entry: Entry,
    name: string
  ): Promise<void> {
    const kind = getEntryKind(name);
    if (kind && !entry.canDecodeFileData()) {
      throw new FileError(
        'unsupported',
        'entry is encrypted or neither stored nor deflated'
      );
    }
    if (kind === 'activity') {
      this.entries.push({ name, source: await getEntrySource(zip, entry) });
    } else if (kind === 'nestedZip') {
      await this.scanNestedZip(zip, entry);
    } else if (kind === 'activitiesCsv') {
      await this.readActivitiesCsv(zip, entry, name);
    }
  }

  /** A ZIP needs random access, so a nested one is extracted first. */
  private async scanNestedZip(zip: OpenZip, entry: Entry): Promise<void> {
    if (zip.path !== this.archivePath) {
      throw new FileError('too_large', 'ZIP is nested more than one level');
    }
    const nestedPath = path.join(
      this.extractionDirectory,
      `${this.nestedZipCount++}.zip`
    );
    await pipeline(
      await zip.file.openReadStreamPromise(entry),
      createWriteStream(nestedPath)
    );
    await this.scanZip(nestedPath);
  }

  private async readActivitiesCsv(
    zip: OpenZip,
    entry: Entry,
    name: string
  ): Promise<void> {
    if (entry.uncompressedSize > MAX_UPLOAD_FILE_BYTES) {
      throw new FileError(
        'too_large',
        `${ACTIVITIES_CSV_NAME} exceeds ${MAX_UPLOAD_FILE_BYTES} bytes`
      );
    }
    this.stravaExport ??= await readStravaExport(name, () =>
      zip.file.openReadStreamPromise(entry)
    );
  }
}

/**
 * Returns the same entries in the same order on every call, which lets a job
 * resume by index. Their sources can point into `extractionDirectory`. Rejects
 * with FileError when the archive is unreadable or over a limit.
 */
export async function listArchive(
  archivePath: string,
  extractionDirectory: string
): Promise<ImportEntry[]> {
  const scanner = new ArchiveScanner(archivePath, extractionDirectory);
  try {
    await scanner.scanZip(archivePath);
  } catch (error) {
    throw convertZipError(error) ?? error;
  }
  const { entries, stravaExport } = scanner;
  return stravaExport
    ? entries.map(entry => ({
        ...entry,
        metadata: findStravaMetadata(stravaExport, entry.name),
      }))
    : entries;
}
