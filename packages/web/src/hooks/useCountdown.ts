// Counts the seconds down from the moment the component mounts.

import { useEffect, useState } from 'react';

const MS_PER_SECOND = 1000;

export function useCountdown(durationS: number): number {
  const [remainingS, setRemainingS] = useState(durationS);

  useEffect(() => {
    // Timers of background tabs are throttled, so ticks cannot be counted.
    const startedAtMs = Date.now();
    const timerId = setInterval(() => {
      const elapsedS = Math.round((Date.now() - startedAtMs) / MS_PER_SECOND);
      setRemainingS(Math.max(0, durationS - elapsedS));
    }, MS_PER_SECOND);
    return () => clearInterval(timerId);
  }, [durationS]);

  return remainingS;
}
