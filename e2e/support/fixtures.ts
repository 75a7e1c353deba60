// The `test` function of all end-to-end specs, with its fixtures.

import { randomBytes } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import type { DemoContent } from '../../dev/demo/content';
import { seedDemoContent } from '../../dev/demo/seed';
import { DevApiClient } from '../../dev/stack/devApi';
import { signInRider, type Rider } from '../../dev/stack/rider';
import type { StackUrls } from '../../dev/stack/stack';
import { TestInbox } from './inbox';
import { collectPageProblems } from './pageProblems';
import { PhoneDriver } from './phoneDriver';

export interface TestOptions {
  /** Whether the maps of `phone` draw their layers. */
  isMapDrawn: boolean;
}

interface Fixtures extends TestOptions {
  stackUrls: StackUrls;
  devApi: DevApiClient;
  inbox: TestInbox;
  /** A new account without rides. */
  rider: Rider;
  demoContent: DemoContent;
  /** A new account with the demo rides and routes. */
  demoRider: Rider;
  phone: PhoneDriver;
  /** The test fails unless this list is empty when it ends. */
  pageProblems: string[];
}

export function createEmail(): string {
  return `rider-${randomBytes(3).toString('hex')}@example.com`;
}

export const test = baseTest.extend<Fixtures>({
  isMapDrawn: [false, { option: true }],
  // The variable is unset only while Playwright lists the tests.
  stackUrls: JSON.parse(process.env.E2E_STACK_URLS ?? '{}'),
  baseURL: ({ stackUrls }, use) => use(stackUrls.origin),
  // Each test gets its own client address, and so its own sign-in rate limit.
  extraHTTPHeaders: ({ extraHTTPHeaders }, use) =>
    use({
      ...extraHTTPHeaders,
      'X-Forwarded-For': `127.${randomBytes(3).join('.')}`,
    }),
  devApi: ({ stackUrls }, use) => use(new DevApiClient(stackUrls.origin)),
  inbox: ({ devApi }, use) => use(new TestInbox(devApi)),
  rider: async ({ stackUrls }, use) =>
    use(await signInRider(stackUrls.origin, createEmail())),
  demoContent: async ({ devApi }, use) => use(await devApi.getDemoContent()),
  demoRider: async ({ stackUrls, demoContent }, use) => {
    const rider = await signInRider(stackUrls.origin, createEmail());
    await seedDemoContent(rider.api, demoContent);
    await use(rider);
  },
  phone: ({ page, devApi, isMapDrawn }, use) =>
    use(
      new PhoneDriver(page, devApi, { locationAccess: 'granted', isMapDrawn })
    ),
  pageProblems: [
    async ({ context }, use) => {
      const problems = collectPageProblems(context);
      await use(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
