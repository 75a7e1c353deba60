// Types of the store that thunks, effects and hooks share.

import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { AppServices } from '../services/appServices';
import type { Unsubscribe } from '../services/device';
import type { RootState } from './rootReducer';

export type { RootState };

export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  AppServices,
  UnknownAction
>;

export type AsyncAppThunk<Result = void> = AppThunk<Promise<Result>>;

export interface EffectContext {
  dispatch: AppDispatch;
  getState(): RootState;
  subscribe(listener: () => void): Unsubscribe;
  services: AppServices;
}
