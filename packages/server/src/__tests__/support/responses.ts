// Assertions on API responses.

import type { ApiErrorCode } from '@quadrello/shared';
import type { Response } from 'supertest';
import { expect } from 'vitest';

export function expectError(
  response: Response,
  status: number,
  code: ApiErrorCode
) {
  expect({ status: response.status, code: response.body.error?.code }).toEqual({
    status,
    code,
  });
}
