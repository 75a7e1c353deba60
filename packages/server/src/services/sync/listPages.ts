// The sync steps that read one page of a platform's activity or route list.

import { runAuthorizedRequest } from '../connections/accessTokens';
import { updateConnection } from '../connections/connectionStore';
import { updateImportJob } from '../imports/importJobs';
import { removePlatformRoutes } from '../plannedRoutes/routeStore';
import type { ItemPage } from '../platforms/provider';
import {
  countPendingItems,
  deleteUnlistedItems,
  recordListedItems,
  type Listing,
} from './platformItems';
import type { StepCommit, StepInput } from './syncStep';

async function fetchPage(
  { context, sync, provider }: StepInput,
  kind: Listing['kind']
): Promise<ItemPage & Listing> {
  const page = await runAuthorizedRequest(context, sync.connectionId, access =>
    kind === 'activity'
      ? provider.listActivities(access, sync.pageNumber)
      : provider.listRoutes(access, sync.pageNumber)
  );
  return { ...page, kind, listedByJobId: sync.importJobId };
}

/**
 * Compares ids instead of filtering by date, because Strava's filter uses the
 * start time and so misses a ride that was uploaded late.
 */
export async function listActivityPage(input: StepInput): Promise<StepCommit> {
  const { connectionId, importJobId, pageNumber, isFullListing } = input.sync;
  const page = await fetchPage(input, 'activity');

  return async transaction => {
    const pendingCount = await recordListedItems(
      transaction,
      input.connection,
      page
    );
    if (page.isLastPage) {
      await updateConnection(transaction, connectionId, {
        lastFullListingAt: input.context.clock.now(),
      });
    } else if (isFullListing || pendingCount > 0) {
      return { pageNumber: pageNumber + 1 };
    }
    const totalCount = await countPendingItems(transaction, {
      connectionId,
      kind: 'activity',
    });
    await updateImportJob(transaction, importJobId, { totalCount });
    return { phase: 'listRoutes', pageNumber: 1 };
  };
}

/** After the last page, removes the routes that the platform no longer lists. */
export async function listRoutePage(input: StepInput): Promise<StepCommit> {
  const { connection, sync } = input;
  const { id: connectionId, userId, platform } = connection;
  const page = await fetchPage(input, 'route');

  return async transaction => {
    await recordListedItems(transaction, connection, page);
    if (!page.isLastPage) {
      return { pageNumber: sync.pageNumber + 1 };
    }
    const listedIds = await deleteUnlistedItems(
      transaction,
      { connectionId, kind: 'route' },
      sync.importJobId
    );
    await removePlatformRoutes(transaction, userId, platform, listedIds);
    return { phase: 'importRoutes' };
  };
}
