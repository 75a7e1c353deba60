// End-to-end tests of the phone preview and the website on the real server.

import { defineConfig } from '@playwright/test';
import { BASE_CONFIG } from './support/baseConfig';

export default defineConfig(BASE_CONFIG, { testIgnore: 'screenshots/**' });
