// Handlers of /score and /tiles.

import {
  getTileCoordinates,
  timeZoneQuerySchema,
  type Score,
} from '@quadrello/shared';
import type { Handlers, SessionContext } from './context';

export function getScore({ database, account, query }: SessionContext): Score {
  const { timeZone } = timeZoneQuerySchema.parse(query);
  return account.getScore(database.getTimeMs(), timeZone);
}

export const SCORE_HANDLERS: Handlers<SessionContext> = {
  'GET /score': context => Response.json(getScore(context)),

  'GET /tiles': ({ account }) =>
    Response.json({
      tiles: account.claims.map(claim => getTileCoordinates(claim.tileId)),
    }),
};
