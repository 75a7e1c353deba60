// Validates environment variables against a schema.

import { z } from 'zod';

/** Throws an error that names every invalid variable, but none of the values. */
export function parseVariables<Variables>(
  schema: z.ZodType<Variables>,
  environment: NodeJS.ProcessEnv
): Variables {
  const result = schema.safeParse(environment, {
    error: issue => (issue.input === undefined ? 'must be set' : undefined),
  });
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
