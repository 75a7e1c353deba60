// The current time, updated once per second.

import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';

export function useCurrentTimeMs(): number {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  useEffect(() => {
    const interval = setInterval(() => setTimeMs(clock.getTimeMs()), 1000);
    return () => clearInterval(interval);
  }, [clock]);
  return timeMs;
}
