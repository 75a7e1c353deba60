// The phone frame and the sections of the control panel.

import logoUrl from '@quadrello/mobile/src/assets/logo.svg';
import { useRef, type ReactElement } from 'react';
import ActivitySection from './sections/ActivitySection';
import DeviceSection from './sections/DeviceSection';
import DisplaySection from './sections/DisplaySection';
import InboxSection from './sections/InboxSection';
import PermissionsSection from './sections/PermissionsSection';
import PlaybackSection from './sections/PlaybackSection';
import SignInSection from './sections/SignInSection';
import WatchSection from './sections/WatchSection';
import { useFramedPhone } from './useFramedPhone';

export default function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const { phone, refresh } = useFramedPhone(frameRef);

  return (
    <div className="preview">
      <div className="phone-frame">
        <iframe
          ref={frameRef}
          title="Phone"
          src={`phone.html${location.search}`}
        />
        {phone?.device.appLifecycle.isForeground() === false && (
          <p className="lock-screen">Quadrello is in the background</p>
        )}
      </div>
      <main className="panel" onChange={refresh}>
        <header>
          <img src={logoUrl} alt="" />
          <h1>Quadrello preview</h1>
          <a href="/" target="_blank">
            Open the website
          </a>
        </header>
        {phone && (
          <div className="panel-columns">
            <div>
              <SignInSection phone={phone} />
              <InboxSection phone={phone} />
              <PlaybackSection phone={phone} />
              <ActivitySection phone={phone} />
            </div>
            <div>
              <DeviceSection phone={phone} />
              <PermissionsSection phone={phone} />
              <DisplaySection phone={phone} />
              <WatchSection phone={phone} />
            </div>
          </div>
        )}
      </main>
    </div>
  );
}
