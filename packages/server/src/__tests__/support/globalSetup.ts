// Runs once before the server's tests: checks PostgreSQL and bundles the parser.

import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import type { TestProject } from 'vitest/node';
import { checkDatabaseConnection } from '../../../../../dev/database';
import { BUILD_OPTIONS } from '../../../buildOptions';

const PARSER_SOURCE_URL = new URL('../../parserWorker.ts', import.meta.url);
const PARSER_BUNDLE_URL = new URL(
  '../../../.output/parserWorker.js',
  import.meta.url
);

export async function setup(project: TestProject) {
  await checkDatabaseConnection().catch(error => {
    console.error(error.message);
    process.exit(1);
  });

  // Otherwise every parser thread of every test file would compile the source.
  await build({
    ...BUILD_OPTIONS,
    entryPoints: [fileURLToPath(PARSER_SOURCE_URL)],
    outfile: fileURLToPath(PARSER_BUNDLE_URL),
  });
  project.provide('parserWorkerUrl', PARSER_BUNDLE_URL.href);
}
