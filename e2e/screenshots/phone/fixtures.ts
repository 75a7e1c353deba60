// Adds `captureScreen`, which waits for a text and saves light and dark images.

import { test as phoneTest } from '../../phone/support/fixtures';
import { saveScreenshots } from '../../support/screenshots';

type CaptureScreen = (
  name: string,
  expectedText: string | RegExp
) => Promise<void>;

// The duration of a dialog's fade, during which the screen below shows through.
const TRANSITION_MS = 400;

/** Runs in the page. Keeps a banner from timing out while the map is drawn. */
function deferLongTimersDuringCapture() {
  const startTimer = window.setTimeout;
  window.setTimeout = (callback, delayMs, ...callbackArguments) => {
    const runOrDefer = () =>
      window.isCapturing && delayMs > 5000
        ? startTimer(runOrDefer, 100)
        : callback(...callbackArguments);
    return startTimer(runOrDefer, delayMs);
  };
}

export const test = phoneTest.extend<{ captureScreen: CaptureScreen }>({
  async captureScreen({ page, app }, use) {
    await page.addInitScript(deferLongTimersDuringCapture);
    await use(async (name, expectedText) => {
      await page.evaluate(() => (window.isCapturing = true));
      await app.getText(expectedText).waitFor();
      await page.waitForTimeout(TRANSITION_MS);
      await saveScreenshots(page, `phone/${name}`);
      await page.evaluate(() => (window.isCapturing = false));
    });
  },
});
