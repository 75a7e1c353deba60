// The contract of a sync step: it fetches one page or batch outside any
// transaction, and returns the function that stores the result.

import type { AppContext } from '../../context';
import type { Transaction } from '../../db/client';
import type { ConnectionRow, SyncRow } from '../../db/schema/connections';
import type { UserRow } from '../../db/schema/users';
import type { PlatformProvider } from '../platforms/provider';

export interface StepInput {
  context: AppContext;
  user: UserRow;
  connection: ConnectionRow;
  sync: SyncRow;
  provider: PlatformProvider;
  /** Aborted when the server shuts down. */
  abortSignal: AbortSignal;
}

export type CursorChange = Partial<Pick<SyncRow, 'phase' | 'pageNumber'>>;

/** Runs under lockConnection. Returns where the sync continues. */
export type StepCommit = (
  transaction: Transaction
) => Promise<CursorChange | 'complete'>;

export type SyncStep = (input: StepInput) => Promise<StepCommit>;
