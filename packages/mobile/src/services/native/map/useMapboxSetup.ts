// Gives Mapbox its token and turns its telemetry off before any map mounts.

import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useState } from 'react';
import { BUILD_CONFIG } from '../../../config/buildConfig';

let setupPromise: Promise<void> | null = null;

async function setUpMapbox(): Promise<void> {
  // On Android setTelemetryEnabled creates a map, which requires the token.
  await setAccessToken(BUILD_CONFIG.mapboxAccessToken);
  setTelemetryEnabled(false);
}

/** Returns true once a map may mount. */
export function useMapboxSetup(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    setupPromise ??= setUpMapbox();
    setupPromise.then(() => setIsReady(true));
  }, []);
  return isReady;
}
