// Strava's token endpoints. Each refresh rotates both tokens.

import express, { Router, type Response } from 'express';
import type { Account } from '../account';
import {
  CLIENT_ID,
  CLIENT_SECRET,
  type AccountRegistry,
} from '../accountRegistry';
import { sendJson } from '../http';
import { buildErrorBody } from './errorBody';

const TOKEN_LIFETIME_S = 6 * 60 * 60;
const BASIC_AUTHORIZATION = `Basic ${btoa(`${CLIENT_ID}:${CLIENT_SECRET}`)}`;

export function createTokenRouter(registry: AccountRegistry): Router {
  function issueTokens(account: Account, scopes: string[]): object {
    const expiresAtS =
      Math.floor(registry.getNowMs() / 1000) + TOKEN_LIFETIME_S;
    const grant = account.issueGrant(scopes, expiresAtS * 1000);
    return {
      token_type: 'Bearer',
      access_token: grant.accessToken,
      refresh_token: grant.refreshToken,
      expires_at: expiresAtS,
      expires_in: TOKEN_LIFETIME_S,
      scope: account.hasScopeInTokenResponse ? scopes.join(' ') : undefined,
    };
  }

  function exchangeCode(code: string, response: Response): void {
    const consent = registry.redeemCode(code);
    if (consent) {
      sendJson(response, {
        ...issueTokens(consent.account, consent.scopes),
        athlete: { id: BigInt(consent.account.id) },
      });
    } else {
      response
        .status(400)
        .json(buildErrorBody('Bad Request', 'AuthorizationCode', 'code'));
    }
  }

  function refreshTokens(refreshToken: string, response: Response): void {
    const account = registry.findByToken(refreshToken);
    if (account?.grant && account.grant.refreshToken === refreshToken) {
      sendJson(response, issueTokens(account, account.grant.scopes));
    } else {
      response
        .status(400)
        .json(buildErrorBody('Bad Request', 'RefreshToken', 'refresh_token'));
    }
  }

  const router = Router().use(express.urlencoded());

  router.use(({ body }, response, next) => {
    const account = registry.findByToken(body.refresh_token ?? body.token);
    if (account && account.tokenFailureCount > 0) {
      account.tokenFailureCount--;
      response.status(503).end();
    } else {
      next();
    }
  });

  router.post('/token', ({ body }, response) => {
    if (body.client_id !== CLIENT_ID) {
      response
        .status(400)
        .json(buildErrorBody('Bad Request', 'Application', 'client_id'));
    } else if (body.client_secret !== CLIENT_SECRET) {
      response
        .status(401)
        .json(buildErrorBody('Authorization Error', 'Application', ''));
    } else if (body.grant_type === 'authorization_code') {
      exchangeCode(body.code, response);
    } else {
      refreshTokens(body.refresh_token, response);
    }
  });

  router.post('/revoke', (request, response) => {
    if (request.get('Authorization') !== BASIC_AUTHORIZATION) {
      response.status(401).end();
      return;
    }
    const account = registry.findByToken(request.body.token);
    if (account) {
      account.grant = null;
    }
    response.end();
  });

  return router;
}
