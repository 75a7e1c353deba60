// Locations of files that the server reads at run time. This module must stay
// directly in src/, so that the same paths hold for the bundle in dist/.

import { fileURLToPath } from 'node:url';

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export const MIGRATIONS_DIRECTORY = resolvePath('../drizzle');
export const WEBSITE_DIRECTORY = resolvePath('../../web/dist');

/** Exists only in dist/. A server that runs from source is given another URL. */
export const PARSER_WORKER_URL = new URL('parserWorker.js', import.meta.url);
