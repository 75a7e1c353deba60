// Collects what no page may do: log an error, throw, or leave loopback.

import type { BrowserContext } from '@playwright/test';
import { LOOPBACK_HOST } from '../../dev/stack/loopback';

// Chromium logs this for every 4xx, 5xx and lost request, handled or not.
const FAILED_REQUEST_PREFIX = 'Failed to load resource';

/** The returned list grows while the pages of `context` run. */
export function collectPageProblems(context: BrowserContext): string[] {
  const problems: string[] = [];
  context.on('console', message => {
    if (
      message.type() === 'error' &&
      !message.text().startsWith(FAILED_REQUEST_PREFIX)
    ) {
      problems.push(`Console error: ${message.text()}`);
    }
  });
  context.on('weberror', webError => {
    problems.push(`Uncaught error: ${webError.error().stack}`);
  });
  context.on('request', request => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== LOOPBACK_HOST) {
      problems.push(`Request outside loopback: ${request.url()}`);
    }
  });
  return problems;
}
