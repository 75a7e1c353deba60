// Entry of the parser threads for a server that runs from TypeScript source.
// A worker thread inherits the loader of neither tsx nor Vitest.

import { register } from 'tsx/esm/api';

register();

export const { parseActivity, parseRideUpload, parseRoute } =
  await import('../packages/server/src/parserWorker.ts');
