// Logs one line per request. It names the route pattern and never the URL,
// which can hold tile coordinates and credentials.

import type { Request, RequestHandler } from 'express';
import type { Logger } from 'pino';

const MOUNT_PATH_PATTERN = /^\/api\/[a-z]+(?=[/?]|$)/;

function getRoutePattern(request: Request): string {
  // request.baseUrl is no longer set once an error has left its router.
  const mountPath = MOUNT_PATH_PATTERN.exec(request.originalUrl)?.[0] ?? '';
  return `${mountPath}${request.route?.path ?? ''}`;
}

export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.on('close', () => {
      logger.info(
        {
          method: request.method,
          route: getRoutePattern(request),
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTimeMs),
        },
        response.writableFinished ? 'request completed' : 'request aborted'
      );
    });
    next();
  };
}
