import { expect, test } from './support/fixtures';
import { buildBlockRide, buildRide } from './support/tracks';

test.beforeEach(async ({ phone, app, rider }) => {
  await rider.api.uploadRide(buildBlockRide(2));
  await rider.api.request('PATCH', '/account', { goalSquare: 2 });
  await phone.openSignedIn(rider);
  await app.getText('5 tiles to a 3×3').waitFor();
});

test('grows the square on a ride through the marked tiles', async ({
  phone,
  app,
}) => {
  const { coordinates } = await phone.map.getGeometry('targetTiles');
  const tileCenters = coordinates.map(([[[west, south], , [east, north]]]) => ({
    lat: (south + north) / 2,
    lon: (west + east) / 2,
  }));
  await app.recordRide(buildRide(tileCenters, { speedMps: 14 }));
  await expect(app.getText('Your square is now 3×3!')).toBeVisible();
});

test('offers a higher goal once the goal is reached', async ({
  app,
  rider,
}) => {
  await app.tapButtons(/You reached your 2×2 goal/, 'Aim for 5×5');
  await expect
    .poll(() => rider.api.getJson('/account'))
    .toMatchObject({ goalSquare: 5 });
});

test('shares the missing tiles as a file', async ({ page, app }) => {
  await app.tapButtons(/5 tiles to a 3×3/, 'Export tiles');
  await app.chooseOption('GeoJSON');
  await app.tapButtons('Share file');
  const sharedText = await page.waitForFunction(
    () => window.phone.device.fileSharing.sharedFiles[0]?.text
  );
  expect(JSON.parse(await sharedText.jsonValue()).features).toHaveLength(5);
});

test('offers no export of missing tiles for a reached goal', async ({
  page,
  app,
}) => {
  await app.tapButtons(/5 tiles to a 3×3/, 'Export tiles');
  await expect(page.getByRole('radio', { name: 'Missing for' })).toHaveText([
    /next square/,
  ]);
});
