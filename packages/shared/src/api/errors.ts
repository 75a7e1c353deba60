// Error codes of the HTTP API. Clients translate `code` and never show `message`.

import { z } from 'zod';

export const API_ERROR_CODES = [
  'malformed_request',
  'invalid_request',
  'unauthorized',
  'not_found',
  'rate_limited',
  'unavailable',
  'internal',
  'invalid_link',
  'invalid_google_token',
  'google_disabled',
  'email_link_required',
  'ride_id_conflict',
  'ride_deleted',
  'too_short',
  'too_large',
  'unsupported',
  'corrupt',
  'no_route_line',
  'route_too_long',
  'route_too_many_points',
  'invalid_oauth_state',
  'authorization_failed',
  'missing_scope',
  'reconnect_required',
] as const;
export type ApiErrorCode = (typeof API_ERROR_CODES)[number];

export const errorResponseSchema = z.object({
  error: z.object({ code: z.enum(API_ERROR_CODES), message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
