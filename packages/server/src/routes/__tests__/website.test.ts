// Tests how the website and the app-link association files are served.

import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';
import { expectError } from '../../__tests__/support/responses';
import { setUpTestServer } from '../../__tests__/support/testServer';
import { createTestUser } from '../../__tests__/support/testUser';

const INDEX_HTML = '<!doctype html><title>Quadrello</title>';

const websiteDirectory = await mkdtemp(path.join(tmpdir(), 'quadrello-web-'));
await mkdir(path.join(websiteDirectory, 'assets'));
await writeFile(path.join(websiteDirectory, 'index.html'), INDEX_HTML);
await writeFile(path.join(websiteDirectory, 'assets/index-1a2b.js'), '');
afterAll(() => rm(websiteDirectory, { recursive: true }));

const server = setUpTestServer({
  getEnvironment: () => ({
    PUBLIC_URL: 'http://localhost:3000',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERTIFICATE_FINGERPRINTS: 'aa:01,BB:02',
  }),
  getOverrides: () => ({ websiteDirectory }),
});

function getPath(urlPath) {
  return supertest(server.url).get(urlPath);
}

describe('website', () => {
  it.each(['/', '/sign-in', '/privacy'])(
    'serves index.html at %s',
    async urlPath => {
      await getPath(urlPath)
        .expect('Cache-Control', 'no-cache')
        .expect(200, INDEX_HTML);
    }
  );

  it('serves index.html with status 404 at an unknown path', async () => {
    await getPath('/no/such/page').expect(404, INDEX_HTML);
  });

  it('lets browsers cache hashed assets', async () => {
    await getPath('/assets/index-1a2b.js')
      .expect('Cache-Control', /immutable/)
      .expect(200);
  });

  it('returns 400 for an invalid percent-encoding', async () => {
    expectError(await getPath('/%E0%A4%A'), 400, 'malformed_request');
  });

  it('returns a JSON error for an unknown API path', async () => {
    const user = await createTestUser(server);

    expectError(await user.api.get('/unknown'), 404, 'not_found');
  });

  it('allows only same-origin content, without an upgrade to HTTPS', async () => {
    await getPath('/').expect(
      'Content-Security-Policy',
      "default-src 'self';base-uri 'none';form-action 'self';frame-ancestors 'none';object-src 'none'"
    );
  });
});

describe('association files', () => {
  it('lets the iOS app open only the app sign-in page', async () => {
    const { body } = await getPath('/.well-known/apple-app-site-association');

    expect(body.applinks.details).toEqual([
      {
        appIDs: ['ABCDE12345.app.quadrello'],
        components: [{ '/': '/sign-in' }],
      },
    ]);
  });

  it('lists the Android fingerprints in upper case', async () => {
    const { body } = await getPath('/.well-known/assetlinks.json');

    expect(body[0].target).toEqual({
      namespace: 'android_app',
      package_name: 'app.quadrello',
      sha256_cert_fingerprints: ['AA:01', 'BB:02'],
    });
  });
});
