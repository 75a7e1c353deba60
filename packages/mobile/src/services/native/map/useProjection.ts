// Derives a map's projection from its camera and layout, and reports each
// resulting viewport.

import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { MapViewport } from '../../device';
import {
  getViewport,
  type CameraPosition,
  type Projection,
  type ViewSize,
} from './projection';

interface ProjectionState {
  /** Null before the first layout. */
  projection: Projection | null;
  handleLayout(event: LayoutChangeEvent): void;
}

export function useProjection(
  { center, zoom }: CameraPosition,
  onViewportChange: (viewport: MapViewport) => void
): ProjectionState {
  const [size, setSize] = useState<ViewSize | null>(null);
  const projection = useMemo(
    () => size && { center, zoom, ...size },
    [center, zoom, size]
  );

  const reportViewport = useEffectEvent(onViewportChange);
  useEffect(() => {
    if (projection !== null) {
      reportViewport(getViewport(projection));
    }
  }, [projection]);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    setSize({ width, height });
  }

  return { projection, handleLayout };
}
