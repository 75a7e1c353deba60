// Schema of /watch/summary, the data of complications and the watch tile.

import { z } from 'zod';
import { tileAxisSchema } from './fields';
import { scoreSchema } from './score';

export const watchSummarySchema = scoreSchema.extend({
  /** The day that `todayTiles` counts, so a cached count resets at midnight. */
  localDate: z.iso.date(),
  goalSquare: z.int(),
  /** Claimed tiles in the goal block. */
  goalClaimedTiles: z.int(),
  hrUploadAllowed: z.boolean(),
  /** Measured from the end of the last ride; null without a ride. */
  nearestTile: z
    .object({
      x: tileAxisSchema,
      y: tileAxisSchema,
      distanceM: z.number(),
      bearingDeg: z.number(),
    })
    .nullable(),
});
export type WatchSummary = z.infer<typeof watchSummarySchema>;
