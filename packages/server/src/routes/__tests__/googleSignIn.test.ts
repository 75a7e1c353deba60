// Tests POST /auth/google against a local issuer of signing keys.

import { randomUUID } from 'node:crypto';
import express from 'express';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, describe, expect, it } from 'vitest';
import { expectError } from '../../__tests__/support/responses';
import { generateEmail, signInByLink } from '../../__tests__/support/signIn';
import { setUpTestServer } from '../../__tests__/support/testServer';
import { createSessionClient } from '../../__tests__/support/testUser';
import { startHttpServer } from '../../httpServer';
import {
  createGoogleKeyResolver,
  signInWithGoogle,
} from '../../services/auth/googleSignIn';

const keyPair = await generateKeyPair('RS256');
const keySet = {
  keys: [{ ...(await exportJWK(keyPair.publicKey)), kid: '1' }],
};
const issuer = await startHttpServer(
  express().get('/certs', (_request, response) => response.json(keySet)),
  { host: '127.0.0.1', port: 0 }
);
const issuerUrl = `http://127.0.0.1:${issuer.port}`;
afterAll(() => issuer.stop());

const server = setUpTestServer({
  getEnvironment: () => ({ GOOGLE_CLIENT_IDS: 'web-client, ios-client' }),
  getOverrides: () => ({ googleJwksUrl: `${issuerUrl}/certs` }),
});

function buildClaims(overrides = {}) {
  return {
    iss: 'https://accounts.google.com',
    aud: 'ios-client',
    exp: Math.floor(Date.now() / 1000) + 3600,
    sub: randomUUID(),
    email: generateEmail('gmail.com'),
    email_verified: true,
    ...overrides,
  };
}

function signIdToken(overrides, { key = keyPair.privateKey, kid = '1' } = {}) {
  return new SignJWT(buildClaims(overrides))
    .setProtectedHeader({ alg: 'RS256', kid })
    .sign(key);
}

function postIdToken(idToken) {
  return server.api.post('/auth/google').send({ idToken });
}

async function signInWithClaims(overrides) {
  return postIdToken(await signIdToken(overrides));
}

describe('account lookup', () => {
  it('creates an account and a session for a Gmail address', async () => {
    const { body } = await signInWithClaims({ email: 'New.Rider@gmail.com' });

    const account = await createSessionClient(server, body.sessionToken).get(
      '/account'
    );

    expect(account.body.email).toBe('new.rider@gmail.com');
  });

  it('links a Workspace address to its existing account', async () => {
    const { user } = await signInByLink(server);

    const response = await signInWithClaims({
      email: user.email,
      hd: 'example.com',
    });

    expect(response.body.user.id).toBe(user.id);
  });

  it('finds a known subject after its address has changed', async () => {
    const sub = randomUUID();
    const first = await signInWithClaims({ sub });

    const second = await signInWithClaims({ sub, email: generateEmail() });

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it.each([
    ['a third-party address', { email: 'rider@example.com' }],
    ['a domain that only ends in gmail.com', { email: 'rider@notgmail.com' }],
    ['an unverified address', { hd: 'example.com', email_verified: false }],
  ])('requires the e-mail link for %s', async (_description, claims) => {
    expectError(await signInWithClaims(claims), 403, 'email_link_required');
  });
});

describe('token verification', () => {
  it.each([
    ['another audience', { aud: 'other-client' }],
    ['another issuer', { iss: 'https://issuer.example.com' }],
    ['a past expiry', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('returns 401 for a token with %s', async (_description, claims) => {
    expectError(await signInWithClaims(claims), 401, 'invalid_google_token');
  });

  it('returns 401 for a token signed with another key', async () => {
    const { privateKey } = await generateKeyPair('RS256');
    const idToken = await signIdToken({}, { key: privateKey });

    expectError(await postIdToken(idToken), 401, 'invalid_google_token');
  });

  it('returns 401 for an unknown key id', async () => {
    const idToken = await signIdToken({}, { kid: 'unknown' });

    expectError(await postIdToken(idToken), 401, 'invalid_google_token');
  });

  it('returns 401 for an unsigned token', async () => {
    const idToken = new UnsecuredJWT(buildClaims()).encode();

    expectError(await postIdToken(idToken), 401, 'invalid_google_token');
  });

  it('throws unavailable when the keys cannot be fetched', async () => {
    const resolveKey = createGoogleKeyResolver(`${issuerUrl}/missing`);
    const idToken = await signIdToken({});

    await expect(
      signInWithGoogle(server.context, resolveKey, { idToken })
    ).rejects.toMatchObject({ status: 503, code: 'unavailable' });
  });

  it('throws google_disabled without client ids', async () => {
    const config = { ...server.context.config, googleClientIds: [] };
    const resolveKey = createGoogleKeyResolver(`${issuerUrl}/certs`);
    const idToken = await signIdToken({});

    await expect(
      signInWithGoogle({ ...server.context, config }, resolveKey, { idToken })
    ).rejects.toMatchObject({ status: 403, code: 'google_disabled' });
  });
});
