// Reads the URL parameters that several routers use.

import { idSchema, timeZoneQuerySchema } from '@quadrello/shared';
import type { Request } from 'express';
import { ApiError } from '../../errors';

/** An id of the wrong form names no record, so it is a 404 like any unknown id. */
export function parseIdParameter(parameter: unknown): string {
  const { data: id } = idSchema.safeParse(parameter);
  if (id === undefined) {
    throw new ApiError(404, 'not_found', 'id must be a UUID');
  }
  return id;
}

export function parseTimeZone(request: Pick<Request, 'query'>): string {
  return timeZoneQuerySchema.parse(request.query).timeZone;
}
