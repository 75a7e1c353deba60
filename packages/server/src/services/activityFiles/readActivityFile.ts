// Chooses the reader for a decompressed activity file by its content, so that a
// wrong extension does no harm.

import { FileError, type ActivityFile } from './activityFile';
import { hasFitSignature } from './fitDecoder';
import { readFitFile } from './fitReader';
import { GpxReader } from './gpxReader';
import { TcxReader } from './tcxReader';
import { readXmlFile, type ElementReader } from './xmlReader';

const ZIP_SIGNATURE = 'PK';

function createElementReader(rootName: string): ElementReader | null {
  switch (rootName) {
    case 'gpx':
      return new GpxReader();
    case 'TrainingCenterDatabase':
      return new TcxReader();
    default:
      return null;
  }
}

/** Rejects with FileError when `content` is not a readable activity file. */
export async function readActivityFile(
  content: Buffer<ArrayBuffer>
): Promise<ActivityFile> {
  if (hasFitSignature(content)) {
    return readFitFile(content);
  }
  if (content.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) {
    throw new FileError('unsupported', 'content is a ZIP archive');
  }
  return readXmlFile(content, createElementReader);
}
