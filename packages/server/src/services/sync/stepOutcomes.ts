// Decides what follows a sync step: the next step, a delay, or the end.

import type { AppContext } from '../../context';
import type { Transaction } from '../../db/client';
import type { ConnectionRow, SyncRow } from '../../db/schema/connections';
import { updateConnection } from '../connections/connectionStore';
import { markExpired, markRevoked } from '../connections/endConnection';
import { addMilliseconds } from '../durations';
import { updateImportJob } from '../imports/importJobs';
import {
  isPlatformError,
  PlatformError,
  PlatformRateLimitError,
} from '../platforms/platformError';
import { getProvider } from '../platforms/providers';
import { continueSync, endSync } from './syncLifecycle';
import type { StepCommit } from './syncStep';

/** The delay after each consecutive failure. One more failure ends the sync. */
export const RETRY_DELAYS_MS = [5000, 30_000, 120_000];

export interface LockedSync {
  context: AppContext;
  transaction: Transaction;
  connection: ConnectionRow;
  sync: SyncRow;
}

export async function handleStepSuccess(
  { context, transaction, sync }: LockedSync,
  commitStep: StepCommit
): Promise<void> {
  const cursorChange = await commitStep(transaction);
  if (cursorChange === 'complete') {
    const now = context.clock.now();
    await updateConnection(transaction, sync.connectionId, { lastSyncAt: now });
    await endSync(transaction, sync.connectionId, null, now);
  } else {
    await updateImportJob(transaction, sync.importJobId, {
      state: 'processing',
      resumesAt: null,
    });
    await continueSync(transaction, sync, { ...cursorChange, failureCount: 0 });
  }
}

async function retryOrFailSync(
  { context, transaction, sync }: LockedSync,
  error: unknown
): Promise<void> {
  const { importJobId, connectionId, failureCount } = sync;
  const now = context.clock.now();
  context.logger.warn({ err: error, importJobId }, 'sync step failed');
  if (failureCount < RETRY_DELAYS_MS.length) {
    const runAt = addMilliseconds(now, RETRY_DELAYS_MS[failureCount]);
    await updateImportJob(transaction, importJobId, { resumesAt: null });
    await continueSync(
      transaction,
      sync,
      { failureCount: failureCount + 1 },
      runAt
    );
  } else {
    const errorCode =
      error instanceof PlatformError ? 'unavailable' : 'internal';
    await endSync(transaction, connectionId, errorCode, now);
  }
}

export async function handleStepFailure(
  lockedSync: LockedSync,
  error: unknown
): Promise<void> {
  const { context, transaction, connection, sync } = lockedSync;
  if (error instanceof PlatformRateLimitError) {
    await updateImportJob(transaction, sync.importJobId, {
      state: 'processing',
      resumesAt: error.resetsAt,
    });
    await continueSync(transaction, sync, { failureCount: 0 }, error.resetsAt);
  } else if (isPlatformError(error, 'unauthorized')) {
    // A token that cannot expire is rejected only after its revocation.
    const { oauth } = getProvider(context, connection.platform);
    const markEnded = oauth.refreshTokens ? markExpired : markRevoked;
    await markEnded(transaction, connection, context.clock.now());
  } else {
    await retryOrFailSync(lockedSync, error);
  }
}
