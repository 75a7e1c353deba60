// Reads the mail that the server has sent to the local SMTP inbox.

import { expect } from '@playwright/test';
import type { DevApiClient, InboxMail } from '../../dev/stack/devApi';

export class TestInbox {
  constructor(private readonly devApi: DevApiClient) {}

  /** Newest first. */
  async listMails(email: string): Promise<InboxMail[]> {
    const mails = await this.devApi.listMails();
    return mails.filter(mail => mail.recipient === email);
  }

  /** Waits for a mail to `email` and returns the link of the newest one. */
  async waitForSignInUrl(email: string): Promise<string> {
    await expect.poll(() => this.listMails(email)).not.toEqual([]);
    const [{ signInUrl }] = await this.listMails(email);
    if (!signInUrl) {
      throw new Error(`The newest mail to ${email} has no sign-in link`);
    }
    return signInUrl;
  }
}
