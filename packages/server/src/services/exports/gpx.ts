// Writes GPX 1.1, with heart rate in Garmin's TrackPointExtension.

import type { Position, TrackPoint } from '@quadrello/shared';
import { escapeMarkup, XML_DECLARATION } from '../markup';

type GpxPoint = Position & Partial<Pick<TrackPoint, 'timeMs' | 'hr'>>;

const COORDINATE_DECIMAL_COUNT = 6;

export const GPX_HEADER =
  XML_DECLARATION +
  '<gpx version="1.1" creator="Quadrello" xmlns="http://www.topografix.com/GPX/1/1"' +
  ' xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">\n';
export const GPX_FOOTER = '</gpx>\n';

function renderPoint({ lat, lon, timeMs, hr }: GpxPoint): string {
  const latText = lat.toFixed(COORDINATE_DECIMAL_COUNT);
  const lonText = lon.toFixed(COORDINATE_DECIMAL_COUNT);
  let children = '';
  if (timeMs !== undefined) {
    children += `<time>${new Date(timeMs).toISOString()}</time>`;
  }
  if (hr !== undefined) {
    children +=
      '<extensions><gpxtpx:TrackPointExtension>' +
      `<gpxtpx:hr>${hr}</gpxtpx:hr>` +
      '</gpxtpx:TrackPointExtension></extensions>';
  }
  return `<trkpt lat="${latText}" lon="${lonText}">${children}</trkpt>\n`;
}

function renderSegment(points: readonly GpxPoint[]): string {
  return `<trkseg>\n${points.map(renderPoint).join('')}</trkseg>\n`;
}

export function renderGpxTrack(
  name: string,
  segments: readonly GpxPoint[][]
): string {
  const nameElement = name === '' ? '' : `<name>${escapeMarkup(name)}</name>`;
  return `<trk>${nameElement}\n${segments.map(renderSegment).join('')}</trk>\n`;
}
