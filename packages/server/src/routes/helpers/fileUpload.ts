// Receives the `file` field of a multipart request, to disk or into memory.

import path from 'node:path';
import { promisify } from 'node:util';
import { BYTES_PER_MB } from '@quadrello/shared';
import type { Request, Response } from 'express';
import multer, { type StorageEngine } from 'multer';
import { ApiError } from '../../errors';
import { sanitizeFileName } from '../../services/imports/importEntry';

// Room for the boundaries, the part headers and a few small fields.
const MULTIPART_OVERHEAD_BYTES = 2 ** 16;
const MAX_FIELD_COUNT = 8;

function createTooLargeError(maxBytes: number): ApiError {
  return new ApiError(
    413,
    'too_large',
    `file exceeds the limit of ${maxBytes / BYTES_PER_MB} MB`
  );
}

function convertUploadError(error: unknown, maxBytes: number): unknown {
  if (error instanceof multer.MulterError) {
    return error.code === 'LIMIT_FILE_SIZE'
      ? createTooLargeError(maxBytes)
      : new ApiError(
          422,
          'invalid_request',
          `expected one file in the field "file": ${error.code}`
        );
  }
  const isDiskError = error instanceof Error && 'syscall' in error;
  return isDiskError
    ? error
    : new ApiError(
        400,
        'malformed_request',
        'multipart body is malformed or incomplete',
        { cause: error }
      );
}

async function receiveFile(
  request: Request,
  response: Response,
  storage: StorageEngine,
  maxBytes: number
): Promise<Express.Multer.File> {
  // multer reports a limit only after it has drained the whole request.
  if (
    Number(request.headers['content-length']) >
    maxBytes + MULTIPART_OVERHEAD_BYTES
  ) {
    throw createTooLargeError(maxBytes);
  }
  const middleware = multer({
    storage,
    limits: { fileSize: maxBytes, files: 1, fields: MAX_FIELD_COUNT },
    defParamCharset: 'utf8',
  }).single('file');
  try {
    await promisify(middleware)(request, response);
  } catch (error) {
    throw convertUploadError(error, maxBytes);
  }
  if (!request.file) {
    throw new ApiError(
      422,
      'invalid_request',
      'multipart field "file" is required'
    );
  }
  return request.file;
}

/** Returns the name that the client gave the file. */
export async function receiveFileToDisk(
  request: Request,
  response: Response,
  filePath: string,
  maxBytes: number
): Promise<string> {
  const storage = multer.diskStorage({
    destination: path.dirname(filePath),
    filename: (_request, _file, callback) =>
      callback(null, path.basename(filePath)),
  });
  const file = await receiveFile(request, response, storage, maxBytes);
  return sanitizeFileName(file.originalname);
}

export async function receiveFileInMemory(
  request: Request,
  response: Response,
  maxBytes: number
): Promise<{ fileName: string; content: Buffer }> {
  const file = await receiveFile(
    request,
    response,
    multer.memoryStorage(),
    maxBytes
  );
  return {
    fileName: sanitizeFileName(file.originalname),
    content: file.buffer,
  };
}
