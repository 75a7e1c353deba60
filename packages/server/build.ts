// Bundles the server and the entry of its parser threads into dist/.

import { build } from 'esbuild';
import { BUILD_OPTIONS } from './buildOptions';

await build({
  ...BUILD_OPTIONS,
  entryPoints: ['src/server.ts', 'src/parserWorker.ts'],
  outdir: 'dist',
});
