// GET /watch/summary: the data of complications and the watch tile.

import { Router } from 'express';
import type { AppContext } from '../context';
import { getSessionUser } from '../middleware/authenticate';
import { getWatchSummary } from '../services/watchSummary';
import { parseTimeZone } from './helpers/parameters';

export function createWatchRouter(context: AppContext): Router {
  return Router().get('/summary', async (request, response) => {
    const user = getSessionUser(response);
    response.json(await getWatchSummary(context, user, parseTimeZone(request)));
  });
}
