// The options that apply to every map of the preview.

import { createContext } from 'react';

export interface MapOptions {
  hasBaseMap: boolean;
  /**
   * False keeps camera, viewport and taps but draws nothing, which saves most
   * of a test's CPU time. It takes effect at the next start.
   */
  isMapDrawn: boolean;
}

export const DEFAULT_MAP_OPTIONS: MapOptions = {
  hasBaseMap: true,
  isMapDrawn: true,
};

export const MapOptionsContext = createContext(DEFAULT_MAP_OPTIONS);
