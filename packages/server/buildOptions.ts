// How esbuild bundles the server. The shared package is TypeScript source, so it
// is included; all other dependencies are loaded from node_modules.

import type { BuildOptions } from 'esbuild';
import manifest from './package.json';

export const BUILD_OPTIONS: BuildOptions = {
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter(
    name => name !== '@quadrello/shared'
  ),
};
