// Starts the stack of `npm run dev` on free ports and a temporary database, and
// passes its addresses to the workers in E2E_STACK_URLS.

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase } from '../../dev/database';
import { Stack } from '../../dev/stack/stack';

export default async function startTestStack(): Promise<() => Promise<void>> {
  const database = await createTemporaryDatabase();
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'quadrello-e2e-'));
  const stack = new Stack({
    databaseUrl: database.url,
    outputDirectory,
    port: 0,
    logLevel: 'error',
    previewMode: 'built',
  });

  async function stopTestStack(): Promise<void> {
    await stack.stop();
    await database.drop();
    await rm(outputDirectory, { recursive: true });
  }

  try {
    process.env.E2E_STACK_URLS = JSON.stringify(await stack.start());
  } catch (error) {
    await stopTestStack();
    throw error;
  }
  return stopTestStack;
}
