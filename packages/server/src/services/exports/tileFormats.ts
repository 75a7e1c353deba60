// Writes tiles as GPX tracks, KML placemarks or GeoJSON features, one per tile.

import {
  getBoundsRing,
  getTileBounds,
  getTileCoordinates,
  LIGHT_COLORS,
  roundCoordinate,
  type TileExportFormat,
  type TileId,
} from '@quadrello/shared';
import { XML_DECLARATION } from '../markup';
import { GPX_FOOTER, GPX_HEADER, renderGpxTrack } from './gpx';

export interface TileFormat {
  header: string;
  renderTile(tileId: TileId): string;
  separator: string;
  footer: string;
}

/** KML orders the channels as alpha, blue, green, red. */
function formatKmlColor(hexColor: string, hexAlpha: string): string {
  return hexAlpha + hexColor.replace(/#(..)(..)(..)/, '$3$2$1');
}

// Without a style, viewers draw opaque white polygons that hide the map.
const KML_STYLE =
  '<Style id="tile">' +
  `<LineStyle><color>${formatKmlColor(LIGHT_COLORS.accent, 'FF')}</color></LineStyle>` +
  `<PolyStyle><color>${formatKmlColor(LIGHT_COLORS.accent, '30')}</color></PolyStyle>` +
  '</Style>\n';

function getTileName(tileId: TileId): string {
  return getTileCoordinates(tileId).join('/');
}

function getTileRing(tileId: TileId): [lon: number, lat: number][] {
  return getBoundsRing(getTileBounds(tileId)).map(([lon, lat]) => [
    roundCoordinate(lon),
    roundCoordinate(lat),
  ]);
}

function renderGpxTile(tileId: TileId): string {
  const outline = getTileRing(tileId).map(([lon, lat]) => ({ lat, lon }));
  return renderGpxTrack(getTileName(tileId), [outline]);
}

function renderKmlTile(tileId: TileId): string {
  const coordinates = getTileRing(tileId).map(([lon, lat]) => `${lon},${lat}`);
  return (
    `<Placemark><name>${getTileName(tileId)}</name><styleUrl>#tile</styleUrl>` +
    '<Polygon><outerBoundaryIs><LinearRing>' +
    `<coordinates>${coordinates.join(' ')}</coordinates>` +
    '</LinearRing></outerBoundaryIs></Polygon></Placemark>\n'
  );
}

function renderGeoJsonTile(tileId: TileId): string {
  const [x, y] = getTileCoordinates(tileId);
  return JSON.stringify({
    type: 'Feature',
    properties: { name: getTileName(tileId), x, y },
    geometry: { type: 'Polygon', coordinates: [getTileRing(tileId)] },
  });
}

export const TILE_FORMATS: Record<TileExportFormat, TileFormat> = {
  gpx: {
    header: GPX_HEADER,
    renderTile: renderGpxTile,
    separator: '',
    footer: GPX_FOOTER,
  },
  kml: {
    header: `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2"><Document>\n${KML_STYLE}`,
    renderTile: renderKmlTile,
    separator: '',
    footer: '</Document></kml>\n',
  },
  geojson: {
    header: '{"type":"FeatureCollection","features":[\n',
    renderTile: renderGeoJsonTile,
    separator: ',\n',
    footer: '\n]}\n',
  },
};
