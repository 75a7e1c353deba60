// The OAuth endpoints of Ride with GPS, which has no scopes and no token expiry.

import type { RideWithGpsConfig } from '../../../config/platformConfig';
import { checkStatus, sendRequest, type PlatformResponse } from '../http';
import { parseJson } from '../json';
import type { PlatformOAuth } from '../provider';
import { grantSchema } from './schemas';

function postAsClient(
  config: RideWithGpsConfig,
  path: string,
  parameters: Record<string, string>
): Promise<PlatformResponse> {
  return sendRequest(`${config.url}${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      client_id: config.clientId,
      client_secret: config.clientSecret,
      ...parameters,
    }),
  });
}

export function createRideWithGpsOAuth(
  config: RideWithGpsConfig
): PlatformOAuth {
  return {
    requiredScopes: [],

    buildAuthorizationUrl(redirectUri, state) {
      const query = new URLSearchParams({
        client_id: config.clientId,
        redirect_uri: redirectUri,
        response_type: 'code',
        state,
      });
      return `${config.url}/oauth/authorize?${query}`;
    },

    async exchangeCode(redirectUri, code) {
      const response = await postAsClient(config, '/oauth/token.json', {
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
      });
      checkStatus(response, { 400: 'unauthorized' });
      const grant = parseJson(response.body, grantSchema);
      return {
        accountId: grant.user_id,
        tokens: { accessToken: grant.access_token, renewal: null },
      };
    },

    async revokeTokens({ accessToken }) {
      const response = await postAsClient(config, '/oauth/revoke.json', {
        token: accessToken,
      });
      checkStatus(response);
    },
  };
}
