// The order and paint of the map's layers, for every MapView implementation.

import type { Geometry } from 'geojson';
import type { MapLayer, MapPaint } from '../../services/device';
import type { Theme } from '../../theme/theme';

type GeometryName =
  | 'claimed'
  | 'grid'
  | 'square'
  | 'newTiles'
  | 'targetTiles'
  | 'selectedTile'
  | 'latestTile'
  | 'route'
  | 'rejoinLine'
  | 'trackParts'
  | 'trackTail'
  | 'position';

export type MapGeometries = Record<GeometryName, Geometry | null>;

interface PaintOptions {
  theme: Theme;
  gridOpacity: number;
  isTilePulsing: boolean;
  isSquarePulsing: boolean;
}

const DASH_PATTERN = [2.5, 1.8];

function paintFill(fillColor: string, fillOpacity: number): MapPaint {
  return { type: 'fill', fillColor, fillOpacity };
}

function paintLine(
  lineColor: string,
  lineWidth: number,
  lineOpacity = 1
): MapPaint {
  return { type: 'line', lineColor, lineWidth, lineOpacity };
}

function paintDashes(lineColor: string, lineWidth: number): MapPaint {
  return {
    type: 'line',
    lineColor,
    lineWidth,
    lineOpacity: 1,
    lineDasharray: DASH_PATTERN,
  };
}

function paintCircle(
  circleColor: string,
  circleRadius: number,
  circleOpacity = 1
): MapPaint {
  return { type: 'circle', circleColor, circleRadius, circleOpacity };
}

function createLayer(
  id: string,
  geometry: Geometry | null,
  paints: MapPaint[]
): MapLayer {
  return { id, geometry, paints };
}

function buildTileLayers(
  geometries: MapGeometries,
  {
    theme: { colors, colorScheme },
    gridOpacity,
    isTilePulsing,
    isSquarePulsing,
  }: PaintOptions
): MapLayer[] {
  const isDark = colorScheme === 'dark';
  return [
    createLayer('claimed', geometries.claimed, [
      paintFill(colors.accent, 0.18),
    ]),
    // Together with the claimed fill, this gives 30%.
    createLayer('squareFill', geometries.square, [
      paintFill(colors.accent, 0.15),
    ]),
    // The casing shows only on a fill, where it forms the tile borders.
    createLayer('grid', geometries.grid, [
      paintLine(colors.surface, 1.8, isDark ? 0 : 0.85 * gridOpacity),
      paintLine(colors.accent, 0.7, (isDark ? 0.5 : 0.3) * gridOpacity),
    ]),
    createLayer('newTiles', geometries.newTiles, [
      // Mutes the claimed fill below, which would turn the orange brown.
      paintFill(colors.highlightSurface, 0.48),
      paintFill(colors.highlight, isDark ? 0.17 : 0.34),
      paintLine(colors.highlight, 2),
    ]),
    createLayer('latestTile', geometries.latestTile, [
      paintFill(colors.highlight, isTilePulsing ? 0.7 : 0),
    ]),
    createLayer('targetTiles', geometries.targetTiles, [
      paintFill(colors.highlight, 0.13),
      paintDashes(colors.targetOutline, 2),
    ]),
    createLayer('square', geometries.square, [
      paintLine(colors.surface, isSquarePulsing ? 12 : 6),
      paintLine(colors.accent, isSquarePulsing ? 9 : 3),
    ]),
    createLayer('selectedTile', geometries.selectedTile, [
      paintLine(colors.surface, 6),
      paintLine(colors.textPrimary, 3),
    ]),
  ];
}

function buildRideLayers(
  geometries: MapGeometries,
  { colors }: Theme
): MapLayer[] {
  const trackCasing = paintLine(colors.surface, 7);
  const trackLine = paintLine(colors.textPrimary, 3.5);
  return [
    createLayer('route', geometries.route, [
      paintLine(colors.surface, 9),
      paintLine(colors.route, 5),
    ]),
    createLayer('rejoinLine', geometries.rejoinLine, [
      paintLine(colors.surface, 7),
      paintDashes(colors.route, 3.5),
    ]),
    // The tail's casing lies below the other parts, so the joint shows no notch.
    createLayer('trackTailCasing', geometries.trackTail, [trackCasing]),
    createLayer('trackParts', geometries.trackParts, [trackCasing, trackLine]),
    createLayer('trackTail', geometries.trackTail, [trackLine]),
    createLayer('position', geometries.position, [
      paintCircle(colors.accent, 22, 0.25),
      paintCircle(colors.white, 11),
      paintCircle(colors.accent, 8),
    ]),
  ];
}

/** Returns the layers from bottom to top. */
export function buildMapLayers(
  geometries: MapGeometries,
  options: PaintOptions
): MapLayer[] {
  return [
    ...buildTileLayers(geometries, options),
    ...buildRideLayers(geometries, options.theme),
  ];
}
