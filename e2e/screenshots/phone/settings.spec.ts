// Screenshots of Settings and its pages.

import { test } from './fixtures';

test.use({ isMapDrawn: false });

test('general settings', async ({ phone, app, rider, captureScreen }) => {
  await phone.openSignedIn(rider, { healthAccess: 'denied' });
  await app.tapButtons('Settings');
  await app.toggleSwitch('Save rides to Apple Health');
  await captureScreen('settings/health-permission-denied', 'No access to');
  await app.tapButtons('Close');
  await phone.updateSettings({ healthAccess: 'granted' });
  await app.toggleSwitch('Save rides to Apple Health');
  await app.toggleSwitch('Route');
  await captureScreen('settings/list', 'Calories');
  await app.tapButtons(/^Goal/);
  await captureScreen('settings/goal', 'Tiles per side');
  await app.tapButtons('Back', /^Language/);
  await captureScreen('settings/language', 'Polski');
  await app.tapButtons('Back', /^Units/);
  await captureScreen('settings/units', 'Miles');
  await app.tapButtons('Back', /^Appearance/);
  await captureScreen('settings/appearance', 'Dark');
});

test('feedback', async ({ phone, app, rider, captureScreen }) => {
  await phone.openSignedIn(rider);
  await app.tapButtons('Settings', 'Report a problem or idea');
  await app.typeText('The turn before the bridge was announced too late.');
  await captureScreen('settings/feedback-form', 'What went wrong?');
  await app.tapButtons('Read the log');
  await captureScreen('settings/feedback-log', 'session/sessionOpened');
  await app.tapButtons('Back', 'Send');
  await captureScreen('settings/feedback-sent', 'Thank you');
});

test('account settings', async ({ phone, app, rider, captureScreen }) => {
  await phone.openSignedIn(rider);
  await app.tapButtons('Settings');
  await app.getText('Quadrello 0.').scrollIntoViewIfNeeded();
  await captureScreen('settings/account', 'Delete account');
  await app.tapButtons(/^Sign out/);
  await captureScreen('settings/sign-out', 'Sign out?');
  await app.tapButtons('Cancel', 'Privacy');
  await captureScreen('settings/privacy', 'Read the full policy');
  await app.tapButtons('Back', 'Delete account');
  await app.typeText('DELETE');
  await captureScreen('settings/delete-account', 'Delete my account');
});
