// Test configuration of the server. The tests need PostgreSQL.

import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    globalSetup: ['src/__tests__/support/globalSetup.ts'],
    setupFiles: ['src/__tests__/support/setup.ts'],
    // Loading the libraries anew for each file would take longer than its tests.
    isolate: false,
    restoreMocks: true,
    unstubGlobals: true,
    // A temporary database need not wait for the disk.
    env: { PGOPTIONS: '-c synchronous_commit=off' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
