// A route in the form that guidance and the map use. It is computed once, when
// the route is downloaded.

import {
  buildGuidanceLine,
  buildRouteLine,
  getRouteTiles,
  type Route,
  type RouteLine,
  type RouteTile,
  type RouteTurn,
} from '@quadrello/shared';

export interface FollowedRoute {
  id: string;
  name: string;
  line: RouteLine;
  turns: RouteTurn[];
  tiles: RouteTile[];
}

export function prepareRoute({
  id,
  name,
  geometry,
  turns,
}: Route): FollowedRoute {
  const fullLine = buildRouteLine(
    geometry.coordinates.map(([lon, lat]) => ({ lat, lon }))
  );
  return {
    id,
    name,
    line: buildGuidanceLine(fullLine),
    turns,
    tiles: getRouteTiles(fullLine),
  };
}
