// Sign-in by e-mail: sends a link with a single-use token, and redeems it.

import {
  DEFAULT_LOCALE,
  resolveLocale,
  SIGN_IN_LINK_LIFETIME_MINUTES,
  WEBSITE_PATHS,
  type Locale,
  type Session,
  type SignInLinkRequest,
} from '@quadrello/shared';
import { and, eq, gt } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { runTransaction } from '../../db/client';
import { signInLinks } from '../../db/schema/auth';
import { ApiError } from '../../errors';
import { findOrCreateUser } from '../account/users';
import { addMilliseconds, MS_PER_MINUTE } from '../durations';
import { renderSignInMail } from '../mail/signInMail';
import { consumeRateLimit, refundRateLimit } from '../rateLimits';
import { createSession } from './sessions';
import { generateToken, hashText } from './tokens';

const LINK_LIFETIME_MS = SIGN_IN_LINK_LIFETIME_MINUTES * MS_PER_MINUTE;

/** Returns a token that redeemSignInLink accepts once. */
export async function createSignInToken(
  { database, clock }: AppContext,
  email: string,
  locale: Locale = DEFAULT_LOCALE
): Promise<string> {
  const token = generateToken();
  await database.insert(signInLinks).values({
    tokenHash: hashText(token),
    email,
    locale,
    expiresAt: addMilliseconds(clock.now(), LINK_LIFETIME_MS),
  });
  return token;
}

/** Never reads the accounts, so it cannot reveal whether one exists. */
export async function sendSignInLink(
  context: AppContext,
  { email, locale: languageTag = '', client }: SignInLinkRequest,
  clientIp: string
): Promise<void> {
  const { database, mailer, config } = context;
  await consumeRateLimit(database, 'signInLinksPerIp', clientIp);
  await consumeRateLimit(database, 'signInLinksPerEmail', email);

  const locale = resolveLocale([languageTag]);
  const token = await createSignInToken(context, email, locale);
  const pagePath =
    client === 'web' ? WEBSITE_PATHS.webSignIn : WEBSITE_PATHS.appSignIn;
  // Browsers send no fragment, so the token reaches no access log.
  const link = `${config.publicUrl}${pagePath}#token=${token}`;
  try {
    await mailer.sendMail({ to: email, ...renderSignInMail(locale, link) });
  } catch (error) {
    // Retrying during an outage must not lock the rider out afterwards.
    await refundRateLimit(database, 'signInLinksPerEmail', email);
    throw new ApiError(503, 'unavailable', 'the e-mail could not be sent', {
      cause: error,
    });
  }
}

/** Creates the account at its first sign-in. */
export function redeemSignInLink(
  { database, clock }: AppContext,
  token: string
): Promise<Session> {
  return runTransaction(database, async transaction => {
    const [link] = await transaction
      .delete(signInLinks)
      .where(
        and(
          eq(signInLinks.tokenHash, hashText(token)),
          gt(signInLinks.expiresAt, clock.now())
        )
      )
      .returning();
    if (!link) {
      throw new ApiError(
        401,
        'invalid_link',
        'token is unknown, used or expired'
      );
    }
    const user = await findOrCreateUser(transaction, link.email, link.locale);
    return createSession(transaction, user, clock.now());
  });
}
