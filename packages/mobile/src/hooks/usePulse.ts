// A flag that is briefly true after a value changes, to animate map paint.

import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const PULSE_DURATION_MS = 450;

/** Stays false for the first `value` and when the user prefers reduced motion. */
export function usePulse(value: number | undefined): boolean {
  const isMotionReduced = useReducedMotion();
  const [settledValue, setSettledValue] = useState(value);
  const hasChanged = value !== settledValue;
  useEffect(() => {
    if (!hasChanged) {
      return undefined;
    }
    const timeout = setTimeout(() => setSettledValue(value), PULSE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [value, hasChanged]);
  return hasChanged && !isMotionReduced;
}
