// Shows its child routes to a signed-in rider. Anyone else is sent to the
// sign-in form, and returns here afterwards.

import { WEBSITE_PATHS } from '@quadrello/shared';
import { useEffect, type ReactNode } from 'react';
import { Navigate, Outlet, useLocation } from 'react-router';
import { useSessionToken } from '../../hooks/useSession';
import { saveReturnPath } from '../../services/session';

export default function SessionGuard(): ReactNode {
  const sessionToken = useSessionToken();
  const { pathname, search } = useLocation();

  useEffect(() => {
    if (!sessionToken) {
      saveReturnPath(pathname + search);
    }
  }, [sessionToken, pathname, search]);

  // The key remounts the page when another tab signs in to another account.
  return sessionToken ? (
    <Outlet key={sessionToken} />
  ) : (
    <Navigate to={WEBSITE_PATHS.signInForm} replace />
  );
}
