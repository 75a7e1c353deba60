// Moves Mapbox's camera whenever the identity of `camera` changes.

import { Camera, type CameraStop } from '@rnmapbox/maps';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import type { MapCamera } from '../../device';
import type { CameraPosition } from './projection';

interface MapboxCameraProps {
  camera: MapCamera;
  /** Where the user has moved the map since `camera` last changed, if anywhere. */
  gesturePositionRef: RefObject<CameraPosition | null>;
}

function buildStop(
  { center, zoom }: CameraPosition,
  animationMs: number
): CameraStop {
  return {
    centerCoordinate: [center.lon, center.lat],
    zoomLevel: zoom,
    animationDuration: animationMs,
    animationMode: animationMs === 0 ? 'moveTo' : 'easeTo',
  };
}

export default function MapboxCamera({
  camera,
  gesturePositionRef,
}: MapboxCameraProps): ReactElement {
  const mapboxCameraRef = useRef<Camera>(null);
  const appliedCameraRef = useRef(camera);
  // A style change remounts the map, which must not undo the user's gestures.
  const [initialStop] = useState(() =>
    buildStop(gesturePositionRef.current ?? camera, 0)
  );

  // Camera's props are compared by value, so they cannot repeat a move.
  useEffect(() => {
    if (camera !== appliedCameraRef.current) {
      appliedCameraRef.current = camera;
      mapboxCameraRef.current?.setCamera(buildStop(camera, camera.animationMs));
    }
  }, [camera]);

  return <Camera ref={mapboxCameraRef} defaultSettings={initialStop} />;
}
