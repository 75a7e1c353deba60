// Tests of the faults that the in-memory backend can inject.

import { beforeEach, expect, it } from 'vitest';
import { FakeBackend } from '..';

const EMAIL = 'rider@example.com';

let backend;
let sessionToken;

function sendFeedback(signal?) {
  return backend.fetch('https://quadrello.test/api/feedback', {
    method: 'POST',
    headers: { Authorization: `Bearer ${sessionToken}` },
    body: JSON.stringify({ kind: 'idea', text: 'More tiles' }),
    signal,
  });
}

beforeEach(() => {
  backend = new FakeBackend();
  ({ sessionToken } = backend.createSession(EMAIL));
});

it('fails only `count` requests', async () => {
  backend.failRequests(503, 'unavailable', { count: 1 });
  expect((await sendFeedback()).status).toBe(503);
  expect((await sendFeedback()).status).toBe(201);
});

it('fails only requests to `route`', async () => {
  backend.failRequests(503, 'unavailable', { route: 'POST /rides' });
  expect((await sendFeedback()).status).toBe(201);
});

it('commits a request whose response is lost', async () => {
  backend.loseResponses();
  await expect(sendFeedback()).rejects.toThrow('Network request failed');
  expect(backend.getAccount(EMAIL).feedback).toHaveLength(1);
});

it('holds a delayed request until it is resumed', async () => {
  const resumeRequests = backend.delayRequests({ count: 1 });
  const delayedResponse = sendFeedback();
  await sendFeedback();
  expect(backend.getAccount(EMAIL).feedback).toHaveLength(1);
  resumeRequests();
  expect((await delayedResponse).status).toBe(201);
});

it('rejects a delayed request when its signal aborts', async () => {
  const controller = new AbortController();
  backend.delayRequests();
  const response = sendFeedback(controller.signal);
  controller.abort();
  await expect(response).rejects.toMatchObject({ name: 'AbortError' });
});

it('returns 401 after the sessions are revoked', async () => {
  backend.revokeSessions();
  expect((await sendFeedback()).status).toBe(401);
});
