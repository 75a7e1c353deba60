// Recognizes the links that open the app. React Native's URL class parses no
// custom scheme, so the address is split by hand.

import {
  APP_LINKS,
  PLATFORMS,
  WEBSITE_PATHS,
  type Platform,
} from '@quadrello/shared';

type DeepLink =
  | { type: 'signIn'; token: string }
  | { type: 'connection'; platform: Platform; parameters: URLSearchParams };

export function parseDeepLink(url: string): DeepLink | null {
  const [addressAndQuery, fragment = ''] = url.split('#');
  const [address, query = ''] = addressAndQuery.split('?');

  const token = new URLSearchParams(fragment).get('token');
  if (token && address.endsWith(WEBSITE_PATHS.appSignIn)) {
    return { type: 'signIn', token };
  }
  const platform = PLATFORMS.find(
    name => address === `${APP_LINKS.connectionCallback}/${name}`
  );
  return platform
    ? { type: 'connection', platform, parameters: new URLSearchParams(query) }
    : null;
}
