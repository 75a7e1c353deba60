// Saves screenshots into .output/screenshots.

import type { Page, PageScreenshotOptions } from '@playwright/test';
import { getOutputPath } from './baseConfig';

const COLOR_SCHEMES = ['dark', 'light'] as const;

async function waitUntilDrawn(page: Page): Promise<void> {
  await page.evaluate(async () => {
    // The first frame reports the colour scheme, and React renders after it.
    await new Promise(requestAnimationFrame);
    await new Promise(resolve =>
      requestIdleCallback(resolve, { timeout: 1000 })
    );
    await document.fonts.ready;
    if ('phone' in window) {
      await window.phone.findVisibleMap()?.waitUntilIdle();
    }
  });
}

/**
 * Writes `<name>-light.png` and `<name>-dark.png`, and leaves the page light.
 * `name` may contain directories.
 */
export async function saveScreenshots(
  page: Page,
  name: string,
  options?: PageScreenshotOptions
): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await waitUntilDrawn(page);
    await page.screenshot({
      path: getOutputPath(`screenshots/${name}-${colorScheme}.png`),
      animations: 'disabled',
      ...options,
    });
  }
}
