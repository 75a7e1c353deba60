// What counts as claimed on this device (the server's tiles, those of unsent
// rides and those of the current ride) and the squares that follow from it.

import {
  computeClusterSize,
  findLargestSquare,
  findNextSquare,
  findTargetBlock,
  TileSet,
  type TileBlock,
  type TileId,
  type TileVisit,
} from '@quadrello/shared';
import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RootState } from '../types';
import { createAppSelector } from './createAppSelector';
import { selectAccountSettings, selectFormats } from './settings';

const NO_VISITS: TileVisit[] = [];

// An equal array keeps its identity, so the square is not computed again.
const KEEP_EQUAL_RESULT = {
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

export function getUnclaimedIds(
  visits: readonly TileVisit[],
  claimedTiles: TileSet
): TileId[] {
  return visits
    .map(visit => visit.tileId)
    .filter(tileId => !claimedTiles.has(tileId));
}

export function selectHasLoadedTiles(state: RootState): boolean {
  return state.tiles.data !== null;
}

export function selectServerTiles(state: RootState): TileSet {
  return state.tiles.data?.tiles ?? TileSet.EMPTY;
}

function selectRideVisits(state: RootState): TileVisit[] {
  return state.recording.ride?.tileVisits ?? NO_VISITS;
}

export const selectRideTileIds = createAppSelector(
  [selectRideVisits],
  visits => new Set(visits.map(visit => visit.tileId))
);

const selectUnsentVisits = createAppSelector(
  [state => state.uploads.rides],
  rides => rides.flatMap(ride => ride.tileVisits)
);

const selectUnsentTileIds = createAppSelector(
  [selectUnsentVisits, selectServerTiles],
  getUnclaimedIds,
  KEEP_EQUAL_RESULT
);

/** The claimed tiles without those of the current ride. */
const selectSavedTiles = createAppSelector(
  [selectServerTiles, selectUnsentTileIds],
  (tiles, unsentTileIds) => tiles.union(unsentTileIds)
);

export const selectRideNewTileIds = createAppSelector(
  [selectRideVisits, selectSavedTiles],
  getUnclaimedIds,
  KEEP_EQUAL_RESULT
);

/** Keeps its identity while a ride's tiles pass through Save and upload. */
export const selectClaimedTiles = createAppSelector(
  [selectSavedTiles, selectRideNewTileIds],
  (tiles, rideTileIds) => tiles.union(rideTileIds),
  { memoizeOptions: { resultEqualityCheck: TileSet.areEqual } }
);

/** Shares one computation among an alert and the selectors, for equal tiles. */
export const findMemoizedSquare = lruMemoize(findLargestSquare, {
  equalityCheck: TileSet.areEqual,
  maxSize: 2,
});

export const selectSquare = createAppSelector(
  [selectClaimedTiles],
  findMemoizedSquare
);

const selectSquareBeforeRide = createAppSelector(
  [selectSavedTiles],
  findMemoizedSquare
);

/** Returns `square` when it is larger. A single tile does not count as a square. */
export function getGrownSquare(
  previous: TileBlock | null,
  square: TileBlock | null
): TileBlock | null {
  return square && square.size > (previous?.size ?? 1) ? square : null;
}

export function selectGrownSquare(state: RootState): TileBlock | null {
  return getGrownSquare(selectSquareBeforeRide(state), selectSquare(state));
}

export const selectNextSquare = createAppSelector(
  [selectClaimedTiles, selectSquare],
  (tiles, square) => square && findNextSquare(tiles, square)
);

export const selectGoalBlock = createAppSelector(
  [
    selectClaimedTiles,
    selectSquare,
    state => selectAccountSettings(state).goalSquare,
  ],
  (tiles, square, goalSquare) =>
    square && findTargetBlock(tiles, square, goalSquare)
);

export const selectClusterSize = createAppSelector(
  [selectClaimedTiles],
  computeClusterSize
);

export const selectTodayTileIds = createAppSelector(
  [
    state => state.tiles.data,
    selectUnsentVisits,
    selectRideVisits,
    state => state.device.localDate,
    selectFormats,
  ],
  (server, unsentVisits, rideVisits, localDate, { getLocalDate }) => {
    const reportedIds =
      server?.localDate === localDate ? server.todayTileIds : [];
    // Reversed, so that the earliest visit of a tile is the one that remains.
    const firstVisitTimes = new Map(
      [...unsentVisits, ...rideVisits]
        .reverse()
        .map(visit => [visit.tileId, visit.timeMs])
    );
    const localIds = [...firstVisitTimes]
      .filter(
        ([tileId, timeMs]) =>
          !server?.tiles.has(tileId) && getLocalDate(timeMs) === localDate
      )
      .map(([tileId]) => tileId);
    return [...reportedIds, ...localIds];
  },
  KEEP_EQUAL_RESULT
);
