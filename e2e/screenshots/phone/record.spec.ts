// Screenshots of Record and the ride summary.

import { buildRide, buildRowRide } from '../../phone/support/tracks';
import { test } from './fixtures';

const STREET_DETAIL = { intervalS: 8 };

test('before a ride', async ({ phone, app, demoRider, captureScreen }) => {
  await phone.openSignedIn(demoRider);
  await app.tapButtons('Record a ride');
  await captureScreen('record/ready', 'Ready');
  for (const locationAccess of [
    'requestable',
    'denied',
    'approximate',
    'servicesOff',
  ] as const) {
    await phone.updateSettings({ locationAccess });
    await app.tapButtons('Start');
    await captureScreen(`record/location-${locationAccess}`, 'Not now');
    await app.tapButtons('Not now');
  }
  await phone.updateSettings({ locationAccess: 'granted' });
  await app.tapButtons('Start');
  await captureScreen('record/waiting-for-gps', 'Waiting for GPS');
  await app.finishRide();
  await captureScreen('record/too-short', 'This ride was too short');
});

test('a ride with new tiles', async ({
  phone,
  app,
  demoRider,
  demoContent,
  captureScreen,
}) => {
  const points = buildRide(demoContent.playbackRoute.positions, STREET_DETAIL);
  const playUntilAlert = async (alertCount: number) => {
    while ((await phone.getAlerts()).length < alertCount) {
      await phone.playPoints(points.splice(0, 8));
    }
  };
  await phone.openSignedIn(demoRider);
  await app.startRide();
  await phone.playPoints(points.splice(0, 24));
  await captureScreen('record/recording', 'Next tile in');
  await playUntilAlert(1);
  await captureScreen('record/new-tile', 'New tile!');
  await playUntilAlert(3);
  await captureScreen('record/square-grown', 'Your square is now');
  await app.getText('Your square is now').waitFor({ state: 'hidden' });
  await phone.advanceTime(31_000);
  await captureScreen('record/signal-lost', 'No GPS signal');
  await phone.playPoints(points.splice(0, 8));
  await app.tapButtons('Minimize');
  await captureScreen('map/ride-in-progress', 'Return to your ride');
  await app.tapButtons(/Return to your ride/, 'Pause');
  await captureScreen('record/paused', 'Resume');
  await phone.reload();
  await captureScreen('record/recovered', 'Your ride is safe');
  await app.tapButtons('Resume');
  await phone.playPoints(points);
  await app.tapButtons('Stop');
  await captureScreen('record/stop-confirmation', 'Finish this ride?');
  await app.tapButtons('Finish ride');
  await captureScreen('summary/square-grown', 'Save ride');
});

test('summary with new tiles', async ({
  phone,
  app,
  demoRider,
  demoContent,
  captureScreen,
}) => {
  await demoRider.api.request('PATCH', '/account', {
    healthSaveFields: ['workout'],
  });
  await phone.openSignedIn(demoRider, { healthAccess: 'denied' });
  await app.recordRide(
    buildRide(demoContent.routes[1].positions, STREET_DETAIL)
  );
  await captureScreen('summary/new-tiles', 'Save ride');
  await app.tapButtons('Rename ride');
  await app.typeText('Lincoln Park before work');
  await captureScreen('summary/editing-title', 'Done');
  await app.tapButtons('Done', 'Discard');
  await captureScreen('summary/discard-confirmation', 'Discard this ride?');
  await app.tapButtons('Cancel', 'Save ride');
  await captureScreen('summary/health-store-failure', 'Not saved to');
});

test('summary without new tiles', async ({
  phone,
  app,
  demoRider,
  captureScreen,
}) => {
  await phone.openSignedIn(demoRider);
  await app.recordRide(buildRowRide(3));
  await captureScreen('summary/no-new-tiles', 'No new tiles');
});
