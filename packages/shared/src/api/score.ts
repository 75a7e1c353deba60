// Schemas of /score and /progress.

import { z } from 'zod';
import type { TileBlock } from '../tiles/tileBlock';
import {
  dateTimeSchema,
  idSchema,
  tileAxisSchema,
  tileCoordinatesSchema,
} from './fields';

export const scoreSchema = z.object({
  userId: idSchema,
  squareSize: z.int(),
  squareX: tileAxisSchema.nullable(),
  squareY: tileAxisSchema.nullable(),
  totalTiles: z.int(),
  todayTiles: z.int(),
  todayTileCoordinates: z.array(tileCoordinatesSchema),
  updatedAt: dateTimeSchema,
});
export type Score = z.infer<typeof scoreSchema>;

export function getScoreSquare({
  squareX,
  squareY,
  squareSize,
}: Pick<Score, 'squareX' | 'squareY' | 'squareSize'>): TileBlock | null {
  return squareX === null || squareY === null
    ? null
    : { x: squareX, y: squareY, size: squareSize };
}

export const progressSchema = z.object({
  clusterSize: z.int(),
  rideCount: z.int(),
  /** One entry per day on which a tile was claimed, oldest first. */
  scoreHistory: z.array(
    z.object({ date: z.iso.date(), totalTiles: z.int(), squareSize: z.int() })
  ),
});
export type Progress = z.infer<typeof progressSchema>;
