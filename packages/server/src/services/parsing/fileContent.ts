// Reads and decompresses one file within size limits. It blocks, so it belongs
// on a worker thread.

import { closeSync, openSync, readSync } from 'node:fs';
import { crc32, gunzipSync, inflateRawSync } from 'node:zlib';
import { FileError } from '../activityFiles/activityFile';
import { hasFitSignature } from '../activityFiles/fitDecoder';

/** A byte range on disk: a whole upload, or the data of one ZIP entry. */
export interface FileSource {
  path: string;
  offset: number;
  byteCount: number;
  isDeflated?: boolean;
  /** The checksum that the ZIP directory declares. */
  crc32?: number;
}

/** Limits on the decompressed size. `xmlBytes` is the larger one. */
export interface SizeLimits {
  fitBytes: number;
  xmlBytes: number;
}

type Bytes = Buffer<ArrayBuffer>;

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
const ZLIB_CHUNK_BYTES = 2 ** 18;

function checkSize(byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) {
    throw new FileError(
      'too_large',
      `content has ${byteCount} bytes, the limit is ${maxBytes}`
    );
  }
}

function readRange({ path, offset, byteCount }: FileSource): Bytes {
  const descriptor = openSync(path, 'r');
  try {
    const bytes = Buffer.allocUnsafe(byteCount);
    return bytes.subarray(0, readSync(descriptor, bytes, 0, byteCount, offset));
  } finally {
    closeSync(descriptor);
  }
}

function decompressBytes(
  decompress: typeof gunzipSync,
  bytes: Bytes,
  maxBytes: number
): Bytes {
  try {
    return decompress(bytes, {
      maxOutputLength: maxBytes,
      chunkSize: ZLIB_CHUNK_BYTES,
    });
  } catch (cause) {
    throw cause instanceof RangeError
      ? new FileError('too_large', `content exceeds ${maxBytes} bytes`)
      : new FileError('corrupt', 'compressed data is invalid', { cause });
  }
}

/** Decompresses `bytes` when they are gzip data, whatever the file's name. */
export function decompressContent(bytes: Bytes, limits: SizeLimits): Bytes {
  const isGzip = GZIP_SIGNATURE.equals(
    bytes.subarray(0, GZIP_SIGNATURE.length)
  );
  const content = isGzip
    ? decompressBytes(gunzipSync, bytes, limits.xmlBytes)
    : bytes;
  checkSize(
    content.length,
    hasFitSignature(content) ? limits.fitBytes : limits.xmlBytes
  );
  return content;
}

export function readContent(source: FileSource, limits: SizeLimits): Bytes {
  checkSize(source.byteCount, limits.xmlBytes);
  const bytes = source.isDeflated
    ? decompressBytes(inflateRawSync, readRange(source), limits.xmlBytes)
    : readRange(source);
  if (source.crc32 !== undefined && crc32(bytes) !== source.crc32) {
    throw new FileError('corrupt', 'CRC-32 of the ZIP entry does not match');
  }
  return decompressContent(bytes, limits);
}
