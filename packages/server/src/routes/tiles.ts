// /tiles: the claimed set, its export, and the detail of one tile.

import { createHash } from 'node:crypto';
import {
  getTileCoordinates,
  getTileExportFileName,
  TILE_EXPORT_MEDIA_TYPES,
  tileExportQuerySchema,
  tileParamsSchema,
  type TileSet,
} from '@quadrello/shared';
import { Router } from 'express';
import type { AppContext } from '../context';
import { getSessionUser } from '../middleware/authenticate';
import { createTileExport } from '../services/exports/tileExport';
import { getClaimedTiles } from '../services/tiles/scores';
import { getTileDetail } from '../services/tiles/tileDetail';
import { sendDownload } from './helpers/download';

function computeEntityTag({ sortedIds }: TileSet): string {
  return `W/"${createHash('sha256').update(sortedIds).digest('base64url')}"`;
}

export function createTilesRouter({ database }: AppContext): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    const user = getSessionUser(response);
    const claimedTiles = await getClaimedTiles(database, user.id);
    const entityTag = computeEntityTag(claimedTiles);
    response.set('ETag', entityTag);
    // Not request.fresh: fetch() adds "no-cache" to each conditional request.
    if (request.get('If-None-Match') === entityTag) {
      response.sendStatus(304);
    } else {
      response.json({ tiles: Array.from(claimedTiles, getTileCoordinates) });
    }
  });

  router.get('/export', async (request, response) => {
    const user = getSessionUser(response);
    const query = tileExportQuerySchema.parse(request.query);
    await sendDownload(response, {
      fileName: getTileExportFileName(query),
      mediaType: TILE_EXPORT_MEDIA_TYPES[query.format],
      content: await createTileExport(database, user, query),
    });
  });

  router.get('/:x/:y', async (request, response) => {
    const user = getSessionUser(response);
    const tile = tileParamsSchema.parse(request.params);
    response.json(await getTileDetail(database, user.id, tile));
  });

  return router;
}
