// Test configuration of the website's helpers. Its pages are tested in e2e/website.

import { defineProject } from 'vitest/config';

export default defineProject({ test: { name: 'web' } });
