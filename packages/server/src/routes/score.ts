// GET /score: the square and the tile counts.

import { Router } from 'express';
import type { AppContext } from '../context';
import { getSessionUser } from '../middleware/authenticate';
import { getScore } from '../services/tiles/scores';
import { parseTimeZone } from './helpers/parameters';

export function createScoreRouter(context: AppContext): Router {
  return Router().get('/', async (request, response) => {
    const user = getSessionUser(response);
    response.json(await getScore(context, user.id, parseTimeZone(request)));
  });
}
