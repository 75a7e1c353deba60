// Handles sign-in links and OAuth redirects, also those that launch the app.

import { parseDeepLink } from '../../helpers/deepLinks';
import { selectIsSessionOpen } from '../selectors/settings';
import { reportError } from '../thunks/failures';
import { completeConnection } from '../thunks/connections';
import { signInWithLink } from '../thunks/signIn';
import type { EffectContext } from '../types';
import { waitForStartup } from './observeState';

async function handleUrl(
  context: EffectContext,
  url: string | null
): Promise<void> {
  const { dispatch, getState } = context;
  const link = url ? parseDeepLink(url) : null;
  await waitForStartup(context);
  if (link?.type === 'signIn') {
    await dispatch(signInWithLink(link.token));
  } else if (link?.type === 'connection' && selectIsSessionOpen(getState())) {
    await dispatch(completeConnection(link.platform, link.parameters));
  }
}

export function startDeepLinkEffects(context: EffectContext): void {
  const { dispatch, services } = context;
  const openUrl = (url: string | null): void => {
    handleUrl(context, url).catch(error => dispatch(reportError(error)));
  };
  services.deepLinks.onUrl(openUrl);
  void services.deepLinks.getInitialUrl().then(openUrl);
}
