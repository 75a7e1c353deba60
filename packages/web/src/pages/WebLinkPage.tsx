// The landing page of the website's sign-in link.

import type { ReactNode } from 'react';
import LinkConfirmation from '../components/signIn/LinkConfirmation';
import LinkExpired from '../components/signIn/LinkExpired';
import { useLinkToken } from '../hooks/useLinkToken';

export default function WebLinkPage(): ReactNode {
  const token = useLinkToken();
  return token ? (
    <LinkConfirmation key={token} token={token} />
  ) : (
    <LinkExpired />
  );
}
