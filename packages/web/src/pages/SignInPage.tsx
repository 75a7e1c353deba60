// Sign-in by e-mail link. The page continues by itself once the link has been
// used in another tab.

import { useState, type ReactNode } from 'react';
import { Navigate } from 'react-router';
import EmailForm from '../components/signIn/EmailForm';
import LinkSent from '../components/signIn/LinkSent';
import { useSessionToken } from '../hooks/useSession';
import { useSignInLinkRequest } from '../hooks/useSignInLinkRequest';
import { getReturnPath } from '../services/session';

export default function SignInPage(): ReactNode {
  const sessionToken = useSessionToken();
  const [email, setEmail] = useState('');
  const request = useSignInLinkRequest();
  const { sentLink } = request;

  if (sessionToken) {
    return <Navigate to={getReturnPath()} replace />;
  }
  if (sentLink) {
    // The key restarts the countdown after each resend.
    return (
      <LinkSent
        key={sentLink.sentAtMs}
        email={sentLink.email}
        request={request}
      />
    );
  }
  return <EmailForm email={email} onEmailChange={setEmail} request={request} />;
}
