import { expect, test } from './support/fixtures';

const PLATFORMS = [
  { name: 'Strava', connectLabel: 'Connect with Strava', keepsRides: false },
  { name: 'Ride with GPS', connectLabel: 'Connect', keepsRides: true },
];

for (const { name, connectLabel, keepsRides } of PLATFORMS) {
  test(`connects, imports, syncs again and disconnects ${name}`, async ({
    phone,
    app,
    rider,
  }) => {
    await phone.openSignedIn(rider);
    await app.tapButtons('Import', new RegExp(`^${name}`));
    await app.answerConsent(connectLabel, rider.email, 'Authorize');
    await app.tapButtons(/^Import finished.* rides? added.* routes? added/);

    await app.tapButtons('Sync now');
    await app.tapButtons(/^Import finished.*Nothing new to add/);

    await app.tapButtons('Disconnect');
    await app.getText(`Disconnect ${name}?`).waitFor();
    await app.tapButtons('Disconnect');
    await expect
      .poll(() => rider.api.getJson('/connections'))
      .toMatchObject({ connections: [] });
    const { rides } = await rider.api.getJson('/rides');
    expect(rides.length > 0).toBe(keepsRides);
  });
}

test('says so when the rider declines the consent', async ({
  phone,
  app,
  rider,
}) => {
  await phone.openSignedIn(rider);
  await app.tapButtons('Import', /^Strava/);
  await app.answerConsent('Connect with Strava', rider.email, 'Cancel');
  await expect(app.getText('Strava wasn’t connected')).toBeVisible();
});
