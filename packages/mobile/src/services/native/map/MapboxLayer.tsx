// One map layer as a Mapbox source and a style layer for each paint.

import { CircleLayer, FillLayer, LineLayer, ShapeSource } from '@rnmapbox/maps';
import type { FeatureCollection } from 'geojson';
import { useMemo, type ReactElement } from 'react';
import type { MapLayer, MapPaint } from '../../device';

interface MapboxLayerProps {
  layer: MapLayer;
}

const EMPTY_SHAPE: FeatureCollection = {
  type: 'FeatureCollection',
  features: [],
};

function renderPaint(
  paint: MapPaint,
  sourceID: string,
  index: number
): ReactElement {
  const ids = { id: `${sourceID}-${index}`, sourceID };
  switch (paint.type) {
    case 'fill': {
      const { type, ...style } = paint;
      return (
        <FillLayer
          key={ids.id}
          {...ids}
          style={{ ...style, fillAntialias: false }}
        />
      );
    }
    case 'line': {
      const { type, ...style } = paint;
      const lineCap = paint.lineDasharray ? 'butt' : 'round';
      return (
        <LineLayer
          key={ids.id}
          {...ids}
          style={{ ...style, lineCap, lineJoin: 'round' }}
        />
      );
    }
    case 'circle': {
      const { type, ...style } = paint;
      return <CircleLayer key={ids.id} {...ids} style={style} />;
    }
  }
}

export default function MapboxLayer({
  layer: { id, geometry, paints },
}: MapboxLayerProps): ReactElement {
  // The prefix prevents a collision with an id of the base map.
  const sourceId = `quadrello-${id}`;
  // ShapeSource serializes its shape on every render. The paints are its
  // siblings, not its children, so only a new geometry renders it again.
  const source = useMemo(
    () => <ShapeSource id={sourceId} shape={geometry ?? EMPTY_SHAPE} />,
    [sourceId, geometry]
  );
  return (
    <>
      {source}
      {paints.map((paint, index) => renderPaint(paint, sourceId, index))}
    </>
  );
}
