// Slow, stalled and cancelled archive uploads.

import { BYTES_PER_MB } from '@quadrello/shared';
import { buildGpx } from '../../packages/server/src/__tests__/support/activityFiles';
import { buildZip } from '../../packages/server/src/__tests__/support/archives';
import { expect, test } from '../support/fixtures';
import { chooseFile, limitUploadSpeed } from './support/imports';
import { openSignedIn } from './support/session';

const SLOW_BYTES_PER_SECOND = 200_000;
const LARGE_ARCHIVE = await buildZip(
  { 'ride.gpx': buildGpx(), 'photo.jpg': Buffer.alloc(4 * BYTES_PER_MB) },
  { compress: false }
);

test.beforeEach(async ({ page, rider }) => {
  await page.clock.install();
  await openSignedIn(page, rider, '/import');
});

test('has no total timeout while bytes are being sent', async ({ page }) => {
  const removeLimit = await limitUploadSpeed(page, SLOW_BYTES_PER_SECOND);
  await chooseFile(page, 'export.zip', LARGE_ARCHIVE);

  const sentBytes = page.getByText('of 4 MB');
  for (let stepIndex = 0; stepIndex < 4; stepIndex++) {
    await expect(sentBytes).not.toHaveText(await sentBytes.innerText());
    await page.clock.fastForward('00:45');
  }
  await removeLimit();

  await expect(page.getByText('1 ride added')).toBeVisible();
});

test('ends an upload that is idle for two minutes', async ({ page }) => {
  // A handler that never answers keeps the request from sending a byte.
  await page.route('/api/imports/archive', () => undefined);
  await chooseFile(page, 'export.zip', LARGE_ARCHIVE);
  await page.getByRole('progressbar').waitFor();

  await page.clock.fastForward('02:00');

  await expect(page.getByRole('alert')).toContainText('was interrupted');
});

test('aborts the request on Cancel', async ({ page }) => {
  await limitUploadSpeed(page, SLOW_BYTES_PER_SECOND);
  await chooseFile(page, 'export.zip', LARGE_ARCHIVE);
  const failedRequest = page.waitForEvent('requestfailed');

  await page.getByRole('button', { name: 'Cancel' }).click();

  expect((await failedRequest).url()).toContain('/imports/archive');
  await expect(page.getByText('Drop your export here')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('continues while the rider opens another page', async ({ page }) => {
  const removeLimit = await limitUploadSpeed(page, SLOW_BYTES_PER_SECOND);
  await chooseFile(page, 'export.zip', LARGE_ARCHIVE);
  await page.getByRole('progressbar').waitFor();

  await page.getByRole('link', { name: 'Privacy' }).click();
  await removeLimit();
  await page.getByRole('link', { name: 'Import' }).click();

  await expect(page.getByText('1 ride added')).toBeVisible();
});
