// Tests the time limit on the request body of a client without a session.

import { once } from 'node:events';
import http from 'node:http';
import { setImmediate } from 'node:timers/promises';
import express from 'express';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import {
  limitSignedOutBodyTime,
  SIGNED_OUT_BODY_TIMEOUT_MS,
} from '../signedOutBodyTimeout';

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
});

afterEach(() => {
  vi.useRealTimers();
});

/** Sends one byte of a body, and returns the server's side of the exchange. */
async function startRequest({ contentLength }) {
  const app = express().use(limitSignedOutBodyTime, () => undefined);
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  http
    .request(`http://127.0.0.1:${server.address().port}`, {
      method: 'POST',
      headers: { 'Content-Length': contentLength },
    })
    .on('error', () => undefined)
    .write('{');
  const [request, response] = await once(server, 'request');
  await once(request, 'readable');
  // The HTTP parser marks the request complete after it has emitted the byte.
  await setImmediate();
  return { socket: request.socket, response };
}

it('closes the connection when the body is incomplete', async () => {
  const { socket } = await startRequest({ contentLength: 2 });

  vi.advanceTimersByTime(SIGNED_OUT_BODY_TIMEOUT_MS);

  expect(socket.destroyed).toBe(true);
});

it('closes the connection when the body continues after a 401', async () => {
  const { socket, response } = await startRequest({ contentLength: 2 });
  await once(response.sendStatus(401), 'close');

  vi.advanceTimersByTime(SIGNED_OUT_BODY_TIMEOUT_MS);

  expect(socket.destroyed).toBe(true);
});

it('keeps the connection of a signed-in client', async () => {
  const { socket, response } = await startRequest({ contentLength: 2 });
  response.locals.user = {};

  vi.advanceTimersByTime(SIGNED_OUT_BODY_TIMEOUT_MS);

  expect(socket.destroyed).toBe(false);
});

it('keeps the connection when only the response is slow', async () => {
  const { socket } = await startRequest({ contentLength: 1 });

  vi.advanceTimersByTime(SIGNED_OUT_BODY_TIMEOUT_MS);

  expect(socket.destroyed).toBe(false);
});
