// Which refresh failures the Strava client attributes to the rider's token.

import { afterAll, expect, it } from 'vitest';
import {
  CLIENT_ID,
  CLIENT_SECRET,
} from '../../../../../../../dev/platforms/accountRegistry';
import { startStravaStandIn } from '../../../../../../../dev/platforms/strava/standIn';
import { createStravaOAuth } from '../oauth';

const standIn = await startStravaStandIn({ activities: [], routes: [] });
afterAll(() => standIn.close());

it.each([
  ['refresh token', 'unauthorized', {}],
  ['client id', 'unavailable', { clientId: 'wrong' }],
  ['client secret', 'unavailable', { clientSecret: 'wrong' }],
])('reports a wrong %s as %s', async (_, expectedCode, overrides) => {
  const oauth = createStravaOAuth({
    clientId: CLIENT_ID,
    clientSecret: CLIENT_SECRET,
    oauthUrl: standIn.url,
    apiUrl: standIn.url,
    webhookToken: null,
    ...overrides,
  });

  await expect(oauth.refreshTokens?.('wrong')).rejects.toMatchObject({
    code: expectedCode,
  });
});
