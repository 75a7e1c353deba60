// The tiles that a route crosses. Unlike in a track, a leg has no length limit.

import { getCrossedTiles } from '../tiles/crossedTiles';
import type { TileId } from '../tiles/grid';
import type { RouteLine } from './routeLine';

export interface RouteTile {
  tileId: TileId;
  /** The route distance at the end of the last leg that crosses the tile. */
  exitDistanceM: number;
}

export function getRouteTiles(line: RouteLine): RouteTile[] {
  const exitDistances = new Map<TileId, number>();
  for (let index = 1; index < line.length; index++) {
    for (const tileId of getCrossedTiles(line[index - 1], line[index])) {
      exitDistances.set(tileId, line[index].distanceM);
    }
  }
  return Array.from(exitDistances, ([tileId, exitDistanceM]) => ({
    tileId,
    exitDistanceM,
  }));
}
