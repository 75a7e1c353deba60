// The routes of the dev API: inbox, test login, demo content and map tiles.

import type { AppContext } from '@quadrello/server/src/context';
import { createSignInToken } from '@quadrello/server/src/services/auth/signInLinks';
import { Router } from 'express';
import { createTileRouter } from '../chicago/tileRouter';
import type { DemoContent } from '../demo/content';
import { createGoogleIssuerRouter } from './googleIssuer';
import type { Inbox } from './inbox';

export async function createDevApiRouter(
  context: AppContext,
  inbox: Inbox,
  demoContent: DemoContent
): Promise<Router> {
  const router = Router();
  router.use('/google', await createGoogleIssuerRouter());
  router.use('/tiles', createTileRouter());

  router.get('/mails', (_request, response) => {
    response.json(inbox.mails);
  });

  router.get('/mails/:id', (request, response) => {
    const mail = inbox.mails.find(({ id }) => id === request.params.id);
    response.status(mail ? 200 : 404).send(mail?.html);
  });

  router.get('/demo-content', (_request, response) => {
    response.json(demoContent);
  });

  router.post('/sign-in-tokens/:email', async (request, response) => {
    response.json(await createSignInToken(context, request.params.email));
  });

  return router;
}
