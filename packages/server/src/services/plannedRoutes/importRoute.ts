// Stores an uploaded GPX file as a route, or rejects it with the cause.

import {
  MAX_DECOMPRESSED_XML_BYTES,
  MAX_ROUTE_LENGTH_M,
  MAX_ROUTE_POINT_COUNT,
  type Route,
} from '@quadrello/shared';
import type { AppContext } from '../../context';
import { runTransaction } from '../../db/client';
import { routes } from '../../db/schema/routes';
import { ApiError } from '../../errors';
import { lockUser } from '../account/users';
import type { FileErrorCode } from '../activityFiles/activityFile';
import { removeActivityExtension } from '../activityFiles/fileNames';
import { sanitizeTitle } from '../titles';
import type { RouteErrorCode } from './prepareRoute';
import { getRoute } from './routeQueries';

export interface RouteUpload {
  fileName: string;
  content: Buffer;
}

const ERROR_MESSAGES: Record<FileErrorCode | RouteErrorCode, string> = {
  too_large: `file decompresses to more than ${MAX_DECOMPRESSED_XML_BYTES} bytes`,
  unsupported: 'file must be GPX',
  corrupt: 'file is not a complete GPX document',
  no_route_line: 'file has no trk or rte with two distinct positions',
  route_too_long: `route is longer than ${MAX_ROUTE_LENGTH_M} m`,
  route_too_many_points: `route has more than ${MAX_ROUTE_POINT_COUNT} points`,
};

export async function importRoute(
  { database, parserPool, clock }: AppContext,
  userId: string,
  { fileName, content }: RouteUpload
): Promise<Route> {
  const result = await parserPool.parseRoute(content);
  if ('error' in result) {
    const status = result.error === 'too_large' ? 413 : 422;
    throw new ApiError(status, result.error, ERROR_MESSAGES[result.error]);
  }
  const name =
    result.route.name || sanitizeTitle(removeActivityExtension(fileName));
  return runTransaction(database, async transaction => {
    await lockUser(transaction, userId);
    const [{ id }] = await transaction
      .insert(routes)
      .values({
        ...result.route,
        name,
        userId,
        source: 'gpx',
        updatedAt: clock.now(),
      })
      .returning({ id: routes.id });
    return getRoute(transaction, userId, id);
  });
}
