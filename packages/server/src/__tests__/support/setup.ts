// Runs before each test file.

import fc from 'fast-check';
import { vi } from 'vitest';

// Every run checks the same cases.
fc.configureGlobal({ seed: 14 });

// Files share the loaded libraries, but not our modules, which a file can mock.
vi.resetModules();
