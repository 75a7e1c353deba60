// The accounts, sessions and sign-in tokens of the in-memory backend.

import {
  DEFAULT_GOAL_SQUARE,
  DEFAULT_LOCALE,
  resolveLocale,
  type Session,
} from '@quadrello/shared';
import { Account } from './account';

interface Identity {
  email: string;
  /** A BCP 47 tag; it sets the language of a new account. */
  locale?: string;
}

export class Database {
  readonly accountsByEmail = new Map<string, Account>();
  readonly accountsBySessionToken = new Map<string, Account>();
  readonly identitiesByLinkToken = new Map<string, Identity>();
  readonly emailsByGoogleIdToken = new Map<string, string>();

  constructor(readonly getTimeMs: () => number) {}

  /** Creates the account on its first sign-in. */
  createSession(identity: Identity): Session {
    const account =
      this.accountsByEmail.get(identity.email) ?? this.createAccount(identity);
    const sessionToken = crypto.randomUUID();
    this.accountsBySessionToken.set(sessionToken, account);
    return { sessionToken, user: account.user };
  }

  deleteAccount(account: Account): void {
    this.accountsByEmail.delete(account.user.email);
    for (const [sessionToken, owner] of this.accountsBySessionToken) {
      if (owner === account) {
        this.accountsBySessionToken.delete(sessionToken);
      }
    }
  }

  private createAccount({ email, locale = DEFAULT_LOCALE }: Identity): Account {
    const account = new Account({
      id: crypto.randomUUID(),
      email,
      locale: resolveLocale([locale]),
      goalSquare: DEFAULT_GOAL_SQUARE,
      hrUploadAllowed: false,
      healthSaveFields: [],
      createdAt: new Date(this.getTimeMs()).toISOString(),
    });
    this.accountsByEmail.set(email, account);
    return account;
  }
}
