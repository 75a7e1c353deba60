// Props of the map component. It draws the given layers over a base map and
// contains no game logic.

import type { GeoBounds, Position } from '@quadrello/shared';
import type { Geometry } from 'geojson';

/** Property names are those of the Mapbox style specification, in camel case. */
export type MapPaint =
  | { type: 'fill'; fillColor: string; fillOpacity: number }
  | {
      type: 'line';
      lineColor: string;
      lineWidth: number;
      lineOpacity: number;
      /** A dashed line has butt caps; a solid one has round caps and joins. */
      lineDasharray?: number[];
    }
  | {
      type: 'circle';
      circleColor: string;
      circleRadius: number;
      circleOpacity: number;
    };

export interface MapLayer {
  id: string;
  /** Keeps its identity while unchanged, and must then not be sent again. */
  geometry: Geometry | null;
  /**
   * Bottom to top. Fills are not antialiased, so adjacent ones show no seam.
   * A changed value animates over the style's default transition of 300 ms.
   */
  paints: MapPaint[];
}

/** Zoom levels are Mapbox's: the world is 512 points wide at zoom 0. */
export interface MapCamera {
  center: Position;
  zoom: number;
  /** The duration of the move to this camera; 0 jumps. */
  animationMs: number;
}

export interface MapViewport {
  bounds: GeoBounds;
  zoom: number;
}

export interface MapViewProps {
  colorScheme: 'light' | 'dark';
  /** The map moves whenever this object's identity changes. North stays up. */
  camera: MapCamera;
  /** Bottom to top. Ids, order and paint types never change while mounted. */
  layers: MapLayer[];
  /** The height that a sheet covers. Logo and attribution stay above it. */
  bottomInset: number;
  /** Called after the first layout and whenever the camera has moved. */
  onViewportChange(viewport: MapViewport): void;
  /** Called when the user pans or zooms. */
  onGesture(): void;
  onPress(position: Position): void;
  /** Called with false while the base map is replaced by a plain background. */
  onBaseMapChange(isAvailable: boolean): void;
}
