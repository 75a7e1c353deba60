// Sign-in to the website by e-mail link.

import { createEmail, expect, test } from '../support/fixtures';
import {
  exhaustSignInLinks,
  openSignedIn,
  submitEmail,
} from './support/session';

test('returns to the requested page after sign-in in a new tab', async ({
  page,
  context,
  inbox,
}) => {
  const email = createEmail();
  await page.goto('/import');
  await submitEmail(page, email);

  const mailTab = await context.newPage();
  await mailTab.goto(await inbox.waitForSignInUrl(email));
  await mailTab.getByRole('button', { name: 'Finish signing in' }).click();

  await expect(mailTab).toHaveURL('/import');
  await expect(page).toHaveURL('/import');
});

test('marks an invalid address', async ({ page }) => {
  await page.goto('/login');
  await submitEmail(page, 'rider@example');

  await expect(page.getByLabel('E-mail address')).toHaveAccessibleDescription(
    'Enter an address like name@example.com.'
  );
});

test('resends the link only after the countdown', async ({ page, inbox }) => {
  const email = createEmail();
  await page.clock.install();
  await page.goto('/login');
  await submitEmail(page, email);
  const resendButton = page.getByRole('button', { name: 'Send it again' });
  await expect(resendButton).toBeDisabled();

  await page.clock.fastForward('00:30');
  await resendButton.click();

  await expect.poll(() => inbox.listMails(email)).toHaveLength(2);
  await expect(resendButton).toBeDisabled();
});

test('keeps the address for correction after the link was sent', async ({
  page,
}) => {
  const email = createEmail();
  await page.goto('/login');
  await submitEmail(page, email);

  await page.getByRole('button', { name: 'Use another address' }).click();

  await expect(page.getByLabel('E-mail address')).toHaveValue(email);
});

test('names the waiting time when rate limited', async ({ page }) => {
  const email = createEmail();
  await exhaustSignInLinks(page, email);
  await page.goto('/login');

  await submitEmail(page, email);

  await expect(page.getByRole('alert')).toContainText('in 15 minutes');
});

test('reports a lost connection', async ({ page, context }) => {
  await page.goto('/login');
  await page.getByLabel('E-mail address').waitFor();
  await context.setOffline(true);

  await submitEmail(page, createEmail());

  await expect(page.getByRole('alert')).toContainText('Check your connection');
});

test('offers a new link when the token is already used', async ({
  page,
  devApi,
}) => {
  const token = await devApi.createSignInToken(createEmail());
  await page.request.post('/api/auth/verify', { data: { token } });
  await page.goto(`/web-sign-in#token=${token}`);

  await page.getByRole('button', { name: 'Finish signing in' }).click();
  await page.getByRole('link', { name: 'Get a new link' }).click();

  await expect(page.getByLabel('E-mail address')).toBeVisible();
});

test('asks for a new sign-in when the server has revoked the session', async ({
  page,
  rider,
}) => {
  await rider.api.request('DELETE', '/auth/session');

  await openSignedIn(page, rider, '/account');

  await expect(page.getByRole('alert')).toContainText('been signed out');
});

for (const path of ['/sign-in', '/web-sign-in']) {
  test(`leaves the token unused when ${path} loads`, async ({
    page,
    devApi,
  }) => {
    const token = await devApi.createSignInToken(createEmail());

    await page.goto(`${path}#token=${token}`, { waitUntil: 'networkidle' });

    await expect(
      await page.request.post('/api/auth/verify', { data: { token } })
    ).toBeOK();
  });
}
