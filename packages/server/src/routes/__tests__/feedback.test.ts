// Tests POST /feedback.

import { beforeEach, expect, it, vi } from 'vitest';
import { runDueJobs } from '../../__tests__/support/jobs';
import { expectError } from '../../__tests__/support/responses';
import { findTablesContaining } from '../../__tests__/support/tables';
import { setUpTestServer } from '../../__tests__/support/testServer';
import { createTestUser } from '../../__tests__/support/testUser';

const server = setUpTestServer({
  getEnvironment: () => ({ OPERATOR_EMAIL: 'operator@quadrello.test' }),
});
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

async function postFeedback(fields = {}) {
  const response = await user.api
    .post('/feedback')
    .send({ kind: 'problem', text: 'The map is blank', ...fields });
  await runDueJobs(server.context);
  return response;
}

it('stores the text', async () => {
  const response = await postFeedback({ text: 'Show the wind direction' });

  expect(response.status).toBe(201);
  expect(await findTablesContaining(server, 'wind direction')).toEqual([
    'public.feedback',
  ]);
});

it('mails plain text and the log to the operator', async () => {
  const { body } = await postFeedback({ text: '<b>Blank</b>', log: 'line 1' });

  expect(server.sentMails.at(-1)).toEqual({
    to: 'operator@quadrello.test',
    replyTo: user.email,
    subject: `Quadrello problem ${body.id}`,
    text: '<b>Blank</b>',
    attachments: [{ filename: 'log.txt', content: 'line 1' }],
  });
});

it('keeps the mail queued when it cannot be sent', async () => {
  vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(
    new Error()
  );

  const { body } = await postFeedback();

  expect(await findTablesContaining(server, body.id)).toContain(
    'graphile_worker._private_jobs'
  );
});

it('accepts the longest text and log in any characters', async () => {
  const response = await postFeedback({
    text: '€'.repeat(2000),
    log: '\u0001'.repeat(50_000),
  });

  expect(response.status).toBe(201);
});

it.each([
  ['a blank text', { text: ' ' }],
  ['a text of 2,001 characters', { text: 'a'.repeat(2001) }],
  ['an unknown kind', { kind: 'praise' }],
])('returns 422 for %s', async (_description, fields) => {
  expectError(await postFeedback(fields), 422, 'invalid_request');
});

it('returns 429 for the 21st message within an hour', async () => {
  await Promise.all(Array.from({ length: 20 }, () => postFeedback()));

  expectError(await postFeedback(), 429, 'rate_limited');
});
