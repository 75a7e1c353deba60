// Builds the Express application from its dependencies.

import compression from 'compression';
import express, { type Express } from 'express';
import type { AppContext } from './context';
import { handleErrors } from './middleware/errorHandler';
import { logRequests } from './middleware/requestLogger';
import { setSecurityHeaders } from './middleware/securityHeaders';
import { limitSignedOutBodyTime } from './middleware/signedOutBodyTimeout';
import { createApiRouter } from './routes/api';
import { createAppLinksRouter } from './routes/appLinks';
import { createWebsiteRouter } from './routes/website';

// On a long tile list, the default of 6 takes four times as long to save 9%.
const GZIP_LEVEL = 4;

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('trust proxy', context.config.trustProxyHops);
  app.use(logRequests(context.logger));
  app.use(limitSignedOutBodyTime);
  app.use(setSecurityHeaders(context.config.publicUrl));
  app.use(compression({ level: GZIP_LEVEL }));
  app.use('/api', createApiRouter(context));
  app.use('/.well-known', createAppLinksRouter(context));
  app.use(createWebsiteRouter(context));
  app.use(handleErrors(context.logger));
  return app;
}
