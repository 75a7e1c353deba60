// Converts the app's map layers into sources and layers of a MapLibre style.

import type { MapLayer, MapPaint } from '@quadrello/mobile/src/services/device';
import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';

function convertPaint(
  paint: MapPaint,
  id: string,
  source: string
): LayerSpecification {
  switch (paint.type) {
    case 'fill':
      return {
        id,
        source,
        type: 'fill',
        paint: {
          'fill-color': paint.fillColor,
          'fill-opacity': paint.fillOpacity,
          'fill-antialias': false,
        },
      };
    case 'line':
      return {
        id,
        source,
        type: 'line',
        layout: paint.lineDasharray
          ? {}
          : { 'line-cap': 'round', 'line-join': 'round' },
        paint: {
          'line-color': paint.lineColor,
          'line-width': paint.lineWidth,
          'line-opacity': paint.lineOpacity,
          ...(paint.lineDasharray && { 'line-dasharray': paint.lineDasharray }),
        },
      };
    case 'circle':
      return {
        id,
        source,
        type: 'circle',
        paint: {
          'circle-color': paint.circleColor,
          'circle-radius': paint.circleRadius,
          'circle-opacity': paint.circleOpacity,
        },
      };
  }
}

function buildSource({ geometry }: MapLayer): GeoJSONSourceSpecification {
  return {
    type: 'geojson',
    data: geometry ?? { type: 'FeatureCollection', features: [] },
  };
}

export function addAppLayers(
  baseStyle: StyleSpecification,
  layers: MapLayer[]
): StyleSpecification {
  const sources = layers.map(layer => [layer.id, buildSource(layer)]);
  const styleLayers = layers.flatMap(({ id, paints }) =>
    paints.map((paint, index) => convertPaint(paint, `${id}-${index}`, id))
  );
  return {
    ...baseStyle,
    sources: { ...baseStyle.sources, ...Object.fromEntries(sources) },
    layers: [...baseStyle.layers, ...styleLayers],
  };
}
