// Props and geometry of the map tests. At zoom 12 a tile is 128 points wide, so
// the view shows the 2 by 2 tiles from x 4200, y 6088.

import { getBlockBounds, unprojectX, unprojectY } from '@quadrello/shared';

export const LAYOUT_EVENT = {
  nativeEvent: { layout: { width: 256, height: 256 } },
};

export const CAMERA = {
  center: { lat: unprojectY(6089), lon: unprojectX(4201) },
  zoom: 12,
  animationMs: 0,
};

const { west, south, east, north } = getBlockBounds({
  x: 4200,
  y: 6088,
  size: 2,
});

export const EXPECTED_VIEWPORT = {
  bounds: {
    west: expect.closeTo(west, 6),
    south: expect.closeTo(south, 6),
    east: expect.closeTo(east, 6),
    north: expect.closeTo(north, 6),
  },
  zoom: 12,
};

export const LINE_PAINT = {
  type: 'line',
  lineColor: '#3B4BE0',
  lineWidth: 3,
  lineOpacity: 1,
};

export const DIAGONAL_LAYER = {
  id: 'track',
  geometry: {
    type: 'LineString',
    coordinates: [
      [west, north],
      [east, south],
    ],
  },
  paints: [LINE_PAINT],
};

export function buildMapProps(overrides = {}) {
  return {
    colorScheme: 'light',
    camera: CAMERA,
    layers: [DIAGONAL_LAYER],
    bottomInset: 0,
    onViewportChange: jest.fn(),
    onGesture: jest.fn(),
    onPress: jest.fn(),
    onBaseMapChange: jest.fn(),
    ...overrides,
  };
}
