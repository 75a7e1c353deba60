// Gives the panel the phone inside the frame. The phone is a mutable object
// that every restart replaces, so the panel re-renders at a fixed rate.

import { useCallback, useEffect, useState, type RefObject } from 'react';
import type { Phone } from '../phone/phone';

const REFRESH_INTERVAL_MS = 250;

interface FramedPhone {
  /** Undefined until the phone page has started for the first time. */
  phone?: Phone;
  refresh(): void;
}

export function useFramedPhone(
  frameRef: RefObject<HTMLIFrameElement | null>
): FramedPhone {
  const [snapshot, setSnapshot] = useState<{ phone?: Phone }>({});

  const refresh = useCallback(() => {
    const phone = frameRef.current?.contentWindow?.phone;
    setSnapshot(previous => ({ phone: phone ?? previous.phone }));
  }, [frameRef]);

  useEffect(() => {
    const intervalId = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [refresh]);

  return { phone: snapshot.phone, refresh };
}
