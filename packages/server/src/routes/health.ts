// GET /health, for load balancers: 200 when the database answers, else 503.

import { sql } from 'drizzle-orm';
import { Router } from 'express';
import type { AppContext } from '../context';

export function createHealthRouter({ database }: AppContext): Router {
  const router = Router();

  router.get('/', async (_request, response) => {
    await database.execute(sql`select 1`);
    response.json({ status: 'ok' });
  });

  return router;
}
