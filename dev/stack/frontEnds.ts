// Builds the website, and serves the phone preview from source or from a build.

import type { Server } from 'node:http';
import { fileURLToPath } from 'node:url';
import express, { type RequestHandler } from 'express';
import { build, createServer, type InlineConfig } from 'vite';
import { PREVIEW_PATH } from './devApi';

const WEBSITE_CONFIG: InlineConfig = {
  root: fileURLToPath(new URL('../../packages/web', import.meta.url)),
  logLevel: 'warn',
};

const PREVIEW_CONFIG: InlineConfig = {
  root: fileURLToPath(new URL('../preview', import.meta.url)),
  base: PREVIEW_PATH,
  logLevel: 'warn',
};

interface PreviewServer {
  handler: RequestHandler;
  stop(): Promise<void>;
}

async function buildFrontEnd(
  config: InlineConfig,
  outputDirectory: string
): Promise<void> {
  await build({
    ...config,
    build: {
      outDir: outputDirectory,
      emptyOutDir: true,
      // These builds are loaded only over loopback.
      chunkSizeWarningLimit: Infinity,
    },
  });
}

export function buildWebsite(outputDirectory: string): Promise<void> {
  return buildFrontEnd(WEBSITE_CONFIG, outputDirectory);
}

/** Resolves to the handler that serves the build. */
export async function buildPreview(
  outputDirectory: string
): Promise<RequestHandler> {
  await buildFrontEnd(PREVIEW_CONFIG, outputDirectory);
  return express.static(outputDirectory);
}

/** Hot reloading uses a WebSocket on `httpServer`. */
export async function startLivePreview(
  httpServer: Server
): Promise<PreviewServer> {
  const vite = await createServer({
    ...PREVIEW_CONFIG,
    clearScreen: false,
    server: { middlewareMode: true, hmr: { server: httpServer } },
  });
  return { handler: vite.middlewares, stop: () => vite.close() };
}
