// Stores a TileSet as runs of consecutive ids. Each run is two varints: its
// distance from the previous run's end, and its length.

import { TileSet } from '@quadrello/shared';
import { PbfReader, PbfWriter } from 'pbf';

export function encodeTileSet({ sortedIds }: TileSet): Uint8Array {
  const writer = new PbfWriter();
  writer.writeVarint(sortedIds.length);
  let previousRunEndId = 0;
  let runStartIndex = 0;
  for (let index = 1; index <= sortedIds.length; index++) {
    const runEndId = sortedIds[index - 1] + 1;
    if (sortedIds[index] !== runEndId) {
      writer.writeVarint(sortedIds[runStartIndex] - previousRunEndId);
      writer.writeVarint(index - runStartIndex);
      previousRunEndId = runEndId;
      runStartIndex = index;
    }
  }
  return writer.finish();
}

export function decodeTileSet(encodedTileSet: Uint8Array): TileSet {
  const reader = new PbfReader(encodedTileSet);
  const sortedIds = new Int32Array(reader.readVarint());
  let tileId = 0;
  let index = 0;
  while (index < sortedIds.length) {
    tileId += reader.readVarint();
    const runEndIndex = index + reader.readVarint();
    while (index < runEndIndex) {
      sortedIds[index++] = tileId++;
    }
  }
  return new TileSet(sortedIds);
}
