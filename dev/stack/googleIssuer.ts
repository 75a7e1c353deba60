// A stand-in for Google's OpenID issuer: it publishes a key set and signs an ID
// token for any address.

import { Router } from 'express';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

export const GOOGLE_CLIENT_ID = 'quadrello-dev.apps.googleusercontent.com';

const ALGORITHM = 'RS256';

export async function createGoogleIssuerRouter(): Promise<Router> {
  const { publicKey, privateKey } = await generateKeyPair(ALGORITHM);
  const keySet = { keys: [await exportJWK(publicKey)] };
  const router = Router();

  router.get('/certs', (_request, response) => {
    response.json(keySet);
  });

  router.post('/id-tokens/:email', async (request, response) => {
    const { email } = request.params;
    const domain = email.split('@')[1];
    const idToken = await new SignJWT({
      email,
      email_verified: true,
      // Google sets `hd` for Workspace accounts only.
      hd: domain === 'gmail.com' ? undefined : domain,
    })
      .setProtectedHeader({ alg: ALGORITHM })
      .setIssuer('https://accounts.google.com')
      .setAudience(GOOGLE_CLIENT_ID)
      .setSubject(`stand-in:${email}`)
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(privateKey);
    response.json(idToken);
  });

  return router;
}
