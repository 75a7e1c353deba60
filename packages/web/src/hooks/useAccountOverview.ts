// Loads everything that the account page shows.

import {
  findTargetBlock,
  type Progress,
  type TargetBlock,
  type User,
} from '@quadrello/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { summarizeTiles, type TileSummary } from '../helpers/tileSummary';
import { fetchUser } from '../services/account';
import { fetchClaimedTiles, fetchProgress } from '../services/tiles';

export interface AccountScore extends TileSummary {
  goalBlock: TargetBlock;
  progress: Progress;
}

interface AccountOverview {
  user: User;
  /** Null until the rider has claimed a tile. */
  score: AccountScore | null;
}

async function fetchAccountOverview(): Promise<AccountOverview> {
  const [user, claimedTiles, progress] = await Promise.all([
    fetchUser(),
    fetchClaimedTiles(),
    fetchProgress(),
  ]);
  const summary = summarizeTiles(claimedTiles);
  if (!summary) {
    return { user, score: null };
  }
  const goalBlock = findTargetBlock(
    claimedTiles,
    summary.square,
    user.goalSquare
  );
  return { user, score: { ...summary, goalBlock, progress } };
}

export function useAccountOverview(): UseQueryResult<AccountOverview> {
  return useQuery({
    queryKey: ['accountOverview'],
    queryFn: fetchAccountOverview,
  });
}
