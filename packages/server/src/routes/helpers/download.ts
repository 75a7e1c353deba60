// Sends a stream as a file download.

import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';

interface Download {
  fileName: string;
  mediaType: string;
  content: Readable;
}

export async function sendDownload(
  response: Response,
  { fileName, mediaType, content }: Download
): Promise<void> {
  response.attachment(fileName).type(mediaType);
  await pipeline(content, response).catch((error: NodeJS.ErrnoException) => {
    // A download that the client cancels is no server error.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error;
    }
  });
}
