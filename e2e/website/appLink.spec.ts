// The landing page of the app's sign-in link.

import { expect, test } from '../support/fixtures';

test('asks a computer to open the mail on the phone', async ({ page }) => {
  await page.goto('/sign-in#token=abc');

  await expect(page.getByRole('heading')).toHaveText(
    'Open this e-mail on your phone'
  );
});

test('reports a link without a token', async ({ page }) => {
  await page.goto('/sign-in');

  await expect(page.getByRole('heading')).toHaveText('This link is incomplete');
});

test.describe('on a phone', () => {
  test.use({ hasTouch: true });

  test('passes the token to the app', async ({ page }) => {
    await page.goto('/sign-in#token=a-b_c');

    await expect(
      page.getByRole('link', { name: 'Open Quadrello' })
    ).toHaveAttribute('href', 'quadrello://sign-in#token=a-b_c');
  });
});
