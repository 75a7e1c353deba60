// Validation of the platforms' environment variables.

import { expect, it } from 'vitest';
import { parsePlatformConfig } from '../platformConfig';

const STRAVA_ENVIRONMENT = {
  STRAVA_CLIENT_ID: 'id',
  STRAVA_CLIENT_SECRET: 'secret',
  TOKEN_ENCRYPTION_KEY: Buffer.alloc(32).toString('base64'),
};

it('returns null when no platform is configured', () => {
  expect(parsePlatformConfig({})).toBeNull();
});

it("defaults to the providers' real addresses", () => {
  const config = parsePlatformConfig({
    ...STRAVA_ENVIRONMENT,
    RIDEWITHGPS_CLIENT_ID: 'id',
    RIDEWITHGPS_CLIENT_SECRET: 'secret',
  });

  expect(config).toMatchObject({
    strava: {
      oauthUrl: 'https://www.strava.com',
      apiUrl: 'https://www.strava.com/api/v3',
    },
    ridewithgps: { url: 'https://ridewithgps.com' },
  });
});

it('removes the trailing slash of an address', () => {
  const config = parsePlatformConfig({
    ...STRAVA_ENVIRONMENT,
    STRAVA_API_URL: 'https://strava.test/',
  });

  expect(config?.strava?.apiUrl).toBe('https://strava.test');
});

it.each([
  ['STRAVA_CLIENT_SECRET', undefined],
  ['TOKEN_ENCRYPTION_KEY', undefined],
  ['TOKEN_ENCRYPTION_KEY', 'c2hvcnQ='],
  ['STRAVA_WEBHOOK_TOKEN', 'short'],
  ['STRAVA_API_URL', 'strava.test'],
])('names %s in the error when it is %s', (name, value) => {
  expect(() =>
    parsePlatformConfig({ ...STRAVA_ENVIRONMENT, [name]: value })
  ).toThrow(name);
});
