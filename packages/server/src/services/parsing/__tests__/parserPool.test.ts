// Tests of the parser pool when its threads die.

import { availableParallelism } from 'node:os';
import { expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../../../logger';
import { createParserPool } from '../parserPool';

const EXITING_WORKER_URL = new URL(
  'data:text/javascript,export const parseRoute = () => process.exit(1)'
);

it('settles waiting tasks after every thread has died', async () => {
  const pool = createParserPool(EXITING_WORKER_URL, createLogger('silent'));
  onTestFinished(() => pool.close());
  const results = await Promise.allSettled(
    Array.from({ length: availableParallelism() + 1 }, () =>
      pool.parseRoute(new Uint8Array())
    )
  );
  expect(results.at(-1).reason.message).toMatch('worker exited');
});
