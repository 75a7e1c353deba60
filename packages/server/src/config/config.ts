// Validates the environment variables that .env.example describes.

import path from 'node:path';
import { z } from 'zod';
import { parseVariables } from './parseVariables';
import { parsePlatformConfig, type PlatformConfig } from './platformConfig';

export type Environment = Record<string, string | undefined>;

export interface Config {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  /** An origin, without a trailing slash. */
  publicUrl: string;
  /** An absolute path. */
  uploadDirectory: string;
  host: string | undefined;
  port: number;
  trustProxyHops: number;
  logLevel: string;
  operatorEmail: string | undefined;
  googleClientIds: string[];
  appleTeamId: string | undefined;
  androidCertificateFingerprints: string[];
  platforms: PlatformConfig | null;
}

const listSchema = z
  .string()
  .transform(text => text.split(/[\s,]+/).filter(item => item !== ''))
  .default([]);

const originSchema = z
  .url({ protocol: /^https?$/ })
  .transform(text => new URL(text))
  .refine(url => url.href === `${url.origin}/`, 'must be an origin, no path')
  .transform(url => url.origin);

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PUBLIC_URL: originSchema,
  UPLOAD_DIRECTORY: z.string(),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  OPERATOR_EMAIL: z.email().optional(),
  GOOGLE_CLIENT_IDS: listSchema,
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema,
});

export function parseConfig(environment: Environment): Config {
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value)
  );
  const variables = parseVariables(environmentSchema, nonEmptyVariables);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    publicUrl: variables.PUBLIC_URL,
    uploadDirectory: path.resolve(variables.UPLOAD_DIRECTORY),
    host: variables.HOST,
    port: variables.PORT,
    trustProxyHops: variables.TRUST_PROXY_HOPS,
    logLevel: variables.LOG_LEVEL,
    operatorEmail: variables.OPERATOR_EMAIL,
    googleClientIds: variables.GOOGLE_CLIENT_IDS,
    appleTeamId: variables.APPLE_TEAM_ID,
    androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
    platforms: parsePlatformConfig(nonEmptyVariables),
  };
}
