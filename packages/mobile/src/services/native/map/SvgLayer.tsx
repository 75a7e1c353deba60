// One map layer as SVG shapes.

import type { Geometry, Position as Coordinates } from 'geojson';
import { useMemo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { MapLayer, MapPaint } from '../../device';
import { projectPosition, type Projection, type ViewPoint } from './projection';

interface SvgLayerProps {
  layer: MapLayer;
  projection: Projection;
}

interface Shape {
  points: ViewPoint[];
  pathData: string;
}

/** Returns each line, polygon ring or point group of `geometry`. */
function listParts(geometry: Geometry): Coordinates[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    case 'GeometryCollection':
      return geometry.geometries.flatMap(listParts);
  }
}

function formatCommand({ x, y }: ViewPoint, index: number): string {
  return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
}

function projectGeometry(geometry: Geometry, projection: Projection): Shape {
  const parts = listParts(geometry).map(part =>
    part.map(([lon, lat]) => projectPosition(projection, { lat, lon }))
  );
  return {
    points: parts.flat(),
    pathData: parts.flatMap(part => part.map(formatCommand)).join(''),
  };
}

function renderPaint(paint: MapPaint, shape: Shape): ReactElement {
  switch (paint.type) {
    case 'fill':
      return (
        <Path
          d={shape.pathData}
          fill={paint.fillColor}
          fillOpacity={paint.fillOpacity}
        />
      );
    case 'line':
      return (
        <Path
          d={shape.pathData}
          fill="none"
          stroke={paint.lineColor}
          strokeWidth={paint.lineWidth}
          strokeOpacity={paint.lineOpacity}
          strokeLinecap={paint.lineDasharray ? 'butt' : 'round'}
          strokeLinejoin="round"
          // Mapbox measures dashes in line widths.
          strokeDasharray={paint.lineDasharray?.map(
            length => length * paint.lineWidth
          )}
        />
      );
    case 'circle':
      return (
        <G fill={paint.circleColor} fillOpacity={paint.circleOpacity}>
          {shape.points.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={paint.circleRadius} />
          ))}
        </G>
      );
  }
}

export default function SvgLayer({
  layer: { geometry, paints },
  projection,
}: SvgLayerProps): ReactElement | null {
  const shape = useMemo(
    () => geometry && projectGeometry(geometry, projection),
    [geometry, projection]
  );
  if (shape === null) {
    return null;
  }
  return (
    <>
      {paints.map((paint, index) => (
        <G key={index}>{renderPaint(paint, shape)}</G>
      ))}
    </>
  );
}
