// Keeps the camera on a focus until the user moves the map, and brings it back.

import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { computeCamera, type MapFocus } from '../helpers/map/camera';
import type { MapCamera } from '../services/device';
import { useReducedMotion } from 'react-native-reanimated';

const ANIMATION_MS = 600;

interface HeldCamera {
  camera: MapCamera;
  focusKey: unknown;
}

interface MapCameraControls {
  camera: MapCamera;
  /** Stops following the focus. */
  holdCamera(): void;
  /** Follows the focus again. A position is followed at `currentZoom`. */
  recenterCamera(currentZoom: number | undefined): void;
}

/** A new `focusKey` also ends a hold. */
export function useMapCamera(
  focus: MapFocus,
  focusKey: unknown,
  topInset: number,
  bottomInset: number
): MapCameraControls {
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [held, setHeld] = useState<HeldCamera | null>(null);
  const [recentering, setRecentering] = useState<{ zoom?: number } | null>(
    null
  );

  const focusedCamera = useMemo((): MapCamera => {
    const isPosition = 'center' in focus;
    const zoomedFocus = isPosition
      ? { ...focus, zoom: recentering?.zoom ?? focus.zoom }
      : focus;
    const isAnimated = !isMotionReduced && (isPosition || recentering !== null);
    return {
      ...computeCamera(zoomedFocus, { width, height, topInset, bottomInset }),
      animationMs: isAnimated ? ANIMATION_MS : 0,
    };
  }, [
    focus,
    recentering,
    isMotionReduced,
    width,
    height,
    topInset,
    bottomInset,
  ]);

  const isHeld = held !== null && held.focusKey === focusKey;
  return {
    camera: isHeld ? held.camera : focusedCamera,
    holdCamera() {
      if (!isHeld) {
        setHeld({ camera: focusedCamera, focusKey });
      }
    },
    recenterCamera(currentZoom) {
      setHeld(null);
      setRecentering({ zoom: currentZoom });
    },
  };
}
