// WCAG AA in both colour schemes, and layouts that fit a small phone in every language.

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { LOCALES } from '@quadrello/shared';
import type { Rider } from '../../dev/stack/rider';
import { expect, test } from '../support/fixtures';
import { buildExportArchive } from './support/imports';
import { openSignedIn } from './support/session';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const PAGE_OPENERS: Record<
  string,
  (page: Page, rider: Rider) => Promise<unknown>
> = {
  home: page => page.goto('/'),
  'sign-in': page => page.goto('/login'),
  privacy: page => page.goto('/privacy'),
  import: (page, rider) => openSignedIn(page, rider, '/import'),
  'import result': async (page, rider) => {
    const job = await rider.api.importFile('a.zip', await buildExportArchive());
    await openSignedIn(page, rider, `/import?job=${job.id}`);
    await page.getByRole('img', { name: 'Map of your tiles' }).waitFor();
  },
  account: async (page, rider) => {
    await rider.api.importFile('a.zip', await buildExportArchive());
    await openSignedIn(page, rider, '/account');
    await page.getByRole('img', { name: 'Map of your tiles' }).waitFor();
  },
};

test.use({ viewport: { width: 320, height: 640 } });

for (const [pageName, openPage] of Object.entries(PAGE_OPENERS)) {
  test.describe(pageName, () => {
    test.beforeEach(async ({ page, rider }) => {
      await openPage(page, rider);
      await page.getByRole('heading', { level: 1 }).waitFor();
    });

    test('has no WCAG AA violation', async ({ page }) => {
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        const { violations } = await new AxeBuilder({ page })
          .withTags(WCAG_AA_TAGS)
          .analyze();
        expect(violations, colorScheme).toEqual([]);
      }
    });

    test('does not scroll sideways in any language', async ({ page }) => {
      const root = page.locator('html');
      for (const locale of LOCALES) {
        await page.getByRole('combobox').selectOption(locale);
        await expect(root).toHaveAttribute('lang', locale);
        await expect(root, locale).toHaveJSProperty('scrollWidth', 320);
      }
    });
  });
}
