import { WATCH_HEART_RATE_BPM } from '../../dev/watch/watchStandIn';
import { expect, test } from './support/fixtures';
import { buildRowRide } from './support/tracks';

async function recordOnWatch(phone) {
  await phone.page.evaluate(async () => {
    await window.phone.watch.signIn();
    await window.phone.watch.startRide();
  });
  await phone.playPoints(buildRowRide(3));
  await phone.page.evaluate(async () => {
    await window.phone.watch.chooseState('finished');
    await window.phone.watch.chooseState('saved');
  });
}

async function listStoredHeartRates({ api }) {
  const { rides } = await api.getJson('/rides');
  const { segments } = await api.getJson(`/rides/${rides[0].id}`);
  return [...new Set(segments.flat().map(point => point.hr))];
}

test('acceptance 9: a watch ride is stored without hr while upload is off', async ({
  phone,
  rider,
}) => {
  await phone.openSignedIn(rider);
  await phone.setForeground(false);
  await recordOnWatch(phone);
  expect(await listStoredHeartRates(rider)).toEqual([undefined]);
});

test('stores hr of a watch ride after the rider turns upload on', async ({
  phone,
  app,
  rider,
}) => {
  await phone.openSignedIn(rider);
  await app.tapButtons('Settings');
  await app.toggleSwitch('Upload heart rate');
  await expect
    .poll(() => rider.api.getJson('/account'))
    .toMatchObject({ hrUploadAllowed: true });
  await phone.setForeground(false);
  await recordOnWatch(phone);
  expect(await listStoredHeartRates(rider)).toEqual([WATCH_HEART_RATE_BPM]);
});

test('acceptance 10: a ride recorded on both devices appears once, merged', async ({
  page,
  phone,
  app,
  rider,
}) => {
  await phone.openSignedIn(rider);
  await app.startRide();
  await recordOnWatch(phone);
  await expect
    .poll(() => rider.api.getJson('/rides'))
    .toMatchObject({ rides: [{ source: 'merged' }] });
  await app.tapButtons('History');
  await expect(page.getByRole('button', { name: /^Morning ride/ })).toHaveCount(
    1
  );
});
