// Calls of /tiles.

import {
  getTileId,
  getTileX,
  getTileY,
  TileSet,
  type TileDetail,
  type TileExportQuery,
  type TileId,
  type TileList,
} from '@quadrello/shared';
import { parseResponseBody, type HttpClient } from './httpClient';

export interface VersionedTiles {
  tiles: TileSet;
  etag: string | null;
}

/** Resolves to `cached` when its ETag is still current. */
export async function fetchTiles(
  http: HttpClient,
  cached: VersionedTiles | null
): Promise<VersionedTiles> {
  const response = await http.sendRequest('GET', '/tiles', {
    headers: cached?.etag ? { 'If-None-Match': cached.etag } : {},
    hasLargeResponse: true,
  });
  if (cached && response.status === 304) {
    return cached;
  }
  const { tiles } = parseResponseBody(response) as TileList;
  return {
    tiles: TileSet.from(tiles.map(tile => getTileId(tile[0], tile[1]))),
    etag: response.etag ?? null,
  };
}

export function fetchTileDetail(
  http: HttpClient,
  tileId: TileId
): Promise<TileDetail> {
  return http.requestJson(
    'GET',
    `/tiles/${getTileX(tileId)}/${getTileY(tileId)}`
  );
}

export async function fetchTileExport(
  http: HttpClient,
  query: TileExportQuery
): Promise<string> {
  const response = await http.sendRequest('GET', '/tiles/export', {
    query,
    hasLargeResponse: true,
  });
  return response.bodyText;
}
