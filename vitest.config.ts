// Runs the Vitest suites of all workspaces. The phone app's suite uses Jest.

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { projects: ['{packages/*,dev}/vitest.config.ts'] },
});
