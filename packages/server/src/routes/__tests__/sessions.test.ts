// Tests when a session is accepted and when it ends.

import { expect, it } from 'vitest';
import { expectError } from '../../__tests__/support/responses';
import { generateEmail, signInByLink } from '../../__tests__/support/signIn';
import { findTablesContaining } from '../../__tests__/support/tables';
import { setUpTestServer } from '../../__tests__/support/testServer';
import { MS_PER_DAY } from '../../services/durations';

const server = setUpTestServer();

it.each(['', 'Bearer', 'Bearer unknown', 'Basic YTpi'])(
  'returns 401 for the Authorization header %j',
  async header => {
    const response = await server.api
      .get('/account')
      .set('Authorization', header);

    expectError(response, 401, 'unauthorized');
  }
);

it('stores no plain session token', async () => {
  const { sessionToken } = await signInByLink(server);

  expect(await findTablesContaining(server, sessionToken)).toEqual([]);
});

it('revokes only the session that signs out', async () => {
  const email = generateEmail();
  const phone = await signInByLink(server, { email });
  const browser = await signInByLink(server, { email });

  await phone.api.delete('/auth/session').expect(204);

  await phone.api.get('/account').expect(401);
  await browser.api.get('/account').expect(200);
});

it('ends a session after a year without use', async () => {
  const { api } = await signInByLink(server);
  server.clock.advance(366 * MS_PER_DAY);

  await api.get('/account').expect(401);
});

it('extends a session that is in use', async () => {
  const { api } = await signInByLink(server);
  server.clock.advance(300 * MS_PER_DAY);
  await api.get('/account');
  server.clock.advance(300 * MS_PER_DAY);

  await api.get('/account').expect(200);
});
