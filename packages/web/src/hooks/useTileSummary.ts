// Loads the rider's tiles and square as they are after an import job.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { summarizeTiles, type TileSummary } from '../helpers/tileSummary';
import { fetchClaimedTiles } from '../services/tiles';

/** `jobId` keys the cache, so tiles from before that job are never shown. */
export function useTileSummary(
  jobId: string
): UseQueryResult<TileSummary | null> {
  return useQuery({
    queryKey: ['tileSummary', jobId],
    queryFn: async () => summarizeTiles(await fetchClaimedTiles()),
  });
}
