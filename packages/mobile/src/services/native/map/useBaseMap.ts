// Tracks whether the base map's style has loaded. Mapbox draws no layer without
// a style, so the caller replaces a failed one until the network returns.

import { useCallback, useEffect, useState } from 'react';
import { connectivity } from '../connectivity';
import { clock } from '../system';

export const STYLE_TIMEOUT_MS = 8000;

type StyleStatus = 'loading' | 'loaded' | 'failed';

interface BaseMap {
  isAvailable: boolean;
  handleStyleLoad(): void;
  handleLoadError(): void;
}

export function useBaseMap(styleUrl: string): BaseMap {
  const [status, setStatus] = useState<StyleStatus>('loading');

  useEffect(() => {
    setStatus('loading');
  }, [styleUrl]);

  useEffect(() => {
    if (status === 'loading') {
      return clock.startTimer(() => setStatus('failed'), STYLE_TIMEOUT_MS);
    }
  }, [status]);

  useEffect(() => {
    if (status === 'failed') {
      let wasOffline = false;
      return connectivity.onChange(isOnline => {
        if (isOnline && wasOffline) {
          setStatus('loading');
        }
        wasOffline = !isOnline;
      });
    }
  }, [status]);

  // Later events concern a missing base tile or the replacement style.
  const handleStyleLoad = useCallback(
    () => setStatus(current => (current === 'loading' ? 'loaded' : current)),
    []
  );
  const handleLoadError = useCallback(
    () => setStatus(current => (current === 'loading' ? 'failed' : current)),
    []
  );

  return { isAvailable: status !== 'failed', handleStyleLoad, handleLoadError };
}
