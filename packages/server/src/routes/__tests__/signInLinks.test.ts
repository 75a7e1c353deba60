// Tests sign-in by e-mail link, and its rate limits.

import { describe, expect, it, beforeEach, vi } from 'vitest';
import { expectError } from '../../__tests__/support/responses';
import {
  generateEmail,
  requestLinkToken,
  signInByLink,
} from '../../__tests__/support/signIn';
import { findTablesContaining } from '../../__tests__/support/tables';
import { setUpTestServer } from '../../__tests__/support/testServer';
import { rateLimits } from '../../db/schema/auth';
import { deleteExpiredCredentials } from '../../services/auth/expiredCredentials';
import { MS_PER_MINUTE } from '../../services/durations';

const server = setUpTestServer();
const proxiedServer = setUpTestServer({
  getEnvironment: () => ({ TRUST_PROXY_HOPS: '1' }),
});

beforeEach(async () => {
  await server.context.database.delete(rateLimits);
  await proxiedServer.context.database.delete(rateLimits);
});

function requestLink(email) {
  return server.api.post('/auth/link').send({ email });
}

function requestForwardedLink(targetServer, forwardedFor) {
  return targetServer.api
    .post('/auth/link')
    .set('X-Forwarded-For', forwardedFor)
    .send({ email: generateEmail() });
}

function verifyToken(token) {
  return server.api.post('/auth/verify').send({ token });
}

function sendRepeatedly(requestCount, sendRequest) {
  return Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index))
  );
}

describe('POST /auth/link', () => {
  it('mails a link to the app sign-in page', async () => {
    await requestLink('rider@example.com').expect(204);

    expect(server.sentMails.at(-1)).toMatchObject({
      to: 'rider@example.com',
      text: expect.stringMatching(
        /https:\/\/quadrello\.test\/sign-in#token=[\w-]{43}\s/
      ),
    });
  });

  it('links to the website sign-in page for the web client', async () => {
    const token = await requestLinkToken(server, { client: 'web' });

    expect(server.sentMails.at(-1).text).toContain(
      `/web-sign-in#token=${token}`
    );
  });

  it('writes the mail in the requested language', async () => {
    await requestLinkToken(server, { locale: 'de-AT' });

    expect(server.sentMails.at(-1).subject).toBe(
      'Dein Anmeldelink für Quadrello'
    );
  });

  it.each([
    '',
    'rider',
    'a@example.com, b@example.com',
    'a@example.com\nBcc: b',
  ])('returns 422 for the address %j', async email => {
    expectError(await requestLink(email), 422, 'invalid_request');
  });

  it('stores no plain token', async () => {
    const token = await requestLinkToken(server);

    expect(await findTablesContaining(server, token)).toEqual([]);
  });

  it('returns 503 when the mail cannot be sent', async () => {
    vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(
      new Error()
    );

    expectError(await requestLink(generateEmail()), 503, 'unavailable');
  });
});

describe('sign-in rate limits', () => {
  it('returns 429 for the sixth link to one address', async () => {
    await sendRepeatedly(5, () => requestLink('a@example.com').expect(204));

    const response = await requestLink(' A@Example.com');

    expectError(response, 429, 'rate_limited');
    expect(Number(response.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('does not count mails that could not be sent', async () => {
    const sendMail = vi.spyOn(server.context.mailer, 'sendMail');
    sendMail.mockRejectedValue(new Error());
    await sendRepeatedly(5, () => requestLink('a@example.com').expect(503));
    sendMail.mockRestore();

    await requestLink('a@example.com').expect(204);
  });

  it('ignores X-Forwarded-For unless a proxy is configured', async () => {
    await sendRepeatedly(60, index =>
      requestForwardedLink(server, `192.0.2.${index}`).expect(204)
    );

    await requestForwardedLink(server, '192.0.2.200').expect(429);
  });

  it('limits the address that the proxy appended', async () => {
    await sendRepeatedly(60, index =>
      requestForwardedLink(
        proxiedServer,
        `192.0.2.${index}, 198.51.100.1`
      ).expect(204)
    );

    await requestForwardedLink(proxiedServer, '198.51.100.1').expect(429);
    await requestForwardedLink(proxiedServer, '198.51.100.2').expect(204);
  });

  it('stores no IP address', async () => {
    await requestForwardedLink(proxiedServer, '198.51.100.3').expect(204);

    expect(await findTablesContaining(proxiedServer, '198.51.100.3')).toEqual(
      []
    );
  });
});

describe('POST /auth/verify', () => {
  it('creates an account with heart rate and health saving off', async () => {
    const email = generateEmail();
    const token = await requestLinkToken(server, { email, locale: 'pl' });

    const response = await verifyToken(token);

    expect(response.body.user).toEqual({
      id: expect.any(String),
      email,
      locale: 'pl',
      goalSquare: 10,
      hrUploadAllowed: false,
      healthSaveFields: [],
      createdAt: expect.any(String),
    });
  });

  it('finds the account regardless of case and surrounding spaces', async () => {
    const first = await signInByLink(server, { email: 'case@example.com' });
    const second = await signInByLink(server, { email: ' CASE@example.com ' });

    expect(second.user.id).toBe(first.user.id);
  });

  it('accepts a token once, also under concurrent use', async () => {
    const token = await requestLinkToken(server);

    const responses = await sendRepeatedly(3, () => verifyToken(token));

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 401, 401,
    ]);
  });

  it('creates one account when two links are used concurrently', async () => {
    const email = generateEmail();
    const tokens = [
      await requestLinkToken(server, { email }),
      await requestLinkToken(server, { email }),
    ];

    const [first, second] = await Promise.all(tokens.map(verifyToken));

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it('accepts a token after 14 minutes', async () => {
    const token = await requestLinkToken(server);
    server.clock.advance(14 * MS_PER_MINUTE);

    await verifyToken(token).expect(200);
  });

  it('returns 401 after 15 minutes', async () => {
    const token = await requestLinkToken(server);
    server.clock.advance(15 * MS_PER_MINUTE);

    expectError(await verifyToken(token), 401, 'invalid_link');
  });
});

describe('deleteExpiredCredentials', () => {
  it('removes the address of a link that was never used', async () => {
    const email = generateEmail();
    await requestLink(email).expect(204);
    server.clock.advance(16 * MS_PER_MINUTE);

    await deleteExpiredCredentials(server.context);

    expect(await findTablesContaining(server, email)).toEqual([]);
  });

  it('keeps valid links and sessions', async () => {
    const { api } = await signInByLink(server);
    const token = await requestLinkToken(server);

    await deleteExpiredCredentials(server.context);

    await api.get('/account').expect(200);
    await verifyToken(token).expect(200);
  });
});
