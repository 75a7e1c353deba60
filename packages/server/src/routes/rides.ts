// /rides: upload, history, detail, renaming and deletion.

import { rideListQuerySchema, rideUpdateSchema } from '@quadrello/shared';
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
import { parseRideUpload, readRideJson } from './helpers/rideUploadBody';

export function createRidesRouter(context: AppContext): Router {
  const { database } = context;
  const router = Router();

  router.post('/', readRideJson, async (request, response) => {
    const user = getSessionUser(response);
    const timeZone = parseTimeZone(request);
    const upload = parseRideUpload(request.body);
    const { ride, isCreated } = await uploadRide(database, user.id, upload);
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
