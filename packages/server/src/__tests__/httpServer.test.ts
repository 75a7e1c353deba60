// Tests the graceful shutdown of the HTTP server.

import supertest from 'supertest';
import { expect, it, vi } from 'vitest';
import { startHttpServer } from '../httpServer';

it('lets a running request finish before it stops', async () => {
  const handleRequest = vi.fn();
  const server = await startHttpServer(handleRequest, {
    host: '127.0.0.1',
    port: 0,
  });
  const responseText = supertest(`http://127.0.0.1:${server.port}`)
    .get('/')
    .then(({ text }) => text);
  const [, response] = await vi.waitUntil(
    () => handleRequest.mock.lastCall,
    10_000
  );

  const shutdown = server.stop();
  response.end('complete');
  await shutdown;

  expect(await responseText).toBe('complete');
});
