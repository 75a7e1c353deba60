// Tests that the server answers 503 during a database outage, and recovers.

import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { runTransaction } from '../db/client';
import { isDatabaseUnavailable } from '../db/errors';
import { expectError } from './support/responses';
import { setUpTestServer } from './support/testServer';
import { createTestUser } from './support/testUser';
import { buildRideUpload } from './support/tracks';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

afterEach(() => server.temporaryDatabase.endOutage());

it('reports health only while the database answers', async () => {
  await server.api.get('/health').expect(200);

  await server.temporaryDatabase.startOutage();

  expectError(await server.api.get('/health'), 503, 'unavailable');
});

it('returns 503, not 401, when the session cannot be read', async () => {
  await server.temporaryDatabase.startOutage();

  expectError(await user.api.get('/score'), 503, 'unavailable');
});

it('returns 503 when the rate limit cannot be read', async () => {
  await server.temporaryDatabase.startOutage();

  const response = await server.api
    .post('/auth/link')
    .send({ email: user.email });

  expectError(response, 503, 'unavailable');
});

it('accepts a retried upload after the outage', async () => {
  const upload = buildRideUpload();
  await server.temporaryDatabase.startOutage();
  await user.api.post('/rides').send(upload).expect(503);

  await server.temporaryDatabase.endOutage();

  await user.api.post('/rides').send(upload).expect(201);
});

it('classifies a connection lost inside a transaction as unavailable', async () => {
  const result = runTransaction(server.context.database, async transaction => {
    await server.temporaryDatabase.startOutage();
    await transaction.execute(sql`select pg_sleep(10)`);
  });

  await expect(result).rejects.toSatisfy(isDatabaseUnavailable);
});

it('does not classify an invalid statement as unavailable', async () => {
  const result = server.context.database.execute(sql`select 1 / 0`);

  await expect(result).rejects.not.toSatisfy(isDatabaseUnavailable);
});
