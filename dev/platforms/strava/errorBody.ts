// The body of Strava's error responses.

export function buildErrorBody(
  message: string,
  resource: string,
  field: string,
  code = 'invalid'
): object {
  return { message, errors: [{ resource, field, code }] };
}
