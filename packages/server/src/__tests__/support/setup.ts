// Fixes the seed of all property tests, so that every run checks the same cases.

import fc from 'fast-check';

fc.configureGlobal({ seed: 14 });
