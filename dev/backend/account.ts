// One user's records in the in-memory backend. Tile attribution is recomputed
// from all rides after every change.

import {
  createLocalDateFormatter,
  findLargestSquare,
  getTileCoordinates,
  TileSet,
  type FeedbackRequest,
  type ImportJob,
  type Ride,
  type Score,
  type TileId,
  type TileVisit,
  type TrackSegment,
  type User,
} from '@quadrello/shared';

export interface StoredRide {
  ride: Ride;
  segments: TrackSegment[];
  tileVisits: TileVisit[];
}

interface TileClaim extends TileVisit {
  ride: Ride;
}

function compareByStart(
  { ride: first }: StoredRide,
  { ride: second }: StoredRide
): number {
  return (
    first.startedAt.localeCompare(second.startedAt) ||
    first.id.localeCompare(second.id)
  );
}

export class Account {
  /** Oldest first. */
  rides: StoredRide[] = [];
  /** Ordered by tile id. */
  claims: TileClaim[] = [];
  readonly deletedRideIds = new Set<string>();
  /** Newest first. A job stays queued until the caller changes it. */
  readonly importJobs: ImportJob[] = [];
  readonly feedback: FeedbackRequest[] = [];

  constructor(public user: User) {}

  findRide(rideId: string): StoredRide | undefined {
    return this.rides.find(({ ride }) => ride.id === rideId);
  }

  addRide(storedRide: StoredRide): void {
    this.rides = [...this.rides, storedRide].sort(compareByStart);
    this.recomputeClaims();
  }

  deleteRide(rideId: string): void {
    this.rides = this.rides.filter(({ ride }) => ride.id !== rideId);
    this.deletedRideIds.add(rideId);
    this.recomputeClaims();
  }

  getScore(timeMs: number, timeZone: string): Score {
    const formatDate = createLocalDateFormatter(timeZone);
    const today = formatDate(timeMs);
    const todayTileCoordinates = this.claims
      .filter(claim => formatDate(claim.timeMs) === today)
      .map(claim => getTileCoordinates(claim.tileId));
    const square = findLargestSquare(
      TileSet.from(this.claims.map(claim => claim.tileId))
    );
    return {
      userId: this.user.id,
      squareSize: square?.size ?? 0,
      squareX: square?.x ?? null,
      squareY: square?.y ?? null,
      totalTiles: this.claims.length,
      todayTiles: todayTileCoordinates.length,
      todayTileCoordinates,
      updatedAt: new Date(timeMs).toISOString(),
    };
  }

  private recomputeClaims(): void {
    const claims = new Map<TileId, TileClaim>();
    for (const { ride, tileVisits } of this.rides) {
      const newVisits = tileVisits.filter(visit => !claims.has(visit.tileId));
      ride.newTileCount = newVisits.length;
      for (const visit of newVisits) {
        claims.set(visit.tileId, { ...visit, ride });
      }
    }
    this.claims = [...claims.values()].sort(
      (first, second) => first.tileId - second.tileId
    );
  }
}
