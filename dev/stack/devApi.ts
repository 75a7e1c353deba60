// The addresses and a client of the dev API, through which the preview and the
// end-to-end tests reach the stand-in services.

import type { DemoContent } from '../demo/content';

export const DEV_API_PATH = '/dev-api';
export const PREVIEW_PATH = '/preview/';
export const DEMO_EMAIL = 'demo@quadrello.test';

export interface InboxMail {
  id: string;
  recipient: string;
  subject: string;
  receivedAt: string;
  text: string;
  html: string;
  signInUrl: string | null;
}

export class DevApiClient {
  constructor(private readonly origin: string) {}

  /** Newest first. */
  listMails(): Promise<InboxMail[]> {
    return this.requestJson('GET', '/mails');
  }

  getDemoContent(): Promise<DemoContent> {
    return this.requestJson('GET', '/demo-content');
  }

  /** Returns a sign-in link's token without sending mail. */
  createSignInToken(email: string): Promise<string> {
    return this.requestJson(
      'POST',
      `/sign-in-tokens/${encodeURIComponent(email)}`
    );
  }

  createGoogleIdToken(email: string): Promise<string> {
    return this.requestJson(
      'POST',
      `/google/id-tokens/${encodeURIComponent(email)}`
    );
  }

  private async requestJson<T>(method: string, path: string): Promise<T> {
    const response = await fetch(this.origin + DEV_API_PATH + path, { method });
    if (!response.ok) {
      throw new Error(
        `${method} ${DEV_API_PATH}${path} returned ${response.status}`
      );
    }
    return response.json();
  }
}
