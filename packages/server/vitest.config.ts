// Test configuration of the server. The tests need PostgreSQL.

import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    globalSetup: ['src/__tests__/support/globalSetup.ts'],
    setupFiles: ['src/__tests__/support/setup.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
