// Security headers. Pages may load nothing inline and nothing from other origins.

import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function setSecurityHeaders(publicUrl: string): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      // The defaults add upgrade-insecure-requests, which breaks plain HTTP.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
      },
    },
    strictTransportSecurity: publicUrl.startsWith('https:'),
  });
}
