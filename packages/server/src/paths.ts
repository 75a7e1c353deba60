// Locations of files that the server reads at run time. This module must stay
// directly in src/, so that the same paths hold for the bundle in dist/.

import { fileURLToPath } from 'node:url';

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export const MIGRATIONS_DIRECTORY = resolvePath('../drizzle');
export const WEBSITE_DIRECTORY = resolvePath('../../web/dist');
