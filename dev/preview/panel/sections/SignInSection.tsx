// Test logins: the demo rider and the account that Google sign-in chooses.

import { APP_LINKS } from '@quadrello/shared';
import { UserRound } from 'lucide-react';
import type { ReactElement } from 'react';
import { DEMO_EMAIL } from '../../../stack/devApi';
import Section from '../controls/Section';
import { devApi } from '../devApi';
import type { PanelSectionProps } from './sectionProps';

export default function SignInSection({
  phone,
}: PanelSectionProps): ReactElement {
  const isSignedIn = phone.storage.secrets.size > 0;

  async function signInDemoRider(): Promise<void> {
    const token = await devApi.createSignInToken(DEMO_EMAIL);
    phone.device.deepLinks.emitUrl(`${APP_LINKS.signIn}#token=${token}`);
  }

  return (
    <Section title="Sign-in" icon={UserRound}>
      <button
        className="primary"
        disabled={isSignedIn}
        onClick={signInDemoRider}
      >
        Sign in as the demo rider
      </button>
      {isSignedIn && (
        <p className="hint">To change riders, sign out in Settings first.</p>
      )}
      <label className="field">
        Google account
        <input
          type="email"
          value={phone.settings.googleEmail}
          onChange={event =>
            phone.updateSettings({ googleEmail: event.target.value })
          }
        />
      </label>
    </Section>
  );
}
