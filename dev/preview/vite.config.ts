// Builds the preview pages. react-native-web is the only module substitution.

import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const PAGES = ['index.html', 'phone.html', 'appLink.html'];
// Libraries ship their browser code in .web files.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig(({ mode }) => ({
  appType: 'mpa',
  plugins: [react()],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  build: {
    target: 'esnext',
    rolldownOptions: {
      input: PAGES.map(page => fileURLToPath(new URL(page, import.meta.url))),
    },
  },
}));
