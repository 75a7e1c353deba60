// A stand-in's control page, which applies control actions to its accounts.

import type { Platform } from '@quadrello/shared';
import escapeHtml from 'escape-html';
import express, { Router } from 'express';
import type { Account } from './account';
import type { AccountRegistry } from './accountRegistry';
import { CONTROL_ACTION_LABELS, type ControlAction } from './controlActions';
import { renderPage } from './page';

const EVERY_PATH = '/';

function renderAccount(account: Account): string {
  const fixedResponse = account.fixedResponses.get(EVERY_PATH);
  const buttons = Object.entries(CONTROL_ACTION_LABELS).map(
    ([action, label]) =>
      `<button name="action" value="${action}">${label}</button>`
  );
  return `<form method="post">
      <h2>${escapeHtml(account.name)}</h2>
      <p>
        Quadrello has ${account.grant ? 'access' : 'no access'}.
        ${fixedResponse ? `The API answers ${fixedResponse.status}.` : ''}
      </p>
      <input type="hidden" name="account" value="${escapeHtml(account.name)}">
      ${buttons.join('')}
    </form>`;
}

function renderControlPage(platform: Platform, accounts: Account[]): string {
  const instruction =
    accounts.length === 0
      ? 'None yet. Connect on the Import screen of the app.'
      : 'Change an account, then tap Sync in the app.';
  return renderPage(
    platform,
    'Accounts',
    `<p>${instruction}</p>${accounts.map(renderAccount).join('')}`
  );
}

function applyAction(account: Account, action: ControlAction): void {
  switch (action) {
    case 'expire':
    case 'revoke':
      account.grant = null;
      break;
    case 'rateLimit':
      account.fixedResponses.set(EVERY_PATH, { status: 429 });
      break;
    case 'outage':
      account.fixedResponses.set(EVERY_PATH, { status: 503 });
      break;
    case 'restore':
      account.fixedResponses.clear();
      break;
  }
}

export function createControlRouter(
  platform: Platform,
  registry: AccountRegistry,
  onRevoke?: (account: Account) => Promise<void>
): Router {
  const router = Router();

  router.get('/', (_request, response) => {
    response.send(renderControlPage(platform, registry.accounts));
  });

  router.post('/', express.urlencoded(), async ({ body }, response) => {
    const account = registry.getAccount(body.account);
    applyAction(account, body.action);
    if (body.action === 'revoke') {
      await onRevoke?.(account);
    }
    response.redirect(303, '/');
  });

  return router;
}
