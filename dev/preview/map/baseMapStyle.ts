// The desaturated base map of the preview, in light and dark.

import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import type { MapViewProps } from '@quadrello/mobile/src/services/device';
import { DEV_API_PATH } from '../../stack/devApi';

const SOURCE_ID = 'chicago';
const LABEL_FONT = ['Inter-Medium'];

const PALETTES = {
  light: {
    land: '#ECEEEF',
    green: '#D9E8D5',
    water: '#C5DAEA',
    street: '#FFFFFF',
    mainRoad: '#FFFFFF',
    motorway: '#D3D6DF',
    label: '#5B6072',
  },
  dark: {
    land: '#14161E',
    green: '#16231F',
    water: '#101E30',
    street: '#222531',
    mainRoad: '#2D3140',
    motorway: '#3A3F52',
    label: '#9A9FB3',
  },
};

type Palette = (typeof PALETTES)['light'];

function selectLayer(name: string): {
  id: string;
  source: string;
  'source-layer': string;
} {
  return { id: `base-${name}`, source: SOURCE_ID, 'source-layer': name };
}

/** Interpolates between the widths at zoom 10 and at zoom 16. */
function scaleWidth(
  minWidth: number,
  maxWidth: number
): ExpressionSpecification {
  return [
    'interpolate',
    ['exponential', 1.5],
    ['zoom'],
    10,
    minWidth,
    16,
    maxWidth,
  ];
}

function buildGroundLayers(palette: Palette): LayerSpecification[] {
  const buildArea = (name: keyof Palette): LayerSpecification => ({
    ...selectLayer(name),
    type: 'fill',
    paint: { 'fill-color': palette[name], 'fill-antialias': false },
  });
  const buildRoad = (
    name: keyof Palette,
    width: ExpressionSpecification
  ): LayerSpecification => ({
    ...selectLayer(name),
    type: 'line',
    paint: { 'line-color': palette[name], 'line-width': width },
  });
  return [
    buildArea('green'),
    buildArea('water'),
    buildRoad('street', scaleWidth(0.3, 5)),
    buildRoad('mainRoad', scaleWidth(0.9, 10)),
    buildRoad('motorway', scaleWidth(1.4, 12)),
  ];
}

function buildLabelLayers(palette: Palette): LayerSpecification[] {
  const paint = {
    'text-color': palette.label,
    'text-halo-color': palette.land,
    'text-halo-width': 1,
  };
  return [
    {
      ...selectLayer('roadLabel'),
      type: 'symbol',
      minzoom: 12,
      layout: {
        'symbol-placement': 'line',
        'text-field': ['get', 'name'],
        'text-font': LABEL_FONT,
        'text-size': 10,
        'text-padding': 12,
      },
      paint,
    },
    {
      ...selectLayer('placeLabel'),
      type: 'symbol',
      layout: {
        'symbol-sort-key': ['match', ['get', 'type'], 'city', 0, 'town', 1, 2],
        'text-field': ['get', 'name'],
        'text-font': LABEL_FONT,
        'text-size': ['match', ['get', 'type'], 'city', 14, 11],
        'text-padding': 26,
      },
      paint,
    },
  ];
}

/** Without `hasStreets` the style is a plain background. */
export function buildBaseMapStyle(
  colorScheme: MapViewProps['colorScheme'],
  hasStreets: boolean
): StyleSpecification {
  const palette = PALETTES[colorScheme];
  const streetLayers = [
    ...buildGroundLayers(palette),
    ...buildLabelLayers(palette),
  ];
  return {
    version: 8,
    sources: {
      [SOURCE_ID]: {
        type: 'vector',
        tiles: [`${location.origin}${DEV_API_PATH}/tiles/{z}/{x}/{y}`],
        bounds: [-87.8027, 41.7713, -87.583, 41.9677],
        maxzoom: 13,
      },
    },
    layers: [
      {
        id: 'base-land',
        type: 'background',
        paint: { 'background-color': palette.land },
      },
      ...(hasStreets ? streetLayers : []),
    ],
  };
}
