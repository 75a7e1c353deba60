// Decodes FIT bytes with fit-file-parser, including a file that its device
// never finalized, as after a dead battery.

import FitParser, { type ParsedFit } from 'fit-file-parser';
import { FileError } from './activityFile';

const DATA_SIZE_OFFSET = 4;
const SIGNATURE_OFFSET = 8;
const SIGNATURE = '.FIT';

export function hasFitSignature(content: Buffer): boolean {
  const signatureEnd = SIGNATURE_OFFSET + SIGNATURE.length;
  return (
    content.toString('latin1', SIGNATURE_OFFSET, signatureEnd) === SIGNATURE
  );
}

function getHeaderSize(content: Buffer): number {
  return content[0];
}

function isFinalized(content: Buffer): boolean {
  const dataSize = content.readUInt32LE(DATA_SIZE_OFFSET);
  return dataSize > 0 && getHeaderSize(content) + dataSize <= content.length;
}

/** Decodes the first `byteCount` bytes as if the header declared that size. */
function decodePrefix(
  content: Buffer,
  byteCount: number
): Promise<ParsedFit[]> {
  const prefix = Buffer.from(content.subarray(0, byteCount));
  prefix.writeUInt32LE(byteCount - getHeaderSize(content), DATA_SIZE_OFFSET);
  return new FitParser().parseFilesAsync(prefix);
}

async function decodeUnfinalizedFile(content: Buffer): Promise<ParsedFit[]> {
  try {
    return await decodePrefix(content, content.length);
  } catch (error) {
    // Unwritten storage can follow the last complete record.
    if (error instanceof Error && 'byteOffset' in error) {
      return decodePrefix(content, Number(error.byteOffset));
    }
    throw error;
  }
}

/** Returns one result for each of the FIT files chained in `content`. */
export async function decodeFitFiles(
  content: Buffer<ArrayBuffer>
): Promise<ParsedFit[]> {
  try {
    return isFinalized(content)
      ? await new FitParser().parseFilesAsync(content)
      : await decodeUnfinalizedFile(content);
  } catch (cause) {
    throw new FileError('corrupt', 'FIT data cannot be decoded', { cause });
  }
}
