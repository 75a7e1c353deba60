// Strava's OAuth endpoints.

import type { z } from 'zod';
import type { StravaConfig } from '../../../config/platformConfig';
import { checkStatus, sendRequest, type PlatformResponse } from '../http';
import { parseJson } from '../json';
import { PlatformError } from '../platformError';
import type { PlatformOAuth, PlatformTokens } from '../provider';
import { faultSchema, grantSchema, tokensSchema } from './schemas';

// read_all covers private routes; activity:read_all covers private activities
// and the points inside privacy zones.
const SCOPES = ['read', 'read_all', 'activity:read_all'];

/** Strava also answers 400 to a wrong client id, with resource `Application`. */
function isGrantRejected({ status, body }: PlatformResponse): boolean {
  return (
    status === 400 &&
    parseJson(body, faultSchema).errors.some(
      ({ resource }) => resource !== 'Application'
    )
  );
}

async function requestTokens(
  config: StravaConfig,
  parameters: Record<string, string>
): Promise<Buffer> {
  const response = await sendRequest(`${config.oauthUrl}/oauth/token`, {
    method: 'POST',
    body: new URLSearchParams({
      client_id: config.clientId,
      client_secret: config.clientSecret,
      ...parameters,
    }),
  });
  if (isGrantRejected(response)) {
    throw new PlatformError(
      'unauthorized',
      `Strava rejected the ${parameters.grant_type}`
    );
  }
  checkStatus(response);
  return response.body;
}

function convertTokens(body: z.infer<typeof tokensSchema>): PlatformTokens {
  return {
    accessToken: body.access_token,
    renewal: {
      refreshToken: body.refresh_token,
      expiresAtMs: body.expires_at * 1000,
    },
  };
}

export function createStravaOAuth(config: StravaConfig): PlatformOAuth {
  return {
    requiredScopes: SCOPES,

    buildAuthorizationUrl(redirectUri, state) {
      const query = new URLSearchParams({
        client_id: config.clientId,
        redirect_uri: redirectUri,
        response_type: 'code',
        // Shows the consent page again to a rider who deselected a scope.
        approval_prompt: 'force',
        scope: SCOPES.join(','),
        state,
      });
      return `${config.oauthUrl}/oauth/authorize?${query}`;
    },

    async exchangeCode(_redirectUri, code) {
      const body = await requestTokens(config, {
        grant_type: 'authorization_code',
        code,
      });
      const grant = parseJson(body, grantSchema);
      return {
        accountId: grant.athlete.id,
        tokens: convertTokens(grant),
        scope: grant.scope,
      };
    },

    async refreshTokens(refreshToken) {
      const body = await requestTokens(config, {
        grant_type: 'refresh_token',
        refresh_token: refreshToken,
      });
      return convertTokens(parseJson(body, tokensSchema));
    },

    async revokeTokens({ accessToken, renewal }) {
      const credentials = btoa(`${config.clientId}:${config.clientSecret}`);
      const response = await sendRequest(`${config.oauthUrl}/oauth/revoke`, {
        method: 'POST',
        headers: { Authorization: `Basic ${credentials}` },
        body: new URLSearchParams({
          token: renewal?.refreshToken ?? accessToken,
        }),
      });
      checkStatus(response);
    },
  };
}
