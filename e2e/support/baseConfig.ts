// The Playwright settings that the tests and the screenshots share.

import { fileURLToPath } from 'node:url';
import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';
import { LOOPBACK_HOST } from '../../dev/stack/loopback';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const LOCAL_HOUR = 9;

export function getOutputPath(relativePath: string): string {
  return fileURLToPath(
    new URL(`../../.output/${relativePath}`, import.meta.url)
  );
}

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command =>
      which.sync(command, { nothrow: true })
    ).find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Set CHROMIUM_PATH to its executable.'
    );
  }
  return executablePath;
}

/** Returns a zone where it is morning now, so that no ride crosses midnight. */
function getMorningTimeZone(): string {
  const hoursBehindUtc =
    ((new Date().getUTCHours() - LOCAL_HOUR + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

// Workers load this file again and inherit the value of the main process.
process.env.E2E_RUN_ID ??= String(process.pid);

export const BASE_CONFIG: PlaywrightTestConfig = {
  globalSetup: fileURLToPath(new URL('globalSetup.ts', import.meta.url)),
  outputDir: getOutputPath(`e2e/${process.env.E2E_RUN_ID}`),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath: findChromium(),
      args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`],
    },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: getMorningTimeZone(),
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
};
