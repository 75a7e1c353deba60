// createSelector with a cache of one result. The default cache never evicts
// primitive arguments, so it would grow with every fix of a ride.

import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../types';

export const createAppSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<RootState>();
