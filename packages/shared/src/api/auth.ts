// Schemas of /auth.

import { z } from 'zod';
import { userSchema } from './account';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());

/** A BCP 47 tag; resolveLocale maps it to a supported language. */
const languageTagSchema = z.string().max(35);

export const signInLinkRequestSchema = z.object({
  email: emailSchema,
  locale: languageTagSchema.optional(),
  client: z.enum(['app', 'web']).optional(),
});
export type SignInLinkRequest = z.infer<typeof signInLinkRequestSchema>;

export const verifyLinkRequestSchema = z.object({
  token: z.string().min(1).max(256),
});

export const googleSignInRequestSchema = z.object({
  idToken: z.string().min(1).max(8192),
  locale: languageTagSchema.optional(),
});
export type GoogleSignInRequest = z.infer<typeof googleSignInRequestSchema>;

export const sessionSchema = z.object({
  sessionToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;
