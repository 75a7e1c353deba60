// The panel's client of the dev API.

import { DevApiClient } from '../../stack/devApi';

export const devApi = new DevApiClient(location.origin);
