// Reassembles the track of a watch ride from its chunks.

import {
  decodeApiPoint,
  filterTrack,
  type TrackSegment,
  type WatchRequest,
} from '@quadrello/shared';

export type WorkoutChunk = Extract<WatchRequest, { type: 'workoutChunk' }>;

export class WorkoutTransfer {
  private chunks: WorkoutChunk[] = [];

  /**
   * Returns the track after the last chunk, and null before it. Throws when an
   * earlier chunk is missing; the watch then starts again.
   */
  addChunk(chunk: WorkoutChunk): TrackSegment[] | null {
    const earlierChunks = this.chunks.filter(
      ({ jointId, chunkIndex }) =>
        jointId === chunk.jointId && chunkIndex < chunk.chunkIndex
    );
    if (earlierChunks.length !== chunk.chunkIndex) {
      throw new Error(
        `chunkIndex must be ${earlierChunks.length}, received ${chunk.chunkIndex}`
      );
    }
    this.chunks = [...earlierChunks, chunk];
    return this.chunks.length < chunk.chunkCount ? null : this.takeTrack();
  }

  private takeTrack(): TrackSegment[] {
    const segments = new Map<number, TrackSegment>();
    for (const { segmentIndex, points } of this.chunks.splice(0)) {
      const segment = segments.get(segmentIndex) ?? [];
      segment.push(...points.map(decodeApiPoint));
      segments.set(segmentIndex, segment);
    }
    return filterTrack([...segments.values()]);
  }
}
