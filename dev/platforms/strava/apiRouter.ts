// The read endpoints of Strava's API that Quadrello calls.

import { Router } from 'express';
import type { AccountRegistry } from '../accountRegistry';
import { getStartTimeMs } from '../content';
import {
  getPage,
  requireAccessToken,
  sendFixedResponse,
  sendJson,
  type AuthenticatedResponse,
} from '../http';
import { buildErrorBody } from './errorBody';
import { limitReadRate } from './rateLimit';
import {
  formatActivity,
  formatRoute,
  formatRouteGpx,
  formatStreams,
} from './representations';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 200;

function getRequestedPage<Item>(
  items: Item[],
  { page = 1, per_page = DEFAULT_PAGE_SIZE }: Record<string, unknown>
): Item[] {
  const pageSize = Math.min(Number(per_page), MAX_PAGE_SIZE);
  return getPage(items, Number(page), pageSize);
}

function sendNotFound(response: AuthenticatedResponse, resource: string): void {
  response.status(404).json(buildErrorBody('Record Not Found', resource, 'id'));
}

export function createApiRouter(registry: AccountRegistry): Router {
  const router = Router().use(
    requireAccessToken(
      registry,
      buildErrorBody('Authorization Error', 'Athlete', 'access_token')
    ),
    limitReadRate(registry.getNowMs),
    sendFixedResponse
  );

  router.get('/athlete', (_request, response: AuthenticatedResponse) => {
    sendJson(response, { id: BigInt(response.locals.account.id) });
  });

  router.get(
    '/athlete/activities',
    ({ query }, response: AuthenticatedResponse) => {
      const { account } = response.locals;
      const newestFirst = [...account.activities.values()].sort(
        (first, second) => getStartTimeMs(second) - getStartTimeMs(first)
      );
      const page = getRequestedPage(newestFirst, query);
      sendJson(
        response,
        page.map(activity => formatActivity(account, activity))
      );
    }
  );

  router.get(
    '/activities/:id',
    ({ params }, response: AuthenticatedResponse) => {
      const { account } = response.locals;
      const activity = account.activities.get(params.id);
      if (activity) {
        sendJson(response, formatActivity(account, activity));
      } else {
        sendNotFound(response, 'Activity');
      }
    }
  );

  router.get(
    '/activities/:id/streams',
    ({ params, query }, response: AuthenticatedResponse) => {
      const activity = response.locals.account.activities.get(params.id);
      if (activity && activity.kind !== 'manual') {
        sendJson(
          response,
          formatStreams(activity, String(query.keys).split(','))
        );
      } else {
        sendNotFound(response, 'Activity');
      }
    }
  );

  router.get(
    '/athletes/:id/routes',
    ({ params, query }, response: AuthenticatedResponse) => {
      const { account } = response.locals;
      if (params.id === account.id) {
        const page = getRequestedPage([...account.routes.values()], query);
        sendJson(response, page.map(formatRoute));
      } else {
        sendNotFound(response, 'Athlete');
      }
    }
  );

  router.get(
    '/routes/:id/export_gpx',
    ({ params }, response: AuthenticatedResponse) => {
      const route = response.locals.account.routes.get(params.id);
      if (route) {
        response.type('application/gpx+xml').send(formatRouteGpx(route));
      } else {
        sendNotFound(response, 'Route');
      }
    }
  );

  return router;
}
