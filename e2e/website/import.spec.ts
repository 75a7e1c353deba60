// Importing archives and single files on the website.

import {
  buildGpx,
  buildRouteGpx,
} from '../../packages/server/src/__tests__/support/activityFiles';
import { buildZip } from '../../packages/server/src/__tests__/support/archives';
import { expect, test } from '../support/fixtures';
import {
  buildExportArchive,
  chooseFile,
  dispatchDragEvent,
  reportJobsAsProcessing,
} from './support/imports';
import { openSignedIn } from './support/session';

test.beforeEach(({ page, rider }) => openSignedIn(page, rider, '/import'));

test('shows the rides and the square of a dropped archive', async ({
  page,
}) => {
  await dispatchDragEvent(page, 'drop', {
    'export.zip': await buildExportArchive(),
  });

  await expect(page.getByText('2 rides added')).toBeVisible();
  await expect(page.getByText('14 tiles claimed in total')).toBeVisible();
  await expect(page.getByRole('img', { name: '3×3 square' })).toBeVisible();
});

test('lists the skipped files by reason', async ({ page }) => {
  await chooseFile(page, 'export.zip', await buildExportArchive());

  await expect(page.getByRole('group')).toHaveText([
    /^Damaged 1 file.*activities\/4\.gpx$/,
    /^Planned route 1 file.*activities\/5\.gpx$/,
    /^Indoor or virtual 1 file.*activities\/3\.gpx$/,
  ]);
});

test('imports a single file that is picked by keyboard', async ({ page }) => {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).press('Enter');
  await (
    await fileChooser
  ).setFiles({
    name: 'RIDE.GPX',
    mimeType: 'application/gpx+xml',
    buffer: buildGpx(),
  });

  await expect(page.getByText('1 ride added')).toBeFocused();
});

test('says that a repeated file is already in the history', async ({
  page,
  rider,
}) => {
  await rider.api.importFile('ride.gpx', buildGpx());

  await chooseFile(page, 'ride.gpx', buildGpx());

  await expect(page.getByText('Already in your history')).toBeVisible();
});

test('shows the processing job again after a reload', async ({ page }) => {
  await reportJobsAsProcessing(page);
  await chooseFile(page, 'export.zip', await buildExportArchive());
  await page.waitForURL(/job=/);

  await page.reload();
  await expect(page.getByText('File 412 of 1,038')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await expect(page.getByText('2 rides added')).toBeVisible();
});

test('lists a running import for a rider who returns', async ({
  page,
  rider,
}) => {
  await rider.api.importFile('export.zip', await buildExportArchive());
  await reportJobsAsProcessing(page);

  await page.reload();

  await expect(page.getByRole('link', { name: 'export.zip' })).toContainText(
    'File 412 of 1,038'
  );
});

test('opens an earlier import from the recent imports', async ({ page }) => {
  await chooseFile(page, '<b>ride.gpx', buildGpx());
  await page.getByRole('link', { name: 'Import another file' }).click();

  await page.getByRole('link', { name: '<b>ride.gpx' }).click();

  await expect(
    page.getByRole('heading', { name: '1 ride added' })
  ).toBeVisible();
});

test('shows the drop zone for an unknown job', async ({ page }) => {
  await page.goto(`/import?job=${crypto.randomUUID()}`);

  await expect(page.getByText('Drop your export here')).toBeVisible();
});

test('says that an archive holds no activities', async ({ page }) => {
  await chooseFile(page, 'photos.zip', await buildZip({ 'a.jpg': 'image' }));

  await expect(page.getByRole('alert')).toContainText('no GPX, FIT or TCX');
});

test('says that a truncated archive cannot be opened', async ({ page }) => {
  const archive = await buildExportArchive();

  await chooseFile(page, 'export.zip', archive.subarray(0, 500));

  await expect(page.getByRole('alert')).toContainText('can’t open this ZIP');
});

test('says why a planned route claims nothing', async ({ page }) => {
  await chooseFile(page, 'route.gpx', buildRouteGpx());

  await expect(page.getByRole('alert')).toContainText('Only recorded rides');
});

test('asks for one ZIP when several files are dropped', async ({ page }) => {
  await dispatchDragEvent(page, 'drop', {
    '1.gpx': buildGpx(),
    '2.gpx': buildGpx(),
  });

  await expect(page.getByRole('alert')).toContainText('into one ZIP');
});
