// Encrypts a platform's tokens for storage, as a JWE with AES-256-GCM.

import { EncryptJWT, jwtDecrypt } from 'jose';
import type { Config } from '../../config/config';
import { PlatformError } from '../platforms/platformError';
import type { PlatformTokens } from '../platforms/provider';
import { getTokenEncryptionKey } from '../platforms/providers';

export function encryptTokens(
  config: Config,
  tokens: PlatformTokens
): Promise<string> {
  return new EncryptJWT({ tokens })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(getTokenEncryptionKey(config));
}

/** Tokens under another key count as rejected, so the rider can reconnect. */
export async function decryptTokens(
  config: Config,
  encryptedTokens: string
): Promise<PlatformTokens> {
  const key = getTokenEncryptionKey(config);
  try {
    const { payload } = await jwtDecrypt<{ tokens: PlatformTokens }>(
      encryptedTokens,
      key
    );
    return payload.tokens;
  } catch (cause) {
    throw new PlatformError(
      'unauthorized',
      'TOKEN_ENCRYPTION_KEY does not decrypt the stored tokens',
      { cause }
    );
  }
}
