// The sync step that downloads and stores a batch of new or edited routes.

import type { SkipReason } from '@quadrello/shared';
import type { PlatformItemRow } from '../../db/schema/connections';
import type { FileErrorCode } from '../activityFiles/activityFile';
import { runAuthorizedRequest } from '../connections/accessTokens';
import { addImportProgress } from '../imports/importJobs';
import type {
  PreparedRoute,
  RouteErrorCode,
} from '../plannedRoutes/prepareRoute';
import { upsertPlatformRoute } from '../plannedRoutes/routeStore';
import {
  BATCH_SIZE,
  fetchBatch,
  markBatchProcessed,
  type ItemResult,
} from './itemBatch';
import {
  countPendingItems,
  findPendingItems,
  type ItemListKey,
} from './platformItems';
import type { StepCommit, StepInput } from './syncStep';

const SKIP_REASONS_BY_ERROR: Record<
  FileErrorCode | RouteErrorCode,
  SkipReason
> = {
  corrupt: 'corrupt',
  unsupported: 'corrupt',
  no_route_line: 'no_position',
  too_large: 'too_large',
  route_too_long: 'too_large',
  route_too_many_points: 'too_large',
};

async function fetchRoute(
  { context, provider }: StepInput,
  item: PlatformItemRow
): Promise<ItemResult<PreparedRoute>> {
  const result = await runAuthorizedRequest(
    context,
    item.connectionId,
    access => provider.fetchRoute(access, item)
  );
  return 'error' in result
    ? { reason: SKIP_REASONS_BY_ERROR[result.error] }
    : { content: { ...result.route, name: item.name } };
}

export async function importRouteBatch(input: StepInput): Promise<StepCommit> {
  const { context, connection, sync } = input;
  const { userId, platform } = connection;
  const key: ItemListKey = { connectionId: connection.id, kind: 'route' };
  const items = await findPendingItems(context.database, key, BATCH_SIZE);
  const entries = await fetchBatch(input, items, item =>
    fetchRoute(input, item)
  );

  return async transaction => {
    let routesAdded = 0;
    for (const { externalId, content } of entries.filter(
      entry => 'content' in entry
    )) {
      const { isNew } = await upsertPlatformRoute(
        transaction,
        { userId, source: platform, externalId },
        content,
        context.clock.now()
      );
      routesAdded += isNew ? 1 : 0;
    }
    await markBatchProcessed(transaction, key, entries);
    // A job's processedCount and totalCount count only activities.
    await addImportProgress(
      transaction,
      { id: sync.importJobId, userId },
      {
        processedCount: 0,
        routesAdded,
        skippedFiles: entries
          .filter(entry => 'reason' in entry)
          .map(({ name, reason }) => ({ fileName: name, reason })),
      }
    );
    const pendingCount = await countPendingItems(transaction, key);
    return { phase: pendingCount > 0 ? 'importRoutes' : 'importActivities' };
  };
}
