// The props of every section of the control panel.

import type { Phone } from '../../phone/phone';

export interface PanelSectionProps {
  phone: Phone;
}
