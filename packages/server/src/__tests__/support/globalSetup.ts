// Runs once before the server's tests: checks PostgreSQL, and bundles the entries
// of threads and child processes, each of which would otherwise compile the source.

import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import type { TestProject } from 'vitest/node';
import { checkDatabaseConnection } from '../../../../../dev/database';
import { BUILD_OPTIONS } from '../../../buildOptions';

const PACKAGE_URL = new URL('../../../', import.meta.url);
const OUTPUT_URL = new URL('.output/', PACKAGE_URL);

export async function setup(project: TestProject) {
  await checkDatabaseConnection().catch(error => {
    console.error(error.message);
    process.exit(1);
  });

  await build({
    ...BUILD_OPTIONS,
    absWorkingDir: fileURLToPath(PACKAGE_URL),
    entryPoints: ['src/parserWorker.ts', 'src/jobs/__tests__/serverProcess.ts'],
    entryNames: '[name]',
    outdir: fileURLToPath(OUTPUT_URL),
  });
  project.provide('parserWorkerUrl', `${OUTPUT_URL}parserWorker.js`);
  project.provide('serverProcessUrl', `${OUTPUT_URL}serverProcess.js`);
}
