// Adds the `app` fixture to the shared ones.

import { test as baseTest } from '../../support/fixtures';
import { PhoneApp } from './phoneApp';

export const test = baseTest.extend<{ app: PhoneApp }>({
  app: ({ phone }, use) => use(new PhoneApp(phone)),
});

export { createEmail, expect } from '../../support/fixtures';
