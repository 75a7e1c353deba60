import {
  getBlockBounds,
  getBoundsRing,
  roundCoordinate,
} from '@quadrello/shared';
import { expect, test } from './support/fixtures';
import {
  buildBlockRide,
  buildRide,
  buildRowRide,
  buildTileRide,
  getHomeOffset,
} from './support/tracks';

test('acceptance 1: alerts, summary and History agree on the new tiles', async ({
  phone,
  app,
  rider,
}) => {
  await phone.openSignedIn(rider);
  await app.recordRide(
    buildRide([getHomeOffset(0, 0), getHomeOffset(2000, 0)])
  );
  expect(await phone.getAlerts()).toHaveLength(2);
  await expect(app.getText('2 new tiles')).toBeVisible();
  await app.saveRide();
  await app.tapButtons('History');
  await expect(app.getButton(/2\.0.km, .*, 2 new tiles$/)).toBeVisible();
});

test('acceptance 2: completing a 4×4 block raises the score and moves the outline', async ({
  phone,
  app,
  rider,
}) => {
  await rider.api.uploadRide(buildBlockRide(3));
  await rider.api.uploadRide(
    buildTileRide([
      [4199, 6087],
      [4202, 6087],
    ])
  );
  await phone.openSignedIn(rider);
  await expect(app.getFigure('Square: 3×3')).toBeVisible();
  await app.recordRide(
    buildTileRide([
      [4199, 6088],
      [4199, 6090],
    ])
  );
  await app.saveRide();
  await expect(app.getFigure('Square: 4×4')).toBeVisible();
  const expectedRing = getBoundsRing(
    getBlockBounds({ x: 4199, y: 6087, size: 4 })
  );
  const { coordinates } = await phone.map.getGeometry('square');
  expect(coordinates.flat(3)).toEqual(expectedRing.flat().map(roundCoordinate));
});

test('acceptance 3: a 30 s ride is discarded with a notice', async ({
  phone,
  app,
  rider,
}) => {
  await phone.openSignedIn(rider);
  await app.recordRide(
    buildRide([getHomeOffset(0, 0), getHomeOffset(200, 0)], { intervalS: 10 })
  );
  await expect(app.getText('This ride was too short to save.')).toBeVisible();
  await app.tapButtons('History');
  await expect(app.getText('No rides yet')).toBeVisible();
});

test('acceptance 4: Start without location permission explains and records nothing', async ({
  phone,
  app,
  rider,
}) => {
  await phone.openSignedIn(rider, { locationAccess: 'denied' });
  await app.tapButtons('Record a ride', 'Start');
  await expect(app.getText('Location access is off')).toBeVisible();
  expect(await phone.isLocationWatched()).toBe(false);
});

test('acceptance 5: a ride saved offline uploads when the network returns', async ({
  phone,
  app,
  rider,
}) => {
  await phone.openSignedIn(rider);
  await phone.updateSettings({ isOnline: false });
  await app.recordRide(buildRowRide(2));
  await app.saveRide();
  await app.tapButtons('History');
  await expect(app.getText('Uploading when online')).toBeVisible();
  await phone.updateSettings({ isOnline: true });
  await expect(app.getText('Uploading')).toBeHidden();
  expect(await rider.api.getJson('/rides')).toMatchObject({
    rides: [{ state: 'synced' }],
  });
});

test('saves a ride that was interrupted by process death', async ({
  phone,
  app,
  rider,
}) => {
  await phone.openSignedIn(rider);
  await app.startRide();
  await phone.playPoints(buildRowRide(3));
  await phone.reload();
  await app.tapButtons('Finish', 'Finish ride', 'Save ride');
  await expect
    .poll(() => rider.api.getJson('/score'))
    .toMatchObject({ totalTiles: 3 });
});

test('keeps recording while minimized', async ({ phone, app, rider }) => {
  await phone.openSignedIn(rider);
  await app.startRide();
  await app.tapButtons('Minimize');
  await phone.playPoints(buildRowRide(3));
  await app.tapButtons(/Return to your ride/);
  await expect(app.getFigure('New tiles: +3')).toBeVisible();
});
