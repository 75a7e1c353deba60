// Network, app lifecycle and a test push message.

import { Smartphone } from 'lucide-react';
import type { ReactElement } from 'react';
import { buildImportJob } from '../../../standIns/importJob';
import Section from '../controls/Section';
import SwitchField from '../controls/SwitchField';
import type { PanelSectionProps } from './sectionProps';

export default function DeviceSection({
  phone,
}: PanelSectionProps): ReactElement {
  const { appLifecycle } = phone.device;

  function sendPushMessage(): void {
    phone.pushChannel.emitMessage({
      type: 'importFinished',
      job: buildImportJob({
        kind: 'zip',
        state: 'done',
        fileName: 'test-message.zip',
        ridesAdded: 12,
        tilesAdded: 34,
      }),
    });
  }

  return (
    <Section title="Device" icon={Smartphone}>
      <SwitchField
        label="Network"
        isOn={phone.settings.isOnline}
        onChange={isOnline => phone.updateSettings({ isOnline })}
      />
      <SwitchField
        label="Base map"
        isOn={phone.settings.hasBaseMap}
        onChange={hasBaseMap => phone.updateSettings({ hasBaseMap })}
      />
      <SwitchField
        label="App in foreground"
        isOn={appLifecycle.isForeground()}
        onChange={isForeground => appLifecycle.setForeground(isForeground)}
      />
      <button
        disabled={!phone.pushChannel.isRegistered}
        onClick={sendPushMessage}
      >
        Send a test push message
      </button>
      <div className="button-row">
        <button onClick={() => phone.restartApp()}>Restart app</button>
        <button onClick={() => phone.restartApp({ isNewInstall: true })}>
          Erase phone
        </button>
      </div>
    </Section>
  );
}
