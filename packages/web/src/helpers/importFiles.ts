// Checks the chosen files before the upload, so that a rider does not send
// gigabytes that the server would refuse.

import { MAX_ARCHIVE_BYTES, MAX_UPLOAD_FILE_BYTES } from '@quadrello/shared';

const ARCHIVE_NAME_PATTERN = /\.zip$/i;
const ACTIVITY_NAME_PATTERN = /\.(gpx|fit|tcx)(\.gz)?$/i;

type FileMetadata = Pick<File, 'name' | 'size'>;

export type SelectionError =
  'notOneFile' | 'unsupported' | 'empty' | 'archiveTooLarge' | 'fileTooLarge';

export function isArchive(file: FileMetadata): boolean {
  return ARCHIVE_NAME_PATTERN.test(file.name);
}

export function findSelectionError(
  files: readonly FileMetadata[]
): SelectionError | null {
  if (files.length !== 1) {
    return 'notOneFile';
  }
  const [file] = files;
  if (!isArchive(file) && !ACTIVITY_NAME_PATTERN.test(file.name)) {
    return 'unsupported';
  }
  if (file.size === 0) {
    return 'empty';
  }
  if (isArchive(file)) {
    return file.size > MAX_ARCHIVE_BYTES ? 'archiveTooLarge' : null;
  }
  return file.size > MAX_UPLOAD_FILE_BYTES ? 'fileTooLarge' : null;
}
