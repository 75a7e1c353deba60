// Reads the token of a sign-in link from the URL fragment.

import { useLocation } from 'react-router';

export function useLinkToken(): string | null {
  const { hash } = useLocation();
  return new URLSearchParams(hash.slice(1)).get('token');
}
