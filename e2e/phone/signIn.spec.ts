import { createEmail, expect, test } from './support/fixtures';
import { failCall } from './support/responses';

test('signs in with the link from the e-mail', async ({
  phone,
  app,
  inbox,
}) => {
  const email = createEmail();
  await phone.open();
  await app.typeText(email);
  await app.tapButtons('Send me a sign-in link');
  await phone.openLink(await inbox.waitForSignInUrl(email));
  await expect(app.getText('Claim your first tile')).toBeVisible();
});

test('sends the link on a second attempt after a mail failure', async ({
  page,
  phone,
  app,
}) => {
  await phone.open();
  await failCall(page, 'POST /auth/link', 503, 'unavailable');
  await app.typeText(createEmail());
  await app.tapButtons('Send me a sign-in link');
  await expect(app.getText('Try again in a moment')).toBeVisible();
  await page.unrouteAll();
  await app.tapButtons('Send me a sign-in link');
  await expect(app.getText('Check your e-mail')).toBeVisible();
});
