// Schemas of /tiles.

import { z } from 'zod';
import {
  dateTimeSchema,
  idSchema,
  tileAxisSchema,
  tileCoordinatesSchema,
} from './fields';
import { rideSchema } from './rides';

export const tileListSchema = z.object({
  /** Ordered by y, then x. */
  tiles: z.array(tileCoordinatesSchema),
});
export type TileList = z.infer<typeof tileListSchema>;

export const tileParamsSchema = z.object({
  x: z.coerce.number().pipe(tileAxisSchema),
  y: z.coerce.number().pipe(tileAxisSchema),
});

export const tileDetailSchema = z.object({
  tile: z.object({
    userId: idSchema,
    x: tileAxisSchema,
    y: tileAxisSchema,
    firstRideId: idSchema,
    claimedAt: dateTimeSchema,
  }),
  ride: rideSchema,
});
export type TileDetail = z.infer<typeof tileDetailSchema>;

export const EXPORT_TILE_SETS = ['claimed', 'nextSquare', 'goal'] as const;
export type ExportTileSet = (typeof EXPORT_TILE_SETS)[number];

export const TILE_EXPORT_FORMATS = ['gpx', 'kml', 'geojson'] as const;
export type TileExportFormat = (typeof TILE_EXPORT_FORMATS)[number];

export const TILE_EXPORT_MEDIA_TYPES: Record<TileExportFormat, string> = {
  gpx: 'application/gpx+xml',
  kml: 'application/vnd.google-earth.kml+xml',
  geojson: 'application/geo+json',
};

export const tileExportQuerySchema = z.object({
  tileSet: z.enum(EXPORT_TILE_SETS),
  format: z.enum(TILE_EXPORT_FORMATS),
});
export type TileExportQuery = z.infer<typeof tileExportQuerySchema>;

const EXPORT_FILE_STEMS: Record<ExportTileSet, string> = {
  claimed: 'quadrello-claimed-tiles',
  nextSquare: 'quadrello-next-square',
  goal: 'quadrello-goal',
};

export function getTileExportFileName({
  tileSet,
  format,
}: TileExportQuery): string {
  return `${EXPORT_FILE_STEMS[tileSet]}.${format}`;
}
