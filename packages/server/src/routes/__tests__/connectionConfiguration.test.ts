// A server with a wrong Strava secret, no webhook token and no Ride with GPS.

import { expect, it } from 'vitest';
import { createPlatformRider } from '../../__tests__/support/platformRider';
import { setUpPlatformServer } from '../../__tests__/support/platforms';

const server = setUpPlatformServer({
  STRAVA_CLIENT_SECRET: 'wrong-secret',
  STRAVA_WEBHOOK_TOKEN: '',
  RIDEWITHGPS_CLIENT_ID: '',
  RIDEWITHGPS_CLIENT_SECRET: '',
});

it('offers only the configured platform', async () => {
  const rider = await createPlatformRider(server, 'strava');

  const response = await rider.api.get('/connections').expect(200);

  expect(response.body.availablePlatforms).toEqual(['strava']);
});

it('returns 404 for connecting a platform that is not configured', async () => {
  const rider = await createPlatformRider(server, 'ridewithgps');

  await rider.api.post('/connections/ridewithgps').expect(404);
});

it('returns 503 when the platform rejects the client secret', async () => {
  const rider = await createPlatformRider(server, 'strava');
  const completion = await rider.authorize();

  const response = await rider.api
    .post('/connections/strava/complete')
    .send(completion)
    .expect(503);

  expect(response.body.error.code).toBe('unavailable');
});

it('serves no webhook without STRAVA_WEBHOOK_TOKEN', async () => {
  await server.api.get('/webhooks/strava/null?hub.challenge=c').expect(404);
});
