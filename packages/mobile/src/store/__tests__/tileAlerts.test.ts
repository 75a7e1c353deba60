import {
  createSignedInPhone,
  createTestPhone,
} from '../../__tests__/support/testPhone';
import {
  buildTrack,
  ROW_TRACK,
  SQUARE_TRACK,
} from '../../__tests__/support/tracks';

const listAlertTitles = phone =>
  phone.device.notifications.alerts.map(alert => alert.title);

it('alerts once per tile when the rider returns through it', async () => {
  const phone = await createSignedInPhone();
  await phone.startRide(buildTrack([0, 0], [2, 0], [0, 0]));
  expect(listAlertTitles(phone)).toEqual([
    'New tile!',
    'New tile!',
    'New tile!',
  ]);
});

it('replaces the alert of the tile that completes a square', async () => {
  const phone = await createSignedInPhone();
  await phone.startRide(SQUARE_TRACK);
  expect(listAlertTitles(phone).slice(3)).toEqual(['Your square is now 2×2!']);
});

it.each([
  ['an uploaded ride', true],
  ['an unsent ride', false],
])('does not alert for the tiles of %s', async (_description, isOnline) => {
  const phone = await createSignedInPhone();
  await phone.setOnline(isOnline);
  await phone.recordRide(ROW_TRACK);
  await phone.launchApp(device => device.connectivity.setOnline(isOnline));
  await phone.startRide(buildTrack([0, 0], [3, 0]));
  expect(listAlertTitles(phone)).toHaveLength(1);
});

it("does not alert before the account's tiles have loaded", async () => {
  const phone = await createTestPhone();
  phone.backend.failRequests(503, 'unavailable', { route: 'GET /tiles' });
  await phone.signIn();
  await phone.startRide(ROW_TRACK);
  expect(listAlertTitles(phone)).toEqual([]);
});

it('vibrates per tile without notification permission', async () => {
  const phone = await createSignedInPhone(
    device => (device.permissions.areNotificationsAllowed = false)
  );
  await phone.startRide(SQUARE_TRACK);
  expect(phone.device.haptics.vibrations).toEqual([
    'newTile',
    'newTile',
    'newTile',
    'squareGrown',
  ]);
});
