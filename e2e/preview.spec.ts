// Tests of the preview's control panel and of its browser stand-ins.

import { buildTileTrack } from '../dev/tracks/tileTrack';
import { buildGpx } from '../packages/server/src/__tests__/support/activityFiles';
import { test as baseTest, createEmail, expect } from './support/fixtures';
import { PreviewDriver } from './support/previewDriver';

const test = baseTest.extend<{ preview: PreviewDriver }>({
  viewport: { width: 1280, height: 900 },
  preview: async ({ page }, use) => {
    const preview = new PreviewDriver(page);
    await preview.open();
    await use(preview);
  },
});

function buildGpxFile(buffer: Buffer) {
  return { name: 'ride.gpx', mimeType: 'application/gpx+xml', buffer };
}

test('signs in as the demo rider', async ({ page, preview }) => {
  await page.getByRole('button', { name: 'Sign in as the demo rider' }).click();
  await preview.getAppButton('Settings').click();
  await expect(preview.app.getByText('demo@quadrello.test')).toBeVisible();
});

test('signs in with the chosen Google account', async ({ page, preview }) => {
  await page.getByLabel('Google account').fill('rider@gmail.com');
  await preview.getAppButton('Continue with Google').click();
  await preview.getAppButton('Settings').click();
  await expect(preview.app.getByText('rider@gmail.com')).toBeVisible();
});

test('lists an alert for each tile of a played GPX file', async ({
  page,
  preview,
}) => {
  const points = buildTileTrack(
    [
      [8000, 5000],
      [8002, 5000],
    ],
    { startTimeMs: Date.parse('2025-05-10T08:00:00Z') }
  );
  await preview.signInByMail(createEmail());
  await page
    .getByLabel('GPX file')
    .setInputFiles(buildGpxFile(buildGpx({ segments: [points] })));
  await page.getByLabel('Speed').selectOption('300×');
  await page.getByRole('button', { name: 'Play' }).click();
  await preview.startFirstRide();
  await expect(page.getByText('The track has ended.')).toBeVisible();
  await expect(preview.getSection('Notifications')).toContainText('Alerts: 3');
});

test('rejects a playback file without a track', async ({ page, preview }) => {
  await page
    .getByLabel('GPX file')
    .setInputFiles(buildGpxFile(Buffer.from('not XML')));
  await expect(
    preview.getSection('GPS playback').getByRole('alert')
  ).toHaveText('ride.gpx has no GPX track or route.');
});

test('keeps the session after a reload', async ({ page, preview }) => {
  await preview.signInByMail(createEmail());
  await preview.getAppButton('Record a ride').waitFor();
  await page.reload();
  await expect(preview.getAppButton('Record a ride')).toBeVisible();
});

test('keeps an advanced clock after a reload', async ({ phone }) => {
  await phone.open();
  await phone.advanceTime(3_600_000);
  const timeBeforeReloadMs = await phone.getTimeMs();
  await phone.reload();
  expect(await phone.getTimeMs()).toBeGreaterThanOrEqual(timeBeforeReloadMs);
});

test('delivers a test push message', async ({ page, preview }) => {
  await preview.signInByMail(createEmail());
  await page.getByRole('button', { name: 'Send a test push message' }).click();
  await expect(preview.app.getByText('Import finished')).toBeVisible();
});

test("scales text up to each style's limit", async ({ page, preview }) => {
  await page.getByLabel('Text size').selectOption('200%');
  await expect(preview.app.getByText('Every map tile')).toHaveCSS(
    'font-size',
    '32px'
  );
  await expect(preview.app.getByText('Ride somewhere new')).toHaveCSS(
    'font-size',
    '38.4px'
  );
});

test("draws the streets and the app's layers", async ({
  page,
  phone,
  demoRider,
}) => {
  await phone.openSignedIn(demoRider, { isMapDrawn: true });
  await expect
    .poll(() =>
      page.evaluate(() => window.phone.findVisibleMap()?.getDrawnSourceIds())
    )
    .toEqual(expect.arrayContaining(['chicago', 'grid', 'square']));
});
