// Submits a stand-in's consent page without a browser.

import {
  connectionCompletionSchema,
  type ConnectionCompletion,
} from '@quadrello/shared';

/** Returns the body for POST /connections/:platform/complete. */
export async function approveAuthorization(
  authorizationUrl: string,
  accountName: string,
  deselectedScope?: string
): Promise<ConnectionCompletion> {
  const requestedScopes =
    new URL(authorizationUrl).searchParams.get('scope')?.split(',') ?? [];
  const response = await fetch(authorizationUrl, {
    method: 'POST',
    redirect: 'manual',
    body: new URLSearchParams([
      ['account', accountName],
      ['decision', 'approve'],
      ...requestedScopes
        .filter(scope => scope !== deselectedScope)
        .map((scope): [string, string] => ['scope', scope]),
    ]),
  });
  const callbackUrl = response.headers.get('Location');
  if (callbackUrl === null) {
    throw new Error(`The consent page returned status ${response.status}`);
  }
  return connectionCompletionSchema.parse(
    Object.fromEntries(new URL(callbackUrl).searchParams)
  );
}
