// Limits the time in which a client without a session may send its body. The HTTP
// server has no such limit, and reads the rest of a body even after a 401.

import type { RequestHandler } from 'express';
import { hasSession } from './authenticate';

// A session check can wait this long for a database connection.
export const SIGNED_OUT_BODY_TIMEOUT_MS = 30_000;

/** Closing at once would hide the 401 from clients that read only after sending. */
export const limitSignedOutBodyTime: RequestHandler = (
  request,
  response,
  next
) => {
  const timeout = setTimeout(() => {
    if (!request.complete && !hasSession(response)) {
      request.socket.destroy();
    }
  }, SIGNED_OUT_BODY_TIMEOUT_MS).unref();
  request.once('close', () => clearTimeout(timeout));
  next();
};
