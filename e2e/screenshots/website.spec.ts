// Captures every website state at phone and desktop width. The locators use no
// text, so WEBSITE_LOCALE=de captures the German pages.

import type { Page } from '@playwright/test';
import { BYTES_PER_MB } from '@quadrello/shared';
import { buildGpx } from '../../packages/server/src/__tests__/support/activityFiles';
import { createEmail, test } from '../support/fixtures';
import { saveScreenshots } from '../support/screenshots';
import {
  buildExportArchive,
  chooseFile,
  dispatchDragEvent,
  limitUploadSpeed,
  reportJobsAsProcessing,
} from '../website/support/imports';
import {
  exhaustSignInLinks,
  openSignedIn,
  submitEmail,
} from '../website/support/session';
import { serveWorldTiles } from '../website/support/worldTiles';

const LOCALE = process.env.WEBSITE_LOCALE ?? 'en';

const DEVICES = {
  phone: { viewport: { width: 360, height: 780 }, hasTouch: true },
  desktop: { viewport: { width: 1280, height: 800 }, deviceScaleFactor: 1 },
};

const STATIC_PAGES = {
  home: '/',
  privacy: '/privacy',
  'not-found': '/no-such-page',
  'sign-in': '/login',
  'app-link': '/sign-in#token=unused',
  'app-link-incomplete': '/sign-in',
  'web-link': '/web-sign-in#token=unused',
  'web-link-expired': '/web-sign-in',
  'account-deleted': '/account-deleted',
};

for (const [deviceName, deviceOptions] of Object.entries(DEVICES)) {
  /** Waits until an element matches `readySelector`. */
  async function captureState(
    page: Page,
    stateName: string,
    readySelector: string,
    fullPage = true
  ) {
    await page.locator(readySelector).first().waitFor();
    await saveScreenshots(
      page,
      `website/${LOCALE}/${deviceName}/${stateName}`,
      { fullPage }
    );
  }

  test.describe(`website on a ${deviceName}`, () => {
    test.use({ ...deviceOptions, locale: LOCALE });

    test('pages without data', async ({ page }) => {
      for (const [stateName, path] of Object.entries(STATIC_PAGES)) {
        await page.goto(path);
        await captureState(page, stateName, 'h1');
      }
    });

    test('sign-in', async ({ page, rider }) => {
      await page.goto('/login');
      await submitEmail(page, 'rider@example');
      await captureState(page, 'sign-in-invalid', 'role=alert');

      await exhaustSignInLinks(page, rider.email);
      await submitEmail(page, rider.email);
      await captureState(page, 'sign-in-rate-limited', 'role=alert');

      await submitEmail(page, createEmail());
      await captureState(page, 'sign-in-sent', 'button:disabled');

      await rider.api.request('DELETE', '/auth/session');
      await openSignedIn(page, rider, '/account');
      await captureState(page, 'sign-in-signed-out', 'role=alert');
    });

    test('upload', async ({ page, rider }) => {
      await openSignedIn(page, rider, '/import');
      await captureState(page, 'import', 'h1');

      await dispatchDragEvent(page, 'dragenter', { 'ride.gpx': buildGpx() });
      await captureState(page, 'import-dragging', 'h1');

      await dispatchDragEvent(page, 'drop', { 'notes.pdf': buildGpx() });
      await captureState(page, 'import-refused', 'role=alert');

      await limitUploadSpeed(page, BYTES_PER_MB / 2);
      await chooseFile(
        page,
        'export_48213.zip',
        Buffer.alloc(8 * BYTES_PER_MB)
      );
      await captureState(page, 'import-uploading', 'text=/^\\d\\d\\s?%/');
    });

    test('import jobs', async ({ page, rider }) => {
      await reportJobsAsProcessing(page);
      await openSignedIn(page, rider, '/import');
      await chooseFile(page, 'export_48213.zip', await buildExportArchive());
      await captureState(page, 'import-processing', 'dl');

      await page.goBack();
      await captureState(page, 'import-running', 'time');

      await page.unrouteAll({ behavior: 'wait' });
      await page.goForward();
      await page.getByRole('img').waitFor();
      await page.locator('summary').first().click();
      await captureState(page, 'import-result', 'role=img');

      await page.goto('/import');
      await chooseFile(
        page,
        'export_48213 (1).zip',
        await buildExportArchive()
      );
      await captureState(page, 'import-nothing-new', 'role=img');

      await page.goto('/import');
      await chooseFile(page, 'garmin.zip', Buffer.from('not an archive'));
      await captureState(page, 'import-failed', 'role=alert');

      await page.goto('/import');
      await captureState(page, 'import-recent', 'text=garmin.zip');
    });

    test('account', async ({ page, demoRider }) => {
      await openSignedIn(page, demoRider, '/account');
      await captureState(page, 'account', 'role=img');

      await page.getByRole('button').last().click();
      await page.getByRole('textbox').fill('DELETE');
      await captureState(page, 'account-deletion', 'role=dialog', false);

      await serveWorldTiles(page);
      await page.reload();
      await captureState(page, 'account-five-continents', 'role=img');
    });

    test('account without data', async ({ page, rider }) => {
      await openSignedIn(page, rider, '/account');
      await captureState(page, 'account-empty', 'h2');

      await page.route('/api/tiles', route => route.abort());
      await page.reload();
      await captureState(page, 'account-offline', 'role=alert');

      // A handler that never answers keeps the request pending.
      await page.route('/api/tiles', () => undefined);
      await page.reload();
      await captureState(page, 'account-loading', 'role=status');
    });
  });
}
