// SVG paths for small drawings of a line on the tile grid.

import {
  projectLatitude,
  projectLongitude,
  type Position,
} from '@quadrello/shared';
import { getPositionBounds } from './map/camera';
import { unwrapLongitudes } from './map/lineGeometry';
import { projectBounds, type TileRectangle } from './map/tileRectangles';

// Denser grid lines would merge into a flat colour.
const MIN_GRID_SPACING = 5;
const MIN_EXTENT_TILES = 0.01;

/** The part of tile space that a drawing shows. */
interface DrawingFrame extends TileRectangle {
  /** The side of a tile in SVG units. */
  tileSize: number;
}

interface DrawingSize {
  width: number;
  height: number;
  padding: number;
}

export function fitDrawingFrame(
  line: readonly Position[],
  { width, height, padding }: DrawingSize
): DrawingFrame {
  const extent = projectBounds(getPositionBounds(line));
  const tileSize = Math.min(
    (width - 2 * padding) /
      Math.max(extent.right - extent.left, MIN_EXTENT_TILES),
    (height - 2 * padding) /
      Math.max(extent.bottom - extent.top, MIN_EXTENT_TILES)
  );
  const left = (extent.left + extent.right - width / tileSize) / 2;
  const top = (extent.top + extent.bottom - height / tileSize) / 2;
  return {
    left,
    top,
    right: left + width / tileSize,
    bottom: top + height / tileSize,
    tileSize,
  };
}

function formatPoint(
  { left, top, tileSize }: DrawingFrame,
  x: number,
  y: number
): string {
  return `${((x - left) * tileSize).toFixed(1)} ${((y - top) * tileSize).toFixed(1)}`;
}

export function buildLinePath(
  frame: DrawingFrame,
  line: readonly Position[]
): string {
  const points = unwrapLongitudes(line).map(({ lat, lon }) =>
    formatPoint(frame, projectLongitude(lon), projectLatitude(lat))
  );
  return `M${points.join('L')}`;
}

export function buildRectanglesPath(
  frame: DrawingFrame,
  rectangles: TileRectangle[]
): string {
  return rectangles
    .map(({ left, top, right, bottom }) => {
      const corners = [
        formatPoint(frame, left, top),
        formatPoint(frame, right, top),
        formatPoint(frame, right, bottom),
        formatPoint(frame, left, bottom),
      ];
      return `M${corners.join('L')}Z`;
    })
    .join('');
}

export function buildGridPath(frame: DrawingFrame): string {
  if (frame.tileSize < MIN_GRID_SPACING) {
    return '';
  }
  let path = '';
  for (let x = Math.ceil(frame.left); x < frame.right; x++) {
    path += `M${formatPoint(frame, x, frame.top)}L${formatPoint(frame, x, frame.bottom)}`;
  }
  for (let y = Math.ceil(frame.top); y < frame.bottom; y++) {
    path += `M${formatPoint(frame, frame.left, y)}L${formatPoint(frame, frame.right, y)}`;
  }
  return path;
}
