// Tracks the position of Mapbox's camera. Mapbox reports it on every frame;
// the state follows at most once per CAMERA_UPDATE_INTERVAL_MS.

import { useCallback, useRef, useState } from 'react';
import type { CameraPosition } from './projection';

export const CAMERA_UPDATE_INTERVAL_MS = 200;

export function useVisibleCamera(
  initialPosition: CameraPosition
): [CameraPosition, (position: CameraPosition) => void] {
  const [position, setPosition] = useState(initialPosition);
  const latestPositionRef = useRef(initialPosition);
  const isUpdateScheduledRef = useRef(false);

  const scheduleUpdate = useCallback((nextPosition: CameraPosition) => {
    latestPositionRef.current = nextPosition;
    if (isUpdateScheduledRef.current) {
      return;
    }
    isUpdateScheduledRef.current = true;
    setTimeout(() => {
      isUpdateScheduledRef.current = false;
      setPosition(latestPositionRef.current);
    }, CAMERA_UPDATE_INTERVAL_MS);
  }, []);

  return [position, scheduleUpdate];
}
