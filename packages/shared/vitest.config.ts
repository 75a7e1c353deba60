// Test configuration of the shared rules.

import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'shared',
    setupFiles: ['src/__tests__/setup.ts'],
    testTimeout: 30_000,
  },
});
