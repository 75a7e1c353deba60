// Gives the in-memory backend and the real server one interface for the
// contract suite.

import { setUpTestServer } from '@quadrello/server/src/__tests__/support/testServer';
import { FakeBackend } from '..';
import { ApiClient } from '../../stack/apiClient';

interface ContractBackend {
  name: string;
  createClient(sessionToken?: string): ApiClient;
  getLinkToken(email: string): string | undefined;
}

export function createInMemoryBackend(): ContractBackend {
  const backend = new FakeBackend();
  return {
    name: 'in-memory backend',
    createClient: sessionToken =>
      new ApiClient('https://quadrello.test', sessionToken, backend.fetch),
    getLinkToken: email => backend.getLinkToken(email),
  };
}

export function setUpRealBackend(): ContractBackend {
  const server = setUpTestServer();
  return {
    name: 'real server',
    createClient: sessionToken => new ApiClient(server.url, sessionToken),
    getLinkToken: email =>
      server.sentMails
        .findLast(mail => mail.to === email)
        ?.text.match(/#token=([\w-]+)/)?.[1],
  };
}
