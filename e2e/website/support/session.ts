// Signs the browser in to the website.

import type { Page } from '@playwright/test';
import { MAX_SIGN_IN_LINKS_PER_EMAIL } from '@quadrello/shared';
import type { Rider } from '../../../dev/stack/rider';

/** Opens `path` with the session of `rider`, without the e-mail round trip. */
export async function openSignedIn(page: Page, rider: Rider, path: string) {
  // Any document of the origin gives access to its localStorage.
  await page.goto('/logo.svg');
  await page.evaluate(
    sessionToken =>
      localStorage.setItem('quadrello.sessionToken', sessionToken),
    rider.sessionToken
  );
  await page.goto(path);
}

export async function submitEmail(page: Page, email: string) {
  const emailField = page.getByRole('textbox');
  await emailField.fill(email);
  await emailField.press('Enter');
}

export async function exhaustSignInLinks(page: Page, email: string) {
  for (let count = 0; count < MAX_SIGN_IN_LINKS_PER_EMAIL; count++) {
    await page.request.post('/api/auth/link', { data: { email } });
  }
}
