// Reads the map of Chicago from the zoom-13 tiles of @mapbox/mvt-fixtures.
// The data is © OpenStreetMap contributors, under the ODbL.

import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import type { Feature } from 'geojson';
import { PbfReader } from 'pbf';

const TILE_DIRECTORY = path.join(
  path.dirname(createRequire(import.meta.url).resolve('@mapbox/mvt-fixtures')),
  'real-world/chicago'
);

/** `layerName` is a layer of the Mapbox Streets v7 schema. */
export function readLayerFeatures(layerName: string): Feature[] {
  return readdirSync(TILE_DIRECTORY).flatMap(fileName => {
    const [zoom, x, y] = path.parse(fileName).name.split('-').map(Number);
    const bytes = readFileSync(path.join(TILE_DIRECTORY, fileName));
    const layer = new VectorTile(new PbfReader(bytes)).layers[layerName];
    return Array.from({ length: layer?.length ?? 0 }, (_, index) =>
      layer.feature(index).toGeoJSON(x, y, zoom)
    );
  });
}
