// Tests that no task waits for ever when the parser threads fail.

import { availableParallelism } from 'node:os';
import { expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../../../logger';
import { createParserPool } from '../parserPool';

function createTestPool(workerFileName) {
  const pool = createParserPool(
    new URL(workerFileName, import.meta.url),
    createLogger('silent')
  );
  onTestFinished(() => pool.close());
  return pool;
}

it('runs a waiting task after every thread has died', async () => {
  const pool = createTestPool('exitingWorker.js');
  const results = await Promise.allSettled(
    Array.from({ length: availableParallelism() + 1 }, () =>
      pool.parseRoute(new Uint8Array())
    )
  );
  expect(results.at(-1).reason.message).toMatch('worker exited');
});

it('rejects a task when the worker module is missing', async () => {
  const pool = createTestPool('missingWorker.js');
  await expect(pool.parseRoute(new Uint8Array())).rejects.toThrow(
    'missingWorker.js'
  );
});
