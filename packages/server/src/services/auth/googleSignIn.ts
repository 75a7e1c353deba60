// Sign-in with a Google ID token.

import {
  emailSchema,
  resolveLocale,
  type GoogleSignInRequest,
  type Locale,
  type Session,
} from '@quadrello/shared';
import { eq } from 'drizzle-orm';
import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
} from 'jose';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/client';
import { users, type UserRow } from '../../db/schema/users';
import { ApiError } from '../../errors';
import { findOrCreateUser } from '../account/users';
import { createSession } from './sessions';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: emailSchema,
  email_verified: z.boolean().default(false),
  /** The Google Workspace domain. */
  hd: z.string().optional(),
});
type GoogleClaims = z.infer<typeof claimsSchema>;

/** Caches the issuer's keys, so create it once. */
export function createGoogleKeyResolver(jwksUrl: string): JWTVerifyGetKey {
  const resolveKey = createRemoteJWKSet(new URL(jwksUrl));
  return async (header, token) => {
    try {
      return await resolveKey(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey) {
        throw error;
      }
      throw new ApiError(503, 'unavailable', 'Google keys are unavailable', {
        cause: error,
      });
    }
  };
}

async function verifyIdToken(
  { config, clock }: AppContext,
  resolveKey: JWTVerifyGetKey,
  idToken: string
): Promise<GoogleClaims> {
  try {
    const { payload } = await jwtVerify(idToken, resolveKey, {
      algorithms: ['RS256'],
      issuer: GOOGLE_ISSUERS,
      audience: config.googleClientIds,
      requiredClaims: ['exp'],
      currentDate: clock.now(),
    });
    return claimsSchema.parse(payload);
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError(401, 'invalid_google_token', 'idToken is not valid');
  }
}

/** Any other address may have changed owner since Google verified it. */
function isGoogleAuthoritative(claims: GoogleClaims): boolean {
  return (
    claims.email_verified &&
    (claims.email.endsWith('@gmail.com') || claims.hd !== undefined)
  );
}

async function findOrLinkUser(
  transaction: Transaction,
  claims: GoogleClaims,
  locale: Locale
): Promise<UserRow> {
  const [linkedUser] = await transaction
    .select()
    .from(users)
    .where(eq(users.googleSubject, claims.sub));
  if (linkedUser) {
    return linkedUser;
  }
  if (!isGoogleAuthoritative(claims)) {
    throw new ApiError(
      403,
      'email_link_required',
      'Google is not authoritative for the email claim; use POST /auth/link'
    );
  }
  const user = await findOrCreateUser(transaction, claims.email, locale);
  await transaction
    .update(users)
    .set({ googleSubject: claims.sub })
    .where(eq(users.id, user.id));
  return user;
}

export async function signInWithGoogle(
  context: AppContext,
  resolveKey: JWTVerifyGetKey,
  { idToken, locale: languageTag = '' }: GoogleSignInRequest
): Promise<Session> {
  if (context.config.googleClientIds.length === 0) {
    throw new ApiError(403, 'google_disabled', 'GOOGLE_CLIENT_IDS is not set');
  }
  const claims = await verifyIdToken(context, resolveKey, idToken);
  const locale = resolveLocale([languageTag]);
  return runTransaction(context.database, async transaction => {
    const user = await findOrLinkUser(transaction, claims, locale);
    return createSession(transaction, user, context.clock.now());
  });
}
