// Creates signed-in users for tests.

import { randomUUID } from 'node:crypto';
import type { AccountUpdate } from '@quadrello/shared';
import supertest from 'supertest';
import { runTransaction } from '../../db/client';
import { findOrCreateUser, updateUser } from '../../services/account/users';
import { createSession } from '../../services/auth/sessions';
import type { TestServer } from './testServer';

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

/** Returns a client that sends `sessionToken`. Paths omit `/api`. */
export function createSessionClient(server: TestServer, sessionToken: string) {
  return supertest
    .agent(`${server.url}/api`)
    .set('Authorization', `Bearer ${sessionToken}`);
}

export async function createTestUser(
  server: TestServer,
  settings: AccountUpdate = {}
) {
  const email = `${randomUUID()}@example.com`;
  const { sessionToken, user } = await runTransaction(
    server.context.database,
    async transaction => {
      const userRow = await findOrCreateUser(transaction, email, 'en');
      await updateUser(transaction, userRow, settings);
      return createSession(transaction, userRow, server.clock.now());
    }
  );
  const api = createSessionClient(server, sessionToken);
  return { id: user.id, email, sessionToken, api };
}
