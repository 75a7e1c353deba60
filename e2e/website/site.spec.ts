// Navigation and language, which all pages share.

import { createEmail, expect, test } from '../support/fixtures';
import { submitEmail } from './support/session';

test('scrolls to the rules from the headline', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('link', { name: 'How it works' }).click();

  await expect(
    page.getByRole('heading', { name: 'Claim tiles' })
  ).toBeInViewport();
});

test('gives a followed link’s page the title and the focus', async ({
  page,
}) => {
  await page.goto('/');

  await page.getByRole('link', { name: 'Privacy' }).press('Enter');

  await expect(page).toHaveTitle('Privacy · Quadrello');
  await expect(page.getByRole('main')).toBeFocused();
});

test('answers an unknown path with the not-found page', async ({ page }) => {
  const response = await page.goto('/no/such/page');

  expect(response?.status()).toBe(404);
  await expect(page.getByRole('heading')).toHaveText(
    'This page is off the map'
  );
});

test('keeps the picked language after a reload', async ({ page }) => {
  await page.goto('/login');

  await page.getByLabel('Language').selectOption('Polski');
  await page.reload();

  await expect(page.getByRole('heading')).toHaveText('Zaloguj się');
});

test.describe('in an Austrian browser', () => {
  test.use({ locale: 'de-AT' });

  test('shows German pages', async ({ page }) => {
    await page.goto('/login');

    await expect(page.getByRole('heading')).toHaveText('Anmelden');
    await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  });

  test('requests the sign-in mail in German', async ({ page }) => {
    await page.goto('/login');
    const linkRequest = page.waitForRequest('/api/auth/link');

    await submitEmail(page, createEmail());

    expect((await linkRequest).postDataJSON()).toMatchObject({ locale: 'de' });
  });
});
