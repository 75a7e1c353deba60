// Creates and starts the store. Recording and uploads run in it, outside React,
// so they continue while no screen is mounted.

import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import type { AppServices } from '../services/appServices';
import { startEffects } from './effects';
import { createLogMiddleware } from './logMiddleware';
import { createPersistConfig } from './persistence';
import { rootReducer } from './rootReducer';
import { serverQueries } from './serverQueries';
import { reportStorageFailure } from './thunks/failures';
import { startApp } from './thunks/startup';
import type { AppDispatch, RootState } from './types';

export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

export function createAppStore(services: AppServices): AppStore {
  const persistConfig = createPersistConfig(services.keyValueStorage, () =>
    store.dispatch(reportStorageFailure())
  );
  const store: AppStore = configureStore({
    reducer: persistReducer(persistConfig, rootReducer) as typeof rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks would traverse all tiles and route points on every fix.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(
        serverQueries.middleware,
        createLogMiddleware(services.diagnosticLog)
      ),
  });
  startEffects({ ...store, services });
  persistStore(store, null, () => store.dispatch(startApp()));
  return store;
}
