// GET /progress: cluster, ride count and the score over time.

import { Router } from 'express';
import type { AppContext } from '../context';
import { getSessionUser } from '../middleware/authenticate';
import { getProgress } from '../services/tiles/progress';
import { parseTimeZone } from './helpers/parameters';

export function createProgressRouter({ database }: AppContext): Router {
  return Router().get('/', async (request, response) => {
    const user = getSessionUser(response);
    response.json(await getProgress(database, user.id, parseTimeZone(request)));
  });
}
