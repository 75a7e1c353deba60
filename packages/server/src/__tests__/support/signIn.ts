// Signs in through the e-mail link, as a rider does.

import { randomUUID } from 'node:crypto';
import { sessionSchema } from '@quadrello/shared';
import type { TestServer } from './testServer';
import { createSessionClient } from './testUser';

export function generateEmail(domain = 'example.com') {
  return `${randomUUID()}@${domain}`;
}

export async function requestLinkToken(server: TestServer, body: object = {}) {
  await server.api
    .post('/auth/link')
    .send({ email: generateEmail(), ...body })
    .expect(204);
  return /#token=([\w-]+)/.exec(server.sentMails.at(-1).text)[1];
}

export async function signInByLink(server: TestServer, body: object = {}) {
  const token = await requestLinkToken(server, body);
  const response = await server.api.post('/auth/verify').send({ token });
  const session = sessionSchema.parse(response.body);
  return { ...session, api: createSessionClient(server, session.sessionToken) };
}
