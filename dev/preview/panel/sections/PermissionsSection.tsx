// The system permissions of the phone.

import type {
  HealthAccess,
  LocationAccess,
} from '@quadrello/mobile/src/services/device';
import { ShieldCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import Section from '../controls/Section';
import SelectField from '../controls/SelectField';
import SwitchField from '../controls/SwitchField';
import type { PanelSectionProps } from './sectionProps';

const LOCATION_OPTIONS: Record<LocationAccess, string> = {
  requestable: 'Allow when asked',
  granted: 'Allowed',
  denied: 'Denied',
  approximate: 'Approximate only',
  servicesOff: 'Location services off',
};

const HEALTH_OPTIONS: Record<HealthAccess, string> = {
  granted: 'Allowed',
  denied: 'Denied',
  unavailable: 'Not available',
};

export default function PermissionsSection({
  phone,
}: PanelSectionProps): ReactElement {
  const { settings } = phone;
  return (
    <Section title="Permissions" icon={ShieldCheck}>
      <SelectField
        label="Location"
        value={settings.locationAccess}
        options={LOCATION_OPTIONS}
        onChange={locationAccess => phone.updateSettings({ locationAccess })}
      />
      <SelectField
        label="Health store"
        value={settings.healthAccess}
        options={HEALTH_OPTIONS}
        onChange={healthAccess => phone.updateSettings({ healthAccess })}
      />
      <SwitchField
        label="Notifications"
        isOn={settings.areNotificationsAllowed}
        onChange={areNotificationsAllowed =>
          phone.updateSettings({ areNotificationsAllowed })
        }
      />
    </Section>
  );
}
