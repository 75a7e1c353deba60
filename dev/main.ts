// Entry of `npm run dev`: starts the stack on the dev database, seeds the demo
// rider and prints the addresses.

import { fileURLToPath } from 'node:url';
import type { RidePage } from '@quadrello/shared';
import { DatabaseUnreachableError, ensureDevDatabase } from './database';
import { seedDemoContent } from './demo/seed';
import { DEMO_EMAIL, DevApiClient, PREVIEW_PATH } from './stack/devApi';
import { PortInUseError } from './stack/loopback';
import { signInRider } from './stack/rider';
import { Stack, type StackUrls } from './stack/stack';

const DEFAULT_PORT = 3000;
const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../.output/dev', import.meta.url)
);

/** Leaves a demo rider who already has rides unchanged. */
async function seedDemoRider(origin: string): Promise<void> {
  const { api } = await signInRider(origin, DEMO_EMAIL);
  const { rides } = await api.getJson<RidePage>('/rides?limit=1');
  if (rides.length === 0) {
    await seedDemoContent(api, await new DevApiClient(origin).getDemoContent());
  }
  await api.request('DELETE', '/auth/session');
}

function printUrls({ origin, strava, ridewithgps }: StackUrls): void {
  console.log(`
Quadrello is running. Press Ctrl+C to stop.

  Phone preview and inbox  ${origin}${PREVIEW_PATH}
  Website                  ${origin}
  API                      ${origin}/api
  Strava stand-in          ${strava}
  Ride with GPS stand-in   ${ridewithgps}
  Demo rider               ${DEMO_EMAIL}
`);
}

function waitForStopSignal(): Promise<unknown> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

async function runStack(): Promise<void> {
  const stack = new Stack({
    databaseUrl: await ensureDevDatabase(),
    outputDirectory: OUTPUT_DIRECTORY,
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    logLevel: process.env.LOG_LEVEL ?? 'warn',
    previewMode: 'live',
  });
  try {
    const urls = await stack.start();
    await seedDemoRider(urls.origin);
    printUrls(urls);
    await waitForStopSignal();
  } finally {
    await stack.stop();
  }
}

try {
  await runStack();
} catch (error) {
  const isSetupError =
    error instanceof DatabaseUnreachableError ||
    error instanceof PortInUseError;
  console.error(isSetupError ? error.message : error);
  process.exitCode = 1;
}
