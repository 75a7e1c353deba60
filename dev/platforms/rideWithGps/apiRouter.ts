// The read endpoints of the Ride with GPS API that Quadrello calls.

import { clampNumber } from '@quadrello/shared';
import { Router, type Request } from 'express';
import type { AccountRegistry } from '../accountRegistry';
import {
  getPage,
  requireAccessToken,
  sendFixedResponse,
  sendJson,
  type AuthenticatedResponse,
} from '../http';
import {
  formatRoute,
  formatRouteSummary,
  formatTrip,
  formatTripSummary,
} from './representations';

const MIN_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 200;
const NOT_FOUND_BODY = { errors: ['Not found'] };

/** `items` is in upload order; the API lists the latest first. */
function formatList(request: Request, key: string, items: object[]): object {
  const { page = 1, page_size = MIN_PAGE_SIZE } = request.query;
  const pageNumber = Number(page);
  const pageSize = clampNumber(Number(page_size), MIN_PAGE_SIZE, MAX_PAGE_SIZE);
  const pageCount = Math.ceil(items.length / pageSize);
  const nextPageUrl = new URL(request.originalUrl, `http://${request.host}`);
  nextPageUrl.searchParams.set('page', String(pageNumber + 1));
  return {
    [key]: getPage(items.toReversed(), pageNumber, pageSize),
    meta: {
      pagination: {
        record_count: items.length,
        page_count: pageCount,
        page_size: pageSize,
        next_page_url: pageNumber < pageCount ? nextPageUrl.href : null,
      },
    },
  };
}

export function createApiRouter(registry: AccountRegistry): Router {
  const router = Router().use(
    requireAccessToken(registry, { errors: ['Failed to authenticate'] }),
    sendFixedResponse
  );

  router.get('/trips.json', (request, response: AuthenticatedResponse) => {
    const activities = [...response.locals.account.activities.values()];
    sendJson(
      response,
      formatList(request, 'trips', activities.map(formatTripSummary))
    );
  });

  router.get('/trips/:id.json', (request, response: AuthenticatedResponse) => {
    const activity = response.locals.account.activities.get(request.params.id);
    if (activity) {
      sendJson(response, { trip: formatTrip(activity) });
    } else {
      response.status(404).json(NOT_FOUND_BODY);
    }
  });

  router.get('/routes.json', (request, response: AuthenticatedResponse) => {
    const routes = [...response.locals.account.routes.values()];
    sendJson(
      response,
      formatList(request, 'routes', routes.map(formatRouteSummary))
    );
  });

  router.get('/routes/:id.json', (request, response: AuthenticatedResponse) => {
    const route = response.locals.account.routes.get(request.params.id);
    if (route) {
      sendJson(response, { route: formatRoute(route) });
    } else {
      response.status(404).json(NOT_FOUND_BODY);
    }
  });

  return router;
}
