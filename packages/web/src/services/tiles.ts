// Calls of /tiles and /progress.

import {
  getTileExportFileName,
  getTileId,
  progressSchema,
  tileListSchema,
  TileSet,
  type Progress,
  type TileExportQuery,
} from '@quadrello/shared';
import { downloadBlob } from '../helpers/download';
import { requestJson, sendRequest } from './http';

export async function fetchClaimedTiles(): Promise<TileSet> {
  const { tiles } = await requestJson('/tiles', tileListSchema);
  return TileSet.from(tiles.map(([x, y]) => getTileId(x, y)));
}

export function fetchProgress(): Promise<Progress> {
  return requestJson('/progress', progressSchema);
}

export async function downloadTileExport(
  query: TileExportQuery
): Promise<void> {
  const response = await sendRequest(
    `/tiles/export?${new URLSearchParams(query)}`
  );
  downloadBlob(await response.blob(), getTileExportFileName(query));
}
