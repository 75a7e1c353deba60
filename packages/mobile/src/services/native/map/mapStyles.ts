// The base map and the plain background of each colour scheme.

import { DARK_COLORS, LIGHT_COLORS } from '@quadrello/shared';

export const MAP_STYLES = {
  light: {
    styleUrl: 'mapbox://styles/mapbox/light-v11',
    backgroundColor: LIGHT_COLORS.screenBackground,
  },
  dark: {
    styleUrl: 'mapbox://styles/mapbox/dark-v11',
    backgroundColor: DARK_COLORS.screenBackground,
  },
};

/** Returns the JSON of a Mapbox style that loads without a network. */
export function buildPlainStyle(backgroundColor: string): string {
  return JSON.stringify({
    version: 8,
    sources: {},
    layers: [
      {
        id: 'background',
        type: 'background',
        paint: { 'background-color': backgroundColor },
      },
    ],
  });
}
