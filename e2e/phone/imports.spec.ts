import { buildGpx } from '../../packages/server/src/__tests__/support/activityFiles';
import { buildExportArchive, chooseFile } from '../website/support/imports';
import { openSignedIn } from '../website/support/session';
import { expect, test } from './support/fixtures';

test('acceptance 7: the second upload of a file adds no ride', async ({
  phone,
  app,
  rider,
}) => {
  await phone.openSignedIn(rider);
  await app.tapButtons('Import');
  await app.pickFiles('Choose GPX or FIT files', { 'ride.gpx': buildGpx() });
  await app.tapButtons(/1 ride added/);
  await app.pickFiles('Choose GPX or FIT files', { 'ride.gpx': buildGpx() });
  await expect(app.getText('Already in your history')).toBeVisible();
  expect(await rider.api.getJson('/imports')).toMatchObject({
    jobs: [{ state: 'done', ridesAdded: 0 }, { ridesAdded: 1 }],
  });
});

test('gives the reason for a truncated file', async ({ phone, app, rider }) => {
  await phone.openSignedIn(rider);
  await app.tapButtons('Import');
  await app.pickFiles('Choose GPX or FIT files', {
    'ride.gpx': buildGpx().subarray(0, 600),
  });
  await expect(
    app.getText('This file is damaged or incomplete.')
  ).toBeVisible();
});

test('shows the notice and the tiles of an archive uploaded on the website', async ({
  context,
  phone,
  app,
  rider,
}) => {
  await phone.openSignedIn(rider);
  await phone.setForeground(false);
  const website = await context.newPage();
  await openSignedIn(website, rider, '/import');
  await chooseFile(website, 'export.zip', await buildExportArchive());
  await expect
    .poll(() => rider.api.getJson('/imports'))
    .toMatchObject({ jobs: [{ state: 'done' }] });
  await website.close();
  await phone.setForeground(true);
  await expect(app.getText('export.zip: 2 rides added')).toBeVisible();
  await expect(app.getFigure('Tiles: 14')).toBeVisible();
});
