// Captures every screen and state into .output/screenshots.

import { defineConfig } from '@playwright/test';
import { BASE_CONFIG } from '../support/baseConfig';
import type { TestOptions } from '../support/fixtures';

export default defineConfig<TestOptions>(BASE_CONFIG, {
  timeout: 240_000,
  use: { deviceScaleFactor: 2, isMapDrawn: true },
});
