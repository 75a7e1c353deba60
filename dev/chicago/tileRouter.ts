// Serves the map of Chicago as vector tiles. The fixtures exist at zoom 13
// only, so their features are tiled again for each zoom level.

import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { Router } from 'express';
import { readLayerFeatures } from './features';

const GREEN_CLASSES = ['park', 'cemetery', 'wood'];
const STREET_CLASSES = ['street', 'street_limited'];
const MAIN_ROAD_CLASSES = ['primary', 'secondary', 'tertiary'];
const MOTORWAY_CLASSES = ['motorway', 'trunk'];

interface TileLayer {
  name: string;
  sourceName: string;
  /** Defaults to all features of the source layer. */
  classes?: string[];
  minZoom: number;
}

const TILE_LAYERS: TileLayer[] = [
  { name: 'water', sourceName: 'water', minZoom: 0 },
  { name: 'green', sourceName: 'landuse', classes: GREEN_CLASSES, minZoom: 0 },
  { name: 'street', sourceName: 'road', classes: STREET_CLASSES, minZoom: 10 },
  {
    name: 'mainRoad',
    sourceName: 'road',
    classes: MAIN_ROAD_CLASSES,
    minZoom: 8,
  },
  {
    name: 'motorway',
    sourceName: 'road',
    classes: MOTORWAY_CLASSES,
    minZoom: 0,
  },
  {
    name: 'roadLabel',
    sourceName: 'road_label',
    classes: MAIN_ROAD_CLASSES,
    minZoom: 12,
  },
  { name: 'placeLabel', sourceName: 'place_label', minZoom: 9 },
];

function createIndex({ sourceName, classes }: TileLayer): GeoJSONVT {
  const features = readLayerFeatures(sourceName)
    .filter(({ properties }) => classes?.includes(properties?.class) ?? true)
    .map(feature => ({
      ...feature,
      properties: {
        name: feature.properties?.name ?? '',
        type: feature.properties?.type ?? '',
      },
    }));
  return new GeoJSONVT({ type: 'FeatureCollection', features });
}

export function createTileRouter(): Router {
  const layers = TILE_LAYERS.map(layer => ({
    ...layer,
    index: createIndex(layer),
  }));
  return Router().get('/:zoom/:x/:y', (request, response) => {
    const { zoom, x, y } = request.params;
    const tileLayers = layers
      .filter(layer => Number(zoom) >= layer.minZoom)
      .map(({ name, index }) => [
        name,
        index.getTile(zoom, x, y) ?? { features: [] },
      ]);
    response.type('application/x-protobuf').send(
      fromGeojsonVt(Object.fromEntries(tileLayers), {
        version: 2,
        extent: 4096,
      })
    );
  });
}
