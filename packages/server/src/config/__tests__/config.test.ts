// Tests the validation of environment variables.

import { readFileSync } from 'node:fs';
import dotenv from 'dotenv';
import { expect, it } from 'vitest';
import { parseConfig } from '../config';

const exampleEnvironment = dotenv.parse(
  readFileSync(new URL('../../../.env.example', import.meta.url))
);

it('applies defaults to the empty values of .env.example', () => {
  expect(parseConfig(exampleEnvironment)).toMatchObject({
    port: 3000,
    trustProxyHops: 0,
    googleClientIds: [],
    operatorEmail: undefined,
  });
});

it('removes the trailing slash of PUBLIC_URL', () => {
  const config = parseConfig({
    ...exampleEnvironment,
    PUBLIC_URL: 'https://example.com/',
  });

  expect(config.publicUrl).toBe('https://example.com');
});

it('names all missing variables at once', () => {
  expect(() => parseConfig({})).toThrow(
    /DATABASE_URL.*SMTP_URL.*MAIL_FROM.*PUBLIC_URL.*UPLOAD_DIRECTORY/s
  );
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/quadrello'],
  ['SMTP_URL', 'mail.example.com'],
  ['PUBLIC_URL', 'example.com'],
  ['PUBLIC_URL', 'https://example.com/quadrello'],
  ['PORT', 'http'],
  ['TRUST_PROXY_HOPS', 'true'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseConfig({ ...exampleEnvironment, [name]: value })).toThrow(
    name
  );
});
