// The status bar and the home indicator, drawn over the app's safe-area insets.

import { BatteryFull, Navigation, Plane, Signal, Wifi } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Phone } from './phone';
import { usePhoneValue } from './usePhoneValue';

const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short' });

interface SystemBarsProps {
  phone: Phone;
}

export default function SystemBars({ phone }: SystemBarsProps): ReactElement {
  const { clock, location } = phone.device;
  const time = usePhoneValue(phone, () =>
    TIME_FORMAT.format(clock.getTimeMs())
  );
  const isLocationWatched = usePhoneValue(phone, () => location.isWatched);
  const isOnline = usePhoneValue(phone, () => phone.settings.isOnline);

  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        {/* CSS draws the time, so that text queries match only the app. */}
        <span data-time={time}>
          {isLocationWatched && <Navigation size={12} fill="currentColor" />}
        </span>
        <span>
          {isOnline ? (
            <>
              <Signal size={16} strokeWidth={3} />
              <Wifi size={17} strokeWidth={2.6} />
            </>
          ) : (
            <Plane size={16} fill="currentColor" strokeWidth={1} />
          )}
          <BatteryFull size={23} />
        </span>
      </div>
      <div className="home-indicator" />
    </div>
  );
}
