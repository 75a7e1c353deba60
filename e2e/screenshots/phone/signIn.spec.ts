// Screenshots of Sign-in.

import { APP_LINKS } from '@quadrello/shared';
import { createEmail } from '../../support/fixtures';
import { test } from './fixtures';

test('sign-in form', async ({ page, phone, app, captureScreen }) => {
  await phone.open();
  await captureScreen('sign-in/form', 'Ride somewhere new');
  await app.typeText('rider@example');
  await app.tapButtons('Send me a sign-in link');
  await captureScreen('sign-in/invalid-address', 'Enter a complete');
  await app.typeText(createEmail());
  // The browser has no soft keyboard; this is the height that one leaves free.
  await page.setViewportSize({ width: 390, height: 508 });
  await captureScreen('sign-in/keyboard-open', 'Send me');
  await page.setViewportSize({ width: 390, height: 844 });
  await app.tapButtons('Send me a sign-in link');
  await captureScreen('sign-in/link-sent', 'Check your e-mail');
  await app.tapButtons('Use another address');
  await phone.openLink(`${APP_LINKS.signIn}#token=expired`);
  await captureScreen('sign-in/link-expired', 'This link has expired');
});

test('signed out by the server', async ({ phone, rider, captureScreen }) => {
  await phone.openSignedIn(rider);
  await rider.api.request('DELETE', '/account');
  await phone.reload();
  await captureScreen('sign-in/signed-out', 'You were signed out');
});
