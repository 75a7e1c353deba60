// Screenshots of the home map and Progress.

import { getTileCenter } from '../../../dev/tracks/tileTrack';
import { failCall, stallCall } from '../../phone/support/responses';
import { test } from './fixtures';

test.describe('in Chicago, where the preview has streets', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('map of a new rider', async ({ phone, app, rider, captureScreen }) => {
    await phone.openSignedIn(rider, { languageTag: 'en-US' });
    await captureScreen('map/first-launch', 'Claim your first tile');
    await app.tapButtons(/Claim your first tile/);
    await captureScreen('progress/no-tiles', 'Your square starts');
  });

  test('map before the tiles load', async ({
    page,
    phone,
    app,
    rider,
    captureScreen,
  }) => {
    await failCall(page, 'GET /tiles', 503, 'unavailable');
    await phone.openSignedIn(rider, { languageTag: 'en-US' });
    await captureScreen('map/error', 'isn’t available');
    await stallCall(page, 'GET /tiles');
    await app.tapButtons('Try again');
    await captureScreen('map/loading', 'Record a ride');
  });
});

test('populated map', async ({ phone, app, demoRider, captureScreen }) => {
  await phone.openSignedIn(demoRider);
  await captureScreen('map/populated', '3 tiles to a 5×5');
  await phone.map.tapPosition(getTileCenter([4200, 6089]));
  await captureScreen('map/claimed-tile', 'First ride here');
  await phone.map.tapPosition(getTileCenter([4198, 6091]));
  await captureScreen('map/unclaimed-tile', 'You need this tile');
  await app.tapButtons('Close');
  await phone.updateSettings({ hasBaseMap: false });
  await captureScreen('map/no-base-map', 'No street map');
});

test('progress', async ({ phone, app, demoRider, captureScreen }) => {
  await phone.openSignedIn(demoRider);
  await app.tapButtons(/3 tiles to a 5×5/);
  await captureScreen('progress/under-way', 'Tiles over time');
  await app.tapButtons('Export tiles');
  await captureScreen('progress/export', 'Share file');
  await demoRider.api.request('PATCH', '/account', { goalSquare: 4 });
  await phone.reload();
  await app.tapButtons(/You reached your/);
  await captureScreen('progress/goal-reached', 'Aim for 5×5');
  await phone.reload({ isOnline: false });
  await app.tapButtons(/3 tiles to a 5×5/);
  await captureScreen('progress/offline', 'No connection');
});
