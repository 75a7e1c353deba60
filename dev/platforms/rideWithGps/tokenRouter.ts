// The token endpoints of Ride with GPS, whose access tokens do not expire.

import express, { Router, type RequestHandler } from 'express';
import {
  CLIENT_ID,
  CLIENT_SECRET,
  type AccountRegistry,
} from '../accountRegistry';
import { sendJson } from '../http';

const requireClient: RequestHandler = ({ body }, response, next) => {
  if (body?.client_id === CLIENT_ID && body.client_secret === CLIENT_SECRET) {
    next();
  } else {
    response.status(401).json({ error: 'invalid_client' });
  }
};

export function createTokenRouter(registry: AccountRegistry): Router {
  const router = Router().use(express.json(), requireClient);

  router.post('/token.json', ({ body }, response) => {
    const consent = registry.redeemCode(body.code);
    if (!consent || consent.redirectUri !== body.redirect_uri) {
      response.status(400).json({ error: 'invalid_grant' });
      return;
    }
    sendJson(response, {
      access_token: consent.account.issueGrant([], Infinity).accessToken,
      token_type: 'Bearer',
      scope: 'user',
      created_at: Math.floor(registry.getNowMs() / 1000),
      user_id: BigInt(consent.account.id),
    });
  });

  router.post('/revoke.json', ({ body }, response) => {
    const account = registry.findByToken(body.token);
    if (account) {
      account.grant = null;
    }
    response.json({});
  });

  return router;
}
