// The accounts and unredeemed authorization codes of one platform stand-in.

import { randomUUID } from 'node:crypto';
import { Account } from './account';
import type { StandInOptions } from './content';

export const CLIENT_ID = 'stand-in-client';
export const CLIENT_SECRET = 'stand-in-secret';
export const DEFAULT_ACCOUNT_NAME = 'demo';

interface Consent {
  account: Account;
  scopes: string[];
  redirectUri: string;
}

export class AccountRegistry {
  readonly accounts: Account[] = [];
  readonly getNowMs: () => number;
  private readonly consentsByCode = new Map<string, Consent>();

  constructor(private readonly options: StandInOptions) {
    this.getNowMs = options.getNowMs ?? Date.now;
  }

  /** Creates the account on first use. */
  getAccount(name: string): Account {
    return (
      this.accounts.find(account => account.name === name) ??
      this.createAccount(name)
    );
  }

  findByAuthorizationHeader(header: string | undefined): Account | undefined {
    return this.accounts.find(
      ({ grant }) =>
        grant !== null &&
        header === `Bearer ${grant.accessToken}` &&
        grant.expiresAtMs > this.getNowMs()
    );
  }

  /** `token` is an access token or a refresh token. */
  findByToken(token: string): Account | undefined {
    return this.accounts.find(
      ({ grant }) =>
        grant !== null &&
        (grant.accessToken === token || grant.refreshToken === token)
    );
  }

  issueCode(consent: Consent): string {
    const code = randomUUID();
    this.consentsByCode.set(code, consent);
    return code;
  }

  redeemCode(code: string): Consent | undefined {
    const consent = this.consentsByCode.get(code);
    this.consentsByCode.delete(code);
    return consent;
  }

  private createAccount(name: string): Account {
    const account = new Account(name);
    this.options.activities.forEach(activity => account.addActivity(activity));
    this.options.routes.forEach(route => account.addRoute(route));
    this.accounts.push(account);
    return account;
  }
}
