// Builds the website into dist/, which the server serves.

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  plugins: [react()],
  build: {
    // The server's Content-Security-Policy allows no data: URLs.
    assetsInlineLimit: 0,
    rolldownOptions: {
      output: {
        // React changes less often than the pages, so it stays cached.
        codeSplitting: {
          groups: [{ name: 'react', test: /node_modules[\\/]react/ }],
        },
      },
    },
  },
});
