// /rides: upload, history, detail, renaming and deletion.

import {
  MAX_RIDE_JSON_BYTES,
  rideListQuerySchema,
  rideUpdateSchema,
} from '@quadrello/shared';
import express, { Router } from 'express';
import type { AppContext } from '../context';
import { getSessionUser } from '../middleware/authenticate';
import { deleteRide } from '../services/rides/deleteRide';
import { listRides } from '../services/rides/listRides';
import { renameRide } from '../services/rides/renameRide';
import { getRideDetail } from '../services/rides/rideQueries';
import { uploadRide } from '../services/rides/uploadRide';
import { getScore } from '../services/tiles/scores';
import { parseIdParameter, parseTimeZone } from './helpers/parameters';

// express.json would parse up to 64 MB on the event loop.
const readRideBytes = express.raw({
  type: 'application/json',
  limit: MAX_RIDE_JSON_BYTES,
});

export function createRidesRouter(context: AppContext): Router {
  const { database } = context;
  const router = Router();

  router.post('/', readRideBytes, async (request, response) => {
    const user = getSessionUser(response);
    const timeZone = parseTimeZone(request);
    const body: Buffer = request.body ?? Buffer.alloc(0);
    const { ride, isCreated } = await uploadRide(context, user, body);
    const score = await getScore(context, user.id, timeZone);
    response.status(isCreated ? 201 : 200).json({ ride, score });
  });

  router.get('/', async (request, response) => {
    const user = getSessionUser(response);
    const query = rideListQuerySchema.parse(request.query);
    response.json(await listRides(database, user.id, query));
  });

  router.get('/:id', async (request, response) => {
    const user = getSessionUser(response);
    const id = parseIdParameter(request.params.id);
    response.json(await getRideDetail(database, user.id, id));
  });

  router.patch('/:id', express.json(), async (request, response) => {
    const user = getSessionUser(response);
    const id = parseIdParameter(request.params.id);
    const { title } = rideUpdateSchema.parse(request.body);
    response.json(await renameRide(database, user.id, id, title));
  });

  router.delete('/:id', async (request, response) => {
    const user = getSessionUser(response);
    const timeZone = parseTimeZone(request);
    await deleteRide(database, user.id, parseIdParameter(request.params.id));
    response.json({ score: await getScore(context, user.id, timeZone) });
  });

  return router;
}
