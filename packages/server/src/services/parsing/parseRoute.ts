// The work of a parser thread on one GPX file that a user wants to follow.

import { isValidPosition, type Position } from '@quadrello/shared';
import {
  FileError,
  type FileErrorCode,
  type FileTrack,
} from '../activityFiles/activityFile';
import { readActivityFile } from '../activityFiles/readActivityFile';
import {
  prepareRoute,
  type RoutePreparation,
} from '../plannedRoutes/prepareRoute';
import { TrackLimitError } from '../rides/trackLimits';
import { decompressContent, type SizeLimits } from './fileContent';

export interface RouteTask {
  bytes: Uint8Array;
  limits: SizeLimits;
}

export type RouteResult = RoutePreparation | { error: FileErrorCode };

function joinTracks(tracks: FileTrack[]): Position[] {
  return tracks.flatMap(track => track.segments.flat()).filter(isValidPosition);
}

/** Beside a `trk`, an `rte` holds only the planner's via points. */
function selectLine(tracks: FileTrack[]): Position[] {
  const trackLine = joinTracks(
    tracks.filter(track => track.exclusion !== 'planned_route')
  );
  return trackLine.length > 1
    ? trackLine
    : joinTracks(tracks.filter(track => track.exclusion === 'planned_route'));
}

export async function parseRoute({
  bytes,
  limits,
}: RouteTask): Promise<RouteResult> {
  try {
    const file = await readActivityFile(
      decompressContent(Buffer.from(bytes), limits)
    );
    return file.format === 'gpx'
      ? prepareRoute({ name: file.title, positions: selectLine(file.tracks) })
      : { error: 'unsupported' };
  } catch (error) {
    if (error instanceof TrackLimitError) {
      return { error: 'route_too_many_points' };
    }
    if (error instanceof FileError) {
      return { error: error.code };
    }
    throw error;
  }
}
