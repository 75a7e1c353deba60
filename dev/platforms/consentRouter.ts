// A stand-in's OAuth consent page: approve, deny or deselect a scope.

import { PLATFORM_NAMES, type Platform } from '@quadrello/shared';
import escapeHtml from 'escape-html';
import express, { Router, type RequestHandler } from 'express';
import {
  CLIENT_ID,
  DEFAULT_ACCOUNT_NAME,
  type AccountRegistry,
} from './accountRegistry';
import { renderPage } from './page';

const SCOPE_LABELS: Record<string, string> = {
  read: 'View your public profile',
  read_all: 'View your private routes',
  'activity:read_all': 'View all your activities',
};

function renderScope(scope: string): string {
  return `<label class="scope">
      <input type="checkbox" name="scope" value="${escapeHtml(scope)}" checked>
      ${escapeHtml(SCOPE_LABELS[scope] ?? scope)}
    </label>`;
}

function renderConsentPage(platform: Platform, scopes: string[]): string {
  return renderPage(
    platform,
    `Connect Quadrello to ${PLATFORM_NAMES[platform]}`,
    `<p>Quadrello will be able to read your rides and routes. Any account name works here.</p>
    <form method="post">
      <label>Account <input type="text" name="account" value="${DEFAULT_ACCOUNT_NAME}" required></label>
      <div>${scopes.map(renderScope).join('')}</div>
      <button name="decision" value="approve" class="primary">Authorize</button>
      <button name="decision" value="deny" formnovalidate>Cancel</button>
    </form>`
  );
}

const validateQuery: RequestHandler = ({ query }, response, next) => {
  const isValid =
    query.client_id === CLIENT_ID &&
    query.response_type === 'code' &&
    URL.canParse(String(query.redirect_uri));
  if (isValid) {
    next();
  } else {
    response
      .status(400)
      .send('client_id, response_type or redirect_uri is invalid');
  }
};

export function createConsentRouter(
  platform: Platform,
  registry: AccountRegistry
): Router {
  const router = Router().use(validateQuery);

  router.get('/', ({ query }, response) => {
    const scopes = query.scope ? String(query.scope).split(',') : [];
    response.send(renderConsentPage(platform, scopes));
  });

  router.post('/', express.urlencoded(), ({ query, body }, response) => {
    const redirectUri = String(query.redirect_uri);
    const callbackUrl = new URL(redirectUri);
    callbackUrl.searchParams.set('state', String(query.state));
    if (body.decision === 'approve') {
      const account = registry.getAccount(body.account);
      const scopes: string[] = [body.scope ?? []].flat();
      const code = registry.issueCode({ account, scopes, redirectUri });
      callbackUrl.searchParams.set('code', code);
      if (query.scope) {
        callbackUrl.searchParams.set('scope', scopes.join(','));
      }
    } else {
      callbackUrl.searchParams.set('error', 'access_denied');
    }
    response.redirect(callbackUrl.href);
  });

  return router;
}
