// Tests the settings of an account.

import { beforeEach, describe, expect, it } from 'vitest';
import { openRequest } from '../../__tests__/support/openRequest';
import { expectError } from '../../__tests__/support/responses';
import { setUpTestServer } from '../../__tests__/support/testServer';
import { createTestUser } from '../../__tests__/support/testUser';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

describe('PATCH /account', () => {
  it('stores only the given settings', async () => {
    const before = await user.api.get('/account');
    const update = { goalSquare: 200, healthSaveFields: ['workout', 'route'] };

    const response = await user.api.patch('/account').send(update);

    expect(response.body).toEqual({ ...before.body, ...update });
    await user.api.get('/account').expect(response.body);
  });

  it('returns a setting that another device changed during the request', async () => {
    const request = await openRequest(server, user, 'PATCH', '/account');
    await user.api.patch('/account').send({ hrUploadAllowed: true });

    const { body } = await request.sendBody({ goalSquare: 12 });

    expect(body).toMatchObject({ goalSquare: 12, hrUploadAllowed: true });
  });

  it('ignores fields that are not settings', async () => {
    const before = await user.api.get('/account');

    await user.api
      .patch('/account')
      .send({ email: 'other@example.com' })
      .expect(200);

    await user.api.get('/account').expect(before.body);
  });

  it.each([
    { goalSquare: 0 },
    { goalSquare: 201 },
    { locale: 'sv' },
    { hrUploadAllowed: 'yes' },
    { healthSaveFields: ['weight'] },
  ])('returns 422 for %j', async update => {
    expectError(
      await user.api.patch('/account').send(update),
      422,
      'invalid_request'
    );
  });
});
