// The values of packages/mobile/.env, which the native build embeds.

import Config from 'react-native-config';

if (!Config.SERVER_URL) {
  throw new Error(
    'SERVER_URL must be set in packages/mobile/.env; see .env.example'
  );
}

/** An optional value is the empty string when it is not set. */
export const BUILD_CONFIG = {
  serverUrl: Config.SERVER_URL,
  mapboxAccessToken: Config.MAPBOX_ACCESS_TOKEN ?? '',
  googleWebClientId: Config.GOOGLE_WEB_CLIENT_ID ?? '',
  googleIosClientId: Config.GOOGLE_IOS_CLIENT_ID ?? '',
};
