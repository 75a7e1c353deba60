// Sends a JSON request in two steps, so that a test can act between the check of
// its session and the arrival of its body.

import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import { vi } from 'vitest';
import { sessions } from '../../db/schema/auth';
import { MS_PER_DAY } from '../../services/durations';
import { POLL_OPTIONS } from './jobs';
import type { TestServer } from './testServer';
import type { TestUser } from './testUser';

async function getLastSessionUseMs(server: TestServer, user: TestUser) {
  const [session] = await server.context.database
    .select()
    .from(sessions)
    .where(eq(sessions.userId, user.id));
  return session.lastUsedAt.getTime();
}

/** Resolves once the server has accepted the session. */
export async function openRequest(
  server: TestServer,
  user: TestUser,
  method: string,
  path: string
) {
  // A session records its use once a day, which shows that it has been checked.
  const previousUseMs = await getLastSessionUseMs(server, user);
  server.clock.advance(MS_PER_DAY);
  const request = http.request(`${server.url}/api${path}`, {
    method,
    headers: {
      Authorization: `Bearer ${user.sessionToken}`,
      'Content-Type': 'application/json',
    },
  });
  request.flushHeaders();
  await vi.waitUntil(
    async () => (await getLastSessionUseMs(server, user)) > previousUseMs,
    POLL_OPTIONS
  );

  return {
    async sendBody(body: object) {
      request.end(JSON.stringify(body));
      const [response] = await once(request, 'response');
      return { status: response.statusCode, body: await json(response) };
    },
  };
}
