// The sync steps that read one page of a platform's activity or route list.

import { runAuthorizedRequest } from '../connections/accessTokens';
import { updateConnection } from '../connections/connectionStore';
import { updateImportJob } from '../imports/importJobs';
import { removePlatformRoutes } from '../plannedRoutes/routeStore';
import {
  countPendingItems,
  deleteUnlistedItems,
  recordListedItems,
} from './platformItems';
import type { StepCommit, StepInput } from './syncStep';

/**
 * Compares ids instead of filtering by date, because Strava's filter uses the
 * start time and so misses a ride that was uploaded late.
 */
export async function listActivityPage({
  context,
  connection,
  sync,
  provider,
}: StepInput): Promise<StepCommit> {
  const { connectionId, importJobId, pageNumber } = sync;
  const { items, isLastPage } = await runAuthorizedRequest(
    context,
    connectionId,
    access => provider.listActivities(access, pageNumber)
  );

  return async transaction => {
    const kind = 'activity';
    const pendingCount = await recordListedItems(transaction, connection, {
      kind,
      items,
      listedByJobId: importJobId,
    });
    if (isLastPage) {
      await updateConnection(transaction, connectionId, {
        lastFullListingAt: context.clock.now(),
      });
    } else if (sync.isFullListing || pendingCount > 0) {
      return { pageNumber: pageNumber + 1 };
    }
    await updateImportJob(transaction, importJobId, {
      totalCount: await countPendingItems(transaction, { connectionId, kind }),
    });
    return { phase: 'listRoutes', pageNumber: 1 };
  };
}

/** After the last page, removes the routes that the platform no longer lists. */
export async function listRoutePage({
  context,
  connection,
  sync,
  provider,
}: StepInput): Promise<StepCommit> {
  const { connectionId, importJobId, pageNumber } = sync;
  const { items, isLastPage } = await runAuthorizedRequest(
    context,
    connectionId,
    access => provider.listRoutes(access, pageNumber)
  );

  return async transaction => {
    const kind = 'route';
    await recordListedItems(transaction, connection, {
      kind,
      items,
      listedByJobId: importJobId,
    });
    if (!isLastPage) {
      return { pageNumber: pageNumber + 1 };
    }
    const listedIds = await deleteUnlistedItems(
      transaction,
      { connectionId, kind },
      importJobId
    );
    await removePlatformRoutes(
      transaction,
      connection.userId,
      connection.platform,
      listedIds
    );
    return { phase: 'importRoutes' };
  };
}
