// Drives the preview page: the framed phone and the control panel beside it.

import type { FrameLocator, Locator, Page } from '@playwright/test';
import { encodeLaunchOptions } from '../../dev/preview/phone/launchOptions';
import { PREVIEW_PATH } from '../../dev/stack/devApi';

export class PreviewDriver {
  readonly app: FrameLocator;

  constructor(private readonly page: Page) {
    this.app = page.getByTitle('Phone').contentFrame();
  }

  async open(): Promise<void> {
    const query = encodeLaunchOptions({ settings: { isMapDrawn: false } });
    await this.page.goto(PREVIEW_PATH + query);
  }

  getSection(name: string): Locator {
    return this.page.getByRole('region', { name });
  }

  getAppButton(name: string): Locator {
    return this.app.getByRole('button', { name, exact: true });
  }

  async signInByMail(email: string): Promise<void> {
    await this.app.getByLabel('E-mail address').fill(email);
    await this.getAppButton('Send me a sign-in link').click();
    await this.getSection('Inbox')
      .getByRole('listitem')
      .filter({ hasText: email })
      .getByRole('button', { name: 'Open in phone' })
      .click();
  }

  /** Passes the permission explanation, which only a first ride shows. */
  async startFirstRide(): Promise<void> {
    await this.getAppButton('Record a ride').click();
    await this.getAppButton('Start').click();
    await this.getAppButton('Continue').click();
  }
}
