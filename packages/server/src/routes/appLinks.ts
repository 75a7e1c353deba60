// The association files that let iOS and Android open sign-in links in the app.

import { APP_ID, WEBSITE_PATHS } from '@quadrello/shared';
import { Router } from 'express';
import type { AppContext } from '../context';

export function createAppLinksRouter({ config }: AppContext): Router {
  const router = Router();

  router.get('/apple-app-site-association', (_request, response) => {
    const appDetails = {
      appIDs: [`${config.appleTeamId}.${APP_ID}`],
      components: [{ '/': WEBSITE_PATHS.appSignIn }],
    };
    response.json({
      applinks: { details: config.appleTeamId ? [appDetails] : [] },
    });
  });

  router.get('/assetlinks.json', (_request, response) => {
    const fingerprints = config.androidCertificateFingerprints;
    const statement = {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: fingerprints.map(text => text.toUpperCase()),
      },
    };
    response.json(fingerprints.length > 0 ? [statement] : []);
  });

  return router;
}
