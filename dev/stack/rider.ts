// The test login: signs a rider in to a running stack without mail.

import type { Session } from '@quadrello/shared';
import { ApiClient } from './apiClient';
import { DevApiClient } from './devApi';

export interface Rider {
  id: string;
  email: string;
  sessionToken: string;
  api: ApiClient;
}

export async function signInRider(
  origin: string,
  email: string
): Promise<Rider> {
  const token = await new DevApiClient(origin).createSignInToken(email);
  const { sessionToken, user } = await new ApiClient(
    origin
  ).requestJson<Session>('POST', '/auth/verify', { token });
  return {
    id: user.id,
    email,
    sessionToken,
    api: new ApiClient(origin, sessionToken),
  };
}
