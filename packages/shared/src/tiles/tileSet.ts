// An immutable set of tiles as a sorted typed array: 4 bytes per tile, cheap to
// copy, and already in the row order that the square recurrence needs.

import { findFirstIndex } from '../helpers/binarySearch';
import type { TileId } from './grid';

export class TileSet implements Iterable<TileId> {
  static readonly EMPTY = new TileSet(new Int32Array());

  /** `sortedIds` must be strictly ascending; `TileSet.from` takes any order. */
  constructor(readonly sortedIds: Int32Array) {}

  static from(tileIds: Iterable<TileId>): TileSet {
    const sortedIds = new Int32Array(tileIds).sort();
    return new TileSet(
      sortedIds.filter((tileId, index) => tileId !== sortedIds[index + 1])
    );
  }

  static areEqual(
    { sortedIds: first }: TileSet,
    { sortedIds: second }: TileSet
  ): boolean {
    return (
      first === second ||
      (first.length === second.length &&
        first.every((tileId, index) => tileId === second[index]))
    );
  }

  get size(): number {
    return this.sortedIds.length;
  }

  [Symbol.iterator](): Iterator<TileId> {
    return this.sortedIds.values();
  }

  /** Returns the index of the first id that is at least `tileId`. */
  findLowerBound(tileId: TileId): number {
    const { sortedIds } = this;
    return findFirstIndex(
      sortedIds.length,
      index => sortedIds[index] >= tileId
    );
  }

  has(tileId: TileId): boolean {
    return this.sortedIds[this.findLowerBound(tileId)] === tileId;
  }

  /** Returns a view of the ids from `startId` up to, but excluding, `endId`. */
  getRange(startId: TileId, endId: TileId): Int32Array {
    return this.sortedIds.subarray(
      this.findLowerBound(startId),
      this.findLowerBound(endId)
    );
  }

  /** Returns this same instance when it already contains all `tileIds`. */
  union(tileIds: Iterable<TileId>): TileSet {
    const addedIds = TileSet.from(tileIds).sortedIds.filter(
      id => !this.has(id)
    );
    if (addedIds.length === 0) {
      return this;
    }
    const mergedIds = new Int32Array(this.size + addedIds.length);
    let startIndex = 0;
    addedIds.forEach((tileId, offset) => {
      const endIndex = this.findLowerBound(tileId);
      mergedIds.set(
        this.sortedIds.subarray(startIndex, endIndex),
        startIndex + offset
      );
      mergedIds[endIndex + offset] = tileId;
      startIndex = endIndex;
    });
    mergedIds.set(
      this.sortedIds.subarray(startIndex),
      startIndex + addedIds.length
    );
    return new TileSet(mergedIds);
  }

  difference(tileIds: Iterable<TileId>): TileSet {
    const removedIndices = TileSet.from(tileIds)
      .sortedIds.filter(id => this.has(id))
      .map(id => this.findLowerBound(id));
    const keptIds = this.sortedIds.slice();
    removedIndices.forEach((index, offset) => {
      keptIds.copyWithin(index - offset, index + 1, removedIndices[offset + 1]);
    });
    return new TileSet(keptIds.subarray(0, this.size - removedIndices.length));
  }
}
