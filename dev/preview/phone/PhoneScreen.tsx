// The phone's display: the app under the system bars.

import type { ReactElement, ReactNode } from 'react';
import { MapOptionsContext } from '../map/mapOptions';
import type { Phone } from './phone';
import SystemBars from './SystemBars';
import { usePhoneValue } from './usePhoneValue';

interface PhoneScreenProps {
  phone: Phone;
  children: ReactNode;
}

export default function PhoneScreen({
  phone,
  children,
}: PhoneScreenProps): ReactElement {
  const hasBaseMap = usePhoneValue(phone, () => phone.settings.hasBaseMap);
  return (
    <MapOptionsContext
      value={{ hasBaseMap, isMapDrawn: phone.settings.isMapDrawn }}
    >
      {children}
      <SystemBars phone={phone} />
    </MapOptionsContext>
  );
}
