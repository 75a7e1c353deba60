// The mail that the server has sent, with its sign-in links.

import { WEBSITE_PATHS } from '@quadrello/shared';
import { Inbox } from 'lucide-react';
import { useEffect, useState, type ReactElement } from 'react';
import { DEV_API_PATH, type InboxMail } from '../../../stack/devApi';
import Section from '../controls/Section';
import { devApi } from '../devApi';
import type { PanelSectionProps } from './sectionProps';

const POLL_INTERVAL_MS = 1000;

/** Returns null while the dev server is unreachable. */
function useMails(): InboxMail[] | null {
  const [mails, setMails] = useState<InboxMail[] | null>([]);
  useEffect(() => {
    const intervalId = setInterval(() => {
      devApi.listMails().then(setMails, () => setMails(null));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return mails;
}

function isAppLink(url: string): boolean {
  return new URL(url).pathname === WEBSITE_PATHS.appSignIn;
}

export default function InboxSection({
  phone,
}: PanelSectionProps): ReactElement {
  const mails = useMails();

  function openLink(url: string): void {
    if (isAppLink(url)) {
      phone.device.deepLinks.emitUrl(url);
    } else {
      window.open(url);
    }
  }

  return (
    <Section title="Inbox" icon={Inbox}>
      {mails === null && <p role="alert">The dev server is not running.</p>}
      {mails?.length === 0 && (
        <p className="hint">Sign-in mail for any address arrives here.</p>
      )}
      <ul>
        {mails?.map(({ id, subject, recipient, receivedAt, signInUrl }) => (
          <li key={id}>
            <div>
              <a href={`${DEV_API_PATH}/mails/${id}`} target="_blank">
                {subject}
              </a>
              <p className="hint">
                {recipient} · {new Date(receivedAt).toLocaleTimeString('en-GB')}
              </p>
            </div>
            {signInUrl && (
              <button onClick={() => openLink(signInUrl)}>
                {isAppLink(signInUrl) ? 'Open in phone' : 'Open website'}
              </button>
            )}
          </li>
        ))}
      </ul>
    </Section>
  );
}
