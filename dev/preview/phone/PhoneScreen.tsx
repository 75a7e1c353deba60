// The phone's display: the app under the system bars.

import type { ReactElement, ReactNode } from 'react';
import { BaseMapContext } from '../map/baseMapContext';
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
    <BaseMapContext value={hasBaseMap}>
      {children}
      <SystemBars phone={phone} />
    </BaseMapContext>
  );
}
