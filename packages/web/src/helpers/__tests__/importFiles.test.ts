// Tests of the checks that precede an upload.

import { MAX_ARCHIVE_BYTES, MAX_UPLOAD_FILE_BYTES } from '@quadrello/shared';
import { describe, expect, it } from 'vitest';
import { findSelectionError } from '../importFiles';

describe('findSelectionError', () => {
  it.each([
    { name: 'export.zip', size: MAX_ARCHIVE_BYTES },
    { name: 'ride.gpx', size: MAX_UPLOAD_FILE_BYTES },
    { name: 'RIDE.FIT', size: 1 },
    { name: 'ride.tcx.gz', size: 1 },
  ])('accepts $name of $size bytes', file => {
    expect(findSelectionError([file])).toBeNull();
  });

  it.each([
    ['archiveTooLarge', 'export.zip', MAX_ARCHIVE_BYTES + 1],
    ['fileTooLarge', 'ride.gpx', MAX_UPLOAD_FILE_BYTES + 1],
    ['empty', 'export.zip', 0],
    ['unsupported', 'export.tar.gz', 1],
  ])('returns %s for %s of %d bytes', (expectedError, name, size) => {
    expect(findSelectionError([{ name, size }])).toBe(expectedError);
  });

  it('returns notOneFile for an empty directory', () => {
    expect(findSelectionError([])).toBe('notOneFile');
  });
});
