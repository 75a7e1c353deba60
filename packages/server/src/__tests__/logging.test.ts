// Tests that logs describe requests and errors without personal data.

import { sql } from 'drizzle-orm';
import { beforeEach, expect, it, vi } from 'vitest';
import { setUpTestServer } from './support/testServer';
import { createTestUser } from './support/testUser';

const server = setUpTestServer();

beforeEach(() => {
  server.logLines.length = 0;
});

function waitForLogLine(message) {
  return vi.waitUntil(() =>
    server.logLines.find(line => JSON.parse(line).msg === message)
  );
}

it('logs the route pattern, and nothing else of URL or headers', async () => {
  const user = await createTestUser(server);

  await user.api.get('/tiles/8718/5685?ticket=secret');

  expect(JSON.parse(await waitForLogLine('request completed'))).toEqual({
    level: 30,
    time: expect.any(Number),
    pid: process.pid,
    hostname: expect.any(String),
    msg: 'request completed',
    method: 'GET',
    route: '/api/tiles/:x/:y',
    status: 404,
    durationMs: expect.any(Number),
  });
});

it('logs only the resource of a request that reaches no route', async () => {
  await server.api.get('/tiles/8718/5685');

  const logLine = await waitForLogLine('request completed');

  expect(JSON.parse(logLine)).toMatchObject({
    route: '/api/tiles',
    status: 401,
  });
});

it('logs the code of an SMTP error without the recipient', async () => {
  const email = 'rider@example.com';
  vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(
    Object.assign(new Error(`550 <${email}> rejected`), {
      code: 'EENVELOPE',
      rejected: [email],
    })
  );

  await server.api.post('/auth/link').send({ email });

  const logLine = await waitForLogLine('request failed');
  expect(logLine).toContain('EENVELOPE');
  expect(logLine).not.toContain(email);
});

it('logs a failed query without its parameters', async () => {
  const { database, logger } = server.context;
  const parameter = 'secret\n    at secret';

  await database
    .execute(sql`select ${parameter}::integer`)
    .catch(error => logger.error({ err: error }, 'query failed'));

  const logLine = await waitForLogLine('query failed');
  expect(logLine).toContain('select $1::integer');
  expect(logLine).not.toContain('secret');
});
