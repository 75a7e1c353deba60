import { expect, test } from './support/fixtures';
import { buildRowRide } from './support/tracks';

test('acceptance 11: deleting the account signs out everywhere and leaves it empty', async ({
  phone,
  app,
  rider,
}) => {
  await rider.api.uploadRide(buildRowRide(2));
  await phone.openSignedIn(rider);
  await app.tapButtons('Settings', 'Delete account');
  await app.typeText('DELETE');
  await app.tapButtons('Delete my account');
  await expect(app.getText('have been deleted')).toBeVisible();
  expect((await rider.api.request('GET', '/account')).status).toBe(401);
  await phone.openSignedIn(rider);
  await expect(app.getFigure('Tiles: 0')).toBeVisible();
});

test('refuses deletion until DELETE is typed', async ({
  phone,
  app,
  rider,
}) => {
  await phone.openSignedIn(rider);
  await app.tapButtons('Settings', 'Delete account');
  await app.typeText('DELET');
  await expect(app.getButton('Delete my account')).toBeDisabled();
});

test('warns of an unsent ride before signing out', async ({
  phone,
  app,
  rider,
}) => {
  await phone.openSignedIn(rider);
  await phone.updateSettings({ isOnline: false });
  await app.recordRide(buildRowRide(2));
  await app.saveRide();
  await app.tapButtons('Settings', /^Sign out/);
  await expect(app.getText('1 ride isn’t uploaded yet')).toBeVisible();
});

test('shows distances in the chosen unit', async ({ phone, app, rider }) => {
  await rider.api.uploadRide(buildRowRide(2));
  await phone.openSignedIn(rider);
  await app.tapButtons('Settings', /^Units/);
  await app.chooseOption('Miles');
  await app.tapButtons('Back', 'Back', 'History');
  await expect(app.getText('1.1 mi')).toBeVisible();
});

test('switches the language at once', async ({ page, phone, app, rider }) => {
  await phone.openSignedIn(rider);
  await app.tapButtons('Settings', /^Language/);
  await app.chooseOption('Deutsch');
  await expect(page.getByRole('heading', { name: 'Sprache' })).toBeVisible();
});
