// Forwards requests to the real server. A browser cannot follow a redirect to
// the app's URL scheme, so that one goes to the preview's app-link page.

import { APP_LINKS } from '@quadrello/shared';
import type { RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { PREVIEW_PATH } from './devApi';
import { LOOPBACK_HOST } from './loopback';

export function createServerProxy(serverPort: number): RequestHandler {
  return createProxyMiddleware({
    target: `http://${LOOPBACK_HOST}:${serverPort}`,
    on: {
      proxyRes({ headers }) {
        if (headers.location?.startsWith(APP_LINKS.connectionCallback)) {
          headers.location = `${PREVIEW_PATH}appLink.html#${encodeURIComponent(headers.location)}`;
        }
      },
    },
  });
}
