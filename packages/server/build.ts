// Bundles the server into dist/. The shared package is TypeScript source, so it
// is included; all other dependencies are loaded from node_modules.

import { build } from 'esbuild';
import manifest from './package.json';

await build({
  entryPoints: ['src/server.ts', 'src/parserWorker.ts'],
  outdir: 'dist',
  entryNames: '[name]',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter(
    name => name !== '@quadrello/shared'
  ),
});
