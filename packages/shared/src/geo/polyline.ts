// Encoded polylines (precision 5), which list responses use for thumbnails.

import polyline from '@mapbox/polyline';
import type { Position } from './position';
import { simplifyLine } from './simplify';

// A line is about 1,000 pixels long in the largest thumbnail.
const THUMBNAIL_TOLERANCE_RATIO = 1 / 1000;

export function encodeThumbnailPolyline(
  positions: readonly Position[],
  lengthM: number
): string {
  const simplified = simplifyLine(
    positions,
    lengthM * THUMBNAIL_TOLERANCE_RATIO
  );
  return polyline.encode(simplified.map(({ lat, lon }) => [lat, lon]));
}

export function decodePolyline(encodedPolyline: string): Position[] {
  return polyline.decode(encodedPolyline).map(([lat, lon]) => ({ lat, lon }));
}
