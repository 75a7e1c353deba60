import { buildRouteGpx } from '../../packages/server/src/__tests__/support/activityFiles';
import { expect, test } from './support/fixtures';
import { buildStandstill, getHomeOffset } from './support/tracks';

const ROUTE_GPX = buildRouteGpx({
  name: 'Eastward',
  positions: [getHomeOffset(0, 0), getHomeOffset(4000, 0)],
});

test.beforeEach(async ({ phone, app, rider }) => {
  await phone.openSignedIn(rider);
  await app.tapButtons('Routes');
  await app.pickFiles('Add GPX file', { 'route.gpx': ROUTE_GPX });
});

test('acceptance 6: an imported route marks its unclaimed tiles', async ({
  app,
}) => {
  await app.tapButtons(/^Eastward/, 'Start');
  await expect.poll(() => app.countPolygons('targetTiles')).toBe(3);
});

test('acceptance 6: 60 m off the route for 10 s shows the banner', async ({
  phone,
  app,
}) => {
  await app.tapButtons(/^Eastward/, 'Start');
  await phone.playPoints(buildStandstill(getHomeOffset(100, 0), 1));
  await phone.playPoints(buildStandstill(getHomeOffset(100, 60), 10));
  await expect(app.getText('Off route')).toBeVisible();
});

test('keeps the screen on while a route is shown', async ({ page, app }) => {
  await app.tapButtons(/^Eastward/, 'Start');
  expect(
    await page.evaluate(() => window.phone.device.keepAwake.isScreenKeptOn)
  ).toBe(true);
});

test('deletes a route', async ({ app }) => {
  await app.tapButtons('Delete Eastward', 'Delete');
  await expect(app.getText('No routes yet')).toBeVisible();
});
