// Screenshots of History and the ride detail.

import { failCall, stallCall } from '../../phone/support/responses';
import { buildRide } from '../../phone/support/tracks';
import { test } from './fixtures';

test('history without rides', async ({
  page,
  phone,
  app,
  rider,
  captureScreen,
}) => {
  await failCall(page, 'GET /rides', 503, 'unavailable');
  await phone.openSignedIn(rider);
  await app.tapButtons('History');
  await captureScreen('history/error', 'This didn’t load');
  await stallCall(page, 'GET /rides');
  await app.tapButtons('Try again');
  await captureScreen('history/loading', 'Watch');
  await page.unrouteAll();
  await captureScreen('history/empty', 'No rides yet');
});

test('history with rides', async ({ phone, app, demoRider, captureScreen }) => {
  await phone.openSignedIn(demoRider);
  await app.tapButtons('History');
  await captureScreen('history/list', /^Today · /);
  await app.chooseOption('Connected');
  await captureScreen('history/no-match', 'No rides from this source');
  await app.tapButtons('Show all rides', /, Today, /);
  await captureScreen('history/detail', 'Delete ride');
  await app.tapButtons('Delete ride');
  await captureScreen('history/delete-confirmation', 'Delete this ride?');
});

test('an unsent ride', async ({
  page,
  phone,
  app,
  demoRider,
  demoContent,
  captureScreen,
}) => {
  await phone.openSignedIn(demoRider);
  await app.recordRide(buildRide(demoContent.routes[1].positions));
  await phone.updateSettings({ isOnline: false });
  await app.saveRide();
  await captureScreen('map/pending-uploads', 'waiting to upload');
  await app.tapButtons('History');
  await captureScreen('history/uploading', 'Uploading when online');
  await failCall(page, 'POST /rides', 413, 'too_large');
  await phone.updateSettings({ isOnline: true });
  await captureScreen('history/failed', 'Upload failed');
  await app.tapButtons(/Upload failed/);
  await captureScreen('history/failed-detail', 'wasn’t accepted');
});
